import type { ReactNode } from "react"
import { View } from "react-native"

import { SheetLayer } from "./SheetLayer"
import { useSheetStore } from "./sheetStore"

/** Draws the open sheets over `children`, and hides what they cover from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const entries = useSheetStore(state => state.entries)
  const topEntry = entries.filter(entry => !entry.isClosing).at(-1)
  return (
    <>
      <View className="flex-1" aria-hidden={topEntry !== undefined} collapsable={false}>
        {children}
      </View>
      {entries.map(entry => (
        <SheetLayer key={entry.id} entry={entry} isTop={entry === topEntry} />
      ))}
    </>
  )
}
