import type { Account } from "@/lib/account/account"
import { createPage, PAGE_LIMIT, parseCursor } from "@/lib/database/keyset"
import { countNotes } from "@/lib/notes/queries"
import type { Page } from "@/lib/notes/types"
import type { Source } from "@/lib/sources/types"

type SourceSummary = Pick<Source, "id" | "name" | "kind" | "author">

export interface SourceGroup {
  /** `null` for the notes without a source. */
  source: SourceSummary | null
  noteCount: number
}

/** The sources that have notes, in alphabetical order, and then the notes without a source. */
export async function listSourceGroups(
  account: Account,
  cursor: string | null = null
): Promise<Page<SourceGroup>> {
  const rows = await account.database.query<SourceSummary & { nameKey: string; noteCount: number }>(
    `SELECT id, name, kind, author, name_key AS nameKey,
       (SELECT count(*) FROM notes WHERE source_id = sources.id) AS noteCount
     FROM sources
     WHERE (name_key, id) > (?, ?) AND EXISTS (SELECT 1 FROM notes WHERE source_id = sources.id)
     ORDER BY name_key, id ${PAGE_LIMIT}`,
    parseCursor(cursor, ["", ""])
  )
  const { items, nextCursor } = createPage(rows, row => [row.nameKey, row.id])
  const groups = items.map(({ nameKey, noteCount, ...source }): SourceGroup => {
    return { source, noteCount }
  })
  if (nextCursor === null) {
    const noteCount = await countNotes(account, { sourceId: null })
    if (noteCount > 0) groups.push({ source: null, noteCount })
  }
  return { items: groups, nextCursor }
}
