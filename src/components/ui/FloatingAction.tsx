import type { ReactNode } from "react"
import { View } from "react-native"

import { Button, type ButtonProps } from "./Button"
import { useBottomInset } from "./useBottomInset"
import { useSideInset } from "./useSideInset"

/** The space that a list leaves below its last row for the button. */
export const FLOATING_ACTION_CLEARANCE = 96

/** The screen's raised button, floating over the end corner of its list. */
export function FloatingAction(props: ButtonProps): ReactNode {
  const sideInset = useSideInset()
  return (
    <View
      className="absolute end-4 max-w-11/12"
      // An absolute position ignores the padding with which `Screen` clears the side safe areas.
      style={{
        bottom: useBottomInset() + 16,
        marginHorizontal: sideInset,
      }}
    >
      <Button {...props} />
    </View>
  )
}
