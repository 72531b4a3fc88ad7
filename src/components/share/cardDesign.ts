import AsyncStorage from "@react-native-async-storage/async-storage"
import { create } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"

import type { BackgroundId } from "@/lib/share/backgrounds"

import type { CardFontId } from "./cardFonts"

/** The least height of each shape, in card units. A card grows when its text needs more. */
export const SHAPE_HEIGHTS = { square: 360, portrait: 450, story: 640 }

export interface CardDesign {
  backgroundId: BackgroundId
  fontId: CardFontId
  fontSize: number
  shape: keyof typeof SHAPE_HEIGHTS
  showsSource: boolean
}

const DEFAULT_DESIGN: CardDesign = {
  backgroundId: "emerald",
  fontId: "amiri",
  fontSize: 22,
  shape: "square",
  showsSource: true,
}

/** The last design used on this device. */
export const useCardDesign = create<CardDesign>()(
  persist(() => DEFAULT_DESIGN, {
    name: "cardDesign",
    storage: createJSONStorage(() => AsyncStorage),
  })
)
