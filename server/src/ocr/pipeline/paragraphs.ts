import type { Language } from "./line-recognizer.js"
import { getMedian, getQuantile } from "./statistics.js"

/** Relative to the usual distance between two lines. */
const PARAGRAPH_SPACING = 1.4
/** In letter heights. */
const MIN_INDENT = 0.8
const SENTENCE_END = /[.:!?؟][»"”’)\]]*$/

export interface PrintedLine {
  text: string
  language: Language
  left: number
  right: number
  y: number
  letterHeight: number
  isVerse: boolean
}

/** Joins the lines of one column where the break between them only came from wrapping. */
export function joinParagraphs(lines: PrintedLine[]): string[] {
  const paragraphs: string[] = []
  lines.forEach((line, index) => {
    if (index === 0 || startsParagraph(lines, index)) paragraphs.push(line.text)
    else paragraphs.push(joinLines(paragraphs.pop() ?? "", line.text))
  })
  return paragraphs
}

function joinLines(first: string, second: string): string {
  const isHyphenated = /[a-z]-$/.test(first) && /^[a-z]/.test(second)
  return isHyphenated ? first.slice(0, -1) + second : `${first} ${second}`
}

function startsParagraph(lines: PrintedLine[], index: number): boolean {
  const previous = lines[index - 1]
  const line = lines[index]
  if (previous.isVerse || line.isVerse) return true
  const spacings = lines.slice(1).map(({ y }, previousIndex) => y - lines[previousIndex].y)
  if (line.y - previous.y > PARAGRAPH_SPACING * getMedian(spacings)) return true

  // Margins are measured nearby, because perspective moves them along the page.
  const neighbours = lines.slice(Math.max(0, index - 5), index + 4)
  const leftMargin = -getQuantile(
    neighbours.map(({ left }) => -left),
    0.9
  )
  const rightMargin = getQuantile(
    neighbours.map(({ right }) => right),
    0.9
  )
  const isRightToLeft = previous.language === "ara"
  const freeWidth = isRightToLeft ? previous.left - leftMargin : rightMargin - previous.right
  const indent = isRightToLeft ? previous.right - line.right : line.left - previous.left
  const characterWidth = (line.right - line.left) / line.text.length
  const firstWordWidth = (line.text.split(" ")[0].length + 1) * characterWidth

  // The allowance covers the error of the estimated word width.
  const allowance = SENTENCE_END.test(previous.text) ? 1 : 2
  if (freeWidth > allowance * firstWordWidth + line.letterHeight) return true
  return indent > MIN_INDENT * line.letterHeight && SENTENCE_END.test(previous.text)
}
