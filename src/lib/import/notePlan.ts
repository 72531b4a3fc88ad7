import type { SqlExecutor } from "@/lib/database/database"
import { JSON_LIST } from "@/lib/database/rows"
import type { ImportedFile, ImportedNote } from "@/lib/import/recordSchemas"
import { queryStoredNotes, type StoredNote } from "@/lib/notes/noteRows"

/** What an import does with one note. A skipped note has no text, and its file is missing. */
export type NoteAction = "add" | "restore" | "update" | "keep" | "skip"

export interface NotePlan {
  action: NoteAction
  /** What to store, or `null` for nothing. */
  note: StoredNote | null
  /** The note is stored without its photo or recording. */
  isFileMissing: boolean
}

/** What the account holds of one batch of imported notes. */
export interface AccountState {
  now: string
  storedNotes: Map<string, StoredNote>
  /** Notes that the server or the queue has a record of, deleted ones included. */
  knownNoteIds: Set<string>
  localMediaIds: Set<string>
  uploadedMediaIds: Set<string>
}

export async function loadAccountState(
  executor: SqlExecutor,
  notes: ImportedNote[],
  now: string
): Promise<AccountState> {
  const noteIds = [JSON.stringify(notes.map(note => note.id))]
  const storedNotes = await queryStoredNotes(executor, `WHERE id IN ${JSON_LIST}`, noteIds)
  const knownNotes = await executor.query<{ id: string }>(
    `SELECT value AS id FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM server_records WHERE kind = 'note' AND record_id = value)
        OR EXISTS (SELECT 1 FROM mutations WHERE kind = 'note' AND record_id = value)`,
    noteIds
  )
  const media = await executor.query<{ id: string; isLocal: number; isUploaded: number }>(
    `SELECT id, local_path IS NOT NULL AS isLocal, is_uploaded AS isUploaded
     FROM media WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(notes.flatMap(note => note.mediaId ?? []))]
  )
  return {
    now,
    storedNotes: new Map(storedNotes.map(note => [note.id, note])),
    knownNoteIds: new Set(knownNotes.map(note => note.id)),
    localMediaIds: new Set(media.filter(row => row.isLocal).map(row => row.id)),
    uploadedMediaIds: new Set(media.filter(row => row.isUploaded).map(row => row.id)),
  }
}

/** A date in the future proves nothing, so it never replaces a record. */
export function isNewer(importedDate: string, storedDate: string, now: string): boolean {
  return importedDate > storedDate && importedDate <= now
}

/** The server clamps a future date, and the device must hold the same one. */
export function clampDate(date: string, now: string): string {
  return date < now ? date : now
}

/** `hasFile` says whether the imported file holds the note's photo or recording. */
export function planNote(imported: ImportedNote, state: AccountState, hasFile: boolean): NotePlan {
  const { file, ...note } = imported
  const { id, type, mediaId, updatedAt } = note
  const stored = state.storedNotes.get(id)
  const isFileMissing =
    mediaId !== null &&
    !(hasFile || state.localMediaIds.has(mediaId) || state.uploadedMediaIds.has(mediaId))

  if (stored && !isNewer(updatedAt, stored.updatedAt, state.now)) {
    // An earlier import of this same version lacked the file.
    const gainsFile =
      updatedAt === stored.updatedAt && stored.mediaId === null && mediaId && !isFileMissing
    return gainsFile
      ? { action: "update", note: { ...stored, type, mediaId }, isFileMissing: false }
      : { action: "keep", note: null, isFileMissing: false }
  }

  const plannedNote: StoredNote = {
    ...note,
    ...(isFileMissing && { type: stored?.type ?? "text", mediaId: stored?.mediaId ?? null }),
    createdAt: clampDate(note.createdAt, state.now),
    updatedAt: clampDate(updatedAt, state.now),
  }
  if (plannedNote.mediaId === null && plannedNote.body.trim() === "") {
    return { action: "skip", note: null, isFileMissing: false }
  }
  const action = stored ? "update" : state.knownNoteIds.has(id) ? "restore" : "add"
  return { action, note: plannedNote, isFileMissing }
}

/** The files that `notes` would be stored with and that the device lacks, each once. */
export function listNeededFiles(notes: ImportedNote[], state: AccountState): ImportedFile[] {
  const files = notes
    .filter(note => planNote(note, state, true).note !== null)
    .flatMap(note => note.file ?? [])
    .filter(file => !state.localMediaIds.has(file.id))
  return [...new Map(files.map(file => [file.id, file])).values()]
}
