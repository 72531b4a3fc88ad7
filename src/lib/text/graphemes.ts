const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/u
/** An emoji joined to the previous one, a mark, a joiner, a skin tone or an emoji tag. */
const EXTENDER =
  /\u200D\p{Extended_Pictographic}|\p{M}|[\u200C\u200D\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]/u
const GRAPHEME = new RegExp(`(?:${FLAG.source}|[^])(?:${EXTENDER.source})*`, "gu")

/** Splits `text` into letters with their marks and whole emoji. Hermes has no `Intl.Segmenter`. */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? []
}
