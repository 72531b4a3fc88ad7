import type { NoteFilter } from "@/lib/notes/types"
import type { SqlValue } from "@/lib/services"

export interface SqlFragment {
  sql: string
  parameters: SqlValue[]
}

function buildLinkCondition(table: string, column: string): string {
  return `EXISTS (SELECT 1 FROM ${table} AS link WHERE link.${column} = ?
    AND link.created_at = notes.created_at AND link.note_row_id = notes.row_id)`
}

const CONDITIONS: [keyof NoteFilter, string][] = [
  ["specialtyId", buildLinkCondition("note_specialties", "specialty_id")],
  ["scienceId", buildLinkCondition("note_sciences", "science_id")],
  ["sourceId", "notes.source_id = ?"],
  ["speaker", "notes.speaker = ?"],
  ["chapter", "notes.chapter = ?"],
  ["type", "notes.type = ?"],
  ["createdFrom", "notes.created_at >= ?"],
  ["createdTo", "notes.created_at <= ?"],
]

/** A WHERE condition on the table `notes`. It is `true` for an empty `filter`. */
export function buildNoteFilter(filter: NoteFilter = {}): SqlFragment {
  const conditions: string[] = []
  const parameters: SqlValue[] = []
  for (const [field, condition] of CONDITIONS) {
    const value = filter[field]
    if (value === undefined || value === null) continue
    conditions.push(condition)
    parameters.push(value)
  }
  if (filter.specialtyId === null) conditions.push("notes.specialty_ids = '[]'")
  if (filter.sourceId === null) conditions.push("notes.source_id IS NULL")
  if (filter.title === null) conditions.push("notes.title IS NULL")
  return { sql: conditions.join(" AND ") || "true", parameters }
}
