import type { SqlExecutor } from "@/lib/database/database"
import { queryStatusCounts, type StatusCounts, type StatusStore } from "@/lib/sync/statusStore"

/** Updates the status counts and calls the listeners when displayed data has changed. */
export interface ChangeFeed {
  subscribe(listener: () => void): () => void
  /** Publishes a change at once. */
  publish(counts: StatusCounts): void
  /** Publishes a change that sync made, at most once in `THROTTLE_INTERVAL_MS`. */
  schedule(): void
  /** Publishes a scheduled change now. */
  flush(): Promise<void>
  stop(): void
}

const THROTTLE_INTERVAL_MS = 200

export function createChangeFeed(database: SqlExecutor, status: StatusStore): ChangeFeed {
  const listeners = new Set<() => void>()
  let throttleTimer: ReturnType<typeof setTimeout> | undefined
  let isScheduled = false
  let publishing = Promise.resolve()

  function publish(counts: StatusCounts): void {
    status.setState(counts)
    listeners.forEach(listener => listener())
  }

  function flush(): Promise<void> {
    if (!isScheduled) return publishing
    isScheduled = false
    clearTimeout(throttleTimer)
    throttleTimer = setTimeout(() => {
      throttleTimer = undefined
      void flush()
    }, THROTTLE_INTERVAL_MS)
    publishing = queryStatusCounts(database).then(publish).catch(console.error)
    return publishing
  }

  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    publish,
    schedule() {
      isScheduled = true
      if (throttleTimer === undefined) void flush()
    },
    flush,
    stop() {
      clearTimeout(throttleTimer)
      listeners.clear()
    },
  }
}
