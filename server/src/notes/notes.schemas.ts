import { z } from "zod"
import {
  createTextSchema,
  dateSchema,
  deviceDateSchema,
  idSchema,
  optionalNameSchema,
  removeDuplicates,
  taxonomyIdSchema,
} from "../common/field-schemas.js"
import {
  appliedVersionSchema,
  putMutationSchema,
  versionedRecordSchema,
} from "../records/record.schemas.js"

export const NOTE_TYPES = ["text", "image", "audio"] as const
const MAX_BODY_LENGTH = 20_000
const MAX_TAXONOMY_ID_COUNT = 1000

const taxonomyIdsSchema = z
  .array(taxonomyIdSchema)
  .max(MAX_TAXONOMY_ID_COUNT)
  .overwrite(removeDuplicates)

const noteContentSchema = z.object({
  type: z.enum(NOTE_TYPES),
  title: optionalNameSchema,
  body: createTextSchema(MAX_BODY_LENGTH),
  mediaId: idSchema.nullable(),
  sourceId: idSchema.nullable(),
  speaker: optionalNameSchema,
  chapter: optionalNameSchema,
  pageReference: optionalNameSchema,
  specialtyIds: taxonomyIdsSchema,
  scienceIds: taxonomyIdsSchema,
  ocrUsed: z.boolean(),
})
export type NoteContent = z.infer<typeof noteContentSchema>

export const noteSchema = versionedRecordSchema
  .extend({ ...noteContentSchema.shape, conflictOfId: idSchema.nullable(), createdAt: dateSchema })
  .meta({ id: "Note", description: "A tombstone has `deletedAt` and empty content." })
export type Note = z.infer<typeof noteSchema>

export const putNoteSchema = putMutationSchema
  .extend({
    ...noteContentSchema.shape,
    conflictOfId: idSchema
      .nullish()
      .describe("Stored as given. Null or omitted makes a conflict copy an ordinary note."),
    createdAt: deviceDateSchema,
  })
  .refine(note => note.mediaId !== null || note.body.trim() !== "", {
    path: ["body"],
    error: "must not be blank when mediaId is null",
  })
  .meta({ id: "PutNoteRequest" })
export type PutNoteRequest = z.infer<typeof putNoteSchema>

export const noteResultSchema = z
  .object({
    note: noteSchema,
    appliedVersion: appliedVersionSchema,
    conflictCopy: noteSchema.nullable(),
  })
  .meta({ id: "NoteResult" })
export type NoteResult = z.infer<typeof noteResultSchema>

export const chapterSuggestionSchema = z
  .object({
    sourceId: idSchema.nullable(),
    text: z.string(),
    lastUsed: dateSchema,
    changeTimestamp: versionedRecordSchema.shape.changeTimestamp,
  })
  .meta({ id: "ChapterSuggestion", description: "Identified by `sourceId` and `text`." })
export type ChapterSuggestion = z.infer<typeof chapterSuggestionSchema>
