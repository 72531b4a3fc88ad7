import * as ExpoSecureStore from "expo-secure-store"

import type { SecureStore } from "@/lib/services"

// Readable while the screen is locked, so a push can finish; never restored to another device.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secureStore: SecureStore = {
  get: key => ExpoSecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  remove: key => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
}
