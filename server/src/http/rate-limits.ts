import type { ExecutionContext } from "@nestjs/common"
import { minutes, seconds, ThrottlerGuard, type ThrottlerModuleOptions } from "@nestjs/throttler"
import type { SessionRequest } from "../auth/session.js"
import type { ServerConfig } from "../config/server-config.js"

function isSignedIn(context: ExecutionContext): boolean {
  return context.switchToHttp().getRequest<SessionRequest>().session !== undefined
}

/** Each process counts each route's requests separately. */
export function createRateLimits(config: ServerConfig): ThrottlerModuleOptions {
  return {
    errorMessage: "Too many requests; retry after the Retry-After header's seconds",
    throttlers: [
      {
        ttl: context => (isSignedIn(context) ? seconds(10) : minutes(1)),
        limit: context =>
          isSignedIn(context)
            ? config.ACCOUNT_REQUESTS_PER_10_SECONDS
            : config.IP_REQUESTS_PER_MINUTE,
      },
    ],
  }
}

/** Counts per account once there is one, because many devices share a carrier's IP address. */
export class RateLimitGuard extends ThrottlerGuard {
  protected override async getTracker(request: SessionRequest): Promise<string> {
    return request.session?.ownerId ?? super.getTracker(request)
  }
}
