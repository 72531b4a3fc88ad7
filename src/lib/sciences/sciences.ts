import { v5 as createUuidV5 } from "uuid"

import type { Account } from "@/lib/account/account"
import type { SqlExecutor } from "@/lib/database/database"
import { nameSchema } from "@/lib/notes/limits"
import { queueChanges } from "@/lib/sync/queue"
import { BUILT_IN_SCIENCES } from "@/lib/taxonomy/builtIn"
import type { Science } from "@/lib/taxonomy/types"
import { normalizeText } from "@/lib/text/normalize"

/** Changing it would give one science different ids on different devices. */
const SCIENCE_ID_NAMESPACE = "6f1d3a52-8c47-4b0e-9a35-d27e5c90b418"

export class DuplicateScienceError extends Error {
  constructor(readonly existingScience: Science) {
    super(`Science ${existingScience.id} already has this name`)
    this.name = "DuplicateScienceError"
  }
}

/** Equal for every spelling of `name`, so two devices that add one science create one record. */
export function createScienceId(specialtyId: string, name: string): string {
  return createUuidV5(`${specialtyId}:${normalizeText(name)}`, SCIENCE_ID_NAMESPACE)
}

function toScience(id: string, specialtyId: string, name: string): Science {
  return { id, specialtyId, nameAr: name, nameEn: name, builtIn: false }
}

async function queryCustomSciences(executor: SqlExecutor): Promise<Science[]> {
  const rows = await executor.query<{ id: string; specialtyId: string; name: string }>(
    "SELECT id, specialty_id AS specialtyId, name FROM sciences ORDER BY name COLLATE NOCASE, id"
  )
  return rows.map(row => toScience(row.id, row.specialtyId, row.name))
}

/** Ordered by name. */
export function listCustomSciences(account: Account): Promise<Science[]> {
  return queryCustomSciences(account.database)
}

/** Rejects with a `DuplicateScienceError`, or with a `ZodError` for a blank or long `name`. */
export async function addScience(
  account: Account,
  specialtyId: string,
  name: string
): Promise<Science> {
  const validName = nameSchema.parse(name)
  const normalizedName = normalizeText(validName)
  const id = createScienceId(specialtyId, validName)
  await account.commit(async transaction => {
    const duplicate = [...BUILT_IN_SCIENCES, ...(await queryCustomSciences(transaction))].find(
      science =>
        science.specialtyId === specialtyId &&
        [science.nameAr, science.nameEn].map(normalizeText).includes(normalizedName)
    )
    if (duplicate) throw new DuplicateScienceError(duplicate)
    const fields = { specialtyId, name: validName, updatedAt: account.getTimestamp() }
    await queueChanges(account, transaction, "science", [{ id, fields }])
  })
  return toScience(id, specialtyId, validName)
}

/** The JSON array that `jsonArguments` selects, without the element bound to `?1`. */
function excludeElement(jsonArguments: string): string {
  return `(SELECT json_group_array(value) FROM json_each(${jsonArguments}) WHERE value <> ?1)`
}

/** Deletes a custom science. Its notes are not queued: the server removes it from them as well. */
export function deleteScience(account: Account, id: string): Promise<void> {
  return account.commit(async transaction => {
    if (!(await transaction.queryOne("SELECT 1 FROM sciences WHERE id = ?", [id]))) return
    await transaction.query(
      `UPDATE notes SET science_ids = ${excludeElement("science_ids")}
       WHERE row_id IN (SELECT note_row_id FROM note_sciences WHERE science_id = ?1)`,
      [id]
    )
    await transaction.query(
      `UPDATE mutations
       SET fields = json_set(fields, '$.scienceIds', json(${excludeElement("fields, '$.scienceIds'")}))
       WHERE kind = 'note' AND NOT is_sent AND fields IS NOT NULL AND instr(dependency_ids, ?1)`,
      [id]
    )
    await queueChanges(account, transaction, "science", [{ id, fields: null }])
  })
}
