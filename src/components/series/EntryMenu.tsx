import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { getNoteTitle } from "@/components/notes/noteTitle"
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet"
import type { SeriesEntry } from "@/lib/series/queries"

import type { EntryMove } from "./EntryRow"

interface EntryMenuProps {
  entry: SeriesEntry
  entries: SeriesEntry[]
  onMove(move: EntryMove): void
  onRemove(entry: SeriesEntry): void
  onClose(): void
}

export function EntryMenu({
  entry,
  entries,
  onMove,
  onRemove,
  onClose,
}: EntryMenuProps): ReactNode {
  const { t } = useTranslation()
  const ends = [
    { title: t("series.moveToStart"), icon: "arrow-up-to-line", toIndex: 0 },
    { title: t("series.moveToEnd"), icon: "arrow-down-to-line", toIndex: entries.length - 1 },
  ] as const
  const moveItems = ends
    .filter(({ toIndex }) => entries[toIndex]?.id !== entry.id)
    .map(({ toIndex, ...item }): MenuItem => {
      return { ...item, hue: "violet", onPress: () => onMove({ entry, toIndex }) }
    })
  const removeItem: MenuItem = {
    title: t("series.remove"),
    icon: "list-minus",
    hue: "red",
    onPress: () => onRemove(entry),
  }
  return (
    <MenuSheet
      title={getNoteTitle(entry, t)}
      items={[...moveItems, removeItem]}
      onClose={onClose}
    />
  )
}
