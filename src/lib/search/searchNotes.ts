import type { Account } from "@/lib/account/account"
import { PAGE_LIMIT, PAGE_SIZE } from "@/lib/database/keyset"
import { buildNoteFilter, type SqlFragment } from "@/lib/notes/filter"
import {
  countNotes,
  listNotes,
  NEWEST_FIRST,
  type NoteKey,
  readNotePage,
  selectKeys,
  selectKeysAfter,
} from "@/lib/notes/queries"
import type { Note, NoteFilter, Page } from "@/lib/notes/types"
import { createMatchExpression, parseQuery, type SearchTerm } from "@/lib/search/terms"

export interface SearchCriteria {
  query: string
  filter: NoteFilter
}

/** The number of notes, from the cursor on, that are searched before the whole account is. */
export const WINDOW_SIZE = 2000

/** Selects the row ids that satisfy `condition` and contain all of `terms`, which is not empty. */
function selectMatches(terms: SearchTerm[], condition = "true"): SqlFragment {
  const indexes = [
    { table: "note_trigrams", terms: terms.filter(term => !term.isShort) },
    { table: "note_bigrams", terms: terms.filter(term => term.isShort) },
  ].filter(index => index.terms.length > 0)
  const selects = indexes.map(({ table }) => `SELECT rowid FROM ${table}(?) WHERE ${condition}`)
  // The ORDER BY makes INTERSECT a streaming merge; SQLite keeps it in a subquery that has a LIMIT.
  const mergeClause = selects.length > 1 ? "ORDER BY 1 LIMIT -1" : ""
  return {
    sql: `${selects.join(" INTERSECT ")} ${mergeClause}`,
    parameters: indexes.map(index => createMatchExpression(index.terms)),
  }
}

/**
 * The matches among the newest `WINDOW_SIZE` of `keys`. Row ids mostly follow dates, so this reads a
 * small range of the index, and a frequent term fills its page without sorting all of its matches.
 */
function selectWindowMatches(keys: SqlFragment, terms: SearchTerm[]): SqlFragment {
  const matches = selectMatches(
    terms,
    "rowid BETWEEN (SELECT min(rowId) FROM newest) AND (SELECT max(rowId) FROM newest)"
  )
  return {
    sql: `WITH newest AS MATERIALIZED (${keys.sql} ${NEWEST_FIRST} LIMIT ${WINDOW_SIZE})
          SELECT createdAt, rowId FROM newest WHERE rowId IN (${matches.sql})`,
    parameters: [...keys.parameters, ...matches.parameters],
  }
}

function selectAllMatches(keys: SqlFragment, terms: SearchTerm[]): SqlFragment {
  const matches = selectMatches(terms)
  return {
    sql: `SELECT createdAt, rowId FROM (${keys.sql}) WHERE rowId IN (${matches.sql})`,
    parameters: [...keys.parameters, ...matches.parameters],
  }
}

function queryPageKeys(account: Account, { sql, parameters }: SqlFragment): Promise<NoteKey[]> {
  return account.database.query(`${sql} ${NEWEST_FIRST} ${PAGE_LIMIT}`, parameters)
}

/** The notes that pass `filter` and contain every term of `query`, newest first. */
export async function searchNotes(
  account: Account,
  { query, filter }: SearchCriteria,
  cursor: string | null = null
): Promise<Page<Note>> {
  const terms = parseQuery(query)
  if (terms.length === 0) return listNotes(account, { filter, cursor })

  const candidates = selectKeysAfter(filter, cursor)
  let keys = await queryPageKeys(account, selectWindowMatches(candidates, terms))
  if (keys.length <= PAGE_SIZE) {
    keys = await queryPageKeys(account, selectAllMatches(candidates, terms))
  }
  return readNotePage(account, keys)
}

/** The number of notes in all pages of `searchNotes`. */
export async function countSearchResults(
  account: Account,
  { query, filter }: SearchCriteria
): Promise<number> {
  const terms = parseQuery(query)
  if (terms.length === 0) return countNotes(account, filter)

  const matches = selectMatches(terms)
  const keys = buildNoteFilter(filter).sql === "true" ? null : selectKeys(filter)
  // The unary plus stops SQLite from repeating the full-text query for each filtered row id.
  const row = await account.database.queryOne<{ resultCount: number }>(
    `SELECT count(*) AS resultCount FROM (${matches.sql})
     ${keys ? `WHERE +rowid IN (SELECT rowId FROM (${keys.sql}))` : ""}`,
    [...matches.parameters, ...(keys?.parameters ?? [])]
  )
  return row?.resultCount ?? 0
}
