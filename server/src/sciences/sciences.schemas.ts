import { z } from "zod"
import { nameSchema, taxonomyIdSchema } from "../common/field-schemas.js"
import {
  appliedVersionSchema,
  putMutationSchema,
  versionedRecordSchema,
} from "../records/record.schemas.js"

export const scienceSchema = versionedRecordSchema
  .extend({ specialtyId: z.string(), name: z.string() })
  .meta({ id: "Science", description: "A science that the user added." })
export type Science = z.infer<typeof scienceSchema>

export const putScienceSchema = putMutationSchema
  .extend({ specialtyId: taxonomyIdSchema, name: nameSchema })
  .meta({ id: "PutScienceRequest" })
export type PutScienceRequest = z.infer<typeof putScienceSchema>

export const scienceResultSchema = z
  .object({ science: scienceSchema, appliedVersion: appliedVersionSchema })
  .meta({ id: "ScienceResult" })
export type ScienceResult = z.infer<typeof scienceResultSchema>
