import type { NetworkMonitor } from "@/lib/services"

export interface RawResponse {
  status: number
  body: string
}

export interface TestRequest {
  /** The method and the path with its query, such as "GET /sync?since=0". */
  line: string
  signal: AbortSignal
  /** Delivers the request to the server. */
  send(): Promise<RawResponse>
}

/** Decides what happens to a request. A rejection is a network error. */
export type Interceptor = (request: TestRequest) => Promise<RawResponse>

export const loseRequest: Interceptor = () => Promise.reject(new Error("The request was lost"))

export const loseResponse: Interceptor = async request => {
  await request.send()
  throw new Error("The response was lost")
}

/** Never answers; it rejects when the device aborts the request. */
export const neverRespond: Interceptor = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener("abort", () => reject(new Error("Aborted"))))

export function respondWith(status: number, body: string): Interceptor {
  return async () => ({ status, body })
}

export function respondWithError(statusCode: number, code: string): Interceptor {
  return respondWith(statusCode, JSON.stringify({ statusCode, code, message: code }))
}

/** One device's connection. It carries both `fetch` calls and file transfers. */
export class TestNetwork implements NetworkMonitor {
  /** The `line` of every request that the device attempted. */
  readonly requestLines: string[] = []
  private readonly listeners = new Set<(isConnected: boolean) => void>()
  private rules: { prefix: string; interceptor: Interceptor }[] = []

  constructor(private hasConnection = true) {}

  async isConnected() {
    return this.hasConnection
  }

  subscribe(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  setConnected(isConnected: boolean) {
    this.hasConnection = isConnected
    this.listeners.forEach(listener => listener(isConnected))
  }

  /** Intercepts the requests whose `line` starts with `prefix`. Returns the function that stops it. */
  intercept(prefix: string, interceptor: Interceptor) {
    const rule = { prefix, interceptor }
    this.rules.unshift(rule)
    return () => void (this.rules = this.rules.filter(other => other !== rule))
  }

  interceptOnce(prefix: string, interceptor: Interceptor) {
    const stopIntercepting = this.intercept(prefix, request => {
      stopIntercepting()
      return interceptor(request)
    })
  }

  countRequests(prefix: string) {
    return this.requestLines.filter(line => line.startsWith(prefix)).length
  }

  async exchange(method: string, url: string, signal: AbortSignal, send: TestRequest["send"]) {
    const { pathname, search } = new URL(url)
    const line = `${method} ${pathname}${search}`
    this.requestLines.push(line)
    if (!this.hasConnection) throw new Error("The device is offline")
    const rule = this.rules.find(({ prefix }) => line.startsWith(prefix))
    const response = await (rule ? rule.interceptor({ line, signal, send }) : send())
    if (!this.hasConnection) throw new Error("The device went offline")
    return response
  }
}
