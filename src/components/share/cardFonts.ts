import { Amiri_400Regular } from "@expo-google-fonts/amiri/400Regular"
import { Cairo_500Medium } from "@expo-google-fonts/cairo/500Medium"
import { ReemKufi_400Regular } from "@expo-google-fonts/reem-kufi/400Regular"

import type { INTERFACE_FONTS } from "@/theme/fonts"

/** The card fonts that the interface does not use. They load when the designer opens. */
export const CARD_FONT_FILES = { Amiri_400Regular, Cairo_500Medium, ReemKufi_400Regular }

interface CardFont {
  fontFamily: keyof typeof CARD_FONT_FILES | keyof typeof INTERFACE_FONTS
  /** Leaves room for stacked vowel marks. */
  lineHeightRatio: number
}

export const CARD_FONTS = {
  amiri: { fontFamily: "Amiri_400Regular", lineHeightRatio: 2.1 },
  naskh: { fontFamily: "NotoNaskhArabic_400Regular", lineHeightRatio: 2 },
  ruqaa: { fontFamily: "ArefRuqaa_700Bold", lineHeightRatio: 2.1 },
  kufi: { fontFamily: "ReemKufi_400Regular", lineHeightRatio: 1.9 },
  cairo: { fontFamily: "Cairo_500Medium", lineHeightRatio: 1.95 },
  plex: { fontFamily: "IBMPlexSansArabic_500Medium", lineHeightRatio: 1.9 },
} satisfies Record<string, CardFont>

export type CardFontId = keyof typeof CARD_FONTS
