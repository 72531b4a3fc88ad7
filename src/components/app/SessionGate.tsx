import { hide as hideSplashScreen } from "expo-splash-screen"
import { type ReactNode, useEffect, useState } from "react"
import { useStore } from "zustand"

import { ErrorState } from "@/components/ui/ErrorState"
import { NavigationRoot } from "@/navigation/NavigationRoot"
import { RootStack } from "@/navigation/RootStack"
import { SignInStack } from "@/navigation/SignInStack"

import { useDevice } from "./accountContext"
import { AccountProvider } from "./AccountProvider"

/** Restores the stored session, then shows the sign-in screens or the account's screens. */
export function SessionGate(): ReactNode {
  const device = useDevice()
  const session = useStore(device.session)
  const [hasRestoreFailed, setHasRestoreFailed] = useState(false)

  useEffect(() => {
    if (hasRestoreFailed) return
    device.restoreSession().catch(() => {
      setHasRestoreFailed(true)
      hideSplashScreen()
    })
  }, [device, hasRestoreFailed])

  if (hasRestoreFailed) return <ErrorState onRetry={() => setHasRestoreFailed(false)} />
  if (session.status === "loading") return null
  if (session.status === "signedOut") {
    return (
      <NavigationRoot>
        <SignInStack />
      </NavigationRoot>
    )
  }
  return (
    <AccountProvider key={session.account.user.id} account={session.account}>
      <NavigationRoot>
        <RootStack />
      </NavigationRoot>
    </AccountProvider>
  )
}
