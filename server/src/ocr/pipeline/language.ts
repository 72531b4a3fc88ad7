import { cropColumns, type GrayImage } from "./image.js"
import type { Language, LineRecognizer, Word } from "./line-recognizer.js"
import { getSum } from "./statistics.js"

/**
 * A line at least this legible is not read again in the other language. Arabic's threshold is lower:
 * a line with a few Arabic words is Arabic, however many English terms it has.
 */
const RELIABLE_LEGIBILITY = { ara: 35, eng: 75 }
const RELIABLE_WORD_CONFIDENCE = 90
const DOUBTFUL_WORD_CONFIDENCE = 20
const MIN_REPLACEMENT_CONFIDENCE = 75
/** A reading that is shorter than either of these counts as partly illegible. */
const MIN_CHARACTER_COUNT = 6
const MIN_CHARACTERS_PER_LINE_HEIGHT = 1.5

const OTHER_LANGUAGE = { ara: "eng", eng: "ara" } as const
const LETTER_PATTERNS = { ara: /[\u0621-\u064a]/g, eng: /[a-z]/gi }

type ColumnRange = Pick<Word, "left" | "right">

export interface LineReading {
  language: Language
  words: Word[]
  legibility: number
}

/** Reads the line in `expectedLanguage`, then in the other language if the result is doubtful. */
export async function readLine(
  image: GrayImage,
  expectedLanguage: Language,
  recognizeLine: LineRecognizer
): Promise<LineReading> {
  const read = async (language: Language): Promise<LineReading> => {
    const words = await recognizeLine(image, language)
    return { language, words, legibility: getLegibility(words, image) }
  }
  const expected = await read(expectedLanguage)
  if (expected.legibility >= RELIABLE_LEGIBILITY[expectedLanguage]) return expected
  const other = await read(OTHER_LANGUAGE[expectedLanguage])
  const isReliable = other.legibility >= RELIABLE_LEGIBILITY[other.language]
  return isReliable || other.legibility > expected.legibility ? other : expected
}

/** Reads runs of doubtful words in the other language, and keeps the more confident reading. */
export async function rereadForeignWords(
  image: GrayImage,
  { language, words }: LineReading,
  recognizeLine: LineRecognizer
): Promise<LineReading> {
  const otherLanguage = OTHER_LANGUAGE[language]
  const result: Word[] = []
  for (const run of splitRuns(words, word => mayBeForeign(word, language))) {
    const replacement = mayBeForeign(run[0], language)
      ? await recognizeColumns(
          image,
          getRunBounds(run, words, image.width),
          otherLanguage,
          recognizeLine
        )
      : []
    const isBetter =
      getConfidence(replacement) > Math.max(MIN_REPLACEMENT_CONFIDENCE, getConfidence(run)) &&
      replacement.some(({ text }) => countLetters(text, otherLanguage) >= 2)
    result.push(...(isBetter ? replacement : run))
  }
  return { language, words: result, legibility: getLegibility(result, image) }
}

/** The mean of the words' confidences, weighted by length. */
export function getConfidence(words: Word[]): number {
  const length = getSum(words.map(({ text }) => text.length))
  return getSum(words.map(({ text, confidence }) => text.length * confidence)) / (length || 1)
}

/**
 * Like `getConfidence`, but only the letters of words score. The models read patterns and
 * upside-down text as digits, symbols and single letters, often with some confidence.
 */
export function getLegibility(words: Word[], line: GrayImage): number {
  const scores = words.map(({ text, confidence }) => {
    const letterCount = countLetters(text, "ara") + countLetters(text, "eng")
    return letterCount >= 2 ? letterCount * confidence : 0
  })
  const characterCount = getSum(words.map(({ text }) => countCharacters(text)))
  const expectedCount = (MIN_CHARACTERS_PER_LINE_HEIGHT * line.width) / line.height
  return getSum(scores) / Math.max(characterCount, expectedCount, MIN_CHARACTER_COUNT)
}

function countCharacters(text: string): number {
  return text.replace(/\p{M}/gu, "").length
}

function countLetters(text: string, language: Language): number {
  return text.match(LETTER_PATTERNS[language])?.length ?? 0
}

/** Each model renders the other script mostly as digits and symbols. */
function mayBeForeign({ text, confidence }: Word, language: Language): boolean {
  if (confidence >= RELIABLE_WORD_CONFIDENCE || text.length < 2) return false
  const letterRatio = countLetters(text, language) / countCharacters(text)
  return letterRatio < 0.5 || (confidence < DOUBTFUL_WORD_CONFIDENCE && text.length > 3)
}

function splitRuns(words: Word[], predicate: (word: Word) => boolean): Word[][] {
  const runs: Word[][] = []
  for (const word of words) {
    const run = runs.at(-1)
    if (run && predicate(run[0]) === predicate(word)) run.push(word)
    else runs.push([word])
  }
  return runs
}

/** Reaches halfway to the neighbouring words, since the box of a misread word can miss letters. */
function getRunBounds(run: Word[], words: Word[], lineWidth: number): ColumnRange {
  const left = Math.min(...run.map(word => word.left))
  const right = Math.max(...run.map(word => word.right))
  const others = words.filter(word => !run.includes(word))
  const ends = others.filter(word => word.left < left).map(word => (word.right + left) / 2)
  const starts = others.filter(word => word.right > right).map(word => (word.left + right) / 2)
  return {
    left: Math.round(Math.min(left, Math.max(0, ...ends))),
    right: Math.round(Math.max(right, Math.min(lineWidth, ...starts))),
  }
}

async function recognizeColumns(
  image: GrayImage,
  { left, right }: ColumnRange,
  language: Language,
  recognizeLine: LineRecognizer
): Promise<Word[]> {
  const words = await recognizeLine(cropColumns(image, left, right), language)
  return words.map(word => ({ ...word, left: word.left + left, right: word.right + left }))
}
