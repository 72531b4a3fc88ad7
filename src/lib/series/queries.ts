import type { Account } from "@/lib/account/account"
import { createPage, PAGE_LIMIT, parseCursor } from "@/lib/database/keyset"
import type { Note, Page } from "@/lib/notes/types"

/** What names a note in a series. `body` is only the start of an untitled note's body. */
export type SeriesEntry = Pick<Note, "id" | "title" | "body" | "type">

export interface SeriesSummary {
  id: string
  name: string
  noteCount: number
  firstEntries: SeriesEntry[]
}

export interface SeriesDetail {
  id: string
  name: string
  entries: SeriesEntry[]
}

export interface SeriesPosition {
  seriesId: string
  name: string
  /** Counted from 1. */
  position: number
  noteCount: number
  previousNoteId: string | null
  nextNoteId: string | null
}

const FIRST_ENTRY_COUNT = 3

/** The notes of the outer query's `series`. The join leaves out deleted ones. */
const LIVE_NOTES =
  "FROM series_notes CROSS JOIN notes ON notes.id = note_id WHERE series_id = series.id"

const ENTRY_COLUMNS = "notes.id, title, type, iif(title IS NULL, substr(body, 1, 240), '') AS body"

function selectEntriesJson(limit = -1): string {
  return `(SELECT json_group_array(json_object('id', id, 'title', title, 'type', type, 'body', body))
           FROM (SELECT ${ENTRY_COLUMNS} ${LIVE_NOTES} ORDER BY position LIMIT ${limit}))`
}

/** Newest first. */
export async function listSeries(
  account: Account,
  cursor: string | null = null
): Promise<Page<SeriesSummary>> {
  const rows = await account.database.query<
    Omit<SeriesSummary, "firstEntries"> & { createdAt: string; firstEntries: string }
  >(
    `SELECT id, name, created_at AS createdAt, (SELECT count(*) ${LIVE_NOTES}) AS noteCount,
       ${selectEntriesJson(FIRST_ENTRY_COUNT)} AS firstEntries
     FROM (SELECT id, name, created_at FROM series WHERE ?1 = '' OR (created_at, id) < (?1, ?2)
           ORDER BY created_at DESC, id DESC ${PAGE_LIMIT}) AS series
     ORDER BY created_at DESC, id DESC`,
    parseCursor(cursor, ["", ""])
  )
  const { items, nextCursor } = createPage(rows, row => [row.createdAt, row.id])
  return {
    items: items.map(({ createdAt, ...row }) => ({
      ...row,
      firstEntries: JSON.parse(row.firstEntries),
    })),
    nextCursor,
  }
}

/** `null` for a deleted series. */
export async function getSeriesDetail(account: Account, id: string): Promise<SeriesDetail | null> {
  const row = await account.database.queryOne<{ name: string; entries: string }>(
    `SELECT name, ${selectEntriesJson()} AS entries FROM series WHERE id = ?`,
    [id]
  )
  return row && { id, name: row.name, entries: JSON.parse(row.entries) }
}

/** The note's position in each series that has it, newest series first. */
export function listSeriesPositions(account: Account, noteId: string): Promise<SeriesPosition[]> {
  return account.database.query(
    `SELECT series.id AS seriesId, name,
       (SELECT count(*) ${LIVE_NOTES} AND position <= ownPosition) AS position,
       (SELECT count(*) ${LIVE_NOTES}) AS noteCount,
       (SELECT note_id ${LIVE_NOTES} AND position < ownPosition
        ORDER BY position DESC LIMIT 1) AS previousNoteId,
       (SELECT note_id ${LIVE_NOTES} AND position > ownPosition
        ORDER BY position LIMIT 1) AS nextNoteId
     FROM (SELECT series_id AS ownSeriesId, position AS ownPosition
           FROM series_notes WHERE note_id = ?)
     JOIN series ON series.id = ownSeriesId
     ORDER BY series.created_at DESC, series.id DESC`,
    [noteId]
  )
}
