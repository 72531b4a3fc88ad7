import type { Server } from "node:http"
import { Injectable, type BeforeApplicationShutdown } from "@nestjs/common"
import { HttpAdapterHost } from "@nestjs/core"

const IDLE_CHECK_INTERVAL_MS = 50
const DRAIN_TIMEOUT_MS = 10_000

/**
 * Node closes only the connections that are idle when shutdown starts. This closes each of the
 * others once it has been answered, and all that remain after `DRAIN_TIMEOUT_MS`.
 */
@Injectable()
export class ConnectionDrainer implements BeforeApplicationShutdown {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  beforeApplicationShutdown(): void {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer()
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS)
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS)
    server.once("close", () => {
      clearInterval(idleCheck)
      clearTimeout(deadline)
    })
  }
}
