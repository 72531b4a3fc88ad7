import type { Account } from "@/lib/account/account"
import { getData } from "@/lib/api/client"
import { ApiError } from "@/lib/api/errors"
import type { components } from "@/lib/api/schema"
import type { SqlExecutor } from "@/lib/database/database"
import { upsertChapterSuggestions } from "@/lib/notes/chapterSuggestions"
import { storeServerRecords } from "@/lib/sync/serverRecords"
import type { SyncState } from "@/lib/sync/syncState"

type SyncPage = components["schemas"]["SyncPage"]

export interface ReceivedPage extends SyncPage {
  /** By the device's uncorrected clock. */
  receivedAt: number
}

/** A smaller difference is network latency, and following it would reorder new notes. */
const CLOCK_TOLERANCE_MS = 2_000
/** An idle poll stores its time this rarely, to spare the flash memory. */
const IDLE_WRITE_INTERVAL_MS = 60_000

export async function fetchPage(
  account: Account,
  query: { since: number; timeoutSeconds: number },
  signal?: AbortSignal
): Promise<ReceivedPage> {
  const page = await getData(account.api.GET("/sync", { params: { query }, signal }))
  if (page.user?.id !== account.user.id) throw new ApiError("unexpected_response", 200)
  return { ...page, receivedAt: account.services.now() }
}

/** Returns whether a displayed record changed. */
export async function storePage(transaction: SqlExecutor, page: SyncPage): Promise<boolean> {
  const changes = [
    await storeServerRecords(transaction, "note", page.notes),
    await storeServerRecords(transaction, "media", page.media),
    await storeServerRecords(transaction, "source", page.sources),
    await storeServerRecords(transaction, "science", page.sciences),
    await storeServerRecords(transaction, "series", page.series),
    await storeServerRecords(transaction, "preferences", [page.user]),
    await upsertChapterSuggestions(transaction, page.chapterSuggestions),
  ]
  return changes.includes(true)
}

/** The state after `page`. It is `state` itself when nothing is worth storing. */
export function getNextSyncState(state: SyncState, page: ReceivedPage): SyncState {
  const serverTime = Date.parse(page.serverTime)
  const clockOffsetMs = serverTime - page.receivedAt
  const isClockChanged = Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS
  const isRecent =
    state.lastSyncedAt !== null &&
    serverTime - Date.parse(state.lastSyncedAt) < IDLE_WRITE_INTERVAL_MS
  if (page.cursor === state.cursor && !isClockChanged && isRecent) return state
  return {
    cursor: page.cursor,
    clockOffsetMs: isClockChanged ? clockOffsetMs : state.clockOffsetMs,
    lastSyncedAt: page.hasMore ? state.lastSyncedAt : page.serverTime,
  }
}
