import { decomposeText, normalizeDecomposedText, normalizeText } from "@/lib/text/normalize"

// These patterns apply to decomposed text, in which a seated hamza is a letter and a combining mark.
const SEATED_HAMZA = /(\S)(?:[اويىیـ][\u064B-\u0652]*[\u0654\u0655]|ىء)/g
const ALEF_WITH_MADDA = /(\S)ا\u0653/g
const SUPERSCRIPT_ALEF = /[وى]?\u0670/g
const HAMZA_BEFORE_ALEF = /ء\u064Eا/g
/** The characters of which each pattern above needs at least one. */
const RESPELLED_CHARACTERS = /[ء\u0653-\u0655\u0670]/g

/** Writes each hamza after a word's first letter without its seat: مسؤول and مسئول become مسءول. */
function removeHamzaSeats(text: string): string {
  return text.replace(SEATED_HAMZA, "$1ء").replace(ALEF_WITH_MADDA, "$1ءا")
}

/** Writes the long alef of Quranic orthography as it is typed: ٱلصَّلَوٰة becomes الصلاة. */
function expandQuranicAlef(text: string): string {
  return text.replace(SUPERSCRIPT_ALEF, "ا").replace(HAMZA_BEFORE_ALEF, "ا")
}

/**
 * The distinct normalised spellings of `text`, starting with `normalizeText(text)`. A term matches
 * a note when any spelling of the term occurs in any spelling of the note.
 */
export function getSpellings(text: string): string[] {
  const decomposed = decomposeText(text)
  const spellings = new Set([
    decomposed,
    removeHamzaSeats(decomposed),
    expandQuranicAlef(decomposed),
  ])
  return [...new Set(Array.from(spellings, normalizeText))]
}

/** The words of `decomposed` that may have more than one spelling. */
function findRespelledWords(decomposed: string): string[] {
  const words: string[] = []
  let end = 0
  for (const { index } of decomposed.matchAll(RESPELLED_CHARACTERS)) {
    if (index < end) continue
    const start = decomposed.lastIndexOf(" ", index) + 1
    const spaceIndex = decomposed.indexOf(" ", index)
    end = spaceIndex === -1 ? decomposed.length : spaceIndex
    words.push(decomposed.slice(start, end))
  }
  return words
}

/** The distinct words of `getSpellings(text)`. Only the few words that need it are respelled. */
export function getSpelledWords(text: string): string[] {
  const decomposed = decomposeText(text)
  const words = findRespelledWords(decomposed).join(" ")
  const spellings = [decomposed, removeHamzaSeats(words), expandQuranicAlef(words)]
  return [...new Set(normalizeDecomposedText(spellings.join(" ")).split(" "))]
}
