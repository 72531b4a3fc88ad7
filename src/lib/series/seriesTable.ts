import { deleteRows, upsertRows } from "@/lib/database/rows"
import type { RecordTable } from "@/lib/sync/records"

export interface SeriesContent {
  name: string
  /** The stored order. It keeps the ids of deleted notes, so that Undo restores their position. */
  noteIds: string[]
}

export interface SeriesFields extends SeriesContent {
  createdAt: string
  updatedAt: string
}

export const seriesTable: RecordTable<SeriesFields> = {
  write: (transaction, records) =>
    upsertRows(
      transaction,
      "series",
      ["id"],
      records.map(({ id, name, noteIds, createdAt, updatedAt }) => ({
        id,
        name,
        created_at: createdAt,
        updated_at: updatedAt,
        note_ids: noteIds,
      }))
    ),
  remove: (transaction, ids) => deleteRows(transaction, "series", ids),
}
