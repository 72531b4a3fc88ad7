import type { ReactNode } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import { type Direction, useDirection } from "@/i18n/language"
import type { ColorToken } from "@/theme/colors"
import { type FontWeight, type TextVariant, useFontStyle } from "@/theme/typography"

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  weight?: FontWeight
  color?: ColorToken
  align?: "start" | "center"
  /** Defaults to the interface direction. */
  direction?: Direction | null
}

export function Text({
  variant = "body",
  weight,
  color = "foreground",
  align = "start",
  direction,
  className = "",
  style,
  ...props
}: TextProps): ReactNode {
  const interfaceDirection = useDirection()
  const fontStyle = useFontStyle(variant, weight)
  const writingDirection = direction ?? interfaceDirection
  // On both phones, "left" is the start of the text's own layout direction.
  const alignClass = align === "center" ? "text-center" : "text-left"
  const directionClass = writingDirection === "rtl" ? "[direction:rtl]" : "[direction:ltr]"
  return (
    <NativeText
      allowFontScaling={false}
      className={`text-${color} ${alignClass} ${directionClass} ${className}`}
      style={[fontStyle, { writingDirection }, style]}
      {...props}
    />
  )
}
