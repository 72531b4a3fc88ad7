import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { Banner } from "@/components/ui/Banner"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"
import { useFormat } from "@/i18n/useFormat"
import type { Media } from "@/lib/media/types"
import { retryQueueItem } from "@/lib/sync/queueItems"

import { useTransferProgress } from "./useMediaFile"

interface UploadProgressProps {
  media: Media | null
  /** Shown while `media` is not uploading. */
  children: ReactNode
}

export function UploadProgress({ media, children }: UploadProgressProps): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormat()
  const ratio = useTransferProgress(media?.id)
  if (ratio === undefined || media?.uploadState === "done") return children
  const label = t("media.upload.uploading", { percent: formatPercent(ratio) })
  return (
    <View className="flex-row items-center gap-2.5">
      <Text aria-hidden variant="caption" weight="medium" color="amber-text">
        {label}
      </Text>
      <View className="flex-1">
        <ProgressBar label={label} ratio={ratio} hue="amber" />
      </View>
    </View>
  )
}

/** The upload of a saved note's file: queued, uploading or failed. Nothing once it is done. */
export function UploadStatus({ noteId, media }: { noteId: string; media: Media }): ReactNode {
  const { t } = useTranslation()
  const retrying = useAccountMutation(retryQueueItem)
  if (media.uploadState === "done") return null
  if (media.uploadState !== "failed") {
    return (
      <UploadProgress media={media}>
        <Banner icon="cloud-upload" hue="amber" message={t("media.upload.queued")} />
      </UploadProgress>
    )
  }
  return (
    <Banner
      icon="cloud-alert"
      hue="red"
      message={t("media.upload.failed")}
      action={{ label: t("common.retry"), onPress: () => retrying.mutate(noteId) }}
    />
  )
}
