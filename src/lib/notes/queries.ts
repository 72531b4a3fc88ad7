import type { Account } from "@/lib/account/account"
import { buildNoteFilter, type SqlFragment } from "@/lib/notes/filter"
import { getNotesByColumn } from "@/lib/notes/noteRows"
import type { Note, NoteFilter, Page } from "@/lib/notes/types"

export { buildNoteFilter }

const DEFAULT_PAGE_SIZE = 30

export interface ListNotesOptions {
  filter?: NoteFilter
  cursor?: string | null
  limit?: number
}

export async function getNote(account: Account, id: string): Promise<Note | null> {
  const [note] = await getNotes(account, [id])
  return note ?? null
}

/** In the order of `ids`. Deleted and unknown notes are left out. */
export function getNotes(account: Account, ids: string[]): Promise<Note[]> {
  return getNotesByColumn(account, "id", ids)
}

/** In the order of `rowIds`. Deleted and unknown notes are left out. */
export function getNotesByRowIds(account: Account, rowIds: number[]): Promise<Note[]> {
  return getNotesByColumn(account, "row_id", rowIds)
}

function selectLinkedKeys(
  table: string,
  column: string,
  id: string,
  rest: NoteFilter
): SqlFragment {
  const condition = buildNoteFilter(rest)
  const restCondition =
    condition.sql === "true"
      ? ""
      : `AND EXISTS (SELECT 1 FROM notes WHERE row_id = note_row_id AND ${condition.sql})`
  return {
    sql: `SELECT created_at AS createdAt, note_row_id AS rowId FROM ${table}
          WHERE ${column} = ? ${restCondition}`,
    parameters: [id, ...condition.parameters],
  }
}

/** Selects `createdAt` and `rowId` of the matching notes from an index that is in date order. */
export function selectKeys(filter: NoteFilter = {}): SqlFragment {
  if (filter.scienceId) {
    const { scienceId, ...rest } = filter
    return selectLinkedKeys("note_sciences", "science_id", scienceId, rest)
  }
  if (filter.specialtyId) {
    const { specialtyId, ...rest } = filter
    return selectLinkedKeys("note_specialties", "specialty_id", specialtyId, rest)
  }
  const { sql, parameters } = buildNoteFilter(filter)
  return {
    sql: `SELECT created_at AS createdAt, row_id AS rowId FROM notes WHERE ${sql}`,
    parameters,
  }
}

/** Newest `createdAt` first. */
export async function listNotes(
  account: Account,
  { filter, cursor, limit = DEFAULT_PAGE_SIZE }: ListNotesOptions = {}
): Promise<Page<Note>> {
  const { sql, parameters } = selectKeys(filter)
  const cursorKey: [createdAt: string, rowId: number] | [] = cursor ? JSON.parse(cursor) : []
  const keys = await account.database.query<{ createdAt: string; rowId: number }>(
    `SELECT createdAt, rowId FROM (${sql}) ${cursor ? "WHERE (createdAt, rowId) < (?, ?)" : ""}
     ORDER BY createdAt DESC, rowId DESC LIMIT ?`,
    [...parameters, ...cursorKey, limit + 1]
  )
  const rowIds = keys.slice(0, limit).map(key => key.rowId)
  const lastKey = keys.length > limit ? keys[limit - 1] : undefined
  return {
    items: await getNotesByRowIds(account, rowIds),
    nextCursor: lastKey ? JSON.stringify([lastKey.createdAt, lastKey.rowId]) : null,
  }
}

export async function countNotes(account: Account, filter?: NoteFilter): Promise<number> {
  const { sql, parameters } = selectKeys(filter)
  const row = await account.database.queryOne<{ noteCount: number }>(
    `SELECT count(*) AS noteCount FROM (${sql})`,
    parameters
  )
  return row?.noteCount ?? 0
}
