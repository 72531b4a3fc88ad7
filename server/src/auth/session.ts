import { createParamDecorator } from "@nestjs/common"
import { Reflector } from "@nestjs/core"
import type { Request } from "express"
import type { User } from "../account/account.schemas.js"

/** A token's account, as it was when the session was read. */
export interface Session {
  ownerId: string
  tokenHash: string
  user: User
  lastChangeTimestamp: number
  /** `performance.now()` just before the read. */
  readTime: number
}

/** `AuthGuard` sets `session` on every request to a route that is not `@Public()`. */
export interface SessionRequest extends Request {
  session?: Session
}

/** Marks a route that needs no token. */
export const Public = Reflector.createDecorator<void, boolean>({ transform: () => true })

export const CurrentSession = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<SessionRequest>().session
)

/** The id of the account that the request's token belongs to. */
export const OwnerId = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<SessionRequest>().session?.ownerId
)
