import { eq, sql } from "drizzle-orm"
import { userColumns } from "../account/account.repository.js"
import type { User } from "../account/account.schemas.js"
import { ApiError } from "../common/api-error.js"
import type { Connection } from "../database/database.js"
import { prepareQuery } from "../database/prepare-query.js"
import { sessions, users } from "../database/schema.js"
import type { Session } from "./session.js"

export interface Account {
  user: User
  lastChangeTimestamp: number
}

const selectAccount = prepareQuery(connection =>
  connection
    .select({ user: userColumns, lastChangeTimestamp: users.lastChangeTimestamp })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.ownerId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
)

/** Throws `unauthorized` when no session has `tokenHash`. */
export async function getSessionAccount(
  connection: Connection,
  tokenHash: string
): Promise<Account> {
  const [account] = await selectAccount(connection).execute({ tokenHash })
  if (!account) throw new ApiError("unauthorized", "The bearer token is unknown or revoked")
  return account
}

export async function insertSession(connection: Connection, session: Session): Promise<void> {
  await connection.insert(sessions).values(session)
}

export async function deleteSession(connection: Connection, tokenHash: string): Promise<void> {
  await connection.delete(sessions).where(eq(sessions.tokenHash, tokenHash))
}
