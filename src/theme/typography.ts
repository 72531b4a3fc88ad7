import { createContext, use } from "react"

import type { INTERFACE_FONTS } from "./fonts"
import { useViewport } from "./viewport"

type FontFamily = keyof typeof INTERFACE_FONTS

const INTERFACE_FAMILIES = {
  regular: "IBMPlexSansArabic_400Regular",
  medium: "IBMPlexSansArabic_500Medium",
  bold: "IBMPlexSansArabic_700Bold",
} as const

export type FontWeight = keyof typeof INTERFACE_FAMILIES

interface TypeStyle {
  fontSize: number
  lineHeightRatio: number
  weight?: FontWeight
  /** Note text: set in Naskh and scaled by the account's text size. */
  isNoteText?: boolean
  /** Caps the system font scale for text that is large already or has a fixed container. */
  maxFontScale?: number
}

const TYPE_STYLES = {
  display: { fontSize: 52, lineHeightRatio: 1.4, weight: "bold", maxFontScale: 1.2 },
  screenTitle: { fontSize: 28, lineHeightRatio: 1.55, weight: "bold", maxFontScale: 1.4 },
  title: { fontSize: 22, lineHeightRatio: 1.55, weight: "bold", maxFontScale: 1.6 },
  heading: { fontSize: 17, lineHeightRatio: 1.6, weight: "bold" },
  body: { fontSize: 15, lineHeightRatio: 1.6 },
  label: { fontSize: 15, lineHeightRatio: 1.6, weight: "medium" },
  caption: { fontSize: 13, lineHeightRatio: 1.6 },
  tab: { fontSize: 12, lineHeightRatio: 1.5, weight: "medium", maxFontScale: 1.2 },
  reading: { fontSize: 19, lineHeightRatio: 2, isNoteText: true },
  excerpt: { fontSize: 16, lineHeightRatio: 1.85, isNoteText: true },
} satisfies Record<string, TypeStyle>

export type TextVariant = keyof typeof TYPE_STYLES

export interface FontStyle {
  fontFamily: FontFamily
  fontSize: number
  lineHeight: number
}

/** The account's default text size, as a factor. */
export const NoteTextScaleContext = createContext(1)

/** The result includes the system font scale, so it goes with `allowFontScaling={false}`. */
export function useFontStyle(variant: TextVariant, weight?: FontWeight): FontStyle {
  const { fontScale } = useViewport()
  const noteTextScale = use(NoteTextScaleContext)
  const style: TypeStyle = TYPE_STYLES[variant]
  const systemScale = Math.min(fontScale, style.maxFontScale ?? Infinity)
  const fontSize = Math.round(style.fontSize * systemScale * (style.isNoteText ? noteTextScale : 1))
  return {
    fontFamily: style.isNoteText
      ? "NotoNaskhArabic_400Regular"
      : INTERFACE_FAMILIES[weight ?? style.weight ?? "regular"],
    fontSize,
    lineHeight: Math.round(fontSize * style.lineHeightRatio),
  }
}
