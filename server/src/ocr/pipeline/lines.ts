import {
  type Component,
  estimateLetterHeight,
  getInkArea,
  isLetter,
  type LabelledImage,
} from "./components.js"
import { type Box, getBounds, getCenterX, getCenterY } from "./image.js"
import { getRidgePoint, type Ridge, type RidgePoint, traceRidges } from "./ridges.js"
import { findMaximum, getMedian, getQuantile } from "./statistics.js"

// Distances are in letter heights.
/** The axis follows the bend of the page over this distance, and ignores single letters. */
const AXIS_SIGMA = 2.5
const MAX_FRAGMENT_OFFSET = 0.75
const MAX_MARK_DISTANCE = 0.75
const MAX_MARK_HEIGHT = 0.7

export interface TextLine extends Box {
  components: Component[]
  letterHeight: number
  /** The y coordinate of the line's densest row, for each x from `left` to `right`. */
  axis: number[]
  /** How far the tall letters reach above the axis. */
  ascent: number
  /** How far the deep letters reach below the axis. */
  descent: number
}

interface Fragment {
  ridge: Ridge
  letters: Component[]
}

/** Groups the components of one column into lines, from top to bottom. */
export function findLines(
  image: LabelledImage,
  components: Component[],
  letterHeight: number
): TextLine[] {
  const letters = components.filter(component => isLetter(component, letterHeight))
  if (letters.length === 0) return []
  const fragments = assignLetters(letters, traceRidges(image, letters, letterHeight))
  const candidates = groupFragments(fragments).map(createLine)
  // A line of the page's usual size is text, however near it is to a large heading.
  const lines = candidates.filter(
    line =>
      line.letterHeight > 0.8 * letterHeight || !candidates.some(other => isRowOfMarks(line, other))
  )
  const assigned = new Set(lines.flatMap(line => line.components))
  for (const mark of components.filter(component => !assigned.has(component))) {
    const line = findMaximum(lines, candidate => -getMarkDistance(mark, candidate))
    if (line && getMarkDistance(mark, line) <= MAX_MARK_DISTANCE * line.letterHeight) {
      line.components.push(mark)
    }
  }
  return lines.sort((a, b) => getMedian(a.axis) - getMedian(b.axis))
}

export function getAxisY(line: Pick<TextLine, "left" | "axis">, x: number): number {
  return line.axis[Math.min(Math.max(Math.round(x - line.left), 0), line.axis.length - 1)]
}

/** Gives each letter to the densest ridge that passes through it. */
function assignLetters(letters: Component[], ridges: Ridge[]): Fragment[] {
  const fragments = ridges.map((ridge): Fragment => ({ ridge, letters: [] }))
  for (const letter of letters) {
    const getCrossingDensity = ({ ridge }: Fragment): number => {
      const { x, y, density } = getRidgePoint(ridge, getCenterX(letter))
      const isInside =
        x >= letter.left && x <= letter.right && y >= letter.top && y <= letter.bottom
      return isInside ? density : -Infinity
    }
    findMaximum(fragments, getCrossingDensity)?.letters.push(letter)
  }
  return fragments.filter(fragment => fragment.letters.length > 0)
}

/** Rejoins a line that wide gaps broke up, and absorbs the ridges of its large vowel marks. */
function groupFragments(fragments: Fragment[]): Fragment[][] {
  const groups: { members: Fragment[]; letterHeight: number }[] = []
  for (const fragment of fragments.toSorted(
    (a, b) => getInkArea(b.letters) - getInkArea(a.letters)
  )) {
    const getOffset = ({ members, letterHeight }: (typeof groups)[number]): number =>
      Math.min(...members.map(member => getVerticalOffset(member, fragment))) / letterHeight
    const group = findMaximum(groups, candidate => -getOffset(candidate))
    if (group && getOffset(group) <= MAX_FRAGMENT_OFFSET) group.members.push(fragment)
    else groups.push({ members: [fragment], letterHeight: estimateLetterHeight(fragment.letters) })
  }
  return groups.map(({ members }) => members)
}

/** Measured where the two fragments are horizontally nearest. */
function getVerticalOffset(larger: Fragment, smaller: Fragment): number {
  const point = getRidgePoint(larger.ridge, getCenterX(getBounds(smaller.letters)))
  return Math.abs(point.y - getRidgePoint(smaller.ridge, point.x).y)
}

function createLine(fragments: Fragment[]): TextLine {
  const components = fragments.flatMap(({ letters }) => letters)
  const bounds = getBounds(components)
  const letterHeight = estimateLetterHeight(components)
  const points = fragments.flatMap(({ ridge }) => ridge)
  const axis = fitAxis(points, bounds, AXIS_SIGMA * letterHeight)
  const getCenterAxisY = (box: Box): number => getAxisY({ ...bounds, axis }, getCenterX(box))
  const ascents = components.map(letter => getCenterAxisY(letter) - letter.top)
  const descents = components.map(letter => letter.bottom - getCenterAxisY(letter))
  const ascent = getQuantile(ascents, 0.9)
  const descent = getQuantile(descents, 0.9)
  return { ...bounds, components, letterHeight, axis, ascent, descent }
}

/** Local linear regression, weighted by density and by a Gaussian window of width `sigma`. */
function fitAxis(points: RidgePoint[], { left, right }: Box, sigma: number): number[] {
  const step = Math.ceil(sigma / 4)
  const knots = Array.from({ length: Math.ceil((right - left) / step) + 1 }, (_, index) => {
    const sums = { weight: 0, x: 0, y: 0, xx: 0, xy: 0 }
    for (const point of points) {
      const x = (point.x - left - index * step) / sigma
      // The constant bridges gaps that are wider than the window.
      const weight = point.density ** 2 * (Math.exp(-(x * x) / 2) + 1e-6)
      sums.weight += weight
      sums.x += weight * x
      sums.y += weight * point.y
      sums.xx += weight * x * x
      sums.xy += weight * x * point.y
    }
    const meanX = sums.x / sums.weight
    const meanY = sums.y / sums.weight
    // The constant keeps a line of one or two words level.
    const slope =
      (sums.xy / sums.weight - meanX * meanY) / (sums.xx / sums.weight - meanX ** 2 + 0.1)
    return meanY - slope * meanX
  })
  return Array.from({ length: right - left }, (_, x) => {
    const index = Math.floor(x / step)
    return knots[index] + (knots[index + 1] - knots[index]) * (x / step - index)
  })
}

/** In fully vowelled text, the marks above a line are dense enough to form a ridge. */
function isRowOfMarks(row: TextLine, line: TextLine): boolean {
  if (row.letterHeight > MAX_MARK_HEIGHT * line.letterHeight) return false
  const distances = row.components.map(component => getMarkDistance(component, line))
  return getMedian(distances) <= MAX_MARK_DISTANCE * line.letterHeight
}

/** The distance from the mark's centre to the band that the line's letters occupy. */
function getMarkDistance(mark: Component, line: TextLine): number {
  const offset = getCenterY(mark) - getAxisY(line, getCenterX(mark))
  const vertical = Math.max(-offset - line.ascent, offset - line.descent)
  // Punctuation follows the last letter at a greater distance than a mark sits above it.
  const horizontal = Math.max(line.left - mark.right, mark.left - line.right) / 3
  return horizontal > 0 ? Math.max(vertical, horizontal) : vertical
}
