import type { Component, LabelledImage } from "./components.js"
import { getCenterX, getWidth } from "./image.js"
import { getAxisY, type TextLine } from "./lines.js"

/** Two joined dots are about twice as long as they are thick. */
const MIN_ELONGATION = 3
const MIN_SLANT_DEGREES = 10
const MAX_SLANT_DEGREES = 55

/** Drops fatha and kasra, which the model confuses with the dots that tell letters apart. */
export function removeVowelStrokes(image: LabelledImage, line: TextLine): TextLine {
  const isVowelStroke = (component: Component): boolean => {
    const axisY = getAxisY(line, getCenterX(component))
    const crossesAxis = component.top < axisY && component.bottom > axisY
    if (crossesAxis || getWidth(component) > line.letterHeight) return false
    const { elongation, slant } = measureShape(image, component)
    return elongation > MIN_ELONGATION && slant > MIN_SLANT_DEGREES && slant < MAX_SLANT_DEGREES
  }
  return { ...line, components: line.components.filter(component => !isVowelStroke(component)) }
}

/** The ratio of the principal axes, and the counterclockwise angle of the longer in degrees. */
function measureShape(
  image: LabelledImage,
  { label, area, left, top, right, bottom }: Component
): { elongation: number; slant: number } {
  const sums = { x: 0, y: 0, xx: 0, yy: 0, xy: 0 }
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      if (image.labels[y * image.width + x] !== label) continue
      sums.x += x
      sums.y += y
      sums.xx += x * x
      sums.yy += y * y
      sums.xy += x * y
    }
  }
  // A pixel is a unit square, whose own variance is 1/12.
  const varianceX = sums.xx / area - (sums.x / area) ** 2 + 1 / 12
  const varianceY = sums.yy / area - (sums.y / area) ** 2 + 1 / 12
  const covariance = sums.xy / area - (sums.x * sums.y) / area ** 2
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance)
  return {
    elongation: Math.sqrt((varianceX + varianceY + spread) / (varianceX + varianceY - spread)),
    slant: (-Math.atan2(2 * covariance, varianceX - varianceY) * 90) / Math.PI,
  }
}
