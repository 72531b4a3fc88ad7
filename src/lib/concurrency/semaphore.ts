export type Semaphore = <Result>(operation: () => Promise<Result>) => Promise<Result>

/** Returns a function that starts its operations in call order, at most `limit` at a time. */
export function createSemaphore(limit: number): Semaphore {
  const waiters: (() => void)[] = []
  let runningCount = 0

  return async operation => {
    if (runningCount < limit) runningCount++
    else await new Promise<void>(resolve => waiters.push(resolve))
    try {
      return await operation()
    } finally {
      const resumeNext = waiters.shift()
      if (resumeNext) resumeNext()
      else runningCount--
    }
  }
}
