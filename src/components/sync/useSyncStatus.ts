import { useStore } from "zustand"

import { useAccount } from "@/components/app/accountContext"
import type { SyncStatus } from "@/lib/sync/status"

export function useSyncStatus<Selection>(select: (status: SyncStatus) => Selection): Selection {
  return useStore(useAccount().sync.status, select)
}
