import type { Account } from "@/lib/account/account"
import { createLane, type Lane } from "@/lib/sync/lane"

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
  onReachability(isReachable: boolean): void
}

export function createPusher(account: Account, options: PusherOptions): Pusher {
  const tasks = new Set<Promise<void>>()
  let isStopped = false

  function canSend(): boolean {
    return !isStopped && options.isConnected()
  }

  function trackTask(task: Promise<void>): void {
    const trackedTask = task.finally(() => tasks.delete(trackedTask))
    tasks.add(trackedTask)
  }

  const recordLane: Lane = createLane(account, {
    name: "records",
    concurrency: 4,
    batchSize: 50,
    canSend,
    trackTask,
    onQueueChange() {
      options.onChange()
      uploadLane.schedule()
    },
    onRequestEnd: options.onReachability,
  })

  // A failed upload does not mean offline: the link may still carry everything else.
  const uploadLane: Lane = createLane(account, {
    name: "uploads",
    concurrency: 2,
    batchSize: 2,
    canSend,
    trackTask,
    onQueueChange() {
      options.onChange()
      recordLane.schedule()
    },
    onRequestStart: options.onChange,
    onRequestEnd: options.onChange,
  })
  const lanes = [recordLane, uploadLane]

  function wake(): void {
    for (const lane of lanes) {
      lane.resetLaneBackoff()
      lane.schedule()
    }
  }

  function retryAll(): void {
    lanes.forEach(lane => lane.resetMutationBackoff())
    wake()
  }

  async function waitUntilIdle(): Promise<void> {
    while (tasks.size > 0) await Promise.all(tasks)
  }

  return {
    wake,
    retryAll,
    waitUntilIdle,
    async stop() {
      isStopped = true
      await waitUntilIdle()
      for (const lane of lanes) {
        lane.resetLaneBackoff()
        lane.resetMutationBackoff()
      }
    },
  }
}
