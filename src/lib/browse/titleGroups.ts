import type { Account } from "@/lib/account/account"
import { createPage, PAGE_LIMIT, parseCursor } from "@/lib/database/keyset"
import { NUMBER_INITIAL } from "@/lib/browse/titleKey"
import { countNotes, getNotesByRowIds } from "@/lib/notes/queries"
import type { Note, Page } from "@/lib/notes/types"
import { getTextDirection, type TextDirection } from "@/lib/text/direction"

export interface TitleGroup {
  /** `null` for the untitled notes. */
  initial: string | null
  noteCount: number
  firstTitles: string[]
}

type InitialRow = { initial: string; noteCount: number; firstTitles: string }

const FIRST_TITLE_COUNT = 3

/** Selects the keys that start with `initial`, an SQL expression, as one range of the index. */
function matchInitial(initial: string): string {
  return `title_key >= ${initial} AND title_key < char(unicode(${initial}) + 1)`
}

/**
 * The initials that titles have: the alphabets written in `direction`, the others, numbers, and
 * then the untitled notes. Alphabets bound its length, so it is one page.
 */
export async function listTitleGroups(
  account: Account,
  direction: TextDirection
): Promise<TitleGroup[]> {
  // The recursion seeks from one initial to the next, where GROUP BY would sort every title.
  const rows = await account.database.query<InitialRow>(
    `WITH RECURSIVE initials (initial) AS (
       SELECT substr(min(title_key), 1, 1) FROM notes WHERE title_key IS NOT NULL
       UNION ALL
       SELECT (SELECT substr(min(title_key), 1, 1) FROM notes
               WHERE title_key >= char(unicode(initial) + 1))
       FROM initials WHERE initial IS NOT NULL
     )
     SELECT initial,
       (SELECT count(*) FROM notes WHERE ${matchInitial("initial")}) AS noteCount,
       (SELECT json_group_array(title) FROM (
          SELECT title FROM notes WHERE ${matchInitial("initial")}
          ORDER BY title_key LIMIT ${FIRST_TITLE_COUNT})) AS firstTitles
     FROM initials WHERE initial IS NOT NULL ORDER BY initial`
  )

  function getRank({ initial }: InitialRow): number {
    if (initial === NUMBER_INITIAL) return 2
    return getTextDirection(initial) === direction ? 0 : 1
  }

  const groups = rows
    .sort((first, second) => getRank(first) - getRank(second))
    .map((row): TitleGroup => ({ ...row, firstTitles: JSON.parse(row.firstTitles) }))
  const untitledCount = await countNotes(account, { title: null })
  if (untitledCount > 0) groups.push({ initial: null, noteCount: untitledCount, firstTitles: [] })
  return groups
}

/** In alphabetical order. */
export async function listNotesByInitial(
  account: Account,
  initial: string,
  cursor: string | null = null
): Promise<Page<Note>> {
  const rows = await account.database.query<{ titleKey: string; rowId: number }>(
    `SELECT title_key AS titleKey, row_id AS rowId FROM notes
     WHERE title_key >= ?2 AND title_key < char(unicode(?1) + 1) AND (title_key, row_id) > (?2, ?3)
     ORDER BY title_key, row_id ${PAGE_LIMIT}`,
    [initial, ...parseCursor(cursor, [initial, 0])]
  )
  const { items, nextCursor } = createPage(rows, row => [row.titleKey, row.rowId])
  const rowIds = items.map(row => row.rowId)
  return { items: await getNotesByRowIds(account, rowIds), nextCursor }
}

export async function countNotesByInitial(account: Account, initial: string): Promise<number> {
  const row = await account.database.queryOne<{ noteCount: number }>(
    `SELECT count(*) AS noteCount FROM notes WHERE ${matchInitial("?1")}`,
    [initial]
  )
  return row?.noteCount ?? 0
}
