import type { Account } from "@/lib/account/account"

/** The indexed column behind each filter that takes one of the account's own values. */
const COLUMNS = {
  specialtyId: { table: "note_specialties", column: "specialty_id" },
  scienceId: { table: "note_sciences", column: "science_id" },
  sourceId: { table: "notes", column: "source_id" },
  speaker: { table: "notes", column: "speaker" },
  chapter: { table: "notes", column: "chapter" },
  type: { table: "notes", column: "type" },
}

export type FilterField = keyof typeof COLUMNS

export interface FilterValue {
  value: string
  noteCount: number
}

/** The values of `field` that at least one note has, most used first. */
export function listFilterValues(account: Account, field: FilterField): Promise<FilterValue[]> {
  const { table, column } = COLUMNS[field]
  return account.database.query(
    `SELECT ${column} AS value, count(*) AS noteCount FROM ${table}
     WHERE ${column} IS NOT NULL GROUP BY ${column} ORDER BY noteCount DESC, value`
  )
}
