import type { Account } from "@/lib/account/account"
import { ApiError, isConnectionError } from "@/lib/api/errors"
import { createSemaphore } from "@/lib/concurrency/semaphore"
import { getBackoffDelay } from "@/lib/sync/backoff"
import { fetchPage, getNextSyncState, storePage, type ReceivedPage } from "@/lib/sync/pullPage"
import { saveSyncState, type SyncState } from "@/lib/sync/syncState"

export interface Puller {
  /** Ends the running long poll, and starts polling again if `shouldPoll` allows it. */
  restartPolling(): void
  /** Pulls every change. It does not reject: a failure shows in the status. */
  pullNow(): Promise<void>
  getClockOffset(): number
  /** Call it after `shouldPoll` has become false and the requests are aborted. */
  stop(): Promise<void>
}

export interface PullerOptions {
  initialState: SyncState
  shouldPoll(): boolean
  onChange(): void
  onReachability(isReachable: boolean): void
  /** Called when a pull succeeds after one that failed. */
  onRecovery(): void
}

const LONG_POLL_SECONDS = 5
/** Batches a burst of changes, and bounds the request rate when the server answers without waiting. */
const MIN_POLL_INTERVAL_MS = 100
/** While a long queue is sent, polls mostly return the device's own changes, so they are rarer. */
const LONG_QUEUE_POLL_INTERVAL_MS = 1_000
const LONG_QUEUE_LENGTH = 50
const MAX_POLL_DELAY_MS = 15_000

function sleep(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    if (signal.aborted) return resolve()
    const timer = setTimeout(finish, durationMs)
    function finish(): void {
      clearTimeout(timer)
      signal.removeEventListener("abort", finish)
      resolve()
    }
    signal.addEventListener("abort", finish)
  })
}

export function createPuller(account: Account, options: PullerOptions): Puller {
  const runExclusive = createSemaphore(1)
  let state = options.initialState
  let pollController = new AbortController()
  let failureCount = 0

  function reportPage(page: ReceivedPage): void {
    const { status } = account.sync
    const { initialSync } = status.getState()
    if (!page.hasMore) {
      status.setState({ lastSyncedAt: page.serverTime, initialSync: null })
    } else if (initialSync) {
      const receivedCount =
        initialSync.receivedCount + page.notes.filter(note => !note.deletedAt).length
      const totalCount = receivedCount + page.remainingNoteCount
      status.setState({ initialSync: { receivedCount, totalCount } })
    }
  }

  async function applyPage(page: ReceivedPage): Promise<void> {
    const nextState = getNextSyncState(state, page)
    if (nextState !== state) {
      const hasChanges = await account.database.transaction(async transaction => {
        await saveSyncState(transaction, nextState)
        return storePage(transaction, page)
      })
      state = nextState
      if (hasChanges) options.onChange()
    }
    options.onReachability(true)
    reportPage(page)
    if (failureCount > 0) options.onRecovery()
    failureCount = 0
  }

  async function pullAllPages(timeoutSeconds: number, signal?: AbortSignal): Promise<void> {
    try {
      let page = await fetchPage(account, { since: state.cursor, timeoutSeconds }, signal)
      while (page.hasMore) {
        // The next page downloads while this one is stored. It is awaited only if that succeeds.
        const nextPage = fetchPage(account, { since: page.cursor, timeoutSeconds: 0 }, signal)
        nextPage.catch(() => undefined)
        await applyPage(page)
        page = await nextPage
      }
      await applyPage(page)
    } catch (error) {
      if (signal?.aborted) return
      if (!(error instanceof ApiError)) console.error(error)
      failureCount++
      options.onReachability(!isConnectionError(error))
    }
  }

  function getPollInterval(): number {
    const { pendingCount, failedCount } = account.sync.status.getState()
    const isQueueLong = pendingCount - failedCount > LONG_QUEUE_LENGTH
    return isQueueLong ? LONG_QUEUE_POLL_INTERVAL_MS : MIN_POLL_INTERVAL_MS
  }

  async function poll(signal: AbortSignal): Promise<void> {
    // The first request, and each one after a failure, returns at once to update the status.
    let timeoutSeconds = 0
    while (!signal.aborted) {
      await runExclusive(() => pullAllPages(timeoutSeconds, signal))
      const hasFailed = failureCount > 0
      timeoutSeconds = hasFailed ? 0 : LONG_POLL_SECONDS
      await sleep(
        hasFailed ? getBackoffDelay(failureCount, MAX_POLL_DELAY_MS) : getPollInterval(),
        signal
      )
    }
  }

  function restartPolling(): void {
    pollController.abort()
    pollController = new AbortController()
    if (options.shouldPoll()) void poll(pollController.signal)
  }

  return {
    restartPolling,
    pullNow() {
      const pulling = runExclusive(() => pullAllPages(0))
      restartPolling()
      return pulling
    },
    getClockOffset: () => state.clockOffsetMs,
    stop() {
      pollController.abort()
      return runExclusive(() => Promise.resolve())
    },
  }
}
