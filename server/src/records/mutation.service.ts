import { Injectable } from "@nestjs/common"
import { AccountWriter } from "../changes/account-writer.js"
import { ApiError } from "../common/api-error.js"
import { findMutation, logMutation } from "./mutations.repository.js"
import { RecordMutation, type Outcome } from "./record-mutation.js"
import type { RecordRepository } from "./record-repository.js"
import type { VersionedRecord } from "./record.schemas.js"

export interface MutationTarget {
  ownerId: string
  id: string
  mutationId: string
  baseVersion: number
}

@Injectable()
export class MutationService {
  constructor(private readonly writer: AccountWriter) {}

  /**
   * Runs `apply` under the account's lock, once per `mutationId`. A replay writes nothing, and
   * returns the current record with the original `appliedVersion`.
   */
  runMutation<Stored extends VersionedRecord>(
    repository: RecordRepository<Stored>,
    { ownerId, id, mutationId, baseVersion }: MutationTarget,
    apply: (mutation: RecordMutation<Stored>) => Outcome<Stored> | Promise<Outcome<Stored>>
  ): Promise<Outcome<Stored>> {
    return this.writer.runTransactionWithRead(
      ownerId,
      scope => Promise.all([repository.findRecord(scope, id), findMutation(scope, mutationId)]),
      async (transaction, [stored, logged]) => {
        if (logged) {
          if (!stored || logged.recordId !== id) {
            throw new ApiError("mutation_id_reused", "mutationId was used for another record")
          }
          const conflictCopy = logged.conflictCopyId
            ? await repository.findRecord(transaction, logged.conflictCopyId)
            : undefined
          return { record: stored, appliedVersion: logged.appliedVersion, conflictCopy }
        }

        const outcome = await apply(
          new RecordMutation(transaction, repository, stored, baseVersion)
        )
        logMutation(transaction, {
          id: mutationId,
          recordId: id,
          appliedVersion: outcome.appliedVersion,
          conflictCopyId: outcome.conflictCopy?.id ?? null,
        })
        return outcome
      }
    )
  }
}
