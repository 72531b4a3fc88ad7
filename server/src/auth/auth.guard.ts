import { Injectable, type CanActivate, type ExecutionContext } from "@nestjs/common"
import { Reflector } from "@nestjs/core"
import { ApiError } from "../common/api-error.js"
import { Database } from "../database/database.js"
import { hashSecret } from "./secrets.js"
import { Public, type SessionRequest } from "./session.js"
import { readSession } from "./sessions.repository.js"

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly database: Database
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(Public, context.getHandler())) return true

    const request = context.switchToHttp().getRequest<SessionRequest>()
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
    if (!token) throw new ApiError("unauthorized", "Authorization: a bearer token is required")

    request.session = await readSession(this.database.orm, hashSecret(token))
    return true
  }
}
