import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconTile } from "@/components/ui/IconTile"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { getErrorMessage } from "@/i18n/errorMessage"
import { useColor } from "@/theme/colors"

import type { PendingExtraction } from "./useTextExtraction"

interface PendingExtractionProps {
  extraction: PendingExtraction
}

interface StatusCardProps {
  title: string
  message: string
  /** An icon or a progress indicator. */
  children: ReactNode
}

function StatusCard({ title, message, children }: StatusCardProps): ReactNode {
  useAnnouncement(title)
  return (
    <View className="grow items-center justify-center gap-1.5 rounded-card bg-card p-5">
      <View className="h-18 w-48 items-center justify-center">{children}</View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </View>
  )
}

/** Why there is no text to review yet. */
export function ExtractionStatus({ extraction }: PendingExtractionProps): ReactNode {
  const { t } = useTranslation()
  const spinnerColor = useColor("violet-text")
  switch (extraction.state) {
    case "running":
      return extraction.uploadRatio < 1 ? (
        <StatusCard title={t("ocr.uploading")} message={t("ocr.progressMessage")}>
          <ProgressBar label={t("ocr.uploading")} ratio={extraction.uploadRatio} hue="violet" />
        </StatusCard>
      ) : (
        <StatusCard title={t("ocr.recognizing")} message={t("ocr.progressMessage")}>
          <ActivityIndicator aria-hidden size="large" color={spinnerColor} />
        </StatusCard>
      )
    case "offline":
      return (
        <StatusCard title={t("ocr.needsInternet")} message={t("ocr.offlineMessage")}>
          <IconTile icon="cloud-off" hue="amber" size="large" />
        </StatusCard>
      )
    case "empty":
      return (
        <StatusCard title={t("ocr.emptyTitle")} message={t("ocr.emptyMessage")}>
          <IconTile icon="scan-search" hue="violet" size="large" />
        </StatusCard>
      )
    case "failed":
      return (
        <StatusCard
          title={t("ocr.failedTitle")}
          message={t("ocr.failedMessage", { reason: getErrorMessage(extraction.error) })}
        >
          <IconTile icon="circle-alert" hue="red" size="large" />
        </StatusCard>
      )
  }
}

export function ExtractionStatusAction({ extraction }: PendingExtractionProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (extraction.state === "failed") {
    return <Button icon="refresh-cw" label={t("common.retry")} onPress={extraction.retry} />
  }
  if (extraction.state === "empty") {
    return <Button label={t("ocr.backToNote")} onPress={() => navigation.goBack()} />
  }
  return <Button variant="neutral" label={t("common.cancel")} onPress={() => navigation.goBack()} />
}
