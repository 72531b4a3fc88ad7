import { getSpellings } from "@/lib/search/spellings"
import { decomposeText } from "@/lib/text/normalize"

/** One word of a query. */
export interface SearchTerm {
  /** Alternatives, any of which may match. The first is the word's normalised form. */
  spellings: string[]
  /** Whether the spellings are too short for the trigram index. */
  isShort: boolean
}

const TRIGRAM_LENGTH = 3

function isShort(spelling: string): boolean {
  return Array.from(spelling).length < TRIGRAM_LENGTH
}

/** Splits `query` into its distinct terms. A query has no operators: punctuation is plain text. */
export function parseQuery(query: string): SearchTerm[] {
  const terms = new Map<string, SearchTerm>()
  for (const word of decomposeText(query).split(/[\s\0]+/)) {
    const [normalized, ...alternatives] = getSpellings(word)
    if (!normalized) continue
    // One index answers each term, so an alternative that needs the other index is dropped.
    const spellings = [normalized, ...alternatives].filter(
      spelling => isShort(spelling) === isShort(normalized)
    )
    terms.set(spellings.join(" "), { spellings, isShort: isShort(normalized) })
  }
  return [...terms.values()]
}

function quoteString(text: string): string {
  return `"${text.replaceAll('"', '""')}"`
}

/** The FTS5 expression that requires every term, in any of its spellings. */
export function createMatchExpression(terms: SearchTerm[]): string {
  return terms.map(term => `(${term.spellings.map(quoteString).join(" OR ")})`).join(" AND ")
}
