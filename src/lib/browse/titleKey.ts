import { decomposeText, normalizeText } from "@/lib/text/normalize"

/** The initial of every title that starts with a digit or has no letter. */
export const NUMBER_INITIAL = "#"

const NUMBER_WIDTH = 10
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]+/gu
const ENGLISH_ARTICLE = /^(?:the|an?) (?=\S)/
const ARABIC_ARTICLE = /^ال(?=\p{L}{2})/u
/** The first letter has a hamza or a madda, as in «ألفية», so it does not start an article. */
const LEADING_HAMZA = /^\P{L}*ا\p{M}*[\u0653-\u0655]/u
/** Common words whose «ال» is part of the word. */
const WORD_WITHOUT_ARTICLE =
  /^ال(?:له|لهم|ذي|تي|ذين|ت(?:زام|فات|قاء|قاط|باس|ماس|هاب|حاق)(?:ات)?)(?: |$)/

/**
 * The key by which a catalogue orders `title`: without marks, punctuation or a leading article,
 * and with numbers in numeric order. Its first character is the title's initial.
 *
 * It is stored with each note and source, so a change needs a migration.
 */
export function createTitleKey(title: string): string {
  const words = normalizeText(title).replaceAll("ء", "ا").replace(NON_ALPHANUMERIC, " ").trim()
  const keepsPrefix = LEADING_HAMZA.test(decomposeText(title)) || WORD_WITHOUT_ARTICLE.test(words)
  const key = (keepsPrefix ? words : words.replace(ARABIC_ARTICLE, ""))
    .replace(ENGLISH_ARTICLE, "")
    .replace(/\d+/g, digits => NUMBER_INITIAL + digits.padStart(NUMBER_WIDTH, "0"))
  return key || NUMBER_INITIAL
}
