import { splitColumns } from "./columns.js"
import {
  estimateLetterHeight,
  findInkThreshold,
  getInkArea,
  isGraphic,
  labelComponents,
  type LabelledImage,
} from "./components.js"
import { type GrayImage, rotateImage } from "./image.js"
import { type LineReading, readLine } from "./language.js"
import { type Layout, listBlocks, mapLayout } from "./layout.js"
import { cropLine } from "./line-image.js"
import type { Language, LineRecognizer } from "./line-recognizer.js"
import { findLines, type TextLine } from "./lines.js"
import { estimateLineAngle } from "./skew.js"
import { findMaximum } from "./statistics.js"

/** In pixels. Smaller shapes are grain, or too small to read. */
const MIN_LETTER_HEIGHT = 7
/** Dense bold print stays below it; stone, cloth and foliage do not. */
const MAX_INK_RATIO = 0.35
/** Added to the estimated line angle, most probable first. */
const TURN_DEGREES = [0, 180, 90, 270]
/** Tracing the lines absorbs a smaller angle without the blur of a rotation. */
const MIN_ROTATION_DEGREES = 0.5
const SAMPLE_LINE_COUNT = 2
/** With a sample this legible, no further turn is tried. */
const UPRIGHT_LEGIBILITY = 55
const MIN_PAGE_LEGIBILITY = 35
const MIN_SAMPLE_LEGIBILITY = 25

export interface Page {
  image: LabelledImage
  layout: Layout<TextLine[]>
  /** The readings of the longest lines, which decide `language` and `legibility`. */
  sample: Map<TextLine, LineReading>
  language: Language
  legibility: number
}

/** Returns the page in its most legible orientation, or `undefined` if none is legible. */
export async function findUprightPage(
  flattened: GrayImage,
  recognizeLine: LineRecognizer
): Promise<Page | undefined> {
  const threshold = findInkThreshold(flattened)
  const unrotated = labelComponents(flattened, threshold)
  if (estimateLetterHeight(unrotated.components) < MIN_LETTER_HEIGHT) return undefined
  if (getInkArea(unrotated.components) > MAX_INK_RATIO * flattened.pixels.length) return undefined
  const lineAngle = estimateLineAngle(unrotated)
  let best: Page | undefined
  for (const angle of TURN_DEGREES.map(turn => lineAngle + turn)) {
    const image =
      Math.abs(angle) < MIN_ROTATION_DEGREES
        ? unrotated
        : labelComponents(rotateImage(flattened, angle), threshold)
    const page = await samplePage(image, recognizeLine)
    if (page.legibility >= UPRIGHT_LEGIBILITY) return page
    // One doubtful line can be chance, so every line of the sample counts here.
    const isText = [...page.sample.values()].every(
      ({ legibility }) => legibility > MIN_SAMPLE_LEGIBILITY
    )
    if (isText && page.legibility > (best?.legibility ?? MIN_PAGE_LEGIBILITY)) best = page
  }
  return best
}

export function analyzeLayout(image: LabelledImage): Layout<TextLine[]> {
  const letterHeight = estimateLetterHeight(image.components)
  const text = image.components.filter(component => !isGraphic(component, letterHeight))
  return mapLayout(splitColumns(text, letterHeight), block => findLines(image, block, letterHeight))
}

async function samplePage(image: LabelledImage, recognizeLine: LineRecognizer): Promise<Page> {
  const layout = analyzeLayout(image)
  // Length is counted in components: the edge of a desk has more ink than a line of text.
  const longestLines = listBlocks(layout, true)
    .flat()
    .sort((a, b) => b.components.length - a.components.length)
    .slice(0, SAMPLE_LINE_COUNT)
  const readings = await Promise.all(
    longestLines.map(line => readLine(cropLine(image, line), "ara", recognizeLine))
  )
  const best = findMaximum(readings, ({ legibility }) => legibility)
  return {
    image,
    layout,
    sample: new Map(longestLines.map((line, index) => [line, readings[index]])),
    language: best?.language ?? "ara",
    legibility: best?.legibility ?? 0,
  }
}
