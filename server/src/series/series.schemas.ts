import { z } from "zod"
import {
  dateSchema,
  deviceDateSchema,
  idSchema,
  nameSchema,
  removeDuplicates,
} from "../common/field-schemas.js"
import {
  appliedVersionSchema,
  putMutationSchema,
  versionedRecordSchema,
} from "../records/record.schemas.js"

const MAX_NOTE_COUNT = 20_000

export const seriesSchema = versionedRecordSchema
  .extend({ name: z.string(), noteIds: z.array(idSchema), createdAt: dateSchema })
  .meta({ id: "Series", description: "`noteIds` may include deleted notes." })
export type Series = z.infer<typeof seriesSchema>

export const putSeriesSchema = putMutationSchema
  .extend({
    name: nameSchema,
    noteIds: z.array(idSchema).max(MAX_NOTE_COUNT).overwrite(removeDuplicates),
    createdAt: deviceDateSchema,
  })
  .meta({ id: "PutSeriesRequest" })
export type PutSeriesRequest = z.infer<typeof putSeriesSchema>

export const seriesResultSchema = z
  .object({ series: seriesSchema, appliedVersion: appliedVersionSchema })
  .meta({ id: "SeriesResult" })
export type SeriesResult = z.infer<typeof seriesResultSchema>
