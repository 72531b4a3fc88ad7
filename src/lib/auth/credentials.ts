import type { User } from "@/lib/account/account"
import type { SecureStore } from "@/lib/services"

export interface Credentials {
  token: string
  user: User
}

const STORE_KEY = "session"

export async function loadCredentials(secureStore: SecureStore): Promise<Credentials | null> {
  const json = await secureStore.get(STORE_KEY)
  return json === null ? null : JSON.parse(json)
}

export function saveCredentials(secureStore: SecureStore, credentials: Credentials): Promise<void> {
  return secureStore.set(STORE_KEY, JSON.stringify(credentials))
}

export function removeCredentials(secureStore: SecureStore): Promise<void> {
  return secureStore.remove(STORE_KEY)
}
