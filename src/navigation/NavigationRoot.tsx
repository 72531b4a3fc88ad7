import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { type ReactNode, useState } from "react"
import { useUniwind } from "uniwind"

import { SheetHost } from "@/components/ui/SheetHost"
import { ToastHost } from "@/components/ui/ToastHost"
import { useDirection } from "@/i18n/language"
import { useColor } from "@/theme/colors"

/** Holds one navigator, with the sheets and toasts above it. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactNode {
  const baseTheme = useUniwind().theme === "dark" ? DarkTheme : DefaultTheme
  const background = useColor("canvas")
  const [routeName, setRouteName] = useState<string | undefined>("Tabs")
  return (
    <NavigationContainer
      direction={useDirection()}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onStateChange={state => setRouteName(state?.routes[state.index]?.name)}
      onReady={hideSplashScreen}
    >
      <SheetHost>{children}</SheetHost>
      <ToastHost isOverTabs={routeName === "Tabs"} />
    </NavigationContainer>
  )
}
