import { cleanText } from "./cleanup.js"
import { restoreCommas } from "./commas.js"
import { restoreHonorifics } from "./honorifics.js"
import { invertImage, isLightOnDark, removeBackground } from "./illumination.js"
import { getBounds, type GrayImage } from "./image.js"
import { getConfidence, readLine, rereadForeignWords } from "./language.js"
import { listBlocks, mapLayout } from "./layout.js"
import { cropLine } from "./line-image.js"
import type { LineRecognizer } from "./line-recognizer.js"
import type { TextLine } from "./lines.js"
import { findUprightPage, type Page } from "./orientation.js"
import { joinParagraphs, type PrintedLine } from "./paragraphs.js"
import { getMedian } from "./statistics.js"
import { hasHemistichGap, mergeVerseColumns } from "./verse.js"

const MIN_LINE_LEGIBILITY = 15
/** For a line without words, such as a page number. */
const MIN_NUMBER_CONFIDENCE = 85

/** Returns the paragraphs of a photographed page, one per line, or "" if it has no legible text. */
export async function recognizePage(
  photo: GrayImage,
  recognizeLine: LineRecognizer
): Promise<string> {
  const flattened = removeBackground(isLightOnDark(photo) ? invertImage(photo) : photo)
  const page = await findUprightPage(flattened, recognizeLine)
  if (!page) return ""

  const isRightToLeft = page.language === "ara"
  const lines = listBlocks(page.layout, isRightToLeft).flat()
  const transcripts = await Promise.all(
    lines.map(line => transcribeLine(page, line, recognizeLine))
  )
  const printed = mapLayout(page.layout, block =>
    block.flatMap(line => transcripts[lines.indexOf(line)] ?? [])
  )
  return listBlocks(mergeVerseColumns(printed), isRightToLeft)
    .flatMap(joinParagraphs)
    .map(cleanText)
    .join("\n")
}

/** Returns `undefined` for an ornament or another line that is not text. */
async function transcribeLine(
  page: Page,
  line: TextLine,
  recognizeLine: LineRecognizer
): Promise<PrintedLine | undefined> {
  const image = cropLine(page.image, line)
  const reading = page.sample.get(line) ?? (await readLine(image, page.language, recognizeLine))
  const { language, words, legibility } = await rereadForeignWords(image, reading, recognizeLine)
  if (legibility < MIN_LINE_LEGIBILITY && getConfidence(words) < MIN_NUMBER_CONFIDENCE)
    return undefined
  const punctuatedWords =
    language === "ara" ? restoreHonorifics(restoreCommas(image, words)) : words
  const { left, right } = getBounds(line.components)
  return {
    text: punctuatedWords.map(({ text }) => text).join(" "),
    language,
    left,
    right,
    y: getMedian(line.axis),
    letterHeight: line.letterHeight,
    isVerse: language === "ara" && hasHemistichGap(line),
  }
}
