import { setImmediate as yieldToEventLoop } from "node:timers/promises"

import { createNote, createNotes } from "../../../test/support/noteFactory"
import { createOfflineDevice, disposeDevices } from "../../../test/support/testDevice"
import { neverRespond, respondWithError, type Interceptor } from "../../../test/support/testNetwork"

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] })
  // No jitter.
  jest.spyOn(Math, "random").mockReturnValue(0)
})

afterEach(async () => {
  await disposeDevices()
  jest.useRealTimers()
  jest.restoreAllMocks()
})

async function advanceSeconds(seconds: number) {
  for (let second = 0; second < seconds; second++) {
    await yieldToEventLoop()
    await jest.advanceTimersByTimeAsync(1_000)
  }
  await yieldToEventLoop()
}

/** An online device whose requests meet `interceptor`, with the second at which each was sent. */
async function createOnlineDevice(interceptor: Interceptor) {
  const device = await createOfflineDevice()
  const startTime = Date.now()
  const requestSeconds: number[] = []
  device.network.intercept("", request => {
    requestSeconds.push((Date.now() - startTime) / 1_000)
    return interceptor(request)
  })
  device.goOnline()
  return { device, requestSeconds }
}

test.each([500, 503, 408, 429])("after a %i a note is retried with backoff", async statusCode => {
  const { device, requestSeconds } = await createOnlineDevice(respondWithError(statusCode, "code"))

  await createNote(device.account)
  await advanceSeconds(200)

  expect(requestSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183])
  expect(device.status).toMatchObject({ isOnline: true, pendingCount: 1, failedCount: 0 })
})

test("a request times out after 15 s, and its note stays pending", async () => {
  const { device, requestSeconds } = await createOnlineDevice(neverRespond)

  await createNote(device.account)
  await advanceSeconds(20)

  expect(requestSeconds).toEqual([0, 16])
  expect(device.status).toMatchObject({ isOnline: false, pendingCount: 1, failedCount: 0 })
})

/** Starts an upload that reports `sentBytes` of 2 after 10 s, and is never answered. */
async function startStalledUpload(sentBytes: number) {
  const { device } = await createOnlineDevice(neverRespond)
  const upload = device.services.transfer.upload
  jest.spyOn(device.services.transfer, "upload").mockImplementation(request => {
    setTimeout(() => request.onProgress(sentBytes, 2), 10_000)
    return upload(request)
  })
  const onError = jest.fn()
  const request = { endpoint: "/media", path: "file", mimeType: "image/jpeg", fields: {} }
  device.account.transfers.upload(request).catch(onError)
  return onError
}

test("an upload times out 15 s after its last progress", async () => {
  const onError = await startStalledUpload(1)

  await advanceSeconds(24)
  expect(onError).not.toHaveBeenCalled()
  await advanceSeconds(1)

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }))
})

test("an upload whose last byte is in the socket's buffer has 60 s to be answered", async () => {
  const onError = await startStalledUpload(2)

  await advanceSeconds(69)
  expect(onError).not.toHaveBeenCalled()
  await advanceSeconds(1)

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }))
})

test("an outage does not get a request for every queued note", async () => {
  const { device, requestSeconds } = await createOnlineDevice(respondWithError(503, "code"))

  await createNotes(device.account, Array(500).fill({}))
  await advanceSeconds(60)

  expect(requestSeconds.length).toBeLessThanOrEqual(60)
})

test("notes that always fail do not starve the ones behind them", async () => {
  const { device } = await createOnlineDevice(respondWithError(500, "internal_error"))

  const lastId = (await createNotes(device.account, Array(20).fill({}))).at(-1)
  await advanceSeconds(300)

  expect(device.network.countRequests(`PUT /notes/${lastId}`)).toBeGreaterThan(0)
})

test("a reconnect ends the backoff", async () => {
  const { device, requestSeconds } = await createOnlineDevice(respondWithError(503, "code"))
  await createNote(device.account)
  await advanceSeconds(10)

  device.goOffline()
  device.goOnline()
  await advanceSeconds(0)

  expect(requestSeconds).toEqual([0, 1, 3, 7, 10])
})

test("going to the background ends the poll and lets the push finish", async () => {
  const signals: Record<string, AbortSignal> = {}
  const { device } = await createOnlineDevice(request => {
    signals[request.line.split(" ")[0]!] = request.signal
    return neverRespond(request)
  })
  device.account.sync.setForeground(true)
  await createNote(device.account)
  await advanceSeconds(1)

  device.account.sync.setForeground(false)

  expect(signals).toMatchObject({ GET: { aborted: true }, PUT: { aborted: false } })
})
