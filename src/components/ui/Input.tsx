import type { ReactNode, Ref } from "react"
import { TextInput, type TextInputProps } from "react-native"

import { type Direction, useDirection } from "@/i18n/language"
import { getTextDirection } from "@/lib/text/direction"
import { useColor } from "@/theme/colors"
import { mergeClassNames } from "@/theme/mergeClassNames"
import { type FontWeight, type TextVariant, useFontStyle } from "@/theme/typography"

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
  label: string
  value: string
  variant?: TextVariant
  weight?: FontWeight
  /** Defaults to the direction of `value`, then to the interface direction. */
  direction?: Direction
}

/** A text input without a frame. `TextField` and `SearchField` add one. */
export function Input({
  label,
  variant = "body",
  weight,
  direction,
  className,
  style,
  ...props
}: InputProps): ReactNode {
  const interfaceDirection = useDirection()
  const { lineHeight, ...font } = useFontStyle(variant, weight)
  const writingDirection = direction ?? getTextDirection(props.value) ?? interfaceDirection
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      placeholderTextColor={useColor("muted")}
      selectionHandleColor={useColor("teal-solid")}
      cursorColor={useColor("teal-text")}
      textAlignVertical={props.multiline ? "top" : "center"}
      // `p-0` compiles to four edge paddings, which in Yoga override a later `px-` or `py-` class.
      className={mergeClassNames("min-h-11 min-w-0 px-0 py-0 text-foreground outline-0", className)}
      style={[
        font,
        // iOS misplaces the text of a single-line input that has a line height.
        props.multiline && { lineHeight },
        // Unlike Text, an input does not swap left and right in a right-to-left layout.
        { writingDirection, textAlign: writingDirection === "rtl" ? "right" : "left" },
        style,
      ]}
      {...props}
    />
  )
}
