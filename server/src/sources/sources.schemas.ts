import { z } from "zod"
import {
  createTextSchema,
  dateSchema,
  deviceDateSchema,
  nameSchema,
  optionalNameSchema,
} from "../common/field-schemas.js"
import {
  appliedVersionSchema,
  putMutationSchema,
  versionedRecordSchema,
} from "../records/record.schemas.js"

export const SOURCE_KINDS = ["book", "lesson", "clip", "article", "lecture", "other"] as const

const sourceContentSchema = z.object({
  name: nameSchema,
  kind: z.enum(SOURCE_KINDS).nullable(),
  author: optionalNameSchema,
  isbn: createTextSchema(32).nullable(),
})

export const sourceSchema = versionedRecordSchema
  .extend({
    ...sourceContentSchema.shape,
    name: z.string().describe("Empty in the tombstone of a source that the server never had."),
    createdAt: dateSchema,
  })
  .meta({ id: "Source", description: "A tombstone has `deletedAt` and keeps its fields." })
export type Source = z.infer<typeof sourceSchema>

export const putSourceSchema = putMutationSchema
  .extend({ ...sourceContentSchema.shape, createdAt: deviceDateSchema })
  .meta({ id: "PutSourceRequest" })
export type PutSourceRequest = z.infer<typeof putSourceSchema>

export const sourceResultSchema = z
  .object({ source: sourceSchema, appliedVersion: appliedVersionSchema })
  .meta({ id: "SourceResult" })
export type SourceResult = z.infer<typeof sourceResultSchema>
