import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccount } from "@/components/app/accountContext"
import { useAccountQuery } from "@/components/app/useAccountQuery"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { countNotes } from "@/lib/notes/queries"

export function AccountCard(): ReactNode {
  const { t } = useTranslation()
  const { email } = useAccount().user
  const { data: noteCount } = useAccountQuery(["noteCount"], account => countNotes(account))
  return (
    <View accessible className="flex-row items-center gap-3 rounded-card bg-card px-4 py-2.5">
      <IconTile icon="user" hue="teal" />
      <View className="flex-1">
        <Text variant="label">{email}</Text>
        <Text variant="caption" color="muted">
          {noteCount === undefined ? " " : t("common.noteCount", { count: noteCount })}
        </Text>
      </View>
    </View>
  )
}
