import NativeSlider, { type SliderProps as NativeSliderProps } from "@react-native-community/slider"
import type { ReactNode } from "react"
import { I18nManager, View } from "react-native"

import { useDirection } from "@/i18n/language"
import { type Hue, useColor } from "@/theme/colors"

type SliderProps = Pick<NativeSliderProps, "onValueChange" | "onSlidingStart" | "disabled"> & {
  label: string
  value: number
  /** The value as a screen reader says it. */
  valueText: string
  minimumValue: number
  maximumValue: number
  step?: number
  /** The change of one screen reader swipe. */
  accessibilityStep: number
  hue?: Hue
  /** Called when a drag ends and after a screen reader swipe. */
  onCommit(value: number): void
}

export function Slider({
  label,
  valueText,
  accessibilityStep,
  hue = "teal",
  onCommit,
  ...props
}: SliderProps): ReactNode {
  const { value, minimumValue, maximumValue } = props
  const color = useColor(`${hue}-solid`)
  // The native slider follows the system's direction, which the in-app language can differ from.
  const systemDirection = I18nManager.isRTL ? "rtl" : "ltr"
  const isInverted = useDirection() !== systemDirection
  return (
    <View
      accessible
      // iOS gives `role="slider"` no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(
        (100 * (value - minimumValue)) / (maximumValue - minimumValue || 1)
      )}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const change =
          nativeEvent.actionName === "increment" ? accessibilityStep : -accessibilityStep
        onCommit(Math.min(maximumValue, Math.max(minimumValue, value + change)))
      }}
      className={`min-h-11 grow ${systemDirection === "rtl" ? "[direction:rtl]" : "[direction:ltr]"}`}
    >
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          inverted={isInverted}
          minimumTrackTintColor={color}
          maximumTrackTintColor={useColor("outline")}
          thumbTintColor={color}
          onSlidingComplete={onCommit}
          style={{ height: 44 }}
          {...props}
        />
      </View>
    </View>
  )
}
