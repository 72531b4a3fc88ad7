import { z } from "zod"

import type { NoteContent } from "@/lib/notes/types"

export const MAX_BODY_LENGTH = 20_000
export const MAX_TITLE_LENGTH = 150
/** For a speaker, a chapter, a page reference, an author and every name. */
export const MAX_NAME_LENGTH = 150

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0)
}

/** Removes U+0000 and replaces unpaired surrogates: neither SQLite nor PostgreSQL stores them. */
function toStorableText(text: string): string {
  return text.replaceAll("\0", "").replace(/[\uD800-\uDFFF]/gu, "\uFFFD")
}

function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.refine(text => countCharacters(text) <= maxLength, "too_long")
}

const storableText = z.string().overwrite(toStorableText)

/** Trimmed text of at most `maxLength` characters; blank text becomes `null`. */
export function createOptionalTextSchema(
  maxLength: number
): z.ZodType<string | null, string | null> {
  return limitLength(storableText.trim(), maxLength)
    .nullable()
    .transform(text => text || null)
}

/** The name of a source, a science or a series. */
export const nameSchema = limitLength(storableText.trim().min(1, "required"), MAX_NAME_LENGTH)

const idListSchema = z.array(z.string()).transform(ids => [...new Set(ids)])

/**
 * A valid note. Its output is the form in which a note is stored. An issue's `message` is a code
 * that the interface translates: `too_long` or `content_required`.
 */
export const noteSchema: z.ZodType<NoteContent, NoteContent> = z
  .object({
    type: z.enum(["text", "image", "audio"]),
    title: createOptionalTextSchema(MAX_TITLE_LENGTH),
    body: limitLength(storableText, MAX_BODY_LENGTH),
    mediaId: z.string().nullable(),
    sourceId: z.string().nullable(),
    speaker: createOptionalTextSchema(MAX_NAME_LENGTH),
    chapter: createOptionalTextSchema(MAX_NAME_LENGTH),
    pageReference: createOptionalTextSchema(MAX_NAME_LENGTH),
    specialtyIds: idListSchema,
    scienceIds: idListSchema,
    ocrUsed: z.boolean(),
  })
  .refine(note => note.mediaId !== null || note.body.trim() !== "", {
    path: ["body"],
    message: "content_required",
  })
  .transform(note => (note.mediaId === null ? { ...note, type: "text" as const } : note))
