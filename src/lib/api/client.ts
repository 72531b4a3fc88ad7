import createClient, { type Client } from "openapi-fetch"

import { createBufferedResponse } from "@/lib/api/bufferedResponse"
import { ApiError, parseResponse } from "@/lib/api/errors"
import type { paths } from "@/lib/api/schema"
import { runWithTimeout } from "@/lib/api/timeout"
import type { DeviceServices } from "@/lib/services"

/** A call rejects with an `ApiError` unless it succeeds, so its result never has an `error`. */
export type ApiClient = Client<paths>

export type Language = "ar" | "en"

export interface ApiOptions {
  services: DeviceServices
  getLanguage(): Language
  token?: string
  /** Aborts every request. */
  signal?: AbortSignal
  onUnauthorized?(): void
}

/** A full page of a pull can take longer than the request timeout on a slow link. */
const RESPONSE_BODY_TIMEOUT_MS = 120_000

export function getHeaders({ token, getLanguage }: ApiOptions): Record<string, string> {
  return { "Accept-Language": getLanguage(), ...(token && { Authorization: `Bearer ${token}` }) }
}

/** Like `parseResponse`, and reports the API's own 401. */
export function readResponse(options: ApiOptions, status: number, body: string): unknown {
  try {
    return parseResponse(status, body)
  } catch (error) {
    if (error instanceof ApiError && error.code === "unauthorized") options.onUnauthorized?.()
    throw error
  }
}

export function createApiClient(options: ApiOptions): ApiClient {
  const { apiUrl, fetch } = options.services

  async function sendRequest(request: Request): Promise<Response> {
    for (const [name, value] of Object.entries(getHeaders(options)))
      request.headers.set(name, value)
    const { status, body } = await runWithTimeout(
      [request.signal, options.signal],
      async (signal, restartTimeout) => {
        const response = await fetch(request, { signal })
        restartTimeout(RESPONSE_BODY_TIMEOUT_MS)
        return { status: response.status, body: await response.text() }
      }
    )
    readResponse(options, status, body)
    return createBufferedResponse(status, body)
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest })
}

/** The body of a successful call. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call
  if (data === undefined) throw new ApiError("unexpected_response")
  return data
}
