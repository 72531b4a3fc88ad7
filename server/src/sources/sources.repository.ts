import type { AccountTransaction } from "../changes/account-writer.js"
import { sources } from "../database/schema.js"
import { RecordRepository } from "../records/record-repository.js"
import type { Source } from "./sources.schemas.js"

export const sourceRepository = new RecordRepository<Source>(sources)

/** The tombstone of a source that never reached the server has no name, and stays deleted. */
export async function restoreDeletedSource(
  transaction: AccountTransaction,
  id: string
): Promise<void> {
  const source = await sourceRepository.findRecord(transaction, id)
  if (source?.deletedAt && source.name !== "") {
    sourceRepository.saveRecord(transaction, { ...source, deletedAt: null }, source.version + 1)
  }
}
