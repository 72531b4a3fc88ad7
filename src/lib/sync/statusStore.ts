import { createStore, type StoreApi } from "zustand/vanilla"

import type { SqlExecutor } from "@/lib/database/database"
import type { SyncStatus } from "@/lib/sync/status"

export type StatusStore = StoreApi<SyncStatus>

export type StatusCounts = Pick<SyncStatus, "pendingCount" | "failedCount" | "conflictCount">

/** `pendingCount` includes the failed records. */
export async function queryStatusCounts(executor: SqlExecutor): Promise<StatusCounts> {
  const counts = await executor.queryOne<StatusCounts>(
    `SELECT (SELECT count(DISTINCT record_id) FROM mutations WHERE kind <> 'media') AS pendingCount,
            (SELECT count(*) FROM mutations WHERE error_code IS NOT NULL) AS failedCount,
            (SELECT count(*) FROM notes WHERE conflict_of_id IS NOT NULL) AS conflictCount`
  )
  return counts!
}

export async function createStatusStore(
  database: SqlExecutor,
  lastSyncedAt: string | null,
  isOnline: boolean
): Promise<StatusStore> {
  const counts = await queryStatusCounts(database)
  const initialSync =
    lastSyncedAt === null
      ? { receivedCount: await countReceivedNotes(database), totalCount: null }
      : null
  return createStore(() => ({
    ...counts,
    isOnline,
    lastSyncedAt,
    initialSync,
    transferProgress: {},
  }))
}

async function countReceivedNotes(database: SqlExecutor): Promise<number> {
  const row = await database.queryOne<{ noteCount: number }>(
    "SELECT count(*) AS noteCount FROM notes"
  )
  return row!.noteCount
}

/** Shows the progress of `transfer` in `transferProgress` while it runs. */
export async function trackTransfer<Result>(
  status: StatusStore,
  media: { id: string; bytes: number },
  transfer: (onProgress: (transferredBytes: number) => void) => Promise<Result>
): Promise<Result> {
  function setProgress(transferredBytes: number): void {
    const progress = Math.min(1, Math.floor((transferredBytes / media.bytes) * 100) / 100 || 0)
    const { transferProgress } = status.getState()
    if (transferProgress[media.id] === progress) return
    status.setState({ transferProgress: { ...transferProgress, [media.id]: progress } })
  }

  setProgress(0)
  try {
    return await transfer(setProgress)
  } finally {
    const { [media.id]: _finished, ...transferProgress } = status.getState().transferProgress
    status.setState({ transferProgress })
  }
}
