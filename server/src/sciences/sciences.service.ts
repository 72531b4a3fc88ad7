import { Injectable } from "@nestjs/common"
import { removeScienceFromNotes } from "../notes/notes.repository.js"
import { MutationService } from "../records/mutation.service.js"
import type { DeleteMutation } from "../records/record.schemas.js"
import { scienceRepository } from "./sciences.repository.js"
import type { PutScienceRequest, ScienceResult } from "./sciences.schemas.js"

/**
 * A science's id is derived from its specialty and name, so two devices cannot disagree about its
 * content, and every mutation applies whatever its base version is.
 */
@Injectable()
export class SciencesService {
  constructor(private readonly mutations: MutationService) {}

  async putScience(
    ownerId: string,
    id: string,
    request: PutScienceRequest
  ): Promise<ScienceResult> {
    const { mutationId, baseVersion, ...fields } = request
    const { record, appliedVersion } = await this.mutations.runMutation(
      scienceRepository,
      { ownerId, id, mutationId, baseVersion },
      mutation => mutation.applyRevision({ ...fields, id, deletedAt: null })
    )
    return { science: record, appliedVersion }
  }

  async deleteScience(
    ownerId: string,
    id: string,
    request: DeleteMutation
  ): Promise<ScienceResult> {
    const { deletedAt } = request
    const { record, appliedVersion } = await this.mutations.runMutation(
      scienceRepository,
      { ownerId, id, ...request },
      async mutation => {
        await removeScienceFromNotes(mutation.transaction, id)
        const { specialtyId = "", updatedAt = deletedAt } = mutation.stored ?? {}
        return mutation.applyRevision({ id, specialtyId, name: "", updatedAt, deletedAt })
      }
    )
    return { science: record, appliedVersion }
  }
}
