import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { SheetLayer } from "./SheetLayer"
import { createSheetStore, SheetStoreContext } from "./sheetStore"

/** Draws the open sheets over `children`, and hides what they cover from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createSheetStore)
  const entries = useStore(store, state => state.entries)
  const topEntry = entries.filter(entry => !entry.isClosing).at(-1)
  return (
    <SheetStoreContext value={store}>
      <View className="flex-1" aria-hidden={topEntry !== undefined} collapsable={false}>
        {children}
      </View>
      {entries.map(entry => (
        <SheetLayer key={entry.id} entry={entry} isTop={entry === topEntry} />
      ))}
    </SheetStoreContext>
  )
}
