import type { Account } from "@/lib/account/account"
import type { components } from "@/lib/api/schema"
import { downloadMedia } from "@/lib/media/downloadMedia"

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
    onProgress: (sentBytes, totalBytes) => onUploadProgress?.(sentBytes / totalBytes),
  })
  return (result as components["schemas"]["OcrResult"]).text
}
