import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useSideInset } from "./useSideInset"

interface ScreenProps {
  children: ReactNode
  background?: "canvas" | "card"
}

/** Pads the top and side safe areas. Scrolling content pads the bottom with `useBottomInset`. */
export function Screen({ children, background = "canvas" }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  const sideInset = useSideInset()
  return (
    <View
      className={`flex-1 bg-${background}`}
      style={{ paddingTop: insets.top, paddingHorizontal: sideInset }}
    >
      {children}
    </View>
  )
}
