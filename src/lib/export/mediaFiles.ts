import type { Account } from "@/lib/account/account"
import { ApiError, isConnectionError } from "@/lib/api/errors"
import type { ProgressReporter } from "@/lib/export/progress"
import { downloadFile } from "@/lib/media/downloadMedia"
import { getMedia, getMediaPath, verifyLocalFile } from "@/lib/media/mediaRecords"
import type { Media } from "@/lib/media/types"

/** After this many in a row, no more downloads are tried: each could take a whole timeout. */
const MAX_CONNECTION_FAILURE_COUNT = 3

interface MediaFileOptions {
  /** Downloads go here, one at a time, so a backup does not undo "Free up space". */
  downloadPath: string
  signal: AbortSignal | undefined
  reportProgress: ProgressReporter
  onFile(fileName: string, path: string): Promise<void>
}

export function getMediaFileName(account: Account, media: Media): string {
  return getMediaPath(account, media).split("/").pop()!
}

/**
 * Calls `onFile` once for each photo and recording that a note has, downloading those that the
 * device lacks. Returns the id of one note for each file that it could not get.
 */
export async function readMediaFiles(
  account: Account,
  { downloadPath, signal, reportProgress, onFile }: MediaFileOptions
): Promise<string[]> {
  let connectionFailureCount = 0

  async function tryDownload(media: Media): Promise<boolean> {
    if (connectionFailureCount === MAX_CONNECTION_FAILURE_COUNT) return false
    try {
      await account.services.files.remove(downloadPath)
      await downloadFile(account, media, { path: downloadPath, signal })
      connectionFailureCount = 0
      return true
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      if (isConnectionError(error)) connectionFailureCount++
      return false
    }
  }

  async function getPath(media: Media): Promise<string | null> {
    if (await verifyLocalFile(account, media)) return media.localPath
    return (await tryDownload(media)) ? downloadPath : null
  }

  const references = await account.database.query<{ mediaId: string; noteId: string }>(
    "SELECT media_id AS mediaId, id AS noteId FROM notes WHERE media_id IS NOT NULL GROUP BY media_id"
  )
  const missingNoteIds: string[] = []
  for (const [index, { mediaId, noteId }] of references.entries()) {
    const media = await getMedia(account, mediaId)
    const path = media && (await getPath(media))
    if (media && path) await onFile(getMediaFileName(account, media), path)
    else missingNoteIds.push(noteId)
    await reportProgress({ stage: "files", ratio: (index + 1) / references.length })
  }
  return missingNoteIds
}
