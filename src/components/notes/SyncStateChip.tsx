import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import type { SyncState } from "@/lib/notes/types"

export const SYNC_STATE_APPEARANCE = {
  pending: { icon: "cloud-upload", hue: "amber" },
  failed: { icon: "circle-alert", hue: "red" },
  conflict: { icon: "copy", hue: "violet" },
} as const

export function SyncStateChip({ state }: { state: Exclude<SyncState, "synced"> }): ReactNode {
  const { t } = useTranslation()
  return <Chip label={t(`notes.syncStates.${state}`)} {...SYNC_STATE_APPEARANCE[state]} />
}
