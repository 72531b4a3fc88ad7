import type { ReactNode } from "react"

import { useAccount } from "@/components/app/accountContext"
import { ChipButton } from "@/components/ui/ChipButton"

import { useSyncSummary } from "./useSyncSummary"

/** Its changes are not announced: they happen after every save. */
export function SyncBadge(): ReactNode {
  const account = useAccount()
  const { label, icon, hue } = useSyncSummary()
  return <ChipButton label={label} icon={icon} hue={hue} onPress={() => account.sync.syncNow()} />
}
