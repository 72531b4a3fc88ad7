import { useQuery } from "@tanstack/react-query"
import { useStore } from "zustand"

import { useAccount } from "@/components/app/accountContext"
import { useAccountQuery } from "@/components/app/useAccountQuery"
import { downloadMedia } from "@/lib/media/downloadMedia"
import { getMedia } from "@/lib/media/mediaRecords"
import type { Media } from "@/lib/media/types"

export type PendingMediaFile =
  | { state: "loading" }
  | { state: "downloading"; ratio: number }
  | { state: "offline" | "failed"; error: unknown; retry(): void }

export type MediaFile = { state: "ready"; uri: string } | PendingMediaFile

/** `undefined` while it is read, and `null` while the record has not been pulled. */
export function useMedia(mediaId: string): Media | null | undefined {
  return useAccountQuery(["media", mediaId], account => getMedia(account, mediaId)).data
}

/** From 0 to 1 while `mediaId` uploads or downloads. */
export function useTransferProgress(mediaId: string | undefined): number | undefined {
  return useStore(useAccount().sync.status, status =>
    mediaId ? status.transferProgress[mediaId] : undefined
  )
}

/**
 * The file of `media`. If the device lacks it, it downloads while the caller is mounted, and again
 * when the connection returns.
 */
export function useMediaFile(mediaId: string, media: Media | null | undefined): MediaFile {
  const account = useAccount()
  const isOnline = useStore(account.sync.status, status => status.isOnline)
  const ratio = useTransferProgress(mediaId) ?? 0
  const isLocal = Boolean(media?.localPath)
  const query = useQuery({
    queryKey: ["mediaFile", mediaId, { localPath: media?.localPath }],
    async queryFn({ signal }) {
      const { localPath } = await downloadMedia(account, mediaId, signal)
      return account.services.files.getUri(localPath!)
    },
    enabled: isLocal || (isOnline && media !== undefined),
    // Freeing storage removes files, so a cached URI is verified on every mount.
    staleTime: 0,
    gcTime: isLocal ? 60_000 : 0,
    // The key changes when a download completes, and the file must stay on screen.
    placeholderData: (uri, previousQuery) =>
      isLocal && previousQuery?.queryKey[1] === mediaId ? uri : undefined,
  })

  if (query.data !== undefined) return { state: "ready", uri: query.data }
  if (media === undefined || (isLocal && !query.isError)) return { state: "loading" }
  if (query.isFetching) return { state: "downloading", ratio }
  return {
    state: isOnline ? "failed" : "offline",
    error: query.error,
    retry: () => void query.refetch(),
  }
}
