import { and, eq, isNotNull, sql } from "drizzle-orm"
import type { AccountTransaction } from "../changes/account-writer.js"
import { idSchema } from "../common/field-schemas.js"
import { prepareQuery } from "../database/prepare-query.js"
import { sciences } from "../database/schema.js"
import { RecordRepository } from "../records/record-repository.js"
import type { Science } from "./sciences.schemas.js"

export const scienceRepository = new RecordRepository<Science>(sciences)

const selectDeletedIds = prepareQuery(connection =>
  connection
    .select({ id: sciences.id })
    .from(sciences)
    .where(
      and(
        eq(sciences.ownerId, sql.placeholder("ownerId")),
        sql`${sciences.id} = any(${sql.placeholder("ids")})`,
        isNotNull(sciences.deletedAt)
      )
    )
)

export async function omitDeletedSciences(
  { connection, ownerId }: AccountTransaction,
  scienceIds: string[]
): Promise<string[]> {
  // Only a custom science has a UUID, and only a custom science can be deleted.
  const customIds = scienceIds.filter(id => idSchema.safeParse(id).success)
  if (customIds.length === 0) return scienceIds

  const deleted = await selectDeletedIds(connection).execute({ ownerId, ids: customIds })
  const deletedIds = new Set(deleted.map(science => science.id))
  return scienceIds.filter(id => !deletedIds.has(id))
}
