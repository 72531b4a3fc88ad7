import type { Account } from "@/lib/account/account"
import type { SqlExecutor } from "@/lib/database/database"
import { upsertChapterSuggestions } from "@/lib/notes/chapterSuggestions"
import { pickFields } from "@/lib/notes/content"
import { getStoredNote, type StoredNote } from "@/lib/notes/noteRows"
import { dropUnusedUploads, queueChanges, queueUploads } from "@/lib/sync/queue"
import { saveUndoRecord, takeUndoRecord } from "@/lib/sync/undo"

export interface NoteWrite extends StoredNote {
  /** The version that the user edited. By default, the one that is displayed now. */
  baseVersion?: number
}

function getReferencedIds({ mediaId, sourceId, scienceIds }: StoredNote): string[] {
  return [mediaId, sourceId, ...scienceIds].filter(id => id !== null)
}

/** The sources and sciences among `ids` that the device has a record of and does not display. */
async function findDeletedIds(transaction: SqlExecutor, ids: string[]): Promise<Set<string>> {
  const rows = await transaction.query<{ id: string }>(
    `SELECT value AS id FROM json_each(?)
     WHERE value NOT IN (SELECT id FROM sources) AND value NOT IN (SELECT id FROM sciences)
       AND (EXISTS (SELECT 1 FROM server_records WHERE kind IN ('source', 'science') AND record_id = value)
         OR EXISTS (SELECT 1 FROM mutations WHERE kind IN ('source', 'science') AND record_id = value))`,
    [JSON.stringify([...new Set(ids)])]
  )
  return new Set(rows.map(row => row.id))
}

/** Makes the save of a draft a conflict when `notes` replace the content that it was opened on. */
async function markDraftsStale(transaction: SqlExecutor, notes: StoredNote[]): Promise<void> {
  const drafts = await transaction.query<Pick<StoredNote, "id" | "body" | "mediaId">>(
    "SELECT note_id AS id, original ->> 'body' AS body, original ->> 'mediaId' AS mediaId FROM drafts"
  )
  for (const draft of drafts) {
    const note = notes.find(({ id }) => id === draft.id)
    if (note && (note.body !== draft.body || note.mediaId !== draft.mediaId)) {
      await transaction.query("UPDATE drafts SET base_version = 0 WHERE note_id = ?", [draft.id])
    }
  }
}

/**
 * Stores and queues `notes` with the given ids and dates, inside `account.commit`. Their content
 * must be the output of `noteSchema`. References to deleted sources and sciences are dropped.
 */
export async function writeNotes(
  account: Account,
  transaction: SqlExecutor,
  notes: NoteWrite[]
): Promise<void> {
  const deletedIds = await findDeletedIds(transaction, notes.flatMap(getReferencedIds))
  const liveNotes = notes.map(note => ({
    ...note,
    sourceId: note.sourceId !== null && deletedIds.has(note.sourceId) ? null : note.sourceId,
    scienceIds: note.scienceIds.filter(id => !deletedIds.has(id)),
  }))

  await queueUploads(
    transaction,
    notes.flatMap(note => note.mediaId ?? [])
  )
  await queueChanges(
    account,
    transaction,
    "note",
    liveNotes.map(note => ({
      id: note.id,
      fields: pickFields(note),
      baseVersion: note.baseVersion,
      dependencyIds: getReferencedIds(note),
    }))
  )
  await dropUnusedUploads(transaction)
  await markDraftsStale(transaction, notes)
  await upsertChapterSuggestions(
    transaction,
    liveNotes.flatMap(({ sourceId, chapter, updatedAt }) =>
      chapter === null ? [] : [{ sourceId, text: chapter, lastUsed: updatedAt }]
    )
  )
}

/**
 * Deletes `note` inside `account.commit`, after the queued mutations of `dependencyIds`. Its draft
 * stays: the Note view does not show unsaved text, so the user has not chosen to discard it.
 */
export async function removeNote(
  account: Account,
  transaction: SqlExecutor,
  note: StoredNote,
  dependencyIds: string[] = []
): Promise<void> {
  await saveUndoRecord(transaction, "note", note.id, pickFields(note))
  await queueChanges(account, transaction, "note", [{ id: note.id, fields: null, dependencyIds }])
  await dropUnusedUploads(transaction)
}

export function deleteNote(account: Account, id: string): Promise<void> {
  return account.commit(async transaction => {
    const note = await getStoredNote(transaction, id)
    if (note) await removeNote(account, transaction, note)
  })
}

/** Undoes `deleteNote`. It does nothing when an edit on another device has brought the note back. */
export function restoreNote(account: Account, id: string): Promise<void> {
  return account.commit(async transaction => {
    const undoRecord = await takeUndoRecord(transaction, "note", id)
    if (!undoRecord || (await getStoredNote(transaction, id))) return
    const { fields, baseVersion } = undoRecord
    await writeNotes(account, transaction, [{ ...fields, id, baseVersion }])
  })
}
