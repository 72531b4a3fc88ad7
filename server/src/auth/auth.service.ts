import { Injectable } from "@nestjs/common"
import { Cron, CronExpression } from "@nestjs/schedule"
import { findOrCreateUser } from "../account/account.repository.js"
import { notifyAccount } from "../changes/change-channel.js"
import { ApiError } from "../common/api-error.js"
import type { Language } from "../common/language.js"
import { InjectConfig, type ServerConfig } from "../config/server-config.js"
import { Database } from "../database/database.js"
import { Mailer } from "../mail/mailer.js"
import { renderSignInMail } from "../mail/sign-in-mail.js"
import type { SignInResult } from "./auth.schemas.js"
import { createSignInCode, createToken, hashSecret } from "./secrets.js"
import type { Session } from "./session.js"
import { deleteSession, insertSession } from "./sessions.repository.js"
import {
  deleteOldCodes,
  deleteUntriedCode,
  insertCode,
  lockRecentCodes,
  updateCode,
  type SignInCode,
} from "./sign-in-codes.repository.js"

const CODE_LIFETIME_MINUTES = 10
const MAX_ATTEMPTS_PER_CODE = 5
const MAX_WRONG_ATTEMPTS_PER_DAY = 20

@Injectable()
export class AuthService {
  constructor(
    @InjectConfig() private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly mailer: Mailer
  ) {}

  /** Mails a new code, which replaces the address's previous one. */
  async sendCode(email: string, language: Language): Promise<void> {
    const code = createSignInCode()
    const codeId = await this.database.runTransaction(async connection => {
      const recentCodes = await lockRecentCodes(connection, email)
      checkDailyAttempts(recentCodes)
      const limit = this.config.SIGN_IN_CODES_PER_HOUR
      if (recentCodes.filter(recent => recent.ageMinutes < 60).length >= limit) {
        throw new ApiError("too_many_codes", `email: has received ${limit} codes in the last hour`)
      }
      return insertCode(connection, email, hashSecret(`${email} ${code}`))
    })

    try {
      await this.mailer.sendMail(email, renderSignInMail(code, CODE_LIFETIME_MINUTES, language))
    } catch (error) {
      // A code that was not sent does not count towards the hourly limit.
      await deleteUntriedCode(this.database.orm, codeId)
      throw error
    }
  }

  async verifyCode(email: string, code: string): Promise<SignInResult> {
    const result = await this.database.runTransaction(async connection => {
      const recentCodes = await lockRecentCodes(connection, email)
      checkDailyAttempts(recentCodes)
      const { id, codeHash, wrongAttemptCount } = getActiveCode(recentCodes)

      if (codeHash !== hashSecret(`${email} ${code}`)) {
        // Throwing here would roll the count back.
        await updateCode(connection, id, { wrongAttemptCount: wrongAttemptCount + 1 })
        return null
      }
      await updateCode(connection, id, { isUsed: true })
      const user = await findOrCreateUser(connection, email)
      const token = createToken()
      await insertSession(connection, { ownerId: user.id, tokenHash: hashSecret(token) })
      return { token, user }
    })
    if (!result) throw new ApiError("invalid_code", "code: is not the latest code sent to email")
    return result
  }

  async revokeSession({ ownerId, tokenHash }: Session): Promise<void> {
    await deleteSession(this.database.orm, tokenHash)
    await notifyAccount(this.database.orm, ownerId)
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteOldCodes(): Promise<void> {
    await deleteOldCodes(this.database.orm)
  }
}

function checkDailyAttempts(recentCodes: SignInCode[]): void {
  const wrongAttemptCount = recentCodes.reduce((sum, code) => sum + code.wrongAttemptCount, 0)
  if (wrongAttemptCount >= MAX_WRONG_ATTEMPTS_PER_DAY) {
    const message = `email: has had ${MAX_WRONG_ATTEMPTS_PER_DAY} wrong codes in the last day`
    throw new ApiError("too_many_attempts", message)
  }
}

function getActiveCode([latest]: SignInCode[]): SignInCode {
  if (!latest || latest.isUsed || latest.ageMinutes >= CODE_LIFETIME_MINUTES) {
    throw new ApiError("code_expired", "code: has expired or was used; request a new one")
  }
  if (latest.wrongAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
    const message = `code: was wrong ${MAX_ATTEMPTS_PER_CODE} times; request a new one`
    throw new ApiError("code_expired", message)
  }
  return latest
}
