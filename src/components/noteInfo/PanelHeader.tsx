import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SeriesPager } from "@/components/series/SeriesPager"
import { Chip } from "@/components/ui/Chip"
import { Icon } from "@/components/ui/Icon"
import { SheetHandle } from "@/components/ui/SheetChrome"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useViewport } from "@/theme/viewport"

import { InfoGroup } from "./InfoGroup"
import type { NoteInfoProps } from "./panelTypes"
import { useInfoRows } from "./useInfoRows"

/** Below it, and with large text, the collapsed panel leaves its rows out to make room for the note. */
const MIN_HEIGHT_FOR_ROWS = 700
const MAX_SUMMARY_LINE_COUNT = 3
const MAX_SUMMARY_ROW_COUNT = 2

interface PanelHeaderProps extends NoteInfoProps {
  isExpanded: boolean
  onToggle(): void
}

/** The panel's title and toggle. While collapsed, it also has the first rows and series. */
export function PanelHeader({
  note,
  positions,
  onShowNote,
  isExpanded,
  onToggle,
}: PanelHeaderProps): ReactNode {
  const { t } = useTranslation()
  const { height, isWide, hasLargeText } = useViewport()
  const { origin, history } = useInfoRows(note)
  const isCompact = hasLargeText || height < MIN_HEIGHT_FOR_ROWS
  // The series that is being read is the lowest, so its buttons stay put from note to note.
  const pagers = positions
    .slice(0, isCompact ? 1 : MAX_SUMMARY_LINE_COUNT)
    .reverse()
    .map(position => (
      <SeriesPager key={position.seriesId} position={position} onShowNote={onShowNote} />
    ))
  const rowCount = isCompact
    ? 0
    : Math.min(MAX_SUMMARY_ROW_COUNT, MAX_SUMMARY_LINE_COUNT - pagers.length)
  const rows = (origin.length > 0 ? origin : history.slice(0, 1)).slice(0, rowCount)
  const hasInlinePager = isCompact && isWide && pagers.length > 0

  return (
    <>
      <SheetHandle />
      <View
        className={`w-full max-w-170 gap-2 self-center px-4 pb-2 ${hasInlinePager ? "" : "-mt-2"}`}
      >
        <View className="flex-row items-center gap-6">
          <Touchable
            label={`${t("noteInfo.title")}: ${t(isExpanded ? "noteInfo.collapse" : "noteInfo.expand")}`}
            aria-expanded={isExpanded}
            className="flex-1 flex-row items-center gap-2.5"
            onPress={onToggle}
          >
            <Text variant="heading" numberOfLines={1} className="flex-1">
              {t("noteInfo.title")}
            </Text>
            {!isExpanded && positions.length > pagers.length && (
              <Chip label={t("series.seriesCount", { count: positions.length })} hue="violet" />
            )}
            <Icon name={isExpanded ? "minimize-2" : "maximize-2"} />
          </Touchable>
          {!isExpanded && hasInlinePager && <View className="flex-1">{pagers}</View>}
        </View>
        {!isExpanded && <InfoGroup rows={rows} numberOfLines={1} />}
        {!isExpanded && !hasInlinePager && pagers}
      </View>
    </>
  )
}
