import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet"
import type { ReactNode } from "react"
import { View } from "react-native"

// The library's own background and handle are accessibility elements with English labels.

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View className="rounded-t-sheet border border-b-0 border-border bg-canvas" style={style} />
  )
}

export function SheetHandle(): ReactNode {
  return (
    <View className="items-center pt-2.5 pb-2">
      <View className="h-1.25 w-10 rounded-full bg-outline opacity-50" />
    </View>
  )
}
