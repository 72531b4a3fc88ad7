import dayjs from "dayjs"
import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { useAccount } from "@/components/app/accountContext"
import { useAccountMutation } from "@/components/app/useAccountMutation"
import { Button } from "@/components/ui/Button"
import { StatusCard } from "@/components/ui/StatusCard"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { useFormat } from "@/i18n/useFormat"

import { useSyncStatus } from "./useSyncStatus"
import { useSyncSummary } from "./useSyncSummary"

const CLOCK_INTERVAL_MS = 15_000

function useLastSyncText(): string {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const account = useAccount()
  const lastSyncedAt = useSyncStatus(status => status.lastSyncedAt)
  const [now, setNow] = useState(() => account.getTimestamp())

  useEffect(() => {
    const timer = setInterval(() => setNow(account.getTimestamp()), CLOCK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [account])

  if (!lastSyncedAt) return t("sync.lastSync.never")
  const minuteCount = dayjs(now).diff(lastSyncedAt, "minute")
  if (minuteCount < 1) return t("sync.lastSync.now")
  if (minuteCount < 60) return t("sync.lastSync.minutes", { count: minuteCount })
  return t("sync.lastSync.date", { date: formatDate(lastSyncedAt, "dateTime") })
}

export function SyncSummaryCard(): ReactNode {
  const { t } = useTranslation()
  const { state, label, icon, hue } = useSyncSummary()
  const lastSyncText = useLastSyncText()
  const syncing = useAccountMutation(account => account.sync.syncNow())
  useAnnouncement(syncing.isSuccess ? label : null)
  return (
    <StatusCard
      icon={icon}
      hue={hue}
      title={label}
      message={`${t(`sync.summary.${state}`)}\n${lastSyncText}`}
    >
      <Button
        icon="refresh-cw"
        label={t("sync.syncNow")}
        isBusy={syncing.isPending}
        onPress={() => syncing.mutate()}
      />
    </StatusCard>
  )
}
