import type { Account } from "@/lib/account/account"
import { createPage, PAGE_LIMIT, parseCursor } from "@/lib/database/keyset"
import { countNotes } from "@/lib/notes/queries"
import type { Page } from "@/lib/notes/types"
import type { Source } from "@/lib/sources/types"
import type { TextDirection } from "@/lib/text/direction"

type SourceSummary = Pick<Source, "id" | "name" | "kind" | "author">

export interface SourceGroup {
  /** `null` for the notes without a source. */
  source: SourceSummary | null
  noteCount: number
}

type SourceRow = SourceSummary & { alphabetRank: number; nameKey: string; noteCount: number }

/** Keys from here on start with a letter of a right-to-left alphabet. */
const FIRST_RTL_CHARACTER = "\u0590"

/**
 * The sources that have notes in alphabetical order, those written in `direction` first, and then
 * the notes without a source.
 */
export async function listSourceGroups(
  account: Account,
  direction: TextDirection,
  cursor: string | null = null
): Promise<Page<SourceGroup>> {
  const rows = await account.database.query<SourceRow>(
    `WITH page AS MATERIALIZED (
       SELECT id, name, kind, author, name_key AS nameKey, (name_key >= ?) <> ? AS alphabetRank
       FROM sources
       WHERE (alphabetRank, nameKey, id) > (?, ?, ?)
         AND EXISTS (SELECT 1 FROM notes WHERE source_id = sources.id)
       ORDER BY alphabetRank, nameKey, id ${PAGE_LIMIT}
     )
     SELECT *, (SELECT count(*) FROM notes WHERE source_id = page.id) AS noteCount
     FROM page ORDER BY alphabetRank, nameKey, id`,
    [FIRST_RTL_CHARACTER, Number(direction === "rtl"), ...parseCursor(cursor, [0, "", ""])]
  )
  const { items, nextCursor } = createPage(rows, row => [row.alphabetRank, row.nameKey, row.id])
  const groups = items.map(({ alphabetRank, nameKey, noteCount, ...source }): SourceGroup => {
    return { source, noteCount }
  })
  if (nextCursor === null) {
    const noteCount = await countNotes(account, { sourceId: null })
    if (noteCount > 0) groups.push({ source: null, noteCount })
  }
  return { items: groups, nextCursor }
}
