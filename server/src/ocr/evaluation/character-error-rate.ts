export interface ErrorCount {
  editCount: number
  expectedLength: number
}

/** Compares without vowel marks, tatweel, bidi controls, digit forms or differences in spacing. */
export function countCharacterErrors(expected: string, actual: string): ErrorCount {
  const expectedCharacters = Array.from(normalizeTranscript(expected))
  return {
    editCount: getEditDistance(expectedCharacters, Array.from(normalizeTranscript(actual))),
    expectedLength: expectedCharacters.length,
  }
}

function normalizeTranscript(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\u064b-\u065f\u0670]|\u0640|\p{Bidi_Control}/gu, "")
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - 0x0660))
    .replace(/\s+/g, " ")
    .trim()
}

/** Levenshtein distance. */
function getEditDistance(source: string[], target: string[]): number {
  let previousRow = Array.from({ length: target.length + 1 }, (_, index) => index)
  for (const [sourceIndex, sourceCharacter] of source.entries()) {
    const row = [sourceIndex + 1]
    for (const [index, character] of target.entries()) {
      const substitution = previousRow[index] + (character === sourceCharacter ? 0 : 1)
      row.push(Math.min(substitution, previousRow[index + 1] + 1, row[index] + 1))
    }
    previousRow = row
  }
  return previousRow[target.length]
}
