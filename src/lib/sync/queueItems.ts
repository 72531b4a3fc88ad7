import type { Account } from "@/lib/account/account"
import type { ApiErrorCode } from "@/lib/api/errors"
import type { NoteType } from "@/lib/notes/types"
import type { RecordKind } from "@/lib/sync/records"

/** A queued record. A note's upload is part of the note's item. */
export interface QueueItem {
  /** The record's id. */
  id: string
  kind: Exclude<RecordKind, "media">
  isDeletion: boolean
  /** A name, a note's title or the start of its body; `null` when there is none. */
  title: string | null
  noteType: NoteType | null
  mediaId: string | null
  state: "pending" | "uploading" | "failed"
  errorCode: ApiErrorCode | null
}

type QueueRow = Omit<QueueItem, "isDeletion" | "state"> & { isDeletion: number }

const MAX_LISTED_ITEMS = 50
const TITLE_FROM_BODY_LENGTH = 40

/** The failed items, then the others in queue order; the status store has the full counts. */
export async function listQueueItems(account: Account): Promise<QueueItem[]> {
  const rows = await account.database.query<QueueRow>(
    `WITH listed AS (
       SELECT * FROM (
         SELECT sequence, error_code FROM mutations WHERE error_code IS NOT NULL AND kind <> 'media'
         UNION ALL
         SELECT note.sequence, upload.error_code FROM mutations AS upload
         JOIN mutations AS note ON note.media_id = upload.record_id WHERE upload.error_code IS NOT NULL
         LIMIT ?1)
       UNION ALL
       SELECT * FROM (SELECT sequence, NULL FROM mutations WHERE kind <> 'media' ORDER BY sequence LIMIT ?1)
     ), records AS (
       SELECT record_id, kind, min(sequence) AS position, max(listed.error_code) AS error_code
       FROM listed JOIN mutations USING (sequence) GROUP BY record_id, kind
     ), items AS (
       SELECT records.*, last.fields IS NULL AS is_deletion, last.media_id,
              coalesce(last.fields, undo_records.fields) AS fields
       FROM records
       JOIN mutations AS last ON last.sequence =
         (SELECT max(sequence) FROM mutations WHERE record_id = records.record_id AND kind = records.kind)
       LEFT JOIN undo_records USING (kind, record_id)
     )
     SELECT record_id AS id, kind, is_deletion AS isDeletion, media_id AS mediaId,
            error_code AS errorCode, fields ->> 'type' AS noteType,
            coalesce(fields ->> 'name', fields ->> 'title', nullif(substr(trim(fields ->> 'body'), 1, ?2), ''))
              AS title
     FROM items ORDER BY error_code IS NULL, position LIMIT ?1`,
    [MAX_LISTED_ITEMS, TITLE_FROM_BODY_LENGTH]
  )

  const { transferProgress } = account.sync.status.getState()
  function getState({ errorCode, mediaId }: QueueRow): QueueItem["state"] {
    if (errorCode !== null) return "failed"
    return mediaId !== null && mediaId in transferProgress ? "uploading" : "pending"
  }
  return rows.map(row => ({ ...row, isDeletion: row.isDeletion === 1, state: getState(row) }))
}

/** Sends the failed item `id` again, with its upload. */
export function retryQueueItem(account: Account, id: string): Promise<void> {
  return account.commit(async transaction => {
    await transaction.query(
      `UPDATE mutations SET error_code = NULL
       WHERE record_id = ?1 OR record_id IN (SELECT media_id FROM mutations WHERE record_id = ?1)`,
      [id]
    )
  })
}
