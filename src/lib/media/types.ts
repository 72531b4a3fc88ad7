export type MediaKind = "image" | "audio"
export type UploadState = "queued" | "uploading" | "done" | "failed"

/** A finished photo or recording in a temporary file. */
export interface CapturedMedia {
  kind: MediaKind
  uri: string
  mimeType: string
  durationSec: number | null
  /** Recorded levels as integers from 0 to 100; at most 100 of them. */
  waveform: number[] | null
}

export interface Media extends Omit<CapturedMedia, "uri"> {
  id: string
  bytes: number
  /** Relative to the document directory; `null` until the file is downloaded. */
  localPath: string | null
  uploadState: UploadState
}
