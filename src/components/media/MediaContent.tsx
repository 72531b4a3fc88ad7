import type { ReactNode } from "react"
import { View } from "react-native"

import type { Media, MediaKind } from "@/lib/media/types"

import { DownloadStatus } from "./DownloadStatus"
import { PhotoPreview } from "./PhotoPreview"
import { RecordingPlayer } from "./RecordingPlayer"
import type { MediaFile } from "./useMediaFile"

interface MediaContentProps {
  kind: MediaKind
  media: Media | null | undefined
  file: MediaFile
  /** Names a recording on the lock screen. */
  title: string
  maxPhotoHeight: number
  playButtonVariant: "raised" | "tinted"
}

/** A photo, a player, or the state of its download. */
export function MediaContent({
  kind,
  media,
  file,
  title,
  maxPhotoHeight,
  playButtonVariant,
}: MediaContentProps): ReactNode {
  if (file.state !== "ready") return <DownloadStatus kind={kind} file={file} />
  if (!media) return <DownloadStatus kind={kind} file={{ state: "loading" }} />
  if (kind === "image") {
    return <PhotoPreview mediaId={media.id} uri={file.uri} maxHeight={maxPhotoHeight} />
  }
  return (
    <View className="rounded-card bg-canvas px-3.5 pt-1 pb-3.5">
      <RecordingPlayer
        key={file.uri}
        uri={file.uri}
        durationSec={media.durationSec ?? 0}
        title={title}
        playButtonVariant={playButtonVariant}
      />
    </View>
  )
}
