import { z } from "zod"

export const MAX_NAME_LENGTH = 150

export const idSchema = z.guid().toLowerCase()

/**
 * Text of at most `maxLength` Unicode code points. U+0000 is removed and lone surrogates become
 * U+FFFD, because PostgreSQL stores neither.
 */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replaceAll("\0", "").toWellFormed())
    .refine(text => Array.from(text).length <= maxLength, `exceeds ${maxLength} characters`)
    .meta({ maxLength })
}

export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH).nullable()

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).refine(
  text => text.trim() !== "",
  "must not be blank"
)

/** The id of a specialty or a science. The app defines the built-in ones. */
export const taxonomyIdSchema = createTextSchema(100).min(1)

/** A date from a device's clock, converted to UTC. A future date is clamped to now. */
export const deviceDateSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(date => Date.parse(date) >= 0, { error: "must not precede 1970", abort: true })
  .overwrite(date => new Date(Math.min(Date.parse(date), Date.now())).toISOString())

export const dateSchema = z.iso.datetime()

export const changeTimestampSchema = z
  .int()
  .describe("Microseconds. Unique and increasing within an account.")

export function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)]
}
