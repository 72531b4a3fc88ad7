import { sql } from "drizzle-orm"
import type { Connection } from "../database/database.js"

/** The LISTEN/NOTIFY channel. A notification's payload is the id of the account that changed. */
export const CHANGE_CHANNEL = "account_changed"

/** Wakes the account's waiting polls, in every process, when the transaction commits. */
export async function notifyAccount(connection: Connection, ownerId: string): Promise<void> {
  await connection.execute(sql`select pg_notify(${CHANGE_CHANNEL}, ${ownerId})`)
}
