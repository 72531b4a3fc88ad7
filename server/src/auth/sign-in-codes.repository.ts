import { and, desc, eq, getTableColumns, gt, not, sql } from "drizzle-orm"
import type { Connection } from "../database/database.js"
import { signInCodes } from "../database/schema.js"

export type SignInCode = typeof signInCodes.$inferSelect & { ageMinutes: number }

const isFromLastDay = gt(signInCodes.createdAt, sql`now() - interval '1 day'`)

/**
 * Returns the address's codes of the last day, newest first. The lock lasts until the transaction
 * ends, so that concurrent requests cannot exceed a limit.
 */
export async function lockRecentCodes(
  connection: Connection,
  email: string
): Promise<SignInCode[]> {
  await connection.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`)
  return connection
    .select({
      ...getTableColumns(signInCodes),
      ageMinutes: sql`extract(epoch from now() - ${signInCodes.createdAt}) / 60`.mapWith(Number),
    })
    .from(signInCodes)
    .where(and(eq(signInCodes.email, email), isFromLastDay))
    .orderBy(desc(signInCodes.id))
}

export async function insertCode(
  connection: Connection,
  email: string,
  codeHash: string
): Promise<number> {
  const [code] = await connection.insert(signInCodes).values({ email, codeHash }).returning()
  return code.id
}

export async function updateCode(
  connection: Connection,
  id: number,
  changes: Partial<Pick<SignInCode, "wrongAttemptCount" | "isUsed">>
): Promise<void> {
  await connection.update(signInCodes).set(changes).where(eq(signInCodes.id, id))
}

/** A code with wrong attempts stays, because they count towards the daily limit. */
export async function deleteUntriedCode(connection: Connection, id: number): Promise<void> {
  await connection
    .delete(signInCodes)
    .where(and(eq(signInCodes.id, id), eq(signInCodes.wrongAttemptCount, 0)))
}

export async function deleteCodesOfAddress(connection: Connection, email: string): Promise<void> {
  await connection.delete(signInCodes).where(eq(signInCodes.email, email))
}

export async function deleteOldCodes(connection: Connection): Promise<void> {
  await connection.delete(signInCodes).where(not(isFromLastDay))
}
