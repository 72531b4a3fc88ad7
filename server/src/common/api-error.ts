import { HttpException } from "@nestjs/common"
import { z } from "zod"

const STATUS_BY_CODE = {
  validation_failed: 400,
  malformed_request: 400,
  invalid_code: 400,
  code_expired: 400,
  invalid_isbn: 400,
  invalid_isbn_check_digit: 400,
  unauthorized: 401,
  not_found: 404,
  media_missing: 409,
  mutation_id_reused: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  too_many_codes: 429,
  too_many_attempts: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
  ocr_busy: 503,
  ocr_timeout: 504,
} as const

export type ErrorCode = keyof typeof STATUS_BY_CODE

export const errorResponseSchema = z
  .object({
    statusCode: z.int(),
    code: z.enum(Object.keys(STATUS_BY_CODE) as ErrorCode[]).meta({ id: "ErrorCode" }),
    message: z.string(),
  })
  .meta({ id: "ErrorResponse" })
export type ErrorResponse = z.infer<typeof errorResponseSchema>

/** A refusal whose `code` the app translates. `message` is for developers. */
export class ApiError extends HttpException {
  constructor(
    readonly code: ErrorCode,
    message: string
  ) {
    super(message, STATUS_BY_CODE[code])
  }
}
