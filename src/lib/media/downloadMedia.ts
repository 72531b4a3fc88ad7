import type { Account } from "@/lib/account/account"
import { ApiError } from "@/lib/api/errors"
import type { TransferOptions } from "@/lib/api/transferClient"
import { createSemaphore } from "@/lib/concurrency/semaphore"
import { getMedia, getMediaPath, verifyLocalFile, writeLocalMedia } from "@/lib/media/mediaRecords"
import type { Media } from "@/lib/media/types"
import { trackTransfer } from "@/lib/sync/statusStore"

interface Download {
  result: Promise<Media>
  controller: AbortController
  callerCount: number
}

/** Phones allow about five connections to a host, and sync needs some of them. */
const runWithLimit = createSemaphore(3)
const downloadsByAccount = new WeakMap<Account, Map<string, Download>>()

/** Writes the server's file of `media` to `options.path`. A failure leaves no file there. */
export async function downloadFile(
  account: Account,
  media: Media,
  options: Omit<TransferOptions, "endpoint">
): Promise<void> {
  const { files } = account.services
  await account.transfers.download({ ...options, endpoint: `/media/${media.id}` })
  // A captive portal answers 200 with a page of its own.
  if ((await files.getSize(options.path)) !== media.bytes) {
    await files.remove(options.path)
    throw new ApiError("unexpected_response", 200)
  }
}

async function fetchFile(account: Account, id: string, signal: AbortSignal): Promise<Media> {
  const media = await getMedia(account, id)
  if (!media) throw new ApiError("not_found", null, `Media ${id} has not been pulled`)
  if (await verifyLocalFile(account, media)) return media

  const path = getMediaPath(account, media)
  await trackTransfer(account.sync.status, media, onProgress =>
    runWithLimit(() => downloadFile(account, media, { path, signal, onProgress }))
  )
  await account.commit(transaction => writeLocalMedia(account, transaction, [media]))
  return { ...media, localPath: path }
}

function getOrStartDownload(account: Account, id: string): Download {
  const downloads = downloadsByAccount.get(account) ?? new Map<string, Download>()
  downloadsByAccount.set(account, downloads)
  const previous = downloads.get(id)
  if (previous && !previous.controller.signal.aborted) return previous

  // A cancelled download ends first, because both write the same path.
  const controller = new AbortController()
  const result = Promise.allSettled([previous?.result])
    .then(() => fetchFile(account, id, controller.signal))
    .finally(() => downloads.get(id) === download && downloads.delete(id))
  const download: Download = { result, controller, callerCount: 0 }
  downloads.set(id, download)
  return download
}

/**
 * Resolves with `localPath` set, downloading the file if the device lacks it. Concurrent callers
 * share one transfer, which stops when all of them have aborted.
 */
export function downloadMedia(account: Account, id: string, signal?: AbortSignal): Promise<Media> {
  return new Promise((resolve, reject) => {
    const cancellation = new ApiError("network", null, `Download of media ${id} was aborted`)
    if (signal?.aborted) return reject(cancellation)
    const download = getOrStartDownload(account, id)
    download.callerCount++

    function cancel(): void {
      if (--download.callerCount === 0) download.controller.abort()
      reject(cancellation)
    }
    signal?.addEventListener("abort", cancel)
    download.result
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener("abort", cancel))
  })
}
