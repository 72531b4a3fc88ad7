import { setImmediate as yieldToEventLoop } from "node:timers/promises"

import type { Draft } from "@/lib/notes/types"

import type { TestDevice } from "../../support/testDevice"
import {
  loseRequest,
  loseResponse,
  respondWith,
  respondWithError,
  type Interceptor,
  type RawResponse,
  type TestRequest,
} from "../../support/testNetwork"

export const FAULTS = [
  "loseRequest",
  "loseResponse",
  "serverError",
  "serverErrorAfterCommit",
  "captivePortal",
  "delayRequest",
  "delayResponse",
] as const
export type Fault = (typeof FAULTS)[number]

/** A test device whose next requests meet `faults`, with the state of its user interface. */
export class SimulatedDevice {
  faults: Fault[] = []
  openDraft: Draft | null = null
  /** The last deletion, for Undo. */
  deletedNote: { id: string; body: string } | null = null
  deletedSeriesId: string | null = null
  private readonly delayedMessages: (() => unknown)[] = []
  private readonly runningRequests = new Set<Promise<unknown>>()

  constructor(readonly testDevice: TestDevice) {
    testDevice.network.intercept("", request => {
      const trackedRequest = { ...request, send: () => this.trackRequest(request.send()) }
      const fault = this.faults.shift()
      return fault ? this.interceptors[fault](trackedRequest) : trackedRequest.send()
    })
  }

  get account() {
    return this.testDevice.account
  }

  private readonly interceptors: Record<Fault, Interceptor> = {
    loseRequest,
    loseResponse,
    serverError: respondWithError(503, "service_unavailable"),
    serverErrorAfterCommit: async request => {
      await request.send()
      return respondWithError(500, "internal_error")(request)
    },
    captivePortal: respondWith(200, "<html>Log in</html>"),
    // The device sees a network error, and the request reaches the server later all the same.
    delayRequest: request => {
      this.delayedMessages.push(() => request.send().catch(() => undefined))
      return loseRequest(request)
    },
    delayResponse: async request => this.delayResponse(request, await request.send()),
  }

  private delayResponse({ signal }: TestRequest, response: RawResponse) {
    return new Promise<RawResponse>((resolve, reject) => {
      const abort = () => reject(new Error("Aborted"))
      if (signal.aborted) abort()
      signal.addEventListener("abort", abort)
      this.delayedMessages.push(() => resolve(response))
    })
  }

  private trackRequest(response: Promise<RawResponse>) {
    const request: Promise<unknown> = Promise.allSettled([response]).then(() =>
      this.runningRequests.delete(request)
    )
    this.runningRequests.add(request)
    return response
  }

  deliverDelayedMessages() {
    this.delayedMessages.splice(0).forEach(deliver => deliver())
  }

  /** Waits until the device has handled every response that is not delayed. */
  async waitUntilIdle() {
    await yieldToEventLoop()
    while (this.runningRequests.size > 0) {
      await Promise.all(this.runningRequests)
      await yieldToEventLoop()
    }
  }
}
