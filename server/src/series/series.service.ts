import { Injectable } from "@nestjs/common"
import { removeDuplicates } from "../common/field-schemas.js"
import { series } from "../database/schema.js"
import { hasEqualContent, isIncomingLater } from "../records/conflicts.js"
import { MutationService } from "../records/mutation.service.js"
import { RecordRepository, type Revision } from "../records/record-repository.js"
import type { DeleteMutation } from "../records/record.schemas.js"
import type { PutSeriesRequest, Series, SeriesResult } from "./series.schemas.js"

const seriesRepository = new RecordRepository<Series>(series)

@Injectable()
export class SeriesService {
  constructor(private readonly mutations: MutationService) {}

  async putSeries(ownerId: string, id: string, request: PutSeriesRequest): Promise<SeriesResult> {
    const { mutationId, baseVersion, ...fields } = request
    const incoming = { ...fields, id, deletedAt: null }
    const { record, appliedVersion } = await this.mutations.runMutation(
      seriesRepository,
      { ownerId, id, mutationId, baseVersion },
      mutation => {
        const { stored, isStale } = mutation
        if (!stored || !isStale || stored.deletedAt || hasEqualContent(incoming, stored)) {
          return mutation.resolveRevision(incoming)
        }
        const merged = mutation.applyRevision(mergeSeries(incoming, stored))
        return { ...merged, appliedVersion: null }
      }
    )
    return { series: record, appliedVersion }
  }

  async deleteSeries(ownerId: string, id: string, request: DeleteMutation): Promise<SeriesResult> {
    const { deletedAt } = request
    const { record, appliedVersion } = await this.mutations.runMutation(
      seriesRepository,
      { ownerId, id, ...request },
      mutation => {
        const { createdAt = deletedAt, updatedAt = deletedAt } = mutation.stored ?? {}
        const dates = { createdAt, updatedAt, deletedAt }
        return mutation.resolveRevision({ ...dates, id, name: "", noteIds: [] })
      }
    )
    return { series: record, appliedVersion }
  }
}

/** The later name and order, followed by the notes that only the earlier edit has. */
function mergeSeries(incoming: Revision<Series>, stored: Series): Revision<Series> {
  const [later, earlier] = isIncomingLater(incoming, stored)
    ? [incoming, stored]
    : [stored, incoming]
  return { ...later, noteIds: removeDuplicates([...later.noteIds, ...earlier.noteIds]) }
}
