import type { Account } from "@/lib/account/account"
import type { components } from "@/lib/api/schema"
import { downloadMedia } from "@/lib/media/downloadMedia"

/** The server gives up after 55 s, and the phones' HTTP clients after 60 s without a byte. */
export const RECOGNITION_TIMEOUT_MS = 60_000

interface ExtractionOptions {
  signal?: AbortSignal
  /** From 0 to 1. At 1 the server has the photo and is reading it. */
  onUploadProgress?(ratio: number): void
}

/** Sends a photo to the server, and returns its text, or "" if it has none. */
export async function extractText(
  account: Account,
  mediaId: string,
  { signal, onUploadProgress }: ExtractionOptions = {}
): Promise<string> {
  const { localPath, mimeType } = await downloadMedia(account, mediaId, signal)
  const result = await account.transfers.upload({
    endpoint: "/ocr",
    path: localPath!,
    mimeType,
    fields: {},
    signal,
    timeoutMs: RECOGNITION_TIMEOUT_MS,
    onProgress: (sentBytes, totalBytes) => onUploadProgress?.(sentBytes / totalBytes),
  })
  return (result as components["schemas"]["OcrResult"]).text
}
