import { normalizeText } from "@/lib/text/normalize"

/** The article of a typed word, so that الفقه also finds فقه العبادات. */
const ARABIC_ARTICLE = /^ال(?=.{3})/

/** Returns a test for whether a normalised text contains every word of `query`, in any order. */
export function createMatcher(query: string): (normalizedText: string) => boolean {
  const terms = normalizeText(query)
    .split(" ")
    .map(term => term.replace(ARABIC_ARTICLE, ""))
  return normalizedText => terms.every(term => normalizedText.includes(term))
}
