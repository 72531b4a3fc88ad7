import type { SqlExecutor } from "@/lib/database/database"
import { JSON_LIST, upsertRows } from "@/lib/database/rows"
import {
  displayRecords,
  type RecordFields,
  type RecordKind,
  type RecordState,
} from "@/lib/sync/records"

/** A record as a pull or a push response has it. Media and preferences have no `version`. */
export type ServerRecord<Kind extends RecordKind = RecordKind> = RecordFields[Kind] & {
  id: string
  changeTimestamp: number
  version?: number
  deletedAt?: string | null
}

function toRecordState<Kind extends RecordKind>(record: ServerRecord<Kind>): RecordState<Kind> {
  return { id: record.id, fields: record.deletedAt ? null : record }
}

/**
 * Stores each of `records` unless a later state is known. A record with a queued mutation is not
 * displayed until `displayDeferredRecords`. Returns whether a displayed record changed.
 */
export async function storeServerRecords<Kind extends RecordKind>(
  transaction: SqlExecutor,
  kind: Kind,
  records: ServerRecord<Kind>[]
): Promise<boolean> {
  if (records.length === 0) return false
  const knownStates = await transaction.query<{ changeTimestamp: number; isQueued: number }>(
    `SELECT coalesce(server.change_timestamp, -1) AS changeTimestamp,
            EXISTS (SELECT 1 FROM mutations WHERE record_id = ids.value AND kind = ?) AS isQueued
     FROM json_each(?) AS ids
     LEFT JOIN server_records AS server ON server.kind = ? AND server.record_id = ids.value
     ORDER BY ids.key`,
    [kind, JSON.stringify(records.map(record => record.id)), kind]
  )

  // A queued change hides the server's state, so an unchanged state has to be displayed again too.
  const updates = records.flatMap((record, index) => {
    const { changeTimestamp, isQueued } = knownStates[index]!
    const isNeeded = isQueued
      ? record.changeTimestamp >= changeTimestamp
      : record.changeTimestamp > changeTimestamp
    return isNeeded ? [{ record, isQueued }] : []
  })
  await upsertRows(
    transaction,
    "server_records",
    ["kind", "record_id"],
    updates.map(({ record, isQueued }) => ({
      kind,
      record_id: record.id,
      change_timestamp: record.changeTimestamp,
      version: record.version ?? 0,
      deferred_record: isQueued ? JSON.stringify(record) : null,
    }))
  )

  const states = updates
    .filter(update => !update.isQueued)
    .map(({ record }) => toRecordState(record))
  await displayRecords(transaction, kind, states)
  return states.length > 0
}

/** Displays the server's state of those of `ids` whose last queued mutation is gone. */
export async function displayDeferredRecords(
  transaction: SqlExecutor,
  kind: RecordKind,
  ids: string[]
): Promise<void> {
  const condition = `kind = ? AND record_id IN ${JSON_LIST} AND deferred_record IS NOT NULL
    AND NOT EXISTS (
      SELECT 1 FROM mutations WHERE record_id = server_records.record_id AND kind = server_records.kind)`
  const parameters = [kind, JSON.stringify(ids)]
  const rows = await transaction.query<{ record: string }>(
    `SELECT deferred_record AS record FROM server_records WHERE ${condition}`,
    parameters
  )
  await transaction.query(
    `UPDATE server_records SET deferred_record = NULL WHERE ${condition}`,
    parameters
  )
  await displayRecords(
    transaction,
    kind,
    rows.map(row => toRecordState(JSON.parse(row.record)))
  )
}
