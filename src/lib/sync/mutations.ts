import type { ApiErrorCode } from "@/lib/api/errors"
import type { SqlExecutor } from "@/lib/database/database"
import { JSON_LIST } from "@/lib/database/rows"
import { dropUnusedUploads, queueUploads } from "@/lib/sync/queue"
import type { RecordKind } from "@/lib/sync/records"
import {
  displayDeferredRecords,
  storeServerRecords,
  type ServerRecord,
} from "@/lib/sync/serverRecords"

/** A row of the queue. */
export interface Mutation {
  sequence: number
  mutationId: string
  kind: RecordKind
  recordId: string
  baseVersion: number
  queuedAt: string
  mediaId: string | null
  /** The JSON body of a PUT, or `null` for a DELETE. */
  fields: string | null
}

export interface MutationResult {
  /** The record's current state. An upload returns none. */
  record?: ServerRecord
  /** The version that the mutation produced; `null` when it lost a conflict or was merged. */
  appliedVersion: number | null
  conflictCopy?: ServerRecord<"note"> | null
}

export interface Completion extends MutationResult {
  mutation: Mutation
}

export interface Rejection {
  mutation: Mutation
  errorCode: ApiErrorCode
}

/** Uploads run apart from the other mutations, so that long ones never delay those. */
export type LaneName = "uploads" | "records"

/**
 * Marks the next `limit` mutations of `lane` that wait for nothing as sent, and returns them.
 * A retry ignores its dependencies: their later mutations may be waiting for it.
 */
export async function claimMutations(
  transaction: SqlExecutor,
  lane: LaneName,
  limit: number,
  excludedSequences: number[]
): Promise<Mutation[]> {
  const mutations = await transaction.query<Mutation>(
    `UPDATE mutations SET is_sent = 1 WHERE sequence IN (
       SELECT sequence FROM mutations AS candidate
       WHERE kind ${lane === "uploads" ? "=" : "<>"} 'media'
         AND error_code IS NULL AND sequence NOT IN ${JSON_LIST}
         AND (is_sent OR NOT EXISTS (
           SELECT 1 FROM json_each(candidate.dependency_ids)
           CROSS JOIN mutations AS dependency ON dependency.record_id = value
           WHERE dependency.fields IS NOT NULL OR candidate.fields IS NULL))
         AND NOT EXISTS (
           SELECT 1 FROM mutations AS earlier
           WHERE earlier.record_id = candidate.record_id AND earlier.kind = candidate.kind
             AND earlier.sequence < candidate.sequence)
       ORDER BY sequence LIMIT ?)
     RETURNING sequence, mutation_id AS mutationId, kind, record_id AS recordId,
       base_version AS baseVersion, queued_at AS queuedAt, media_id AS mediaId, fields`,
    [JSON.stringify(excludedSequences), limit]
  )
  return mutations.sort((first, second) => first.sequence - second.sequence)
}

/** The tables of edits that have a base version, with the kind and the id of the edited record. */
const EDIT_TABLES = [
  { table: "mutations", kind: "kind", recordId: "record_id" },
  { table: "undo_records", kind: "kind", recordId: "record_id" },
  { table: "drafts", kind: "'note'", recordId: "note_id" },
]

/**
 * Moves every edit that was made on top of a completed mutation to the version that it produced.
 * An edit with another base has not seen that content, and keeps its base.
 */
async function rebaseEdits(transaction: SqlExecutor, completions: Completion[]): Promise<void> {
  const rebases = completions
    .filter(({ appliedVersion }) => appliedVersion !== null)
    .map(({ mutation: { kind, recordId, baseVersion }, appliedVersion }) => ({
      kind,
      recordId,
      baseVersion,
      appliedVersion,
    }))
  if (rebases.length === 0) return
  for (const { table, kind, recordId } of EDIT_TABLES) {
    await transaction.query(
      `UPDATE ${table} SET base_version = value ->> 'appliedVersion' FROM json_each(?)
       WHERE ${recordId} = value ->> 'recordId' AND ${kind} = value ->> 'kind'
         AND base_version = value ->> 'baseVersion'`,
      [JSON.stringify(rebases)]
    )
  }
}

/** Removes the mutations that the server has processed, and stores the responses. */
export async function completeMutations(
  transaction: SqlExecutor,
  completions: Completion[]
): Promise<void> {
  for (const kind of new Set(completions.map(({ mutation }) => mutation.kind))) {
    const group = completions.filter(({ mutation }) => mutation.kind === kind)
    const mutations = group.map(({ mutation }) => mutation)
    const records = group.flatMap(({ record }) => record ?? [])
    const conflictCopies = group.flatMap(({ conflictCopy }) => conflictCopy ?? [])
    await storeServerRecords(transaction, kind, records)
    await storeServerRecords(transaction, "note", conflictCopies)
    await transaction.query(`DELETE FROM mutations WHERE sequence IN ${JSON_LIST}`, [
      JSON.stringify(mutations.map(mutation => mutation.sequence)),
    ])
    await displayDeferredRecords(
      transaction,
      kind,
      mutations.map(mutation => mutation.recordId)
    )
  }
  await rebaseEdits(transaction, completions)
}

/** Queues the file of `mediaId` again. Returns false when the device does not have it either. */
async function repeatUpload(transaction: SqlExecutor, mediaId: string): Promise<boolean> {
  const media = await transaction.queryOne<{ localPath: string | null }>(
    "UPDATE media SET is_uploaded = 0 WHERE id = ? RETURNING local_path AS localPath",
    [mediaId]
  )
  await queueUploads(transaction, [mediaId])
  return Boolean(media?.localPath)
}

/** Handles a mutation that the server refused without applying it. Returns whether it is retried. */
export async function rejectMutation(
  transaction: SqlExecutor,
  { mutation: { sequence, kind, recordId, mediaId }, errorCode }: Rejection
): Promise<boolean> {
  const supersededRow = await transaction.queryOne(
    `DELETE FROM mutations WHERE sequence = ?1
       AND EXISTS (SELECT 1 FROM mutations WHERE record_id = ?2 AND kind = ?3 AND sequence > ?1)
     RETURNING sequence`,
    [sequence, recordId, kind]
  )
  if (supersededRow) {
    await dropUnusedUploads(transaction)
    return false
  }

  const isRetried =
    errorCode === "media_missing" && mediaId !== null && (await repeatUpload(transaction, mediaId))
  await transaction.query("UPDATE mutations SET is_sent = 0, error_code = ? WHERE sequence = ?", [
    isRetried ? null : errorCode,
    sequence,
  ])
  return isRetried
}
