import { useId, useLayoutEffect } from "react"

import { closeSheet, type SheetProps, showSheet } from "./sheetStore"

/**
 * A bottom sheet that is open for as long as it is mounted. Its children render in `SheetHost`,
 * so they see the app's contexts but not those of the screen.
 */
export function Sheet(props: SheetProps): null {
  const id = useId()
  useLayoutEffect(() => showSheet(id, props), [id, props])
  useLayoutEffect(() => () => closeSheet(id), [id])
  return null
}
