import { createStore, type StoreApi } from "zustand/vanilla"

import { openAccount, removeLocalCopy, type Account, type OpenAccount } from "@/lib/account/account"
import { createApiClient, getData, type Language } from "@/lib/api/client"
import { ApiError } from "@/lib/api/errors"
import {
  loadCredentials,
  removeCredentials,
  saveCredentials,
  type Credentials,
} from "@/lib/auth/credentials"
import { createSemaphore } from "@/lib/concurrency/semaphore"
import type { DeviceServices } from "@/lib/services"

export type Session =
  | { status: "loading" }
  | { status: "signedOut"; reason: "expired" | null }
  | { status: "signedIn"; account: Account }

/** Every method that calls the server rejects with an `ApiError`, except `signOut`. */
export interface Device {
  session: StoreApi<Session>
  /** Opens the stored session, with no request. */
  restoreSession(): Promise<void>
  requestCode(email: string): Promise<void>
  verifyCode(email: string, code: string): Promise<void>
  /** Removes the local copy, unless it has queued changes or unsaved drafts. Works offline. */
  signOut(): Promise<void>
  deleteAccount(): Promise<void>
  /** Stops sync and closes the database, as the end of the process does. */
  close(): Promise<void>
}

type ActiveSession = OpenAccount & Credentials
type SessionEnd = "signedOut" | "expired" | "deleted"

export function createDevice(services: DeviceServices, getLanguage: () => Language): Device {
  const session = createStore<Session>(() => ({ status: "loading" }))
  const publicApi = createApiClient({ services, getLanguage })
  const runExclusive = createSemaphore(1)
  let active: ActiveSession | null = null

  async function startSession({ token, user }: Credentials): Promise<void> {
    const onUnauthorized = (): void => void endSessionOfToken(token, "expired").catch(console.error)
    const opened = await openAccount(user, { services, getLanguage, token, onUnauthorized })
    active = { ...opened, token, user }
    session.setState({ status: "signedIn", account: opened.account }, true)
  }

  async function endSession({ user, close }: ActiveSession, cause: SessionEnd): Promise<void> {
    await removeCredentials(services.secureStore)
    active = null
    session.setState({ status: "signedOut", reason: cause === "expired" ? cause : null }, true)
    const { hasUnsyncedWork } = await close()
    if (cause === "deleted" || !hasUnsyncedWork) await removeLocalCopy(services, user)
  }

  function endSessionOfToken(token: string, cause: SessionEnd): Promise<void> {
    return runExclusive(async () => {
      if (active?.token === token) await endSession(active, cause)
    })
  }

  async function closeAccount(): Promise<void> {
    session.setState({ status: "loading" }, true)
    await active?.close()
    active = null
  }

  return {
    session,

    restoreSession: () =>
      runExclusive(async () => {
        if (active) return
        const credentials = await loadCredentials(services.secureStore)
        if (credentials) await startSession(credentials)
        else session.setState({ status: "signedOut", reason: null }, true)
      }),

    async requestCode(email) {
      await publicApi.POST("/auth/start", { body: { email } })
    },

    async verifyCode(email, code) {
      const { token, user } = await getData(
        publicApi.POST("/auth/verify", { body: { email, code } })
      )
      if (!token) throw new ApiError("unexpected_response", 200)
      const credentials = { token, user: { id: user.id, email: user.email } }
      await runExclusive(async () => {
        if (active) await closeAccount()
        await saveCredentials(services.secureStore, credentials)
        await startSession(credentials)
      })
    },

    async signOut() {
      if (!active) return
      const { token } = active
      await endSessionOfToken(token, "signedOut")
      // Offline the token stays valid on the server, but the device no longer has it.
      await createApiClient({ services, getLanguage, token })
        .POST("/auth/sign-out")
        .catch(() => undefined)
    },

    // The request is exclusive, so the 401 of a concurrent poll cannot end the session as expired.
    deleteAccount: () =>
      runExclusive(async () => {
        if (!active) return
        await active.account.api.DELETE("/account")
        await endSession(active, "deleted")
      }),

    close: () => runExclusive(closeAccount),
  }
}
