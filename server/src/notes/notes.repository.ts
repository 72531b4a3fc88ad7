import { and, arrayContains, eq, sql } from "drizzle-orm"
import type { AccountTransaction } from "../changes/account-writer.js"
import { notes } from "../database/schema.js"
import { RecordRepository } from "../records/record-repository.js"
import type { Note } from "./notes.schemas.js"

export const noteRepository = new RecordRepository<Note>(notes)

export async function isSourceInUse(
  { connection, ownerId }: AccountTransaction,
  sourceId: string
): Promise<boolean> {
  const rows = await connection
    .select({ id: notes.id })
    .from(notes)
    .where(and(eq(notes.ownerId, ownerId), eq(notes.sourceId, sourceId)))
    .limit(1)
  return rows.length > 0
}

/** The notes keep their `version`, so that a queued edit of one of them is not a conflict. */
export async function removeScienceFromNotes(
  transaction: AccountTransaction,
  scienceId: string
): Promise<void> {
  const { connection, ownerId } = transaction
  const rows = await connection
    .select({ id: notes.id })
    .from(notes)
    .where(and(eq(notes.ownerId, ownerId), arrayContains(notes.scienceIds, [scienceId])))
  const ids = sql.param(rows.map(row => row.id))
  const changeTimestamps = sql.param(rows.map(() => transaction.takeChangeTimestamp()))

  await connection
    .update(notes)
    .set({
      scienceIds: sql`array_remove(${notes.scienceIds}, ${scienceId})`,
      changeTimestamp: sql`changed.change_timestamp`,
    })
    .from(sql`unnest(${ids}::uuid[], ${changeTimestamps}::bigint[]) changed (id, change_timestamp)`)
    .where(and(eq(notes.ownerId, ownerId), eq(notes.id, sql`changed.id`)))
}
