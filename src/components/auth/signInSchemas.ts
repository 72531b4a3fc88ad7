import { z } from "zod"

import { normalizeText } from "@/lib/text/normalize"

export const CODE_LENGTH = 6

/** An address pasted from Arabic text often carries spaces and invisible direction marks. */
export const emailFormSchema = z.object({
  email: z
    .string()
    .transform(text => text.replace(/[\s\p{Cf}]/gu, "").toLowerCase())
    .pipe(z.email()),
})

/** The code in typed or pasted `text`, which may use Arabic digits or be a whole sentence. */
export function extractCode(text: string): string {
  const normalized = normalizeText(text)
  const wholeCode = normalized.match(new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`))
  return wholeCode?.[0] ?? normalized.replace(/\D/g, "").slice(0, CODE_LENGTH)
}
