import { useFonts } from "expo-font"
import { useLocales } from "expo-localization"
import { StatusBar } from "expo-status-bar"
import { setBackgroundColorAsync } from "expo-system-ui"
import { type ReactNode, useEffect, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { LayoutDirection, useUniwind } from "uniwind"

import { i18n } from "@/i18n"
import { resolveLanguage, useDirection, useLanguageSetting } from "@/i18n/language"
import { useServices } from "@/services/context"
import { useColor } from "@/theme/colors"
import { INTERFACE_FONTS } from "@/theme/fonts"
import { createViewport, ViewportContext } from "@/theme/viewport"

/** Applies the stored or the device's language, and returns whether the stored one is loaded. */
function useAppliedLanguage(): boolean {
  const [isLoaded, setIsLoaded] = useState(false)
  const setting = useLanguageSetting(state => state.language)
  const deviceLanguages = useLocales().map(locale => locale.languageCode)
  const language = resolveLanguage(setting, deviceLanguages)

  useEffect(() => {
    void Promise.resolve(useLanguageSetting.persist.rehydrate()).then(() => setIsLoaded(true))
  }, [])
  useEffect(() => {
    void i18n.changeLanguage(language)
  }, [language])

  return isLoaded
}

/** Supplies fonts, language, layout direction and the viewport before anything is drawn. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(INTERFACE_FONTS)
  const isLanguageLoaded = useAppliedLanguage()
  const direction = useDirection()
  const { theme } = useUniwind()
  const canvasColor = useColor("canvas")
  const dimensions = useWindowDimensions()
  const fontScale = useServices().fontScale ?? dimensions.fontScale
  const [size, setSize] = useState({ width: dimensions.width, height: dimensions.height })

  useEffect(() => {
    void setBackgroundColorAsync(canvasColor)
  }, [canvasColor])

  // Notes stay reachable in the system font when a font fails to load.
  const isReady = (areFontsLoaded || fontError !== null) && isLanguageLoaded
  return (
    <LayoutDirection rtl={direction === "rtl"}>
      <StatusBar style={theme === "dark" ? "light" : "dark"} />
      <View
        // Yoga ignores the direction of `LayoutDirection`'s own view, which is `display: contents`.
        className={`flex-1 bg-canvas ${direction === "rtl" ? "[direction:rtl]" : "[direction:ltr]"}`}
        onLayout={event => setSize(event.nativeEvent.layout)}
      >
        <ViewportContext value={createViewport(size.width, size.height, fontScale)}>
          {isReady && children}
        </ViewportContext>
      </View>
    </LayoutDirection>
  )
}
