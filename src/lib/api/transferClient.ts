import { getHeaders, readResponse, type ApiOptions } from "@/lib/api/client"
import { ApiError, type ApiErrorCode } from "@/lib/api/errors"
import { runWithTimeout } from "@/lib/api/timeout"
import type { TransferRequest, UploadRequest } from "@/lib/services"

export interface TransferOptions {
  /** Such as "/media". */
  endpoint: string
  /** Relative to the document directory. */
  path: string
  signal?: AbortSignal
  onProgress?: TransferRequest["onProgress"]
}

/** File transfers with the account's headers. They time out when progress stops. */
export interface TransferClient {
  /** Resolves with the response's JSON. */
  upload(options: TransferOptions & Pick<UploadRequest, "mimeType" | "fields">): Promise<unknown>
  download(options: TransferOptions): Promise<void>
}

/**
 * An upload's progress counts the bytes in the socket's buffer, which can hold a whole photo and
 * drains silently on a slow link. It also covers the 55 s that `POST /ocr` may take. The phones'
 * HTTP clients give up after the same time.
 */
export const UPLOAD_RESPONSE_TIMEOUT_MS = 60_000

/** A failed download has no body to take the code from. */
const DOWNLOAD_ERROR_CODES: Record<number, ApiErrorCode> = {
  401: "unauthorized",
  404: "not_found",
  429: "rate_limited",
  500: "internal_error",
  503: "service_unavailable",
}

export function createTransferClient(apiOptions: ApiOptions): TransferClient {
  const { apiUrl, transfer } = apiOptions.services

  async function runTransfer<Result>(
    { endpoint, path, signal, onProgress }: TransferOptions,
    start: (request: TransferRequest) => Promise<Result>
  ): Promise<Result> {
    // A native progress event can arrive after the transfer has ended.
    let hasEnded = false
    try {
      return await runWithTimeout([signal, apiOptions.signal], (transferSignal, restartTimeout) =>
        start({
          url: apiUrl.replace(/\/$/, "") + endpoint,
          path,
          headers: getHeaders(apiOptions),
          signal: transferSignal,
          onProgress(transferredBytes, totalBytes) {
            if (hasEnded) return
            restartTimeout(transferredBytes === totalBytes ? UPLOAD_RESPONSE_TIMEOUT_MS : undefined)
            onProgress?.(transferredBytes, totalBytes)
          },
        })
      )
    } finally {
      hasEnded = true
    }
  }

  return {
    async upload({ mimeType, fields, ...options }) {
      const { status, body } = await runTransfer(options, request =>
        transfer.upload({ ...request, mimeType, fields })
      )
      return readResponse(apiOptions, status, body)
    },

    async download(options) {
      const { status } = await runTransfer(options, request => transfer.download(request))
      if (status !== 200) {
        throw new ApiError(DOWNLOAD_ERROR_CODES[status] ?? "unexpected_response", status)
      }
    },
  }
}
