import { useEffect, useState } from "react"

import { useServices } from "@/services/context"

/** Whether the device has a network. It says nothing about the server. */
export function useIsConnected(): boolean {
  const { network } = useServices()
  const [isConnected, setIsConnected] = useState(true)
  useEffect(() => {
    void network.isConnected().then(setIsConnected)
    return network.subscribe(setIsConnected)
  }, [network])
  return isConnected
}
