import { z } from "zod"
import { changeTimestampSchema, dateSchema, idSchema } from "../common/field-schemas.js"

export const MEDIA_KINDS = ["image", "audio"] as const
export type MediaKind = (typeof MEDIA_KINDS)[number]

/** A recorder that is stopped at 30 minutes may report slightly more. */
const MAX_DURATION_SEC = 31 * 60

const waveformSchema = z.array(z.int().min(0).max(100)).max(100)

export const mediaSchema = z
  .object({
    id: idSchema,
    kind: z.enum(MEDIA_KINDS),
    mimeType: z.string(),
    bytes: z.int(),
    durationSec: z.number().nullable(),
    waveform: waveformSchema.nullable(),
    deletedAt: dateSchema.nullable().describe("Set when the server has removed the unused file."),
    changeTimestamp: changeTimestampSchema,
  })
  .meta({ id: "Media" })
export type Media = z.infer<typeof mediaSchema>

function parseJsonField(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text)
  } catch {
    context.addIssue("must be a JSON array")
    return z.NEVER
  }
}

export const uploadFieldsSchema = z.object({
  id: idSchema,
  durationSec: z.coerce.number().min(0).max(MAX_DURATION_SEC).optional(),
  waveform: z
    .string()
    .transform(parseJsonField)
    .pipe(waveformSchema)
    .optional()
    .describe("A JSON array of at most 100 integers from 0 to 100."),
  // Documents the part, which multer hands to the controller separately.
  file: z.unknown().optional().meta({ type: "string", format: "binary", description: "Required." }),
})
export type UploadFields = z.infer<typeof uploadFieldsSchema>

export const uploadResultSchema = z.object({ remoteId: idSchema }).meta({ id: "UploadResult" })
export type UploadResult = z.infer<typeof uploadResultSchema>
