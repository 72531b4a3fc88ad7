import { setTimeout as sleep } from "node:timers/promises"

/** Resolves once `condition` holds, and rejects after `timeoutMs`. */
export async function waitUntil(condition: () => unknown, timeoutMs = 30_000): Promise<void> {
  const deadline = performance.now() + timeoutMs
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting for ${condition}`)
    await sleep(5)
  }
}
