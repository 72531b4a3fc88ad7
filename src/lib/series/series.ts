import type { Account } from "@/lib/account/account"
import type { SqlExecutor } from "@/lib/database/database"
import { nameSchema } from "@/lib/notes/limits"
import type { SeriesContent, SeriesFields } from "@/lib/series/seriesTable"
import { queueChanges } from "@/lib/sync/queue"
import { saveUndoRecord, takeUndoRecord } from "@/lib/sync/undo"

/** The series with its stored order, which includes deleted notes. */
export async function getStoredSeries(
  executor: SqlExecutor,
  id: string
): Promise<SeriesFields | null> {
  const row = await executor.queryOne<Record<keyof SeriesFields, string>>(
    `SELECT name, note_ids AS noteIds, created_at AS createdAt, updated_at AS updatedAt
     FROM series WHERE id = ?`,
    [id]
  )
  return row && { ...row, noteIds: JSON.parse(row.noteIds) }
}

function toValidContent({ name, noteIds }: SeriesContent): SeriesContent {
  return { name: nameSchema.parse(name), noteIds: [...new Set(noteIds)] }
}

function writeSeries(
  account: Account,
  transaction: SqlExecutor,
  id: string,
  content: SeriesContent,
  createdAt?: string
): Promise<void> {
  const updatedAt = account.getTimestamp()
  const fields = { ...content, createdAt: createdAt ?? updatedAt, updatedAt }
  return queueChanges(account, transaction, "series", [{ id, fields }])
}

/** Returns the new id. A blank or long name rejects with a `ZodError`. */
export async function createSeries(account: Account, content: SeriesContent): Promise<string> {
  const id = account.services.createId()
  await account.commit(transaction =>
    writeSeries(account, transaction, id, toValidContent(content))
  )
  return id
}

/**
 * Saves the fields that `update` returns for the current content, so a note that another device
 * added since the screen was drawn is kept. Repeated ids are dropped. A deleted series is ignored.
 */
export function updateSeries(
  account: Account,
  id: string,
  update: (content: SeriesContent) => Partial<SeriesContent>
): Promise<void> {
  return account.commit(async transaction => {
    const series = await getStoredSeries(transaction, id)
    if (!series) return
    const content = toValidContent({ ...series, ...update(series) })
    if (content.name === series.name && content.noteIds.join() === series.noteIds.join()) return
    await writeSeries(account, transaction, id, content, series.createdAt)
  })
}

/** Puts `orderedIds` in that order. Every other note, such as a deleted one, keeps its position. */
export function reorderSeries(account: Account, id: string, orderedIds: string[]): Promise<void> {
  return updateSeries(account, id, ({ noteIds }) => {
    const storedIds = new Set(noteIds)
    const movedIds = new Set(orderedIds.filter(noteId => storedIds.has(noteId)))
    const remainingIds = [...movedIds].reverse()
    return { noteIds: noteIds.map(noteId => (movedIds.has(noteId) ? remainingIds.pop()! : noteId)) }
  })
}

export function deleteSeries(account: Account, id: string): Promise<void> {
  return account.commit(async transaction => {
    const series = await getStoredSeries(transaction, id)
    if (!series) return
    await saveUndoRecord(transaction, "series", id, series)
    await queueChanges(account, transaction, "series", [{ id, fields: null }])
  })
}

/** Undoes `deleteSeries`. It does nothing when an edit on another device has brought it back. */
export function restoreSeries(account: Account, id: string): Promise<void> {
  return account.commit(async transaction => {
    const undoRecord = await takeUndoRecord(transaction, "series", id)
    if (!undoRecord || (await getStoredSeries(transaction, id))) return
    const fields = { ...undoRecord.fields, updatedAt: account.getTimestamp() }
    await queueChanges(account, transaction, "series", [{ ...undoRecord, id, fields }])
  })
}
