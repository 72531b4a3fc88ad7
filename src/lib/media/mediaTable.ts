import { JSON_LIST, upsertRows } from "@/lib/database/rows"
import type { Media } from "@/lib/media/types"
import type { RecordTable } from "@/lib/sync/records"

export type MediaFields = Omit<Media, "id" | "localPath" | "uploadState">

export function toMediaColumns(media: MediaFields & { id: string }): {
  [column: string]: string | number | number[] | null
} {
  return {
    id: media.id,
    kind: media.kind,
    mime_type: media.mimeType,
    bytes: media.bytes,
    duration_sec: media.durationSec,
    waveform: media.waveform,
  }
}

/** Applies the server's media records. It never changes which files the device has. */
export const mediaTable: RecordTable<MediaFields> = {
  write: (transaction, records) =>
    upsertRows(
      transaction,
      "media",
      ["id"],
      records.map(media => ({ ...toMediaColumns(media), is_uploaded: true }))
    ),

  async remove(transaction, ids) {
    await transaction.query(`UPDATE media SET is_uploaded = 0 WHERE id IN ${JSON_LIST}`, [
      JSON.stringify(ids),
    ])
  },
}
