import { Injectable } from "@nestjs/common"
import { isSourceInUse } from "../notes/notes.repository.js"
import { MutationService } from "../records/mutation.service.js"
import type { DeleteMutation } from "../records/record.schemas.js"
import { sourceRepository } from "./sources.repository.js"
import type { PutSourceRequest, SourceResult } from "./sources.schemas.js"

const EMPTY_CONTENT = { name: "", kind: null, author: null, isbn: null }

@Injectable()
export class SourcesService {
  constructor(private readonly mutations: MutationService) {}

  async putSource(ownerId: string, id: string, request: PutSourceRequest): Promise<SourceResult> {
    const { mutationId, baseVersion, ...fields } = request
    const { record, appliedVersion } = await this.mutations.runMutation(
      sourceRepository,
      { ownerId, id, mutationId, baseVersion },
      mutation => mutation.resolveRevision({ ...fields, id, deletedAt: null })
    )
    return { source: record, appliedVersion }
  }

  /** A source that a note uses stays. A tombstone keeps its fields, so that it can be restored. */
  async deleteSource(ownerId: string, id: string, request: DeleteMutation): Promise<SourceResult> {
    const { deletedAt } = request
    const { record, appliedVersion } = await this.mutations.runMutation(
      sourceRepository,
      { ownerId, id, ...request },
      async mutation => {
        const { transaction, stored } = mutation
        if (stored && (await isSourceInUse(transaction, id))) {
          return { record: stored, appliedVersion: null }
        }
        const fields = stored ?? { ...EMPTY_CONTENT, createdAt: deletedAt, updatedAt: deletedAt }
        return mutation.resolveRevision({ ...fields, id, deletedAt })
      }
    )
    return { source: record, appliedVersion }
  }
}
