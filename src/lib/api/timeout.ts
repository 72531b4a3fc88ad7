import { ApiError } from "@/lib/api/errors"
import { DiskFullError } from "@/lib/media/diskFullError"

const REQUEST_TIMEOUT_MS = 15_000

/**
 * Runs `request`, and aborts it when one of `signals` aborts or `REQUEST_TIMEOUT_MS` pass without
 * a call of `restartTimeout`. A failure becomes an `ApiError`.
 */
export async function runWithTimeout<Result>(
  signals: (AbortSignal | undefined)[],
  request: (signal: AbortSignal, restartTimeout: (timeoutMs?: number) => void) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController()
  const abort = (): void => controller.abort()
  const isCancelled = (): boolean => signals.some(signal => signal?.aborted)
  let timer: ReturnType<typeof setTimeout> | undefined

  function restartTimeout(timeoutMs = REQUEST_TIMEOUT_MS): void {
    clearTimeout(timer)
    timer = setTimeout(abort, timeoutMs)
  }

  if (isCancelled()) throw new ApiError("network")
  signals.forEach(signal => signal?.addEventListener("abort", abort))
  restartTimeout()
  try {
    return await request(controller.signal, restartTimeout)
  } catch (error) {
    if (error instanceof DiskFullError) throw error
    throw new ApiError(controller.signal.aborted && !isCancelled() ? "timeout" : "network")
  } finally {
    clearTimeout(timer)
    signals.forEach(signal => signal?.removeEventListener("abort", abort))
  }
}
