const INITIAL_DELAY_MS = 1_000

/** The delay after `failureCount` consecutive failures: exponential, with up to 50% jitter. */
export function getBackoffDelay(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs)
  return delayMs * (1 - Math.random() / 2)
}

/** Exponential backoff for each key. It uses timers only, so a change of the clock does not affect it. */
export interface Backoff<Key> {
  recordFailure(key: Key): void
  /** Ends the delay of `key` and forgets its failures. */
  reset(key: Key): void
  resetAll(): void
  getDelayedKeys(): Key[]
}

export function createBackoff<Key>(maxDelayMs: number, onDelayEnd: () => void): Backoff<Key> {
  const failureCounts = new Map<Key, number>()
  const timers = new Map<Key, ReturnType<typeof setTimeout>>()

  function reset(key: Key): void {
    clearTimeout(timers.get(key))
    timers.delete(key)
    failureCounts.delete(key)
  }

  return {
    recordFailure(key) {
      if (timers.has(key)) return
      const failureCount = (failureCounts.get(key) ?? 0) + 1
      const timer = setTimeout(
        () => {
          timers.delete(key)
          onDelayEnd()
        },
        getBackoffDelay(failureCount, maxDelayMs)
      )
      failureCounts.set(key, failureCount)
      timers.set(key, timer)
    },
    reset,
    resetAll: () => [...failureCounts.keys()].forEach(reset),
    getDelayedKeys: () => [...timers.keys()],
  }
}
