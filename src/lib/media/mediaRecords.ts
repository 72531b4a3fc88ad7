import type { Account } from "@/lib/account/account"
import type { SqlExecutor } from "@/lib/database/database"
import { upsertRows } from "@/lib/database/rows"
import { MEDIA_JSON, parseMedia } from "@/lib/media/mediaRow"
import { toMediaColumns } from "@/lib/media/mediaTable"
import type { CapturedMedia, Media } from "@/lib/media/types"

/** iOS chooses the audio decoder by the file extension. */
const FILE_EXTENSIONS: Record<string, string> = {
  "image/jpeg": "jpg",
  "audio/mp4": "m4a",
  "audio/x-m4a": "m4a",
  "audio/webm": "webm",
}

/** Where the file of a photo or recording is kept, relative to the document directory. */
export function getMediaPath(account: Account, media: Pick<Media, "id" | "mimeType">): string {
  const extension = FILE_EXTENSIONS[media.mimeType.split(";")[0]!] ?? "bin"
  return `${account.directory}/media/${media.id}.${extension}`
}

export async function getMedia(account: Account, id: string): Promise<Media | null> {
  const row = await account.database.queryOne<{ media: string }>(
    `SELECT ${MEDIA_JSON} AS media FROM media WHERE id = ?`,
    [id]
  )
  return row && parseMedia(account, row.media)
}

/** Records files that are, or are about to be, at `getMediaPath`. Saving a note uploads its file. */
export function writeLocalMedia(
  account: Account,
  executor: SqlExecutor,
  records: Omit<Media, "localPath" | "uploadState">[]
): Promise<void> {
  const rows = records.map(media => ({
    ...toMediaColumns(media),
    local_path: getMediaPath(account, media),
    stored_at: account.getTimestamp(),
  }))
  return upsertRows(executor, "media", ["id"], rows)
}

/** Moves `captured` into the account's directory. It is removed again unless a note or draft uses it. */
export async function addMedia(account: Account, captured: CapturedMedia): Promise<Media> {
  const { files, createId } = account.services
  const { uri, ...description } = captured
  const reader = await files.openReader(uri)
  await reader.close()
  const media = { ...description, id: createId(), bytes: reader.size }
  const localPath = getMediaPath(account, media)

  // The row goes first: when a full disk makes it fail, the file is still at `uri`.
  await writeLocalMedia(account, account.database, [media])
  await files.moveIn(uri, localPath)
  return { ...media, localPath, uploadState: "queued" }
}

/** Whether the file of `media` is on the device. A record whose file has gone is corrected. */
export async function verifyLocalFile(account: Account, media: Media): Promise<boolean> {
  if (media.localPath === null) return false
  if ((await account.services.files.getSize(media.localPath)) !== null) return true
  await account.database.query("UPDATE media SET local_path = NULL WHERE id = ?", [media.id])
  return false
}
