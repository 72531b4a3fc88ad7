import type { SqlExecutor } from "@/lib/database/database"

export interface ChapterSuggestion {
  sourceId: string | null
  text: string
  lastUsed: string
}

/** Adds `suggestions`; one that exists keeps the later `lastUsed`. Returns whether any changed. */
export async function upsertChapterSuggestions(
  transaction: SqlExecutor,
  suggestions: ChapterSuggestion[]
): Promise<boolean> {
  if (suggestions.length === 0) return false
  const changedRows = await transaction.query(
    `INSERT INTO chapter_suggestions (source_id, text, last_used)
     SELECT coalesce(value ->> 'sourceId', ''), value ->> 'text', value ->> 'lastUsed'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET last_used = excluded.last_used WHERE excluded.last_used > last_used
     RETURNING 1`,
    [JSON.stringify(suggestions)]
  )
  return changedRows.length > 0
}
