import type { Account } from "@/lib/account/account"
import type { Media } from "@/lib/media/types"

/** The joined row of the table `media` as JSON, or NULL. `parseMedia` reads it. */
export const MEDIA_JSON = `iif(media.id IS NULL, NULL, json_object(
  'id', media.id, 'kind', media.kind, 'mimeType', media.mime_type, 'bytes', media.bytes,
  'durationSec', media.duration_sec, 'waveform', json(media.waveform), 'localPath', media.local_path,
  'uploadState', CASE
    WHEN media.is_uploaded THEN 'done'
    WHEN EXISTS (SELECT 1 FROM mutations WHERE record_id = media.id AND error_code IS NOT NULL) THEN 'failed'
    ELSE 'queued'
  END))`

export function parseMedia(account: Account, json: string): Media {
  const media: Media = JSON.parse(json)
  const isTransferring = media.id in account.sync.status.getState().transferProgress
  return media.uploadState === "queued" && isTransferring
    ? { ...media, uploadState: "uploading" }
    : media
}
