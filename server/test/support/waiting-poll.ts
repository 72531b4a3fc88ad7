import type { Response } from "supertest"
import { ChangeListener } from "../../src/changes/change-listener.js"
import type { TestApp } from "./test-app.js"
import type { TestDevice } from "./test-device.js"

/** Starts a long poll from the device's current cursor, and returns once the server has it. */
export async function startWaitingPoll(
  app: TestApp,
  device: TestDevice
): Promise<{ response: Promise<Response> }> {
  const { cursor } = await device.pull()
  const subscribe = vi.spyOn(app.nest.get(ChangeListener), "subscribe")
  const response = Promise.resolve(device.http.get(`/sync?since=${cursor}&timeoutSeconds=5`))
  await vi.waitUntil(() => subscribe.mock.calls.length > 0, { timeout: 10_000 })
  subscribe.mockRestore()
  // The poll's first read was started before this request's, on the same pool.
  await app.http.get("/health").expect(200)
  return { response }
}
