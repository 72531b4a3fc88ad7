import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { countGroupNotes, type NoteGroup } from "@/lib/browse/noteGroup"
import { useViewport } from "@/theme/viewport"

import { useGroupHeading } from "./useGroupHeading"

/** The group's name and count, above its notes. */
export function GroupHeader({ group }: { group: NoteGroup }): ReactNode {
  const { t } = useTranslation()
  const { hasLargeText } = useViewport()
  const { name, parentName, icon, hue } = useGroupHeading(group)
  const count = useAccountQuery(["groupCount", group], account =>
    countGroupNotes(account, group)
  ).data
  // The count comes first: after a name in the other script, its digits would join that name.
  const details = [count !== undefined && t("common.noteCount", { count }), parentName]
  return (
    <View className="min-h-19 flex-row items-center gap-3.5 px-4 pb-3">
      {icon && !hasLargeText && <IconTile icon={icon} hue={hue} size="large" />}
      <View className="flex-1">
        {name && (
          <Text role="heading" variant="title">
            {name}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(t("browse.listSeparator"))}
        </Text>
      </View>
    </View>
  )
}
