import {
  findMatchingWords,
  findMatchRanges,
  getWordRanges,
  type MatchingWord,
  type TextRange,
} from "@/lib/search/matches"
import type { SearchTerm } from "@/lib/search/terms"
import { splitGraphemes } from "@/lib/text/graphemes"
import { ELLIPSIS, truncateText } from "@/lib/text/truncate"

export interface Snippet {
  text: string
  ranges: TextRange[]
}

/** Less than one line of a card, so the match is visible however few lines the card shows. */
const MAX_LEADING_GRAPHEMES = 28
/** Matches within this many UTF-16 units are visible together. */
const VISIBLE_LENGTH = 90
const MAX_SNIPPET_CHARACTERS = 320

function countTerms(words: MatchingWord[]): number {
  return new Set(words.flatMap(word => word.terms)).size
}

/** The first word that starts the passage with the most of the distinct terms in `words`. */
function findAnchorWord(words: MatchingWord[]): MatchingWord | undefined {
  const totalTermCount = countTerms(words)
  let anchor: MatchingWord | undefined
  let anchorTermCount = 0
  for (const [index, word] of words.entries()) {
    const passage = words
      .slice(index, index + VISIBLE_LENGTH)
      .filter(other => other.start - word.start < VISIBLE_LENGTH)
    const termCount = countTerms(passage)
    if (termCount === totalTermCount) return word
    if (termCount > anchorTermCount) {
      anchor = word
      anchorTermCount = termCount
    }
  }
  return anchor
}

/** The context to show before a match, from the start of a word where there is one. */
function getLeadingContext(precedingText: string): string {
  const graphemes = splitGraphemes(precedingText.slice(-MAX_SNIPPET_CHARACTERS))
  const context = graphemes.slice(-MAX_LEADING_GRAPHEMES).join("")
  if (context === precedingText) return context
  return `${ELLIPSIS} ${context.slice(context.indexOf(" ") + 1)}`
}

/** One paragraph of `text` around its best match, or its beginning when no term occurs in it. */
export function createSnippet(text: string, terms: SearchTerm[]): Snippet {
  const paragraph = text.replace(/\s+/g, " ").trim()
  const anchor = findAnchorWord(findMatchingWords(paragraph, terms))
  const start = anchor ? Math.min(...getWordRanges(anchor).map(range => range.start)) : 0
  const snippet =
    getLeadingContext(paragraph.slice(0, start)) +
    truncateText(paragraph.slice(start), MAX_SNIPPET_CHARACTERS)
  return { text: snippet, ranges: findMatchRanges(snippet, terms) }
}
