import { z } from "zod"
import { userSchema } from "../account/account.schemas.js"
import { dateSchema } from "../common/field-schemas.js"
import { mediaSchema } from "../media/media.schemas.js"
import { chapterSuggestionSchema, noteSchema } from "../notes/notes.schemas.js"
import { scienceSchema } from "../sciences/sciences.schemas.js"
import { seriesSchema } from "../series/series.schemas.js"
import { sourceSchema } from "../sources/sources.schemas.js"

export const syncQuerySchema = z.object({
  since: z.coerce.number().int().min(0).describe("The previous page's `cursor`; 0 at first."),
  timeoutSeconds: z.coerce
    .number()
    .min(0)
    .max(5)
    .default(0)
    .describe("How long to wait for a change when there is none."),
})
export type SyncQuery = z.infer<typeof syncQuerySchema>

const changesSchema = z.object({
  notes: z.array(noteSchema),
  media: z.array(mediaSchema),
  sources: z.array(sourceSchema),
  sciences: z.array(scienceSchema),
  series: z.array(seriesSchema),
  chapterSuggestions: z.array(chapterSuggestionSchema),
})
export type Changes = z.infer<typeof changesSchema>

export const syncPageSchema = changesSchema
  .extend({
    user: userSchema,
    cursor: z.int(),
    hasMore: z.boolean(),
    remainingNoteCount: z.int().describe("Notes in later pages, tombstones included."),
    serverTime: dateSchema.describe("Taken when the response is sent, after any wait."),
  })
  .meta({ id: "SyncPage" })
export type SyncPage = z.infer<typeof syncPageSchema>
