import { create } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"

import type { FileTransfer, NetworkMonitor } from "@/lib/services"

/** The toolbar's switch. It stays on across a reload, as a phone's does across a restart. */
export const airplaneMode = create<{ isEnabled: boolean }>()(
  persist((): { isEnabled: boolean } => ({ isEnabled: false }), {
    name: "preview.airplaneMode",
    storage: createJSONStorage(() => sessionStorage),
  })
)

let connection = new AbortController()

function applyAirplaneMode({ isEnabled }: { isEnabled: boolean }): void {
  if (isEnabled) connection.abort(new TypeError("Network request failed: airplane mode is on"))
  else connection = new AbortController()
}

applyAirplaneMode(airplaneMode.getState())
airplaneMode.subscribe(applyAirplaneMode)

/** Aborts with `signal`, and as soon as airplane mode is on. */
function combineWithConnection(signal: AbortSignal): AbortSignal {
  connection.signal.throwIfAborted()
  return AbortSignal.any([signal, connection.signal])
}

export const network: NetworkMonitor = {
  isConnected: async () => !airplaneMode.getState().isEnabled,
  subscribe: listener => airplaneMode.subscribe(state => listener(!state.isEnabled)),
}

export const fetchUnlessOffline: typeof fetch = async (input, init) => {
  const request = new Request(input, init)
  return fetch(request, { signal: combineWithConnection(request.signal) })
}

export function transferUnlessOffline(transfer: FileTransfer): FileTransfer {
  return {
    upload: async request =>
      transfer.upload({ ...request, signal: combineWithConnection(request.signal) }),
    download: async request =>
      transfer.download({ ...request, signal: combineWithConnection(request.signal) }),
  }
}
