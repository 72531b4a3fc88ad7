import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { NOTE_TYPE_APPEARANCE } from "@/components/notes/noteAppearance"
import { Button } from "@/components/ui/Button"
import { IconTile } from "@/components/ui/IconTile"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"
import { getErrorMessage } from "@/i18n/errorMessage"
import { useFormat } from "@/i18n/useFormat"
import { DiskFullError } from "@/lib/media/diskFullError"
import type { MediaKind } from "@/lib/media/types"

import type { PendingMediaFile } from "./useMediaFile"

interface DownloadStatusProps {
  kind: MediaKind
  file: PendingMediaFile
}

/** Stands in for a photo or a player until its file is on the device. */
export function DownloadStatus({ kind, file }: DownloadStatusProps): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormat()
  const appearance = NOTE_TYPE_APPEARANCE[kind]
  const className = "min-h-36 items-center justify-center gap-2.5 rounded-card bg-canvas p-4"

  if (file.state === "loading") return <View className={className} />
  if (file.state === "downloading") {
    const label = t("media.download.running", { percent: formatPercent(file.ratio) })
    return (
      <View className={className}>
        <IconTile {...appearance} />
        <View className="w-40">
          <ProgressBar label={label} ratio={file.ratio} hue={appearance.hue} />
        </View>
        <Text aria-hidden variant="caption" color="muted" align="center">
          {label}
        </Text>
      </View>
    )
  }

  const isOffline = file.state === "offline"
  return (
    <View className={className}>
      <IconTile icon={isOffline ? "cloud-off" : "cloud-alert"} hue={isOffline ? "amber" : "red"} />
      <Text variant="caption" color="muted" align="center">
        {file.error instanceof DiskFullError
          ? getErrorMessage(file.error)
          : t(`media.download.${file.state}`)}
      </Text>
      <Button
        variant="neutral"
        size="compact"
        icon="refresh-cw"
        label={t("common.retry")}
        onPress={file.retry}
      />
    </View>
  )
}
