import { availableParallelism } from "node:os"
import type { OnApplicationShutdown } from "@nestjs/common"
import { Piscina } from "piscina"
import { ApiError } from "../common/api-error.js"
import { decodeImage } from "./decode-image.js"
import type { GrayImage } from "./pipeline/image.js"
import type { recognizeImage } from "./recognition-worker.js"
import { TextRecognizer } from "./text-recognizer.js"

export interface PoolOptions {
  workerUrl: string
  /** Pages that are recognised at the same time. */
  workerCount: number
  /** Pages that may wait for a worker. */
  queueLength: number
  /** From the end of the upload, the wait in the queue included. */
  timeoutMs: number
}

export const DEFAULT_POOL_OPTIONS: PoolOptions = {
  workerUrl: new URL("./recognition-worker.js", import.meta.url).href,
  // A worker keeps two cores busy, and half of the cores stay free for sync.
  workerCount: Math.max(1, Math.floor(availableParallelism() / 4)),
  queueLength: 4,
  // The phones' HTTP clients give up after 60 s without a byte.
  timeoutMs: 55_000,
}

/** An unused worker ends after this time, which releases the memory of its models. */
const IDLE_TIMEOUT_MS = 5 * 60_000

/** Runs the recognition pipeline on worker threads, which start with the first request. */
export class RecognitionPool extends TextRecognizer implements OnApplicationShutdown {
  private readonly workers: Piscina<GrayImage, Awaited<ReturnType<typeof recognizeImage>>>
  private pendingCount = 0

  constructor(private readonly options: PoolOptions) {
    super()
    this.workers = new Piscina({
      filename: options.workerUrl,
      name: "recognizeImage",
      minThreads: 0,
      maxThreads: options.workerCount,
      idleTimeout: IDLE_TIMEOUT_MS,
    })
  }

  async recognizeText(file: Buffer, signal: AbortSignal): Promise<string> {
    const { workerCount, queueLength, timeoutMs } = this.options
    // Counted here, not by Piscina's `maxQueue`, so that the limit also bounds decoding.
    if (this.pendingCount >= workerCount + queueLength) {
      throw new ApiError("ocr_busy", `${this.pendingCount} images are pending; retry later`)
    }
    this.pendingCount++
    const timeout = AbortSignal.timeout(timeoutMs)
    try {
      // Piscina terminates the thread of an aborted task.
      const image = await decodeImage(file)
      return await this.workers.run(image, { signal: AbortSignal.any([signal, timeout]) })
    } catch (error) {
      if (timeout.aborted) throw new ApiError("ocr_timeout", `Recognition exceeded ${timeoutMs} ms`)
      if (signal.aborted) throw new ApiError("service_unavailable", "Recognition was cancelled")
      throw error
    } finally {
      this.pendingCount--
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.workers.destroy()
  }
}
