import { QueryClientProvider, useQuery } from "@tanstack/react-query"
import { type ReactNode, useEffect, useLayoutEffect, useState } from "react"
import { AppState } from "react-native"
import { Uniwind } from "uniwind"

import { hideToast } from "@/components/ui/toastStore"
import type { Account } from "@/lib/account/account"
import { getPreferences } from "@/lib/account/preferences"
import { NoteTextScaleContext } from "@/theme/typography"

import { AccountContext, useAccount } from "./accountContext"
import { createQueryClient, DATABASE_KEY, refetchOnChanges } from "./queryClient"

/** Applies the account's theme and text size, which arrive by sync like any other record. */
function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount()
  const { data: preferences, isPending } = useQuery({
    queryKey: [DATABASE_KEY, "preferences"],
    queryFn: () => getPreferences(account),
  })
  const theme = preferences?.theme ?? "system"

  useLayoutEffect(() => Uniwind.setTheme(theme), [theme])

  if (isPending) return null
  return <NoteTextScaleContext value={preferences?.textScale ?? 1}>{children}</NoteTextScaleContext>
}

interface AccountProviderProps {
  account: Account
  children: ReactNode
}

export function AccountProvider({ account, children }: AccountProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient)

  useEffect(() => refetchOnChanges(queryClient, account), [queryClient, account])

  useEffect(() => {
    account.sync.setForeground(AppState.currentState !== "background")
    const subscription = AppState.addEventListener("change", state =>
      account.sync.setForeground(state !== "background")
    )
    return () => {
      subscription.remove()
      // A remaining Undo would act on the closed account.
      hideToast()
    }
  }, [account])

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <PreferencesProvider>{children}</PreferencesProvider>
      </QueryClientProvider>
    </AccountContext>
  )
}
