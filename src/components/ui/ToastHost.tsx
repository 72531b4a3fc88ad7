import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import Animated, { FadeInDown } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useServices } from "@/services/context"
import { useViewport } from "@/theme/viewport"

import { Text } from "./Text"
import { hideToast, useToastStore } from "./toastStore"
import { Touchable } from "./Touchable"

const DURATION_MS = 3000
const DURATION_WITH_ACTION_MS = 10_000
/** Clears a screen's bottom button or toolbar. */
const BOTTOM_OFFSET = 80
const LARGE_TEXT_BOTTOM_OFFSET = 104
const TAB_BAR_HEIGHT = 66

export function ToastHost({ isOverTabs }: { isOverTabs: boolean }): ReactNode {
  const toast = useToastStore(state => state.toast)
  const { screenReader } = useServices()
  const insets = useSafeAreaInsets()
  const bottomOffset = useViewport().hasLargeText ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0))

  useEffect(() => {
    if (!toast) return
    screenReader.announce(toast.message)
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast, screenReader])

  if (!toast) return null
  const { message, action } = toast
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{
        bottom:
          bottomOffset +
          Math.max(insets.bottom + (isOverTabs ? TAB_BAR_HEIGHT : 0), keyboardHeight),
        pointerEvents: action ? "box-none" : "none",
      }}
    >
      <Animated.View entering={FadeInDown.duration(160)} style={{ width: "100%", maxWidth: 480 }}>
        <View className="min-h-12.5 flex-row items-center rounded-control bg-foreground">
          <Text color="canvas" className="flex-1 px-4 py-2">
            {message}
          </Text>
          {action && (
            <Touchable
              label={action.label}
              className="justify-center self-stretch px-4"
              onPress={() => {
                hideToast()
                action.onPress()
              }}
            >
              <Text weight="bold" color="canvas">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </View>
  )
}
