import { z } from "zod"

import type { components } from "@/lib/api/schema"

const CONNECTION_ERROR_CODES = ["network", "timeout", "unexpected_response"] as const

export type ApiErrorCode =
  components["schemas"]["ErrorCode"] | (typeof CONNECTION_ERROR_CODES)[number]

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** `null` when no response arrived. */
    readonly statusCode: number | null = null,
    message = `Request failed with code ${code}`
  ) {
    super(message)
    this.name = "ApiError"
  }
}

/** Whether the request got no reply from the API: a network error, a timeout or a captive portal. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && CONNECTION_ERROR_CODES.some(code => code === error.code)
}

const errorResponseSchema = z.object({
  statusCode: z.number(),
  code: z.string(),
  message: z.string(),
})

/** Returns the JSON of a successful response, and throws an `ApiError` for any other. */
export function parseResponse(status: number, body: string): unknown {
  if (status === 204) return undefined
  let json: unknown
  try {
    json = JSON.parse(body)
  } catch {
    throw new ApiError("unexpected_response", status)
  }
  if (status === 200 && typeof json === "object" && json !== null) return json

  const error = errorResponseSchema.safeParse(json).data
  if (error?.statusCode !== status) throw new ApiError("unexpected_response", status)
  throw new ApiError(error.code as ApiErrorCode, status, error.message)
}
