import { once } from "node:events"
import { BroadcastChannel } from "node:worker_threads"
import sharp from "sharp"
import { onTestFinished } from "vitest"
import { RecognitionPool, type PoolOptions } from "./recognition-pool.js"

const workerUrl = new URL("../../test/support/busy-worker.js", import.meta.url).href
const { signal } = new AbortController()
const endlessImage = await createPng("black")
const quickImage = await createPng("white")

function createPng(background: string) {
  return sharp({ create: { width: 64, height: 1, channels: 3, background } })
    .png()
    .toBuffer()
}

function createPool(options?: Partial<PoolOptions>) {
  const defaults = { workerUrl, workerCount: 1, queueLength: 0, timeoutMs: 50_000 }
  const pool = new RecognitionPool({ ...defaults, ...options })
  onTestFinished(() => pool.onApplicationShutdown())
  return pool
}

async function waitUntilWorkerIsBusy() {
  const heartbeats = new BroadcastChannel("busy-worker")
  await once(heartbeats, "message")
  heartbeats.close()
}

test("an image waits in the queue for the worker", async () => {
  const pool = createPool({ queueLength: 1 })

  const texts = await Promise.all([1, 2].map(() => pool.recognizeText(quickImage, signal)))

  expect(texts).toEqual(["text", "text"])
})

test("a full pool refuses the next image without waiting", async () => {
  const pool = createPool()
  const first = pool.recognizeText(quickImage, signal)

  await expect(pool.recognizeText(quickImage, signal)).rejects.toMatchObject({ code: "ocr_busy" })
  await expect(first).resolves.toBe("text")
})

test("an image that exceeds the timeout fails with ocr_timeout", async () => {
  const result = createPool({ timeoutMs: 200 }).recognizeText(endlessImage, signal)

  await expect(result).rejects.toMatchObject({ code: "ocr_timeout" })
})

test("an abort terminates a busy worker, and the next image gets a new one", async () => {
  const pool = createPool()
  const controller = new AbortController()
  const result = pool.recognizeText(endlessImage, controller.signal)
  await waitUntilWorkerIsBusy()

  controller.abort()

  await expect(result).rejects.toThrow("cancelled")
  await expect(pool.recognizeText(quickImage, signal)).resolves.toBe("text")
})

test("a refused file releases its position in the pool", async () => {
  const pool = createPool()
  await expect(pool.recognizeText(Buffer.from("text"), signal)).rejects.toThrow("has type unknown")

  await expect(pool.recognizeText(quickImage, signal)).resolves.toBe("text")
})
