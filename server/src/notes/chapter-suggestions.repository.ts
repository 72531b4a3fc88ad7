import { sql } from "drizzle-orm"
import { NIL as NIL_UUID, v5 as createNamedId } from "uuid"
import type { AccountTransaction } from "../changes/account-writer.js"
import { prepareQuery } from "../database/prepare-query.js"
import { chapterSuggestions } from "../database/schema.js"
import type { ChapterSuggestion } from "./notes.schemas.js"

const upsertSuggestion = prepareQuery(connection =>
  connection
    .insert(chapterSuggestions)
    .values({
      ownerId: sql.placeholder("ownerId"),
      id: sql.placeholder("id"),
      changeTimestamp: sql.placeholder("changeTimestamp"),
      sourceId: sql.placeholder("sourceId"),
      text: sql.placeholder("text"),
      lastUsed: sql.placeholder("lastUsed"),
    })
    .onConflictDoUpdate({
      target: [chapterSuggestions.ownerId, chapterSuggestions.id],
      set: { changeTimestamp: sql`excluded.change_timestamp`, lastUsed: sql`excluded.last_used` },
      setWhere: sql`excluded.last_used > ${chapterSuggestions.lastUsed}`,
    })
)

export function saveChapterSuggestion(
  transaction: AccountTransaction,
  suggestion: Omit<ChapterSuggestion, "changeTimestamp">
): void {
  transaction.deferWrite(upsertSuggestion, {
    ...suggestion,
    id: createNamedId(`${suggestion.sourceId}/${suggestion.text}`, NIL_UUID),
    changeTimestamp: transaction.takeChangeTimestamp(),
  })
}
