import type { Account } from "@/lib/account/account"
import { createPage, PAGE_LIMIT, PAGE_SIZE, parseCursor } from "@/lib/database/keyset"
import { getNotes } from "@/lib/notes/queries"
import type { Note, Page } from "@/lib/notes/types"

export interface IndexEntry {
  note: Note
  /** One spelling for all notes of the chapter; `null` for the notes without one. */
  chapter: string | null
}

interface IndexRow {
  id: string
  chapter: string | null
  chapterRank: string
  pageKey: string
  createdAt: string
  rowId: number
}

const INDEX_ORDER = "chapterRank, pageKey, createdAt, rowId"

/**
 * A source's notes as a book's index: chapters by their first page, and each chapter's notes by
 * page. What has no page follows in the order it was written, and notes without a chapter are last.
 */
export async function listSourceIndex(
  account: Account,
  sourceId: string,
  cursor: string | null = null
): Promise<Page<IndexEntry>> {
  // A page spans at most the cursor's chapter and one more chapter for each of its rows.
  const rows = await account.database.query<IndexRow>(
    `WITH chapters AS MATERIALIZED (
       SELECT chapter_key AS chapterKey,
         (chapter_key = '') || min(page_key) || min(created_at) || chapter_key AS chapterRank
       FROM notes WHERE source_id = ?1 GROUP BY chapter_key
       HAVING chapterRank >= ?2 ORDER BY chapterRank LIMIT ${PAGE_SIZE + 2}
     ), entries AS MATERIALIZED (
       SELECT chapterKey, chapterRank, page_key AS pageKey, created_at AS createdAt, row_id AS rowId
       FROM chapters CROSS JOIN notes ON source_id = ?1 AND chapter_key = chapterKey
       WHERE (${INDEX_ORDER}) > (?2, ?3, ?4, ?5) ORDER BY ${INDEX_ORDER} ${PAGE_LIMIT}
     )
     SELECT ${INDEX_ORDER}, (SELECT id FROM notes WHERE row_id = entries.rowId) AS id,
       (SELECT chapter FROM notes WHERE source_id = ?1 AND chapter_key = chapterKey
        ORDER BY page_key, created_at LIMIT 1) AS chapter
     FROM entries ORDER BY ${INDEX_ORDER}`,
    [sourceId, ...parseCursor(cursor, ["", "", "", 0])]
  )
  const { items, nextCursor } = createPage(rows, row => [
    row.chapterRank,
    row.pageKey,
    row.createdAt,
    row.rowId,
  ])
  const chapters = new Map(items.map(row => [row.id, row.chapter]))
  const notes = await getNotes(account, [...chapters.keys()])
  return {
    items: notes.map(note => ({ note, chapter: chapters.get(note.id) ?? null })),
    nextCursor,
  }
}
