import { sql } from "drizzle-orm"
import type { AccountScope, AccountTransaction } from "../changes/account-writer.js"
import { prepareQuery } from "../database/prepare-query.js"
import { mutations } from "../database/schema.js"
import { matchKey } from "./record-repository.js"

export type LoggedMutation = Omit<typeof mutations.$inferSelect, "ownerId">

const selectMutation = prepareQuery(connection =>
  connection.select().from(mutations).where(matchKey(mutations))
)

const insertMutation = prepareQuery(connection =>
  connection.insert(mutations).values({
    ownerId: sql.placeholder("ownerId"),
    id: sql.placeholder("id"),
    recordId: sql.placeholder("recordId"),
    appliedVersion: sql.placeholder("appliedVersion"),
    conflictCopyId: sql.placeholder("conflictCopyId"),
  })
)

export async function findMutation(
  { connection, ownerId }: AccountScope,
  id: string
): Promise<LoggedMutation | undefined> {
  const [mutation] = await selectMutation(connection).execute({ ownerId, id })
  return mutation
}

export function logMutation(transaction: AccountTransaction, mutation: LoggedMutation): void {
  transaction.deferWrite(insertMutation, mutation)
}
