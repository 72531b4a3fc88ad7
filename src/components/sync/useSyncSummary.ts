import { useTranslation } from "react-i18next"

import type { IconName } from "@/components/ui/Icon"
import type { SyncStatus } from "@/lib/sync/status"
import type { Hue } from "@/theme/colors"

import { useSyncStatus } from "./useSyncStatus"

const APPEARANCE = {
  attention: { icon: "circle-alert", hue: "red" },
  offline: { icon: "cloud-off", hue: undefined },
  offlinePending: { icon: "cloud-off", hue: "amber" },
  pending: { icon: "cloud-upload", hue: "amber" },
  receiving: { icon: "cloud-download", hue: "blue" },
  synced: { icon: "cloud-check", hue: "green" },
} as const

export interface SyncSummary {
  state: keyof typeof APPEARANCE
  label: string
  icon: IconName
  hue: Hue | undefined
}

function getSummaryState(status: SyncStatus): SyncSummary["state"] {
  if (status.failedCount > 0 || status.conflictCount > 0) return "attention"
  if (!status.isOnline) return status.pendingCount > 0 ? "offlinePending" : "offline"
  if (status.pendingCount > 0) return "pending"
  return status.initialSync ? "receiving" : "synced"
}

/** The one state that the badge shows. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation()
  const state = useSyncStatus(getSummaryState)
  const total = useSyncStatus(status => status.pendingCount)
  return { state, label: t(`sync.badge.${state}`, { total }), ...APPEARANCE[state] }
}
