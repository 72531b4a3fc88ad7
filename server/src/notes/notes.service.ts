import { Injectable } from "@nestjs/common"
import { ApiError } from "../common/api-error.js"
import type { Language } from "../common/language.js"
import { findMediaFile, releaseMedia } from "../media/media.repository.js"
import { MutationService } from "../records/mutation.service.js"
import type { Outcome, RecordMutation } from "../records/record-mutation.js"
import type { Revision } from "../records/record-repository.js"
import type { DeleteMutation } from "../records/record.schemas.js"
import { omitDeletedSciences } from "../sciences/sciences.repository.js"
import { restoreDeletedSource } from "../sources/sources.repository.js"
import { saveChapterSuggestion } from "./chapter-suggestions.repository.js"
import { createConflictCopy } from "./conflict-copy.js"
import { noteRepository } from "./notes.repository.js"
import type { Note, NoteContent, NoteResult, PutNoteRequest } from "./notes.schemas.js"

const PURGED_CONTENT: NoteContent = {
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

@Injectable()
export class NotesService {
  constructor(private readonly mutations: MutationService) {}

  async putNote(
    ownerId: string,
    id: string,
    request: PutNoteRequest,
    language: Language
  ): Promise<NoteResult> {
    const { mutationId, baseVersion, conflictOfId = null, ...fields } = request
    const { mediaId, sourceId, chapter, updatedAt } = fields
    const target = { ownerId, id, mutationId, baseVersion }

    const outcome = await this.mutations.runMutation(noteRepository, target, async mutation => {
      const { transaction } = mutation
      const [mediaFile, scienceIds] = await Promise.all([
        mediaId && findMediaFile(transaction.connection, ownerId, mediaId),
        omitDeletedSciences(transaction, fields.scienceIds),
        sourceId && restoreDeletedSource(transaction, sourceId),
      ])
      if (mediaId && !mediaFile) {
        throw new ApiError("media_missing", `mediaId: ${mediaId} is not on the server`)
      }
      if (chapter?.trim()) {
        saveChapterSuggestion(transaction, { sourceId, text: chapter, lastUsed: updatedAt })
      }
      const incoming = { ...fields, id, scienceIds, conflictOfId, deletedAt: null }
      return resolveNote(mutation, incoming, language)
    })
    return toNoteResult(outcome)
  }

  async deleteNote(
    ownerId: string,
    id: string,
    { deletedAt, ...request }: DeleteMutation,
    language: Language
  ): Promise<NoteResult> {
    const target = { ownerId, id, ...request }
    const outcome = await this.mutations.runMutation(noteRepository, target, mutation => {
      const { createdAt = deletedAt, updatedAt = deletedAt } = mutation.stored ?? {}
      const dates = { createdAt, updatedAt, deletedAt }
      return resolveNote(
        mutation,
        { ...PURGED_CONTENT, ...dates, id, conflictOfId: null },
        language
      )
    })
    return toNoteResult(outcome)
  }
}

/** Resolves `incoming` against the stored note. An edit that loses is kept as a conflict copy. */
async function resolveNote(
  mutation: RecordMutation<Note>,
  incoming: Revision<Note>,
  language: Language
): Promise<Outcome<Note>> {
  const { transaction, stored } = mutation
  const { loser, ...outcome } = mutation.resolveRevision(incoming)
  if (stored?.mediaId && stored.mediaId !== outcome.record.mediaId) {
    await releaseMedia(transaction, stored.mediaId)
  }
  if (!loser || loser.deletedAt) return outcome

  const copy = createConflictCopy(loser, language)
  return { ...outcome, conflictCopy: noteRepository.saveRecord(transaction, copy, 1) }
}

function toNoteResult({ record, appliedVersion, conflictCopy }: Outcome<Note>): NoteResult {
  return { note: record, appliedVersion, conflictCopy: conflictCopy ?? null }
}
