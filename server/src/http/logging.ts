import type { IncomingMessage, ServerResponse } from "node:http"
import { DrizzleQueryError } from "drizzle-orm"
import type { Level } from "pino"
import type { Options } from "pino-http"
import type { SessionRequest } from "../auth/session.js"
import type { ServerConfig } from "../config/server-config.js"

const POLLED_ROUTES = new Set(["/sync", "/health"])

/** The route's pattern, such as `/notes/:id`. The URL itself is the caller's text. */
function getRoute(request: IncomingMessage): string {
  return (request as SessionRequest).route?.path ?? ""
}

/**
 * Keeps only what cannot hold a user's data. A failed query's message lists its parameters, and
 * PostgreSQL's error quotes the row in `detail`.
 */
function serializeError(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error
  if (!(cause instanceof Error)) return { type: typeof cause }
  return { type: cause.constructor.name, code: Reflect.get(cause, "code"), stack: cause.stack }
}

function getLogLevel(request: IncomingMessage, { statusCode }: ServerResponse): Level {
  if (statusCode >= 500) return "error"
  return statusCode === 200 && POLLED_ROUTES.has(getRoute(request)) ? "debug" : "info"
}

function describeRequest(request: IncomingMessage, response: ServerResponse): object {
  return {
    method: request.method,
    route: getRoute(request),
    statusCode: response.statusCode,
    accountId: (request as SessionRequest).session?.ownerId,
  }
}

/** JSON lines without headers, URLs, bodies or addresses. */
export function createLoggerOptions(config: ServerConfig): Options {
  const createEntry = (
    request: IncomingMessage,
    response: ServerResponse,
    { responseTime }: { responseTime: number }
  ): object => ({ ...describeRequest(request, response), responseTime })

  return {
    level: config.LOG_LEVEL,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // pino-http serialises the request even when it is not logged.
    serializers: { err: serializeError, req: () => undefined },
    customLogLevel: getLogLevel,
    customSuccessObject: createEntry,
    customErrorObject: (request, response, _error, entry) => createEntry(request, response, entry),
  }
}
