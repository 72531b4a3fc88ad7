import BottomSheet from "@gorhom/bottom-sheet"
import { useIsFocused } from "@react-navigation/native"
import { type ReactNode, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { BackHandler, Platform, View } from "react-native"

import { SheetBackground } from "@/components/ui/SheetChrome"
import { useBottomInset } from "@/components/ui/useBottomInset"

import { PanelDetails } from "./PanelDetails"
import { PanelHeader } from "./PanelHeader"
import type { NoteInfoProps } from "./panelTypes"

const ANIMATION = { duration: 240 }
/** The height of the title alone, used until the collapsed panel is measured. */
const INITIAL_HEADER_HEIGHT = 68

interface InfoPanelProps extends NoteInfoProps {
  children: ReactNode
}

/** Lays out `children` above a bottom sheet that is always open and expands over them. */
export function InfoPanel({ children, ...props }: InfoPanelProps): ReactNode {
  const { t } = useTranslation()
  const bottomInset = useBottomInset()
  const isFocused = useIsFocused()
  const sheetRef = useRef<BottomSheet>(null)
  const [isExpanded, setIsExpanded] = useState(false)
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT)

  function snapPanel(expands: boolean): void {
    setIsExpanded(expands)
    sheetRef.current?.snapToIndex(expands ? 1 : 0)
  }

  useEffect(() => {
    if (!isExpanded || !isFocused || Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setIsExpanded(false)
      sheetRef.current?.snapToIndex(0)
      return true
    })
    return () => subscription.remove()
  }, [isExpanded, isFocused])

  return (
    <View className="flex-1 overflow-hidden">
      <View
        aria-hidden={isExpanded}
        collapsable={false}
        className="flex-1"
        style={{ marginBottom: headerHeight }}
      >
        {children}
      </View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animateOnMount={false}
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={null}
        enableDynamicSizing={false}
        enableOverDrag={false}
        snapPoints={[headerHeight + bottomInset, "100%"]}
        onAnimate={(_, toIndex) => setIsExpanded(toIndex === 1)}
        onChange={index => setIsExpanded(index === 1)}
      >
        <View
          role={isExpanded ? "dialog" : "region"}
          aria-label={t("noteInfo.title")}
          className="flex-1"
          collapsable={false}
          onAccessibilityEscape={isExpanded ? () => snapPanel(false) : undefined}
        >
          <View
            onLayout={({ nativeEvent: { layout } }) => {
              // A covered screen can report a height of 0, which is not a valid snap point.
              if (!isExpanded && layout.height > 0) setHeaderHeight(layout.height)
            }}
          >
            <PanelHeader
              {...props}
              isExpanded={isExpanded}
              onToggle={() => snapPanel(!isExpanded)}
            />
          </View>
          {isExpanded && <PanelDetails key={props.note.id} {...props} />}
        </View>
      </BottomSheet>
    </View>
  )
}
