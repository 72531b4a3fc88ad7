import { z } from "zod"
import { removeDuplicates } from "../common/field-schemas.js"
import { parseIsbn } from "./isbn.js"

export type DumpRecord =
  | { type: "author"; key: string; name: string }
  | { type: "work"; key: string; authorKeys: string[] }
  | {
      type: "edition"
      isbn13s: string[]
      title: string
      authorKeys: string[]
      workKey: string | null
      /** The authors as the title page names them. */
      statedAuthor: string | null
    }

/** Library records are decomposed, and PostgreSQL stores neither U+0000 nor lone surrogates. */
const textSchema = z
  .string()
  .overwrite(text =>
    text
      .toWellFormed()
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim()
  )
  .min(1)

/** The dumps are edited by the public: a malformed element is dropped, not its whole record. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .catch([])
    .transform(items => items.filter(item => item !== null))
}

const keySchema = z.union([textSchema, z.object({ key: textSchema }).transform(({ key }) => key)])
const optionalTextSchema = textSchema.nullable().catch(null)

const authorSchema = z
  .object({ key: textSchema, name: textSchema })
  .transform((author): DumpRecord => ({ type: "author", ...author }))

const workSchema = z
  .object({ key: textSchema, authors: createListSchema(z.object({ author: keySchema })) })
  .transform(({ key, authors }): DumpRecord => {
    return { type: "work", key, authorKeys: authors.map(({ author }) => author) }
  })

const editionSchema = z
  .object({
    title: textSchema,
    title_prefix: optionalTextSchema,
    isbn_10: createListSchema(z.string()),
    isbn_13: createListSchema(z.string()),
    authors: createListSchema(keySchema),
    works: createListSchema(keySchema),
    by_statement: optionalTextSchema,
  })
  .transform((edition): DumpRecord => {
    const isbns = [...edition.isbn_10, ...edition.isbn_13].map(parseIsbn)
    return {
      type: "edition",
      isbn13s: removeDuplicates(isbns.flatMap(isbn => ("isbn13" in isbn ? isbn.isbn13 : []))),
      title: joinTitle(edition.title_prefix, edition.title),
      authorKeys: edition.authors,
      workKey: edition.works.at(0) ?? null,
      statedAuthor: edition.by_statement && parseByStatement(edition.by_statement),
    }
  })

const SCHEMAS_BY_TYPE = new Map<string, z.ZodType<DumpRecord>>([
  ["/type/author", authorSchema],
  ["/type/work", workSchema],
  ["/type/edition", editionSchema],
])

/**
 * Parses a line of an Open Library dump: type, key, revision, date and JSON, separated by tabs.
 * Returns `undefined` for a malformed line, another type, and an edition without a valid ISBN.
 */
export function parseDumpLine(line: string): DumpRecord | undefined {
  const [type, , , , json] = line.split("\t")
  const record = SCHEMAS_BY_TYPE.get(type)?.safeParse(parseJson(json)).data
  return record?.type === "edition" && record.isbn13s.length === 0 ? undefined : record
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json)
  } catch {
    return undefined
  }
}

/** Older records keep the leading article apart, and some repeat it in the title. */
function joinTitle(prefix: string | null, title: string): string {
  return prefix && !title.startsWith(`${prefix} `) ? `${prefix} ${title}` : title
}

/** "by A. Author ; translated by B." names the author before the semicolon. */
function parseByStatement(statement: string): string | null {
  const author = statement.split(/[;؛]/)[0].trim()
  return author.replace(/^(?:by|تأليف) /i, "").replace(/(?<!\b\p{Lu})\.$/u, "") || null
}
