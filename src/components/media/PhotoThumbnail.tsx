import { Image } from "expo-image"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { ProgressBar } from "@/components/ui/ProgressBar"
import type { Media } from "@/lib/media/types"

import { useMediaFile } from "./useMediaFile"

const PLACEHOLDER_ICONS = {
  loading: "image",
  downloading: "image",
  offline: "cloud-off",
  failed: "cloud-alert",
} as const

/** Decorative: the card's own label says that the note is a photo. */
export function PhotoThumbnail({
  mediaId,
  media,
}: {
  mediaId: string
  media: Media | null
}): ReactNode {
  const file = useMediaFile(mediaId, media)
  return (
    <View aria-hidden className="size-19 overflow-hidden rounded-tile bg-violet-tint">
      {file.state === "ready" ? (
        <Image source={file.uri} recyclingKey={mediaId} accessibilityLabel="" style={{ flex: 1 }} />
      ) : (
        <View className="flex-1 items-center justify-center gap-1.5 px-4">
          <Icon name={PLACEHOLDER_ICONS[file.state]} color="violet-text" />
          {file.state === "downloading" && <ProgressBar label="" ratio={file.ratio} hue="violet" />}
        </View>
      )}
    </View>
  )
}
