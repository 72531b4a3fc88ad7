import { FlashList, type FlashListRef } from "@shopify/flash-list"
import type { ReactElement, ReactNode, Ref } from "react"
import { View } from "react-native"

import { useViewport } from "@/theme/viewport"

import { FLOATING_ACTION_CLEARANCE } from "./FloatingAction"
import { buildGridRows, type GridRow } from "./gridRows"
import { SectionTitle } from "./SectionTitle"
import { useBottomInset } from "./useBottomInset"

export type CardListRef<Item> = FlashListRef<GridRow<Item>>

export interface CardListProps<Item> {
  ref?: Ref<CardListRef<Item>>
  items: Item[]
  getKey(item: Item): string
  renderItem(item: Item): ReactNode
  getSectionTitle?(item: Item): string
  header?: ReactElement | null
  /** The paged query of `items`, whose next page loads near the end of the list. */
  pages?: { hasNextPage: boolean; fetchNextPage(): unknown }
  /** Defaults to two in a wide viewport. */
  columnCount?: number
}

/**
 * A recycling list of cards. It builds its own rows, because FlashList orders columns by the
 * system's direction and not by the in-app language.
 */
export function CardList<Item>({
  ref,
  items,
  getKey,
  renderItem,
  getSectionTitle,
  header,
  pages,
  ...props
}: CardListProps<Item>): ReactNode {
  const { isWide } = useViewport()
  const bottomInset = useBottomInset()
  const columnCount = props.columnCount ?? (isWide ? 2 : 1)

  function renderRow({ item: row }: { item: GridRow<Item> }): ReactElement {
    return (
      <View className="flex-row gap-2.5 px-4 pb-2.5">
        {row.kind === "section" ? (
          <SectionTitle>{row.title}</SectionTitle>
        ) : (
          Array.from({ length: columnCount }, (_, index) => (
            <View key={index} className="flex-1">
              {index < row.items.length && renderItem(row.items[index]!)}
            </View>
          ))
        )}
      </View>
    )
  }

  return (
    <FlashList
      ref={ref}
      data={buildGridRows(items, { columnCount, getKey, getSectionTitle })}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      ListHeaderComponent={header}
      // Enabled, it would leave a note that was just added above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomInset + FLOATING_ACTION_CLEARANCE }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={2}
      onEndReached={() => pages?.hasNextPage && pages.fetchNextPage()}
    />
  )
}
