import { z } from "zod"

import type { Account } from "@/lib/account/account"
import { ApiError } from "@/lib/api/errors"
import { getMedia, verifyLocalFile } from "@/lib/media/mediaRecords"
import type { Media } from "@/lib/media/types"
import { trackTransfer } from "@/lib/sync/statusStore"

const uploadResultSchema = z.object({ remoteId: z.string() })

function getFormFields({ id, durationSec, waveform }: Media): Record<string, string> {
  return {
    id,
    ...(durationSec !== null && { durationSec: String(durationSec) }),
    ...(waveform !== null && { waveform: JSON.stringify(waveform) }),
  }
}

/** Does nothing when the file has gone: the server's `media_missing` then fails the note. */
export async function uploadMedia(account: Account, id: string): Promise<void> {
  const media = await getMedia(account, id)
  if (!media || !(await verifyLocalFile(account, media))) return

  const result = await trackTransfer(account.sync.status, media, onProgress =>
    account.transfers.upload({
      endpoint: "/media",
      path: media.localPath!,
      mimeType: media.mimeType,
      fields: getFormFields(media),
      onProgress,
    })
  )
  if (!uploadResultSchema.safeParse(result).success) throw new ApiError("unexpected_response", 200)
  await account.database.query("UPDATE media SET is_uploaded = 1 WHERE id = ?", [id])
}
