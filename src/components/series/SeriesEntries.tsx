import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, { useAnimatedRef } from "react-native-reanimated"
import Sortable from "react-native-sortables"

import { FLOATING_ACTION_CLEARANCE } from "@/components/ui/FloatingAction"
import { playImpactHaptic, playSelectionHaptic } from "@/components/ui/haptics"
import { Text } from "@/components/ui/Text"
import { useBottomInset } from "@/components/ui/useBottomInset"
import type { SeriesDetail, SeriesEntry } from "@/lib/series/queries"

import { EntryMenu } from "./EntryMenu"
import { EntryRow } from "./EntryRow"
import { useEntryActions } from "./useEntryActions"
import { useMountedCount } from "./useMountedCount"

function DropSlot(): ReactNode {
  return (
    <View className="flex-1 rounded-card border-2 border-dashed border-violet-text opacity-60" />
  )
}

function getEntryKey(entry: SeriesEntry): string {
  return entry.id
}

/** The name of a series and its notes, which can be reordered. */
export function SeriesEntries({ series }: { series: SeriesDetail }): ReactNode {
  const { id: seriesId, name, entries } = series
  const { t } = useTranslation()
  const navigation = useNavigation()
  const bottomInset = useBottomInset()
  const scrollRef = useAnimatedRef<Animated.ScrollView>()
  const [draggedId, setDraggedId] = useState<string | null>(null)
  const [droppedId, setDroppedId] = useState<string | null>(null)
  // New rows reset the grid's order, so none are added during a drag.
  const { mountedCount, scrollProps } = useMountedCount({
    rowCount: entries.length,
    anchorIndex: entries.findIndex(entry => entry.id === droppedId),
    isPaused: draggedId !== null,
  })
  const [menuEntry, setMenuEntry] = useState<SeriesEntry | null>(null)
  // The grid keeps a dropped order of its own, so it is remounted when that order was not saved.
  const [failureCount, setFailureCount] = useState(0)
  const { moveEntry, removeEntry } = useEntryActions(seriesId, () =>
    setFailureCount(count => count + 1)
  )

  function openEntry(entry: SeriesEntry): void {
    navigation.navigate("Note", { noteId: entry.id, seriesId })
  }

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom: bottomInset + FLOATING_ACTION_CLEARANCE }}
        {...scrollProps}
      >
        <View className="w-full max-w-170 self-center px-4">
          <Text role="heading" variant="screenTitle">
            {name}
          </Text>
          <Text variant="caption" color="muted" className="pb-3">
            {t("common.noteCount", { count: entries.length })}
          </Text>
          <Sortable.Grid
            key={failureCount}
            data={entries.slice(0, mountedCount)}
            keyExtractor={getEntryKey}
            renderItem={({ item, index }) => (
              <EntryRow
                entry={item}
                index={index}
                isLast={index === entries.length - 1}
                isDragged={item.id === draggedId}
                onOpen={openEntry}
                onMove={moveEntry}
                onOpenMenu={setMenuEntry}
              />
            )}
            rowGap={10}
            scrollableRef={scrollRef}
            customHandle
            dragActivationDelay={80}
            enableActiveItemSnap={false}
            overDrag="vertical"
            activeItemScale={1.03}
            inactiveItemOpacity={1}
            itemEntering={null}
            showDropIndicator
            DropIndicatorComponent={DropSlot}
            onDragStart={({ key }) => {
              playImpactHaptic()
              setDraggedId(key)
            }}
            onOrderChange={playSelectionHaptic}
            onDragEnd={({ key, data, fromIndex, toIndex }) => {
              setDraggedId(null)
              setDroppedId(key)
              if (toIndex !== fromIndex) moveEntry({ entry: data[toIndex]!, toIndex })
            }}
          />
        </View>
      </Animated.ScrollView>
      {menuEntry && (
        <EntryMenu
          entry={menuEntry}
          entries={entries}
          onMove={moveEntry}
          onRemove={removeEntry}
          onClose={() => setMenuEntry(null)}
        />
      )}
    </>
  )
}
