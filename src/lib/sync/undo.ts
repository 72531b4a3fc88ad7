import type { SqlExecutor } from "@/lib/database/database"
import { getBaseVersion } from "@/lib/sync/queue"
import type { RecordFields, RecordKind } from "@/lib/sync/records"

export interface UndoRecord<Kind extends RecordKind> {
  baseVersion: number
  fields: RecordFields[Kind]
}

/** Keeps the content of a record that is about to be deleted, until the next launch. */
export async function saveUndoRecord<Kind extends RecordKind>(
  transaction: SqlExecutor,
  kind: Kind,
  id: string,
  fields: RecordFields[Kind]
): Promise<void> {
  await transaction.query(
    "INSERT OR REPLACE INTO undo_records (kind, record_id, base_version, fields) VALUES (?, ?, ?, ?)",
    [kind, id, await getBaseVersion(transaction, kind, id), JSON.stringify(fields)]
  )
}

/** Removes and returns what `saveUndoRecord` kept. */
export async function takeUndoRecord<Kind extends RecordKind>(
  transaction: SqlExecutor,
  kind: Kind,
  id: string
): Promise<UndoRecord<Kind> | null> {
  const row = await transaction.queryOne<{ baseVersion: number; fields: string }>(
    `DELETE FROM undo_records WHERE kind = ? AND record_id = ?
     RETURNING base_version AS baseVersion, fields`,
    [kind, id]
  )
  return row && { baseVersion: row.baseVersion, fields: JSON.parse(row.fields) }
}

export async function clearUndoRecords(database: SqlExecutor): Promise<void> {
  await database.query("DELETE FROM undo_records")
}
