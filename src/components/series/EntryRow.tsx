import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Sortable from "react-native-sortables"

import { getNoteTitle } from "@/components/notes/noteTitle"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { TextTile } from "@/components/ui/TextTile"
import { Touchable } from "@/components/ui/Touchable"
import { useFormat } from "@/i18n/useFormat"
import type { SeriesEntry } from "@/lib/series/queries"
import { useViewport } from "@/theme/viewport"

const DRAGGED_STYLE = { transform: [{ rotate: "-2deg" }] }

export interface EntryMove {
  entry: SeriesEntry
  toIndex: number
}

interface EntryRowProps {
  entry: SeriesEntry
  index: number
  isLast: boolean
  isDragged: boolean
  onOpen(entry: SeriesEntry): void
  onMove(move: EntryMove): void
  onOpenMenu(entry: SeriesEntry): void
}

/** A note in its series. The grip and the number drag it; the buttons move it one step. */
export function EntryRow({
  entry,
  index,
  isLast,
  isDragged,
  onOpen,
  onMove,
  onOpenMenu,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormat()
  const { hasLargeText, isWide } = useViewport()
  const title = getNoteTitle(entry, t)
  const iconColor = isDragged ? "white" : "muted"
  const isStacked = hasLargeText && !isWide
  return (
    <View style={isDragged && DRAGGED_STYLE}>
      {isDragged && <View className="absolute inset-0 -bottom-1 rounded-card bg-violet-edge" />}
      <View
        className={`rounded-card ${isStacked ? "" : "flex-row"} ${isDragged ? "bg-violet-solid" : "bg-card"}`}
      >
        <View className={`flex-row ${isStacked ? "" : "flex-1"}`}>
          <Sortable.Handle>
            <View aria-hidden className="grow flex-row items-center gap-0.5 py-2.5 ps-1.5 pe-2.5">
              <Icon name="grip-vertical" size={17} color={iconColor} />
              <TextTile text={formatNumber(index + 1)} hue="violet" />
            </View>
          </Sortable.Handle>
          <Touchable
            label={t("series.entry", { position: index + 1, title })}
            className={`flex-1 justify-center py-1 ${isStacked ? "pe-3" : ""}`}
            onPress={() => onOpen(entry)}
          >
            <Text variant="label" color={isDragged ? "white" : "foreground"} numberOfLines={2}>
              {title}
            </Text>
          </Touchable>
        </View>
        <View className="flex-row justify-end">
          <IconButton
            icon="chevron-up"
            color={iconColor}
            label={t("series.moveUp", { title })}
            disabled={index === 0}
            onPress={() => onMove({ entry, toIndex: index - 1 })}
          />
          <IconButton
            icon="chevron-down"
            color={iconColor}
            label={t("series.moveDown", { title })}
            disabled={isLast}
            onPress={() => onMove({ entry, toIndex: index + 1 })}
          />
          <IconButton
            icon="ellipsis-vertical"
            color={iconColor}
            label={t("series.entryActions", { title })}
            onPress={() => onOpenMenu(entry)}
          />
        </View>
      </View>
    </View>
  )
}
