import type { NoteContent } from "@/lib/notes/types"
import { getSpelledWords } from "@/lib/search/spellings"
import type { SqlConnection } from "@/lib/services"

/**
 * Two contentless indexes, keyed by the note's row id. `note_trigrams` finds any substring of three
 * or more characters. `note_bigrams` lists the substrings of one and two, which it cannot find.
 */
export const SEARCH_SCHEMA = `
  CREATE VIRTUAL TABLE note_trigrams USING fts5(
    text, content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1'
  );
  CREATE VIRTUAL TABLE note_bigrams USING fts5(
    text, content = '', contentless_delete = 1, detail = none,
    tokenize = "unicode61 remove_diacritics 0 categories 'L* M* N* P* S* C*'"
  );
  -- Merging eight segments at a time, not four, makes the saves that do merge work rarer.
  INSERT INTO note_trigrams (note_trigrams, rank) VALUES ('automerge', 8);
  INSERT INTO note_bigrams (note_bigrams, rank) VALUES ('automerge', 8);

  CREATE TABLE recent_searches (
    position INTEGER PRIMARY KEY,
    normalized_query TEXT NOT NULL UNIQUE,
    query TEXT NOT NULL
  );
`

export const SEARCHABLE_FIELDS = ["title", "body", "speaker", "chapter"] as const

export type SearchableFields = Pick<NoteContent, (typeof SEARCHABLE_FIELDS)[number]>
export type IndexedNote = SearchableFields & { rowId: number }

type Transaction = Pick<SqlConnection, "query">

export function hasEqualSearchText(first: SearchableFields, second: SearchableFields): boolean {
  return SEARCHABLE_FIELDS.every(field => first[field] === second[field])
}

/** A term contains no space, so the order and repetition of words do not affect what matches. */
function getDistinctWords(note: SearchableFields): string[] {
  return getSpelledWords(SEARCHABLE_FIELDS.map(field => note[field]).join(" "))
}

function getShortSubstrings(words: string[]): string[] {
  const substrings = new Set<string>()
  for (const word of words) {
    let previous = ""
    for (const character of word) {
      substrings.add(character).add(previous + character)
      previous = character
    }
  }
  return [...substrings]
}

/** Adds or replaces the index entries of `notes`. Call it in the transaction that writes them. */
export async function indexNotes(transaction: Transaction, notes: IndexedNote[]): Promise<void> {
  if (notes.length === 0) return
  // FTS5 writes a new segment whenever a row id is lower than the previous one.
  const entries = [...notes]
    .sort((first, second) => first.rowId - second.rowId)
    .map(note => ({ rowId: note.rowId, words: getDistinctWords(note) }))
  const rowsByTable = {
    note_trigrams: entries.map(({ rowId, words }) => [rowId, words.join(" ")]),
    note_bigrams: entries.map(({ rowId, words }) => [rowId, getShortSubstrings(words).join(" ")]),
  }
  for (const [table, rows] of Object.entries(rowsByTable)) {
    await transaction.query(
      `INSERT OR REPLACE INTO ${table} (rowid, text) SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
      [JSON.stringify(rows)]
    )
  }
}

/** Removes the index entries of deleted notes. A row id with no entry is ignored. */
export async function unindexNotes(transaction: Transaction, rowIds: number[]): Promise<void> {
  if (rowIds.length === 0) return
  for (const table of ["note_trigrams", "note_bigrams"]) {
    await transaction.query(
      `DELETE FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(rowIds)]
    )
  }
}
