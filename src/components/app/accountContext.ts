import { createContext, use } from "react"

import type { Account } from "@/lib/account/account"
import type { Device } from "@/lib/auth/device"

export const DeviceContext = createContext<Device | null>(null)
export const AccountContext = createContext<Account | null>(null)

export function useDevice(): Device {
  const device = use(DeviceContext)
  if (!device) throw new Error("useDevice requires a DeviceContext provider")
  return device
}

export function useAccount(): Account {
  const account = use(AccountContext)
  if (!account) throw new Error("useAccount requires a signed-in account")
  return account
}
