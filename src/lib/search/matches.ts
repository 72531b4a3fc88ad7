import { getSpellings } from "@/lib/search/spellings"
import type { SearchTerm } from "@/lib/search/terms"
import { splitGraphemes } from "@/lib/text/graphemes"
import { normalizeText } from "@/lib/text/normalize"

/** UTF-16 offsets into the original text; `end` is exclusive. */
export interface TextRange {
  start: number
  end: number
}

export interface MatchingWord {
  text: string
  start: number
  terms: SearchTerm[]
}

/** Normalisation keeps this control character, so it delimits the words of a joined text. */
const WORD_DELIMITER = "\u001F"
const WORDS = new RegExp(`[^\\s${WORD_DELIMITER}]+`, "g")

function containsTerm(spellings: string, term: SearchTerm): boolean {
  return term.spellings.some(spelling => spellings.includes(spelling))
}

/** The words of `text` that contain at least one of `terms`, in order. */
export function findMatchingWords(text: string, terms: SearchTerm[]): MatchingWord[] {
  const words = [...text.matchAll(WORDS)]
  // One call for the whole text: a note can have thousands of words.
  const spelledTexts = getSpellings(words.map(word => word[0]).join(`${WORD_DELIMITER} `)).map(
    spelling => spelling.split(WORD_DELIMITER)
  )
  return words.flatMap((word, index) => {
    const spellings = spelledTexts.map(spelledWords => spelledWords[index]).join(" ")
    const wordTerms = terms.filter(term => containsTerm(spellings, term))
    return wordTerms.length > 0 ? [{ text: word[0], start: word.index, terms: wordTerms }] : []
  })
}

/** A language has few distinct graphemes, and `String.normalize` is a native call on a phone. */
const normalizedGraphemes = new Map<string, string>()

function normalizeGrapheme(grapheme: string): string {
  const normalized = normalizedGraphemes.get(grapheme) ?? normalizeText(grapheme)
  normalizedGraphemes.set(grapheme, normalized)
  return normalized
}

function findIndexes(text: string, substring: string): number[] {
  const indexes: number[] = []
  let index = text.indexOf(substring)
  while (index !== -1) {
    indexes.push(index)
    index = text.indexOf(substring, index + 1)
  }
  return indexes
}

/**
 * The letters of `word` that match its terms, with their marks. A term that matches only another
 * spelling of the word has no letter-by-letter position, so its range is the whole word.
 */
export function getWordRanges(word: MatchingWord): TextRange[] {
  let normalized = ""
  /** For each UTF-16 unit of `normalized`, the grapheme that produced it. */
  const origins: TextRange[] = []
  let start = word.start
  for (const grapheme of splitGraphemes(word.text)) {
    normalized += normalizeGrapheme(grapheme)
    while (origins.length < normalized.length) origins.push({ start, end: start + grapheme.length })
    start += grapheme.length
  }

  return word.terms.flatMap(term => {
    const ranges = term.spellings.flatMap(spelling =>
      findIndexes(normalized, spelling).map(index => ({
        start: origins[index]!.start,
        end: origins[index + spelling.length - 1]!.end,
      }))
    )
    return ranges.length > 0 ? ranges : [{ start: word.start, end: word.start + word.text.length }]
  })
}

/** Every occurrence of `terms` in `text`, as ordered ranges that do not touch. */
export function findMatchRanges(text: string, terms: SearchTerm[]): TextRange[] {
  const ranges = findMatchingWords(text, terms)
    .flatMap(getWordRanges)
    .sort((first, second) => first.start - second.start)
  const merged: TextRange[] = []
  for (const range of ranges) {
    const previous = merged.at(-1)
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end)
    else merged.push({ ...range })
  }
  return merged
}
