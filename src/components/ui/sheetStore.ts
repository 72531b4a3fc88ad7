import type { ReactNode, RefObject } from "react"
import type { View } from "react-native"
import { create } from "zustand"

export interface SheetProps {
  /** The heading, and the sheet's spoken name. */
  title: string
  /** Called for the backdrop, a downward swipe and the back button. The owner unmounts the sheet. */
  onClose(): void
  children: ReactNode
  /** A control beside the heading. Defaults to a close button. */
  action?: ReactNode
  isTitleHidden?: boolean
  /**
   * "content" is as tall as its children and scrolls them. "full" fills the screen and leaves
   * scrolling to its children.
   */
  size?: "content" | "full"
  /** When false, a swipe and the backdrop do nothing; the back button still calls `onClose`. */
  isDismissible?: boolean
}

export interface SheetEntry {
  id: string
  props: SheetProps
  /** The control that opened the sheet, which regains screen reader focus afterwards. */
  opener: RefObject<View | null> | null
  isClosing: boolean
}

export const useSheetStore = create<{ entries: SheetEntry[] }>(() => ({ entries: [] }))

let lastPressedControl: RefObject<View | null> | null = null

export function rememberPressedControl(control: RefObject<View | null>): void {
  lastPressedControl = control
}

function updateEntries(update: (entries: SheetEntry[]) => SheetEntry[]): void {
  useSheetStore.setState(state => ({ entries: update(state.entries) }))
}

export function showSheet(id: string, props: SheetProps): void {
  updateEntries(entries => {
    if (entries.some(entry => entry.id === id)) {
      return entries.map(entry => (entry.id === id ? { ...entry, props, isClosing: false } : entry))
    }
    // A sheet that replaces a menu returns focus to the control that opened the menu.
    const opener = entries.find(entry => entry.isClosing)?.opener ?? lastPressedControl
    return [...entries, { id, props, opener, isClosing: false }]
  })
}

export function closeSheet(id: string): void {
  updateEntries(entries =>
    entries.map(entry => (entry.id === id ? { ...entry, isClosing: true } : entry))
  )
}

export function removeSheet(id: string): void {
  updateEntries(entries => entries.filter(entry => entry.id !== id))
}
