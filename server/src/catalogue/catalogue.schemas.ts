import { z } from "zod"

export const isbnParameterSchema = z
  .string()
  .max(64)
  .describe("ISBN-10 or ISBN-13. Hyphens, spaces and Arabic-Indic digits are accepted.")

export const bookSchema = z
  .object({ title: z.string(), author: z.string().nullable() })
  .meta({ id: "Book" })
export type Book = z.infer<typeof bookSchema>
