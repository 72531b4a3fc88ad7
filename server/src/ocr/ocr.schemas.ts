import { z } from "zod"

export const ocrResultSchema = z
  .object({ text: z.string().describe("One paragraph per line; empty if no text was found.") })
  .meta({ id: "OcrResult" })
export type OcrResult = z.infer<typeof ocrResultSchema>
