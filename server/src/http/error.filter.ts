import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from "@nestjs/common"
import type { Request, Response } from "express"
import { ApiError, type ErrorCode, type ErrorResponse } from "../common/api-error.js"

/** The codes of refusals that Nest, Express and their middleware make. */
const CODES_BY_STATUS: Record<number, ErrorCode | undefined> = {
  400: "malformed_request",
  404: "not_found",
  413: "payload_too_large",
  415: "unsupported_media_type",
  429: "rate_limited",
}

function toApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error
  if (!(error instanceof Error)) return undefined
  const status = error instanceof HttpException ? error.getStatus() : Reflect.get(error, "status")
  const code = CODES_BY_STATUS[status]
  return code && new ApiError(code, error.message)
}

/** Answers every error as `{ statusCode, code, message }`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name)

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>()
    const response = host.switchToHttp().getResponse<Response>()
    // An upload that the device abandoned is not a fault, and nobody is left to answer.
    if (request.readableAborted && !request.complete) return

    const refusal = toApiError(error)
    if (!refusal) this.logger.error({ err: error }, "Request failed")
    if (response.headersSent) {
      response.destroy()
      return
    }
    const apiError = refusal ?? new ApiError("internal_error", "The server failed; retry later")
    const { code, message } = apiError
    const body: ErrorResponse = { statusCode: apiError.getStatus(), code, message }
    if (code === "unauthorized") response.set("WWW-Authenticate", "Bearer")
    response.status(body.statusCode).json(body)
  }
}
