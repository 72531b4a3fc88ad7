import { estimateLetterHeight, getInkArea, isGraphic, type LabelledImage } from "./components.js"
import { findMaximum } from "./statistics.js"

const MAX_POINT_COUNT = 20_000
const BINS_PER_LETTER_HEIGHT = 4

interface Point {
  x: number
  y: number
}

/**
 * The clockwise angle of the text lines in degrees, from -45 to 135. It cannot tell a page from
 * the same page upside down.
 */
export function estimateLineAngle(image: LabelledImage): number {
  const letterHeight = estimateLetterHeight(image.components)
  const points = sampleTextPoints(image, letterHeight)
  const binSize = Math.max(2, letterHeight / BINS_PER_LETTER_HEIGHT)
  const radius = Math.hypot(image.width, image.height)
  const findSharpestAngle = (start: number, step: number, count: number): number => {
    const angles = Array.from({ length: count }, (_, index) => start + index * step)
    return findMaximum(angles, angle => measureSharpness(points, angle, binSize, radius)) ?? 0
  }
  const coarseAngle = findSharpestAngle(-45, 1, 180)
  return findSharpestAngle(coarseAngle - 1, 0.125, 17)
}

function sampleTextPoints(image: LabelledImage, letterHeight: number): Point[] {
  const text = image.components.filter(component => !isGraphic(component, letterHeight))
  const textLabels = new Set(text.map(({ label }) => label))
  const stride = Math.ceil(getInkArea(text) / MAX_POINT_COUNT)
  const points: Point[] = []
  let inkCount = 0
  for (let index = 0; index < image.labels.length; index++) {
    const label = image.labels[index]
    if (label !== 0 && textLabels.has(label) && inkCount++ % stride === 0) {
      points.push({ x: index % image.width, y: Math.floor(index / image.width) })
    }
  }
  return points
}

/** Projected along its lines, a page alternates sharply between ink and paper. */
function measureSharpness(
  points: Point[],
  degrees: number,
  binSize: number,
  radius: number
): number {
  const cos = Math.cos((degrees * Math.PI) / 180)
  const sin = Math.sin((degrees * Math.PI) / 180)
  const profile = new Float64Array(Math.ceil((2 * radius) / binSize) + 2)
  for (const { x, y } of points) {
    const position = (y * cos - x * sin + radius) / binSize
    const bin = Math.floor(position)
    profile[bin] += bin + 1 - position
    profile[bin + 1] += position - bin
  }
  let sharpness = 0
  for (let bin = 2; bin < profile.length; bin++) sharpness += (profile[bin] - profile[bin - 2]) ** 2
  return sharpness
}
