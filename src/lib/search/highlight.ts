import type { TextRange } from "@/lib/search/matches"
import { splitGraphemes } from "@/lib/text/graphemes"

export interface TextSegment {
  text: string
  isHighlighted: boolean
}

const ZERO_WIDTH_JOINER = "\u200D"

/** A letter that connects to the next one, unless a zero-width non-joiner follows it. */
const JOINS_NEXT = /^[ئبت-خس-هىيپچڤکگھہی][^\u200C]*$/
/** A letter that connects to the previous one: all but the hamza on the line. */
const JOINS_PREVIOUS = /^[آ-يٱپچژڤکگھہیے]/
const LAM_ALEF = /^ل[\u064B-\u065F]*[اأإآٱ]/

/** The smallest parts that can be styled alone: graphemes, with lam and alef kept as one ligature. */
function splitGlyphs(text: string): string[][] {
  const glyphs: string[][] = []
  for (const grapheme of splitGraphemes(text)) {
    const previous = glyphs.at(-1)
    if (previous?.length === 1 && LAM_ALEF.test(previous[0] + grapheme)) previous.push(grapheme)
    else glyphs.push([grapheme])
  }
  return glyphs
}

/**
 * Splits `text` for display as styled spans. Android shapes each span separately, which would
 * disconnect the letters at a boundary inside a word, so such a boundary gets a zero-width joiner
 * on both sides.
 */
export function splitHighlights(text: string, ranges: TextRange[]): TextSegment[] {
  const segments: TextSegment[] = []
  let previousGrapheme = ""
  let start = 0
  for (const graphemes of splitGlyphs(text)) {
    const glyph = graphemes.join("")
    const end = start + glyph.length
    const isHighlighted = ranges.some(range => range.start < end && range.end > start)
    const segment = segments.at(-1)
    if (segment?.isHighlighted === isHighlighted) {
      segment.text += glyph
    } else if (segment && JOINS_NEXT.test(previousGrapheme) && JOINS_PREVIOUS.test(glyph)) {
      segment.text += ZERO_WIDTH_JOINER
      segments.push({ text: ZERO_WIDTH_JOINER + glyph, isHighlighted })
    } else {
      segments.push({ text: glyph, isHighlighted })
    }
    previousGrapheme = graphemes.at(-1) ?? ""
    start = end
  }
  return segments
}
