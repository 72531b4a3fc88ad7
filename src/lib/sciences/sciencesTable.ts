import { deleteRows, upsertRows } from "@/lib/database/rows"
import type { RecordTable } from "@/lib/sync/records"

export interface ScienceFields {
  specialtyId: string
  name: string
  updatedAt: string
}

export const sciencesTable: RecordTable<ScienceFields> = {
  write: (transaction, sciences) =>
    upsertRows(
      transaction,
      "sciences",
      ["id"],
      sciences.map(({ id, specialtyId, name }) => ({ id, specialty_id: specialtyId, name }))
    ),
  remove: (transaction, ids) => deleteRows(transaction, "sciences", ids),
}
