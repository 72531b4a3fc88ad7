import type { LabelledImage } from "./components.js"
import { createImage, getBounds, getCenterX, type GrayImage, samplePixel } from "./image.js"
import { getAxisY, type TextLine } from "./lines.js"

// Fractions of the height of the line's letters, from ascender to descender.
const VERTICAL_MARGIN = 0.28
const HORIZONTAL_MARGIN = 0.1
/** The blurred edge of a stroke is lighter than the ink threshold, so it has no label. */
const HALO_RADIUS = 2

/** Crops `line` along its axis, which straightens it, and erases the ink of other lines. */
export function cropLine(image: LabelledImage, line: TextLine): GrayImage {
  const bodyHeight = line.ascent + line.descent
  const bounds = getBounds(line.components)
  const margin = Math.ceil(HORIZONTAL_MARGIN * bodyHeight)
  const axisRow = line.ascent + VERTICAL_MARGIN * bodyHeight
  const cropped = createImage(
    bounds.right - bounds.left + 2 * margin,
    Math.ceil((1 + 2 * VERTICAL_MARGIN) * bodyHeight)
  )
  const ownLabels = getOwnLabels(image, line)
  const isForeign = (label: number | undefined): boolean => !!label && !ownLabels.has(label)
  const haloOffsets = [-1, 1, -image.width, image.width].map(offset => offset * HALO_RADIUS)
  const endX = Math.min(image.width, bounds.right + HALO_RADIUS, bounds.right + margin)
  for (let x = Math.max(0, bounds.left - Math.min(HALO_RADIUS, margin)); x < endX; x++) {
    const top = getAxisY(line, x) - axisRow
    for (let row = 0; row < cropped.height; row++) {
      const y = top + row
      if (y < 0 || y > image.height - 1) continue
      const index = Math.round(y) * image.width + x
      const isErased = image.labels[index]
        ? isForeign(image.labels[index])
        : haloOffsets.some(offset => isForeign(image.labels[index + offset]))
      if (isErased) continue
      cropped.pixels[row * cropped.width + x - bounds.left + margin] = samplePixel(image, x, y)
    }
  }
  return cropped
}

/** Includes letters that touch a letter of the next line, and were assigned to that line. */
function getOwnLabels(image: LabelledImage, line: TextLine): Set<number> {
  const crossing = image.components.filter(component => {
    const y = getAxisY(line, getCenterX(component))
    const isWithinLine = component.left >= line.left && component.right <= line.right
    return isWithinLine && component.top < y && component.bottom > y
  })
  return new Set([...line.components, ...crossing].map(({ label }) => label))
}
