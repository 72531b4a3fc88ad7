import type { Account } from "@/lib/account/account"
import { JSON_LIST } from "@/lib/database/rows"
import type { SqlValue } from "@/lib/services"

export interface MediaStorageUsage {
  totalBytes: number
  /** The part that is safely on the server, which `evictUploadedMedia` frees. */
  evictableBytes: number
}

/** A file that was just captured is not in its draft yet. */
const UNUSED_GRACE_PERIOD_MS = 60 * 60 * 1000

const IS_NOT_IN_LOCAL_WORK = `
  NOT EXISTS (SELECT 1 FROM mutations WHERE media_id = media.id)
  AND NOT EXISTS (SELECT 1 FROM drafts WHERE content ->> 'mediaId' = media.id)
  AND NOT EXISTS (SELECT 1 FROM undo_records WHERE fields ->> 'mediaId' = media.id)`

const IS_EVICTABLE = `is_uploaded AND ${IS_NOT_IN_LOCAL_WORK}`

/** Removes the files that match `condition`. Returns their number. */
async function removeFiles(
  account: Account,
  condition: string,
  parameters: SqlValue[]
): Promise<number> {
  const rows = await account.database.transaction(async transaction => {
    const matches = await transaction.query<{ id: string; localPath: string }>(
      `SELECT id, local_path AS localPath FROM media WHERE local_path IS NOT NULL AND ${condition}`,
      parameters
    )
    const ids = [JSON.stringify(matches.map(row => row.id))]
    await transaction.query(`DELETE FROM media WHERE id IN ${JSON_LIST} AND NOT is_uploaded`, ids)
    await transaction.query(`UPDATE media SET local_path = NULL WHERE id IN ${JSON_LIST}`, ids)
    return matches
  })
  for (const { localPath } of rows) await account.services.files.remove(localPath)
  return rows.length
}

/** Removes the files that no note, draft, queued change or Undo refers to. */
export async function removeUnusedMedia(account: Account): Promise<void> {
  const storedBefore = new Date(Date.parse(account.getTimestamp()) - UNUSED_GRACE_PERIOD_MS)
  await removeFiles(
    account,
    `stored_at < ? AND NOT EXISTS (SELECT 1 FROM notes WHERE media_id = media.id) AND ${IS_NOT_IN_LOCAL_WORK}`,
    [storedBefore.toISOString()]
  )
}

export async function getMediaStorageUsage(account: Account): Promise<MediaStorageUsage> {
  const usage = await account.database.queryOne<MediaStorageUsage>(
    `SELECT total(bytes) AS totalBytes, total(bytes) FILTER (WHERE ${IS_EVICTABLE}) AS evictableBytes
     FROM media WHERE local_path IS NOT NULL`
  )
  return usage!
}

/** Removes the files that are safely on the server. They are downloaded again on demand. */
export async function evictUploadedMedia(account: Account): Promise<void> {
  await removeFiles(account, IS_EVICTABLE, [])
  await account.commit(() => Promise.resolve())
}
