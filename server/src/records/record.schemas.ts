import { z } from "zod"
import {
  changeTimestampSchema,
  dateSchema,
  deviceDateSchema,
  idSchema,
} from "../common/field-schemas.js"

const MAX_VERSION = 2 ** 31 - 1

/** The fields that the server maintains for every record that devices edit. */
export const versionedRecordSchema = z.object({
  id: idSchema,
  version: z.int(),
  updatedAt: dateSchema,
  deletedAt: dateSchema.nullable(),
  changeTimestamp: changeTimestampSchema,
})
export type VersionedRecord = z.infer<typeof versionedRecordSchema>

export const putMutationSchema = z.object({
  mutationId: idSchema,
  baseVersion: z.int().min(0).max(MAX_VERSION).describe("0 for a new record."),
  updatedAt: deviceDateSchema,
})
export type PutMutation = z.infer<typeof putMutationSchema>

export const deleteMutationSchema = z.object({
  mutationId: idSchema,
  baseVersion: z.coerce.number().int().min(0).max(MAX_VERSION),
  deletedAt: deviceDateSchema,
})
export type DeleteMutation = z.infer<typeof deleteMutationSchema>

export const appliedVersionSchema = z
  .int()
  .nullable()
  .describe("The version that holds this mutation's content; null if it lost or was merged.")
