import AsyncStorage from "@react-native-async-storage/async-storage"
import { useTranslation } from "react-i18next"
import { create } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"

export type Language = "ar" | "en"
export type LanguageSetting = Language | "system"
export type Direction = "rtl" | "ltr"

/** The language is a setting of the device, not of the account. */
export const useLanguageSetting = create<{ language: LanguageSetting }>()(
  persist((): { language: LanguageSetting } => ({ language: "system" }), {
    name: "language",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
)

/** `deviceLanguages` is in the user's order of preference. */
export function resolveLanguage(
  setting: LanguageSetting,
  deviceLanguages: (string | null)[]
): Language {
  if (setting !== "system") return setting
  return deviceLanguages.find(code => code === "ar" || code === "en") ?? "en"
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language
}

export function useDirection(): Direction {
  return useLanguage() === "ar" ? "rtl" : "ltr"
}
