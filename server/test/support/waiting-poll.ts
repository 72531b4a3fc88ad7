import type { Response } from "supertest"
import { ChangeWaiters } from "../../src/changes/change-waiters.js"
import type { TestApp } from "./test-app.js"
import type { TestDevice } from "./test-device.js"

/** Starts a long poll from the device's current cursor, and returns once it is waiting. */
export async function startWaitingPoll(
  app: TestApp,
  device: TestDevice
): Promise<{ response: Promise<Response> }> {
  const { cursor } = await device.pull()
  const waitSpy = vi.spyOn(app.nest.get(ChangeWaiters), "waitForNotification")
  const response = Promise.resolve(device.http.get(`/sync?since=${cursor}&timeoutSeconds=5`))
  await vi.waitUntil(() => waitSpy.mock.calls.length > 0, { timeout: 10_000, interval: 5 })
  waitSpy.mockRestore()
  return { response }
}
