import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useLeaveGuard } from "@/components/editor/useLeaveGuard"
import { Button } from "@/components/ui/Button"
import { ConfirmSheet } from "@/components/ui/ConfirmSheet"
import type { IconName } from "@/components/ui/Icon"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"
import { useFormat } from "@/i18n/useFormat"
import type { Progress } from "@/lib/export/progress"

import { JobCard } from "./JobCard"

interface RunningJobProps {
  icon: IconName
  title: string
  progress: Progress
  /** What leaving the screen costs. Without it, leaving asks nothing. */
  leaveMessage?: string
  onCancel(): void
}

export function RunningJob({
  icon,
  title,
  progress,
  leaveMessage,
  onCancel,
}: RunningJobProps): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormat()
  const guard = useLeaveGuard(leaveMessage !== undefined)
  const stageName = t(`exporting.stages.${progress.stage}`)
  return (
    <>
      <JobCard icon={icon} hue="blue" title={title} message={t("exporting.keepOpen")}>
        <View className="gap-2 pb-2">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="label">{stageName}</Text>
            <Text color="muted">{formatPercent(Math.min(progress.ratio, 1))}</Text>
          </View>
          <ProgressBar label={stageName} ratio={progress.ratio} hue="blue" />
        </View>
        <Button variant="neutral" label={t("common.cancel")} onPress={onCancel} />
      </JobCard>
      {guard.isAsking && leaveMessage && (
        <ConfirmSheet
          title={t("exporting.leaveTitle")}
          message={leaveMessage}
          confirm={{ label: t("exporting.stop"), hue: "red", onPress: guard.leave }}
          cancelLabel={t("exporting.stay")}
          onClose={guard.stay}
        />
      )}
    </>
  )
}
