import type { NoteFields } from "@/lib/notes/notesTable"
import type { NoteContent } from "@/lib/notes/types"

export const EMPTY_CONTENT: NoteContent = {
  type: "text",
  title: null,
  body: "",
  mediaId: null,
  sourceId: null,
  speaker: null,
  chapter: null,
  pageReference: null,
  specialtyIds: [],
  scienceIds: [],
  ocrUsed: false,
}

/** Copies the editable fields in a fixed order, so that equal contents serialise equally. */
function pickContent(note: NoteContent): NoteContent {
  return {
    type: note.type,
    title: note.title || null,
    body: note.body,
    mediaId: note.mediaId,
    sourceId: note.sourceId,
    speaker: note.speaker || null,
    chapter: note.chapter || null,
    pageReference: note.pageReference || null,
    specialtyIds: note.specialtyIds,
    scienceIds: note.scienceIds,
    ocrUsed: note.ocrUsed,
  }
}

export function pickFields(note: NoteFields): NoteFields {
  const { conflictOfId, createdAt, updatedAt } = note
  return { ...pickContent(note), conflictOfId, createdAt, updatedAt }
}

export function serializeContent(content: NoteContent): string {
  return JSON.stringify(pickContent(content))
}

export function isSameContent(first: NoteContent, second: NoteContent): boolean {
  return serializeContent(first) === serializeContent(second)
}
