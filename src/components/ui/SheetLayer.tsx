import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet"
import { type ReactNode, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useServices } from "@/services/context"
import { useViewport } from "@/theme/viewport"

import { IconButton } from "./IconButton"
import { SheetBackground, SheetHandle } from "./SheetChrome"
import { type SheetEntry, useSheetStore } from "./sheetStore"
import { Text } from "./Text"
import { useSideInset } from "./useSideInset"

const ANIMATION = { duration: 220 }
const FULL_SNAP_POINTS = ["100%"]
const MAX_WIDTH = 640

export function SheetLayer({ entry, isTop }: { entry: SheetEntry; isTop: boolean }): ReactNode {
  const { id, isClosing, opener, props } = entry
  const { title, onClose, size = "content", isDismissible = true } = props
  const { t } = useTranslation()
  const store = useSheetStore()
  const { screenReader } = useServices()
  const insets = useSafeAreaInsets()
  const sideInset = useSideInset()
  const { width } = useViewport()
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0))
  const sheetRef = useRef<BottomSheet>(null)
  const titleRef = useRef<View>(null)
  const animatedIndex = useSharedValue(-1)
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], "clamp"),
  }))

  // The keyboard of the covered screen is dismissed before a field of the sheet can take focus.
  const [isReady, setIsReady] = useState(false)
  useEffect(() => {
    Keyboard.dismiss()
    const frame = requestAnimationFrame(() => setIsReady(true))
    return () => cancelAnimationFrame(frame)
  }, [])

  useEffect(() => {
    if (!isClosing) return
    sheetRef.current?.forceClose()
    const timer = setTimeout(() => {
      const { entries, removeSheet } = store.getState()
      const isReplaced = entries.at(-1)?.id !== id
      removeSheet(id)
      if (opener?.current && !isReplaced) screenReader.focus(opener.current)
    }, ANIMATION.duration)
    return () => clearTimeout(timer)
  }, [id, isClosing, opener, screenReader, store])

  useEffect(() => {
    if (!isTop || Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [isTop, onClose])

  const bottomPadding = keyboardHeight > 0 ? 0 : insets.bottom
  const heading = props.isTitleHidden ? (
    <View ref={titleRef} accessible role="heading" aria-label={title} className="h-1" />
  ) : (
    <View className="min-h-12 flex-row items-center gap-3">
      <View ref={titleRef} accessible role="heading" className="flex-1">
        <Text variant="title">{title}</Text>
      </View>
      {props.action ?? (
        <IconButton icon="x" color="muted" label={t("common.close")} onPress={onClose} />
      )}
    </View>
  )

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTop}
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { pointerEvents: isClosing ? "none" : "auto" }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="flex-1 bg-black/50"
          onPress={isDismissible ? onClose : undefined}
        />
      </Animated.View>
      <View
        className="flex-1 self-center"
        style={{
          width: Math.min(width - 2 * sideInset, MAX_WIDTH),
          marginTop: insets.top + 12,
          marginBottom: keyboardHeight,
          pointerEvents: "box-none",
        }}
      >
        {isReady && (
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            enableDynamicSizing={size === "content"}
            enableContentPanningGesture={size === "content"}
            enablePanDownToClose={isDismissible}
            snapPoints={size === "full" ? FULL_SNAP_POINTS : undefined}
            onChange={index => {
              if (isClosing) return
              if (index === -1) onClose()
              else if (titleRef.current) screenReader.focus(titleRef.current)
            }}
          >
            {size === "content" ? (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-2.5 px-4" style={{ paddingBottom: bottomPadding + 16 }}>
                  {heading}
                  {props.children}
                </View>
              </BottomSheetScrollView>
            ) : (
              <View className="flex-1 gap-2.5 px-4" style={{ paddingBottom: bottomPadding }}>
                {heading}
                {props.children}
              </View>
            )}
          </BottomSheet>
        )}
      </View>
    </View>
  )
}
