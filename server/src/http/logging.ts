import { DrizzleQueryError } from "drizzle-orm"
import type { Response } from "express"
import type { Params } from "nestjs-pino"
import type { SessionRequest } from "../auth/session.js"
import type { ServerConfig } from "../config/server-config.js"

/**
 * Keeps only what cannot hold a user's data. A failed query's message lists its parameters, and
 * PostgreSQL's error quotes the row in `detail`.
 */
function serializeError(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error
  if (!(cause instanceof Error)) return { type: typeof cause }
  return { type: cause.constructor.name, code: Reflect.get(cause, "code"), stack: cause.stack }
}

function describeRequest(
  request: SessionRequest,
  response: Response,
  { responseTime }: { responseTime: number }
): object {
  return {
    method: request.method,
    // The route's pattern, such as `/notes/:id`. The URL itself is the caller's text.
    route: request.route?.path,
    statusCode: response.statusCode,
    accountId: request.session?.ownerId,
    responseTime,
  }
}

/** JSON lines without headers, URLs, bodies or addresses. */
export function createLoggerOptions(config: ServerConfig): Params<SessionRequest, Response> {
  return {
    // Polls are most of the traffic. `ErrorFilter` logs their failures.
    exclude: ["/sync", "/health"],
    pinoHttp: {
      level: config.LOG_LEVEL,
      quietReqLogger: true,
      quietResLogger: true,
      wrapSerializers: false,
      // pino-http serialises the request even when it is not logged.
      serializers: { err: serializeError, req: () => undefined },
      customLogLevel: (_request, { statusCode }) => (statusCode >= 500 ? "error" : "info"),
      customSuccessObject: describeRequest,
      customErrorObject: (request, response, _error, entry) =>
        describeRequest(request, response, entry),
    },
  }
}
