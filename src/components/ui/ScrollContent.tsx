import type { ReactNode } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"

import { mergeClassNames } from "@/theme/mergeClassNames"

import { useBottomInset } from "./useBottomInset"

interface ScrollContentProps {
  children: ReactNode
  className?: string
  /** The space kept between the focused field and the keyboard. */
  keyboardOffset?: number
  /** 0 lets a hardware keyboard scroll content that may have no control in it. */
  tabIndex?: 0
}

/** A screen's scrolling column, at reading width, clear of the keyboard and the home bar. */
export function ScrollContent({
  children,
  className,
  keyboardOffset = 96,
  tabIndex,
}: ScrollContentProps): ReactNode {
  const bottomInset = useBottomInset()
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset}
      tabIndex={tabIndex}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
    >
      <View
        className={mergeClassNames(
          "w-full max-w-170 grow gap-2.5 self-center px-4 pb-4",
          className
        )}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  )
}
