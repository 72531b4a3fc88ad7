import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"

import { useSyncStatus } from "./useSyncStatus"

/** Renders nothing once this device has pulled the whole account. */
export function InitialSyncProgress({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation()
  const initialSync = useSyncStatus(status => status.initialSync)
  if (!initialSync?.totalCount) return null
  const { receivedCount: received, totalCount: total } = initialSync
  return (
    <View className={`gap-2 rounded-control bg-card px-4 pt-2.5 pb-3.5 ${className ?? ""}`}>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label">{t("sync.initialTitle")}</Text>
        <Text color="muted">{t("sync.initialProgress", { received, total })}</Text>
      </View>
      <ProgressBar label={t("sync.initialTitle")} ratio={received / total} hue="blue" />
    </View>
  )
}
