import { decomposeText, normalizeText } from "@/lib/text/normalize"

// These patterns apply to decomposed text, in which a seated hamza is a letter and a combining mark.
const SEATED_HAMZA = /(\S)(?:[اويىیـ][\u064B-\u0652]*[\u0654\u0655]|ىء)/g
const ALEF_WITH_MADDA = /(\S)ا\u0653/g
const SUPERSCRIPT_ALEF = /[وى]?\u0670/g
const HAMZA_BEFORE_ALEF = /ء\u064Eا/g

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
