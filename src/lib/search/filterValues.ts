import type { Account } from "@/lib/account/account"
import { buildNoteFilter } from "@/lib/notes/filter"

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

export const FILTER_FIELDS = Object.keys(COLUMNS) as FilterField[]

/**
 * The values of `field` that at least one note has, most used first. A chapter belongs to its
 * source, so `sourceId` narrows the chapters.
 */
export function listFilterValues(
  account: Account,
  field: FilterField,
  sourceId?: string
): Promise<FilterValue[]> {
  const { table, column } = COLUMNS[field]
  const scope = buildNoteFilter(field === "chapter" ? { sourceId } : {})
  return account.database.query(
    `SELECT ${column} AS value, count(*) AS noteCount FROM ${table}
     WHERE ${column} IS NOT NULL AND ${scope.sql}
     GROUP BY ${column} ORDER BY noteCount DESC, value`,
    scope.parameters
  )
}
