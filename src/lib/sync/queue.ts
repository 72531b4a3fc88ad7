import type { Account } from "@/lib/account/account"
import type { SqlExecutor } from "@/lib/database/database"
import { JSON_LIST, upsertRows } from "@/lib/database/rows"
import { displayRecords, type RecordKind, type RecordState } from "@/lib/sync/records"

export interface Change<Kind extends RecordKind> extends RecordState<Kind> {
  /** The version that the user edited. By default, the one that is displayed now. */
  baseVersion?: number
  /** The records whose queued mutations go first. A PUT waits only for their PUTs. */
  dependencyIds?: string[]
}

interface QueueTail {
  /** The base of an edit of the displayed record. */
  baseVersion: number
  /** The record's last mutation, unless the server may have applied it. */
  unsentSequence: number | null
  hasFailed: number
}

/** Returns one row for each of `ids`, in the same order. */
function getQueueTails(
  transaction: SqlExecutor,
  kind: RecordKind,
  ids: string[]
): Promise<QueueTail[]> {
  // A science's DELETE is never replaced: it also removes the science from the server's notes.
  return transaction.query(
    `SELECT coalesce(last.base_version, server.version, 0) AS baseVersion,
            iif(last.is_sent OR (last.kind = 'science' AND last.fields IS NULL), NULL, last.sequence)
              AS unsentSequence,
            last.error_code IS NOT NULL AS hasFailed
     FROM json_each(?) AS ids
     LEFT JOIN server_records AS server ON server.kind = ? AND server.record_id = ids.value
     LEFT JOIN mutations AS last
       ON last.sequence = (SELECT max(sequence) FROM mutations WHERE record_id = ids.value AND kind = ?)
     ORDER BY ids.key`,
    [JSON.stringify(ids), kind, kind]
  )
}

/** The base version for an edit that starts from the displayed record. */
export async function getBaseVersion(
  transaction: SqlExecutor,
  kind: RecordKind,
  id: string
): Promise<number> {
  const [tail] = await getQueueTails(transaction, kind, [id])
  return tail?.baseVersion ?? 0
}

/** Displays `changes` and queues one mutation for each. Their ids must be distinct. */
export async function queueChanges<Kind extends Exclude<RecordKind, "media">>(
  account: Account,
  transaction: SqlExecutor,
  kind: Kind,
  changes: Change<Kind>[]
): Promise<void> {
  const ids = changes.map(change => change.id)
  const tails = await getQueueTails(transaction, kind, ids)
  const queuedAt = account.getTimestamp()
  const rows = changes.map((change, index) => {
    const tail = tails[index]!
    const baseVersion = Math.min(change.baseVersion ?? Infinity, tail.baseVersion)
    // A change with an older base has not seen the queued one, so the server has to get both.
    const isReplacement = baseVersion === tail.baseVersion || tail.hasFailed
    return {
      sequence: isReplacement ? tail.unsentSequence : null,
      mutation_id: account.services.createId(),
      kind,
      record_id: change.id,
      base_version: baseVersion,
      queued_at: queuedAt,
      is_sent: false,
      error_code: null,
      dependency_ids: change.dependencyIds ?? [],
      fields: change.fields && JSON.stringify(change.fields),
    }
  })
  await upsertRows(transaction, "mutations", ["sequence"], rows)
  await displayRecords(transaction, kind, changes)
}

/** Queues those of `mediaIds` that the device has and the server lacks. */
export async function queueUploads(transaction: SqlExecutor, mediaIds: string[]): Promise<void> {
  // An upload is idempotent by its media id, so it needs no mutation id of its own.
  await transaction.query(
    `INSERT INTO mutations
       (mutation_id, kind, record_id, base_version, queued_at, is_sent, dependency_ids, fields)
     SELECT id, 'media', id, 0, stored_at, 0, '[]', '{}' FROM media
     WHERE id IN ${JSON_LIST} AND NOT is_uploaded AND local_path IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM mutations WHERE record_id = media.id AND kind = 'media')`,
    [JSON.stringify(mediaIds)]
  )
}

/** Removes the uploads that no queued note refers to any more. */
export async function dropUnusedUploads(transaction: SqlExecutor): Promise<void> {
  await transaction.query(
    `DELETE FROM mutations WHERE kind = 'media'
       AND NOT EXISTS (SELECT 1 FROM mutations AS note WHERE note.media_id = mutations.record_id)`
  )
}
