import type { Account } from "@/lib/account/account"
import { ApiError, isConnectionError } from "@/lib/api/errors"
import { createSemaphore } from "@/lib/concurrency/semaphore"
import type { SqlExecutor } from "@/lib/database/database"
import { createBackoff } from "@/lib/sync/backoff"
import {
  claimMutations,
  completeMutations,
  rejectMutation,
  type Completion,
  type LaneName,
  type Mutation,
  type Rejection,
} from "@/lib/sync/mutations"
import { sendMutation } from "@/lib/sync/sendMutation"

/** Sends one part of the queue, a few mutations at a time. */
export interface Lane {
  /** Starts the mutations that wait for nothing, unless a failure has paused the lane. */
  schedule(): void
  resetLaneBackoff(): void
  resetMutationBackoff(): void
}

export interface LaneOptions {
  name: LaneName
  concurrency: number
  /** How many mutations one transaction claims, and so how many responses one stores. */
  batchSize: number
  canSend(): boolean
  /** Receives all asynchronous work of the lane. A task never rejects. */
  trackTask(task: Promise<void>): void
  /** Called when mutations have left the queue or failed. */
  onQueueChange(): void
  onRequestStart?(): void
  onRequestEnd(isReachable: boolean): void
}

const MAX_MUTATION_DELAY_MS = 60_000
/** Shorter than a mutation's delay, so that mutations that always fail cannot starve the rest. */
const MAX_LANE_DELAY_MS = 5_000
const RETRIED_CLIENT_STATUSES = [401, 408, 429]

function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || isConnectionError(error)) return false
  const statusCode = error.statusCode ?? 500
  return statusCode < 500 && !RETRIED_CLIENT_STATUSES.includes(statusCode)
}

export function createLane(account: Account, options: LaneOptions): Lane {
  const { name, concurrency, batchSize, trackTask } = options
  // A claimed mutation is waiting, then running, then a completion or a rejection until it is stored.
  const claimedSequences = new Set<number>()
  const waitingMutations: Mutation[] = []
  const completions: Completion[] = []
  const rejections: Rejection[] = []
  let runningCount = 0

  const mutationBackoff = createBackoff<number>(MAX_MUTATION_DELAY_MS, schedule)
  // A failure also pauses the lane, so an outage does not get a request for every queued mutation.
  const laneBackoff = createBackoff<LaneName>(MAX_LANE_DELAY_MS, schedule)
  const runExclusive = createSemaphore(1)
  let isScheduled = false

  function isPaused(): boolean {
    return !options.canSend() || laneBackoff.getDelayedKeys().length > 0
  }

  function releaseMutation({ sequence }: Mutation): void {
    claimedSequences.delete(sequence)
  }

  function retryLater(mutations: Mutation[], error: unknown): void {
    if (!(error instanceof ApiError)) console.error(error)
    laneBackoff.recordFailure(name)
    for (const mutation of mutations) {
      mutationBackoff.recordFailure(mutation.sequence)
      releaseMutation(mutation)
    }
  }

  async function runRequest(mutation: Mutation): Promise<void> {
    runningCount++
    options.onRequestStart?.()
    try {
      completions.push({ mutation, ...(await sendMutation(account, mutation)) })
      laneBackoff.reset(name)
      options.onRequestEnd(true)
    } catch (error) {
      if (isRejection(error)) rejections.push({ mutation, errorCode: error.code })
      else retryLater([mutation], error)
      options.onRequestEnd(!isConnectionError(error))
    }
    runningCount--
    startRequests()
    if (waitingMutations.length < concurrency) schedule()
  }

  function startRequests(): void {
    if (isPaused()) waitingMutations.splice(0).forEach(releaseMutation)
    waitingMutations
      .splice(0, concurrency - runningCount)
      .forEach(mutation => trackTask(runRequest(mutation)))
  }

  async function storeOutcomes(
    transaction: SqlExecutor,
    completed: Completion[],
    rejected: Rejection[]
  ): Promise<void> {
    await completeMutations(transaction, completed)
    completed.forEach(({ mutation }) => mutationBackoff.reset(mutation.sequence))
    for (const rejection of rejected) {
      const { sequence } = rejection.mutation
      if (await rejectMutation(transaction, rejection)) mutationBackoff.recordFailure(sequence)
      else mutationBackoff.reset(sequence)
    }
  }

  /** Stores the responses so far and claims more mutations, with one write to the disk. */
  async function updateQueue(): Promise<void> {
    isScheduled = false
    const completed = completions.splice(0)
    const rejected = rejections.splice(0)
    const answeredMutations = [...completed, ...rejected].map(({ mutation }) => mutation)
    if (answeredMutations.length === 0 && isPaused()) return
    try {
      const claimedMutations = await account.database.transaction(async transaction => {
        await storeOutcomes(transaction, completed, rejected)
        answeredMutations.forEach(releaseMutation)
        if (isPaused()) return []
        const limit = batchSize - runningCount - waitingMutations.length
        const excludedSequences = [...claimedSequences, ...mutationBackoff.getDelayedKeys()]
        return claimMutations(transaction, name, limit, excludedSequences)
      })
      claimedMutations.forEach(mutation => claimedSequences.add(mutation.sequence))
      waitingMutations.push(...claimedMutations)
    } catch (error) {
      return retryLater(answeredMutations, error)
    }
    if (answeredMutations.length > 0) options.onQueueChange()
    startRequests()
  }

  function schedule(): void {
    if (isScheduled) return
    isScheduled = true
    trackTask(runExclusive(updateQueue))
  }

  return {
    schedule,
    resetLaneBackoff: laneBackoff.resetAll,
    resetMutationBackoff: mutationBackoff.resetAll,
  }
}
