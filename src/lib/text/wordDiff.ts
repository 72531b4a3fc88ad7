import { diffArrays } from "diff/lib/diff/array.js"

export interface DiffSegment {
  text: string
  /** The other text does not have these words here. */
  isDifferent: boolean
}

/** Beyond this many changed words the texts have little in common, and comparing them is slow. */
const MAX_EDIT_LENGTH = 600

/** Whole words and the white space between them, so a mark never splits a word's joined letters. */
function splitWords(text: string): string[] {
  return text.match(/\s+|\S+/g) ?? []
}

/** Splits `text` into the segments that it shares with `otherText` and those that it does not. */
export function markDifferences(text: string, otherText: string): DiffSegment[] {
  const changes = diffArrays(splitWords(otherText), splitWords(text), {
    maxEditLength: MAX_EDIT_LENGTH,
  })
  if (!changes) return [{ text, isDifferent: true }]
  return changes
    .filter(change => !change.removed)
    .map(change => ({ text: change.value.join(""), isDifferent: change.added }))
}
