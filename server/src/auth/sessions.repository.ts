import { eq, sql } from "drizzle-orm"
import { userColumns } from "../account/account.repository.js"
import { ApiError } from "../common/api-error.js"
import type { Connection } from "../database/database.js"
import { prepareQuery } from "../database/prepare-query.js"
import { sessions, users } from "../database/schema.js"
import type { Session } from "./session.js"

const selectAccount = prepareQuery(connection =>
  connection
    .select({ user: userColumns, lastChangeTimestamp: users.lastChangeTimestamp })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.ownerId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
)

/** Throws `unauthorized` when no session has `tokenHash`. */
export async function readSession(connection: Connection, tokenHash: string): Promise<Session> {
  const readTime = performance.now()
  const [account] = await selectAccount(connection).execute({ tokenHash })
  if (!account) throw new ApiError("unauthorized", "The bearer token is unknown or revoked")
  const { user, lastChangeTimestamp } = account
  return { ownerId: user.id, tokenHash, user, lastChangeTimestamp, readTime }
}

export async function insertSession(
  connection: Connection,
  session: Pick<Session, "ownerId" | "tokenHash">
): Promise<void> {
  await connection.insert(sessions).values(session)
}

export async function deleteSession(connection: Connection, tokenHash: string): Promise<void> {
  await connection.delete(sessions).where(eq(sessions.tokenHash, tokenHash))
}
