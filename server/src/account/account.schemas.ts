import { z } from "zod"
import { changeTimestampSchema, dateSchema, idSchema } from "../common/field-schemas.js"

export const THEMES = ["system", "light", "dark"] as const

const settingsSchema = z.object({ theme: z.enum(THEMES), textScale: z.number().min(0.5).max(3) })

export const userSchema = settingsSchema
  .extend({
    id: idSchema,
    email: z.string(),
    createdAt: dateSchema,
    changeTimestamp: changeTimestampSchema,
  })
  .meta({ id: "User" })
export type User = z.infer<typeof userSchema>

export const putAccountSchema = settingsSchema
  .partial()
  .refine(settings => Object.keys(settings).length > 0, "theme or textScale is required")
  .meta({ id: "PutAccountRequest", description: "An omitted setting keeps its value." })
export type PutAccountRequest = z.infer<typeof putAccountSchema>
