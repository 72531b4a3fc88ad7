/** A flag or one code point, then any joined emoji, marks, joiners, skin tones and emoji tags. */
const GRAPHEME =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|[^])(?:\u200D\p{Extended_Pictographic}|[\p{M}\u200C\u200D\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}])*/gu

/** Splits `text` into letters with their marks and whole emoji. Hermes has no `Intl.Segmenter`. */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? []
}
