import { eq, getTableColumns } from "drizzle-orm"
import type { AccountTransaction } from "../changes/account-writer.js"
import type { Connection } from "../database/database.js"
import { users } from "../database/schema.js"
import type { PutAccountRequest, User } from "./account.schemas.js"

const { lastChangeTimestamp: _lastChangeTimestamp, ...userColumns } = getTableColumns(users)

/** The columns of the API's `User`. */
export { userColumns }

export async function findOrCreateUser(connection: Connection, email: string): Promise<User> {
  const changeTimestamp = Date.now() * 1000
  const [user] = await connection
    .insert(users)
    .values({ email, changeTimestamp, lastChangeTimestamp: changeTimestamp })
    // DO NOTHING would not return the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning(userColumns)
  return user
}

export async function updateUser(
  transaction: AccountTransaction,
  settings: PutAccountRequest
): Promise<User> {
  const [user] = await transaction.connection
    .update(users)
    .set({ ...settings, changeTimestamp: transaction.takeChangeTimestamp() })
    .where(eq(users.id, transaction.ownerId))
    .returning(userColumns)
  return user
}

/** The foreign keys cascade to every row that the account owns. */
export async function deleteUser({ connection, ownerId }: AccountTransaction): Promise<User> {
  const [user] = await connection.delete(users).where(eq(users.id, ownerId)).returning(userColumns)
  return user
}
