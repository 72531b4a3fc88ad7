/**
 * The model reports few short vowels and many of those wrongly, and a wrong vowel changes the
 * meaning where a missing one does not. Shadda and fathatan are kept.
 */
const UNRELIABLE_MARKS = /[\u064c-\u0650\u0652]/g
/** The Arabic model writes a bar for the gap between the two halves of a verse. */
const WIDE_GAP = /(?<=\p{Script=Arabic}\p{M}*) \|+ /gu
const REVERSED_LIST_NUMBER = /^-([٠-٩]+)/

/** Corrects what the models get wrong systematically. `text` is one paragraph. */
export function cleanText(text: string): string {
  return replaceUnpairedGuillemets(text.replace(UNRELIABLE_MARKS, ""))
    .replace(/(?<=\p{Script=Arabic}\p{M}*),/gu, "،")
    .replace(/ +([،؛])/g, "$1")
    .replace(WIDE_GAP, " ")
    .replace(REVERSED_LIST_NUMBER, "$1-")
    .replace(/ {2,}/g, " ")
    .trim()
}

/** A closing guillemet with no opening one is a comma that `restoreCommas` did not find. */
function replaceUnpairedGuillemets(text: string): string {
  let isOpen = false
  return text.replace(/[«»]/g, guillemet => {
    const isUnpaired = guillemet === "»" && !isOpen
    isOpen = guillemet === "«"
    return isUnpaired ? "،" : guillemet
  })
}
