import type { SqlExecutor } from "@/lib/database/database"

export interface SyncState {
  /** The `since` of the next pull. */
  cursor: number
  /** The server's clock minus the device's. */
  clockOffsetMs: number
  /** `null` until the whole account has been pulled once. */
  lastSyncedAt: string | null
}

export async function loadSyncState(executor: SqlExecutor): Promise<SyncState> {
  const state = await executor.queryOne<SyncState>(
    "SELECT cursor, clock_offset_ms AS clockOffsetMs, last_synced_at AS lastSyncedAt FROM sync_state"
  )
  return state!
}

export async function saveSyncState(transaction: SqlExecutor, state: SyncState): Promise<void> {
  await transaction.query(
    "UPDATE sync_state SET cursor = ?, clock_offset_ms = ?, last_synced_at = ?",
    [state.cursor, state.clockOffsetMs, state.lastSyncedAt]
  )
}
