import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useFormat } from "@/i18n/useFormat"
import type { NoteGroup } from "@/lib/browse/noteGroup"
import type { Hue } from "@/theme/colors"

interface GroupRowProps {
  group: NoteGroup
  name: string
  subtitle?: string | null
  noteCount: number
  tile: ReactNode
  hue?: Hue
}

/** A group with its count. It opens the group's notes. */
export function GroupRow({
  group,
  name,
  subtitle,
  noteCount,
  tile,
  hue,
}: GroupRowProps): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormat()
  const navigation = useNavigation()
  const label = [name, t("common.noteCount", { count: noteCount }), subtitle]
  return (
    <Touchable
      label={label.filter(Boolean).join(", ")}
      className="min-h-15 flex-row items-center gap-3 rounded-card bg-card px-4 py-2.5"
      onPress={() => navigation.navigate("NoteGroup", { group })}
    >
      {tile}
      <View className="flex-1">
        <Text variant="label" weight="bold" numberOfLines={3}>
          {name}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View>
        <Chip label={formatNumber(noteCount)} hue={hue} />
      </View>
    </Touchable>
  )
}
