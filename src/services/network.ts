import { addNetworkStateListener, getNetworkStateAsync } from "expo-network"

import type { NetworkMonitor } from "@/lib/services"

/** An unknown state counts as connected: a failed request then reports the truth. */
export const network: NetworkMonitor = {
  isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribe(listener) {
    const subscription = addNetworkStateListener(state => listener(state.isConnected !== false))
    return () => subscription.remove()
  },
}
