import { existsSync } from "node:fs"
import { z } from "zod"

const standInSchema = z.object({
  STAND_IN_MEDIA_STORE: z.stringbool().default(false),
  STAND_IN_MEDIA_FAILURE_RATE: z.coerce.number().min(0).max(1).default(0),
  STAND_IN_MEDIA_DELAY_MS: z.coerce.number().min(0).default(0),
  STAND_IN_OCR_TEXT: z.string().optional(),
})

/** Fills unset variables from `.env`, then from `.env.example`, and returns the stand-ins' ones. */
export function loadDevEnvironment(): z.infer<typeof standInSchema> {
  if (existsSync(".env")) process.loadEnvFile(".env")
  process.loadEnvFile(".env.example")
  // The demo account signs in through the real flow, many times an hour.
  process.env.SIGN_IN_CODES_PER_HOUR ??= "1000"
  return standInSchema.parse(process.env)
}
