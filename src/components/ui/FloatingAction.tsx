import type { ReactNode } from "react"
import { View } from "react-native"

import { Button, type ButtonProps } from "./Button"
import { useBottomInset } from "./useBottomInset"

/** The space that a list leaves below its last row for the button. */
export const FLOATING_ACTION_CLEARANCE = 96

/** The screen's raised button, floating over the end corner of its list. */
export function FloatingAction(props: ButtonProps): ReactNode {
  return (
    <View className="absolute end-4 max-w-11/12" style={{ bottom: useBottomInset() + 16 }}>
      <Button {...props} />
    </View>
  )
}
