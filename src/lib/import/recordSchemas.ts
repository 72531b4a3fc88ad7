/** The records of format version 1. Each schema's output is in the form that the device stores. */

import { z } from "zod"

import { MAX_WAVEFORM_LENGTH } from "@/lib/media/waveform"
import { nameSchema, noteSchema } from "@/lib/notes/limits"
import { sourceSchema } from "@/lib/sources/sources"

// These are the server's limits: a record beyond them could never sync.
const MAX_TAXONOMY_ID_LENGTH = 100
const MAX_TAXONOMY_ID_COUNT = 1000
const MAX_DURATION_SEC = 31 * 60

/** Tools that rewrite JSON may drop a member whose value is `null`. */
function allowAbsent<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null)
}

const idSchema = z.guid().toLowerCase()
const optionalTextSchema = allowAbsent(z.string())

/** Also takes the forms that SQL and `strftime` write: a space for the T, an offset without a colon. */
export const dateSchema = z
  .string()
  .overwrite(date => date.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
  .pipe(z.iso.datetime({ offset: true }))
  .transform(Date.parse)
  .pipe(z.number().min(0))
  .transform(time => new Date(time).toISOString())

/** Any id of this form is kept, since a later release may have more built-in ones. */
const builtInIdSchema = z
  .string()
  .max(MAX_TAXONOMY_ID_LENGTH)
  .regex(/^[a-z][\w-]*(\.[a-z][\w-]*)?$/)

const subjectSchema = z.object({ id: z.union([idSchema, builtInIdSchema]) })

const subjectIdsSchema = z
  .array(subjectSchema)
  .max(MAX_TAXONOMY_ID_COUNT)
  .default([])
  .transform(subjects => subjects.map(subject => subject.id))

const fileSchema = z.object({
  name: z.string(),
  kind: z.enum(["image", "audio"]),
  mimeType: z.string().regex(/^(image|audio)\/.+$/),
  bytes: z.int().min(0),
  durationSec: allowAbsent(z.number().min(0).max(MAX_DURATION_SEC)),
  waveform: allowAbsent(z.array(z.int().min(0).max(100)).max(MAX_WAVEFORM_LENGTH)),
})

/** Validates `content` by the rules of the app's own forms, as part of the enclosing schema. */
function parseContent<Output>(
  schema: z.ZodType<Output>,
  content: unknown,
  context: z.RefinementCtx
): Output {
  const { data, error } = schema.safeParse(content)
  for (const { path, message } of error?.issues ?? []) {
    context.addIssue({ code: "custom", path, message })
  }
  return data ?? z.NEVER
}

const importedNoteSchema = z
  .object({
    id: idSchema,
    type: z.string(),
    title: optionalTextSchema,
    body: z.string(),
    specialties: subjectIdsSchema,
    sciences: subjectIdsSchema,
    source: allowAbsent(z.object({ id: idSchema })),
    speaker: optionalTextSchema,
    chapter: optionalTextSchema,
    pageReference: optionalTextSchema,
    media: allowAbsent(z.object({ id: idSchema, file: allowAbsent(fileSchema) })),
    ocrUsed: z.boolean().default(false),
    conflictOfId: allowAbsent(idSchema),
    createdAt: dateSchema,
    updatedAt: dateSchema,
  })
  .transform((note, context) => {
    const { id, conflictOfId, createdAt, updatedAt, media } = note
    const content = {
      ...note,
      specialtyIds: note.specialties,
      scienceIds: note.sciences,
      sourceId: note.source?.id ?? null,
      mediaId: media?.id ?? null,
    }
    return {
      ...parseContent(noteSchema, content, context),
      id,
      conflictOfId,
      createdAt,
      updatedAt,
      file: media?.file ? { ...media.file, id: media.id } : null,
    }
  })

const importedSourceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kind: optionalTextSchema,
    author: optionalTextSchema,
    isbn: optionalTextSchema,
    createdAt: dateSchema,
  })
  .transform(({ id, createdAt, ...content }, context) => ({
    ...parseContent(sourceSchema, content, context),
    id,
    createdAt,
  }))

const importedScienceSchema = z.object({ id: idSchema, name: nameSchema, specialty: subjectSchema })

const importedSeriesSchema = z.object({
  id: idSchema,
  name: nameSchema,
  noteIds: z
    .array(idSchema)
    .default([])
    .transform(ids => [...new Set(ids)]),
  createdAt: dateSchema,
  updatedAt: dateSchema,
})

export type ImportedNote = z.output<typeof importedNoteSchema>
export type ImportedFile = NonNullable<ImportedNote["file"]>

export interface ImportedRecords {
  notes: ImportedNote
  sources: z.output<typeof importedSourceSchema>
  sciences: z.output<typeof importedScienceSchema>
  series: z.output<typeof importedSeriesSchema>
}

export const RECORD_SCHEMAS: {
  [Name in keyof ImportedRecords]: z.ZodType<ImportedRecords[Name]>
} = {
  notes: importedNoteSchema,
  sources: importedSourceSchema,
  sciences: importedScienceSchema,
  series: importedSeriesSchema,
}
