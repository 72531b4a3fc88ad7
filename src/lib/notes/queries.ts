import type { Account } from "@/lib/account/account"
import { createPage, PAGE_SIZE } from "@/lib/database/keyset"
import { buildNoteFilter, type SqlFragment } from "@/lib/notes/filter"
import { getNotesByColumn } from "@/lib/notes/noteRows"
import type { Note, NoteFilter, Page } from "@/lib/notes/types"

/** A note's position in date order. */
export interface NoteKey {
  createdAt: string
  rowId: number
}

export const NEWEST_FIRST = "ORDER BY createdAt DESC, rowId DESC"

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

/** `selectKeys` for the notes that are older than `cursor`. */
export function selectKeysAfter(filter: NoteFilter, cursor: string | null): SqlFragment {
  const keys = selectKeys(filter)
  if (cursor === null) return keys
  const [createdAt, rowId]: [string, number] = JSON.parse(cursor)
  return {
    sql: `SELECT createdAt, rowId FROM (${keys.sql}) WHERE (createdAt, rowId) < (?, ?)`,
    parameters: [...keys.parameters, createdAt, rowId],
  }
}

/** Reads the notes of `keys`, which has one key more than `pageSize` when another page follows. */
export async function readNotePage(
  account: Account,
  keys: NoteKey[],
  pageSize?: number
): Promise<Page<Note>> {
  const { items, nextCursor } = createPage(keys, key => [key.createdAt, key.rowId], pageSize)
  const rowIds = items.map(key => key.rowId)
  return { items: await getNotesByRowIds(account, rowIds), nextCursor }
}

/** Newest `createdAt` first. */
export async function listNotes(
  account: Account,
  { filter = {}, cursor = null, limit = PAGE_SIZE }: ListNotesOptions = {}
): Promise<Page<Note>> {
  const { sql, parameters } = selectKeysAfter(filter, cursor)
  const keys = await account.database.query<NoteKey>(`${sql} ${NEWEST_FIRST} LIMIT ?`, [
    ...parameters,
    limit + 1,
  ])
  return readNotePage(account, keys, limit)
}

export async function countNotes(account: Account, filter?: NoteFilter): Promise<number> {
  const { sql, parameters } = selectKeys(filter)
  const row = await account.database.queryOne<{ noteCount: number }>(
    `SELECT count(*) AS noteCount FROM (${sql})`,
    parameters
  )
  return row?.noteCount ?? 0
}
