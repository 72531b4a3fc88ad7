import { createContext, type ReactNode, type RefObject, use } from "react"
import type { View } from "react-native"
import { createStore, type StoreApi } from "zustand"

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

interface SheetState {
  entries: SheetEntry[]
  showSheet(id: string, props: SheetProps): void
  closeSheet(id: string): void
  removeSheet(id: string): void
}

let lastPressedControl: RefObject<View | null> | null = null

export function rememberPressedControl(control: RefObject<View | null>): void {
  lastPressedControl = control
}

/** Each `SheetHost` has its own store, so no sheet outlives the account that opened it. */
export function createSheetStore(): StoreApi<SheetState> {
  return createStore<SheetState>((set, get) => {
    function updateEntry(id: string, changes: Partial<SheetEntry>): void {
      set({
        entries: get().entries.map(entry => (entry.id === id ? { ...entry, ...changes } : entry)),
      })
    }

    return {
      entries: [],
      showSheet(id, props) {
        const { entries } = get()
        if (entries.some(entry => entry.id === id))
          return updateEntry(id, { props, isClosing: false })
        // A sheet that replaces a menu returns focus to the control that opened the menu.
        const opener = entries.find(entry => entry.isClosing)?.opener ?? lastPressedControl
        set({ entries: [...entries, { id, props, opener, isClosing: false }] })
      },
      closeSheet: id => updateEntry(id, { isClosing: true }),
      removeSheet: id => set({ entries: get().entries.filter(entry => entry.id !== id) }),
    }
  })
}

export const SheetStoreContext = createContext<StoreApi<SheetState> | null>(null)

export function useSheetStore(): StoreApi<SheetState> {
  const store = use(SheetStoreContext)
  if (!store) throw new Error("useSheetStore requires a SheetHost ancestor")
  return store
}
