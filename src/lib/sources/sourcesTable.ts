import { createTitleKey } from "@/lib/browse/titleKey"
import { deleteRows, upsertRows } from "@/lib/database/rows"
import type { SourceContent } from "@/lib/sources/types"
import type { RecordTable } from "@/lib/sync/records"

export interface SourceFields extends SourceContent {
  createdAt: string
  updatedAt: string
}

export const sourcesTable: RecordTable<SourceFields> = {
  write: (transaction, sources) =>
    upsertRows(
      transaction,
      "sources",
      ["id"],
      sources.map(({ id, name, kind, author, isbn, createdAt }) => ({
        id,
        name,
        name_key: createTitleKey(name),
        kind,
        author,
        isbn,
        created_at: createdAt,
      }))
    ),
  remove: (transaction, ids) => deleteRows(transaction, "sources", ids),
}
