import "@/theme/tokens.css"

import { preventAutoHideAsync } from "expo-splash-screen"
import { type ReactNode, useState } from "react"
import { I18nextProvider } from "react-i18next"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { DeviceContext } from "@/components/app/accountContext"
import { AppFrame } from "@/components/app/AppFrame"
import { ErrorBoundary } from "@/components/app/ErrorBoundary"
import { SessionGate } from "@/components/app/SessionGate"
import { i18n } from "@/i18n"
import type { Language } from "@/i18n/language"
import { createDevice, type Device } from "@/lib/auth/device"
import { ServicesContext } from "@/services/context"
import type { Services } from "@/services/types"

void preventAutoHideAsync()

export function App({ services }: { services: Services }): ReactNode {
  const [device] = useState(() => createDevice(services, () => i18n.language as Language))
  return <AppRoot services={services} device={device} />
}

export function AppRoot({ services, device }: { services: Services; device: Device }): ReactNode {
  return (
    <ServicesContext value={services}>
      <DeviceContext value={device}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <AppFrame>
                  <ErrorBoundary onError={services.reportError}>
                    <SessionGate />
                  </ErrorBoundary>
                </AppFrame>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </DeviceContext>
    </ServicesContext>
  )
}
