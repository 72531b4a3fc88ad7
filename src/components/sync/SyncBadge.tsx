import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"

import { ChipButton } from "@/components/ui/ChipButton"

import { useSyncSummary } from "./useSyncSummary"

/** Its changes are not announced: they happen after every save. */
export function SyncBadge(): ReactNode {
  const navigation = useNavigation()
  const { label, icon, hue } = useSyncSummary()
  return (
    <ChipButton label={label} icon={icon} hue={hue} onPress={() => navigation.navigate("Sync")} />
  )
}
