import type { Account } from "@/lib/account/account"
import { ApiError, isConnectionError } from "@/lib/api/errors"
import { createSemaphore } from "@/lib/database/semaphore"
import { createBackoff } from "@/lib/sync/backoff"
import {
  claimMutations,
  completeMutation,
  rejectMutation,
  type Lane,
  type Mutation,
} from "@/lib/sync/mutations"
import { sendMutation } from "@/lib/sync/sendMutation"

export interface Pusher {
  /** Starts the mutations that wait for nothing, also right after a failure of others. */
  wake(): void
  /** Like `wake`, and ends the backoff of every mutation. */
  retryAll(): void
  /** Resolves when no request is running; mutations may remain in backoff. */
  waitUntilIdle(): Promise<void>
  stop(): Promise<void>
}

export interface PusherOptions {
  isConnected(): boolean
  onChange(): void
}

const CONCURRENCY: Record<Lane, number> = { records: 6, uploads: 2 }
const LANES: Lane[] = ["records", "uploads"]
const MAX_MUTATION_DELAY_MS = 60_000
/** Shorter than a mutation's delay, so that mutations that always fail cannot starve the rest. */
const MAX_LANE_DELAY_MS = 5_000
const RETRIED_CLIENT_STATUSES = [401, 408, 429]

function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || isConnectionError(error)) return false
  const statusCode = error.statusCode ?? 500
  return statusCode < 500 && !RETRIED_CLIENT_STATUSES.includes(statusCode)
}

export function createPusher(account: Account, { isConnected, onChange }: PusherOptions): Pusher {
  const runningSequences: Record<Lane, Set<number>> = { records: new Set(), uploads: new Set() }
  const mutationBackoff = createBackoff<number>(MAX_MUTATION_DELAY_MS, scheduleMutations)
  // A failure also pauses its lane, so an outage does not get a request for every queued mutation.
  const laneBackoff = createBackoff<Lane>(MAX_LANE_DELAY_MS, scheduleMutations)
  const runExclusive = createSemaphore(1)
  const tasks = new Set<Promise<void>>()
  let isScheduled = false
  let isStopped = false

  function trackTask(task: Promise<void>): void {
    const trackedTask = task.finally(() => tasks.delete(trackedTask))
    tasks.add(trackedTask)
  }

  function reportReachability(lane: Lane, isOnline: boolean): void {
    // An upload can fail on a link that still carries everything else.
    if (lane === "uploads" || account.sync.status.getState().isOnline === isOnline) return
    account.sync.status.setState({ isOnline: isOnline && isConnected() })
  }

  /** Rejects when `mutation` has to be sent again. */
  async function processMutation(mutation: Mutation): Promise<void> {
    try {
      const result = await sendMutation(account, mutation)
      await account.database.transaction(transaction =>
        completeMutation(transaction, mutation, result)
      )
    } catch (error) {
      if (!isRejection(error)) throw error
      const isRetried = await account.database.transaction(transaction =>
        rejectMutation(transaction, mutation, error.code)
      )
      if (isRetried) return mutationBackoff.recordFailure(mutation.sequence)
    }
    mutationBackoff.reset(mutation.sequence)
  }

  async function runMutation(lane: Lane, mutation: Mutation): Promise<void> {
    if (lane === "uploads") onChange()
    try {
      await processMutation(mutation)
      laneBackoff.reset(lane)
      reportReachability(lane, true)
      onChange()
    } catch (error) {
      if (!(error instanceof ApiError)) console.error(error)
      mutationBackoff.recordFailure(mutation.sequence)
      laneBackoff.recordFailure(lane)
      reportReachability(lane, !isConnectionError(error))
      if (lane === "uploads") onChange()
    }
    runningSequences[lane].delete(mutation.sequence)
    scheduleMutations()
  }

  async function startMutations(lane: Lane): Promise<void> {
    const running = runningSequences[lane]
    const isPaused = isStopped || !isConnected() || laneBackoff.getDelayedKeys().includes(lane)
    if (isPaused || running.size === CONCURRENCY[lane]) return
    try {
      const mutations = await account.database.transaction(transaction =>
        claimMutations(transaction, lane, CONCURRENCY[lane] - running.size, [
          ...running,
          ...mutationBackoff.getDelayedKeys(),
        ])
      )
      for (const mutation of mutations) {
        running.add(mutation.sequence)
        trackTask(runMutation(lane, mutation))
      }
    } catch (error) {
      console.error(error)
      laneBackoff.recordFailure(lane)
    }
  }

  function scheduleMutations(): void {
    if (isScheduled) return
    isScheduled = true
    trackTask(
      runExclusive(async () => {
        isScheduled = false
        for (const lane of LANES) await startMutations(lane)
      })
    )
  }

  function wake(): void {
    laneBackoff.resetAll()
    scheduleMutations()
  }

  async function waitUntilIdle(): Promise<void> {
    while (tasks.size > 0) await Promise.all(tasks)
  }

  return {
    wake,
    retryAll() {
      mutationBackoff.resetAll()
      wake()
    },
    waitUntilIdle,
    async stop() {
      isStopped = true
      await waitUntilIdle()
      mutationBackoff.resetAll()
      laneBackoff.resetAll()
    },
  }
}
