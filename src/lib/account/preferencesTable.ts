import { deleteRows, upsertRows } from "@/lib/database/rows"
import type { RecordTable } from "@/lib/sync/records"

export interface Preferences {
  theme: "system" | "light" | "dark"
  textScale: number
}

/** One record, whose id is the user's. */
export const preferencesTable: RecordTable<Preferences> = {
  write: (transaction, records) =>
    upsertRows(
      transaction,
      "preferences",
      ["id"],
      records.map(({ id, theme, textScale }) => ({ id, theme, text_scale: textScale }))
    ),
  remove: (transaction, ids) => deleteRows(transaction, "preferences", ids),
}
