import { useId, useLayoutEffect } from "react"

import { type SheetProps, useSheetStore } from "./sheetStore"

/**
 * A bottom sheet that is open for as long as it is mounted. Its children render in `SheetHost`,
 * so they see the app's contexts but not those of the screen.
 */
export function Sheet(props: SheetProps): null {
  const id = useId()
  const store = useSheetStore()
  useLayoutEffect(() => store.getState().showSheet(id, props), [store, id, props])
  useLayoutEffect(() => () => store.getState().closeSheet(id), [store, id])
  return null
}
