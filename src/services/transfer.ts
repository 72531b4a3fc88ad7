import { randomUUID } from "expo-crypto"
import { File, Paths, UploadType } from "expo-file-system"

import type { FileTransfer } from "@/lib/services"
import { detectDiskFull, files, getDocumentFile } from "@/services/files"

/** A non-2xx download rejects with "response has status 404" (iOS) or "… status: 404" (Android). */
function parseHttpStatus(error: unknown): number | null {
  const match = /response has status:? (\d{3})/.exec(String(error))
  return match ? Number(match[1]) : null
}

export const transfer: FileTransfer = {
  upload({ url, path, headers, signal, onProgress, mimeType, fields }) {
    return getDocumentFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    })
  },

  async download({ url, path, headers, signal, onProgress }) {
    // Android streams into the destination, so a failure would leave a partial file at `path`.
    const partialFile = new File(Paths.cache, `${randomUUID()}.download`)
    try {
      await detectDiskFull(() =>
        File.downloadFileAsync(url, partialFile, {
          headers,
          signal,
          onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
        })
      )
      await files.moveIn(partialFile.uri, path)
      return { status: 200 }
    } catch (error) {
      const status = parseHttpStatus(error)
      if (status === null) throw error
      return { status }
    } finally {
      if (partialFile.exists) partialFile.delete()
    }
  },
}
