import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { getNoteTitle } from "@/components/notes/noteTitle"
import { Icon } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useFormat } from "@/i18n/useFormat"
import type { SeriesSummary } from "@/lib/series/queries"

/** A series with its count and its first notes. */
export function SeriesCard({ series }: { series: SeriesSummary }): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormat()
  const navigation = useNavigation()
  const countText = t("common.noteCount", { count: series.noteCount })
  return (
    <Touchable
      label={`${series.name}, ${countText}`}
      className="grow gap-2.5 rounded-card bg-card px-4 py-3"
      onPress={() => navigation.navigate("SeriesDetail", { seriesId: series.id })}
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon="list-ordered" hue="violet" />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {series.name}
          </Text>
          <Text variant="caption" color="muted">
            {countText}
          </Text>
        </View>
        <Icon name="chevron-right" size={18} color="muted" />
      </View>
      {series.firstEntries.length > 0 && (
        <View className="gap-1 border-t border-border pt-2.5">
          {series.firstEntries.map((entry, index) => (
            <View key={entry.id} className="flex-row items-center gap-3">
              <Text variant="label" color="violet-text" align="center" className="min-w-9.5">
                {formatNumber(index + 1)}
              </Text>
              <Text numberOfLines={1} className="flex-1">
                {getNoteTitle(entry, t)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Touchable>
  )
}
