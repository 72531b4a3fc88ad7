import { type Box, getHeight, getWidth, type GrayImage, WHITE } from "./image.js"
import { getSum } from "./statistics.js"

/** Anything lighter is paper grain, or print that shows through from the reverse side. */
const MAX_INK_THRESHOLD = 205
const MIN_COMPONENT_AREA = 3
/** The largest components may be frames or pictures, so they weigh no more than the next one. */
const OUTLIER_COUNT = 10

/** A connected area of ink: a letter, a run of joined letters, a dot or a drawing. */
export interface Component extends Box {
  label: number
  area: number
}

export interface LabelledImage extends GrayImage {
  /** The label of each pixel's component; 0 for paper. */
  labels: Int32Array
  components: Component[]
}

/** Otsu's method: pixels below the returned value are ink. */
export function findInkThreshold({ pixels }: GrayImage): number {
  const histogram = Array.from({ length: WHITE + 1 }, () => 0)
  for (let index = 0; index < pixels.length; index++) histogram[pixels[index]]++
  const total = getSum(histogram.map((count, value) => count * value))
  let darkCount = 0
  let darkTotal = 0
  let best = { threshold: 0, variance: 0 }
  for (let value = 0; value < WHITE; value++) {
    darkCount += histogram[value]
    darkTotal += histogram[value] * value
    const lightCount = pixels.length - darkCount
    const darkMean = darkTotal / darkCount
    const lightMean = (total - darkTotal) / lightCount
    const variance = darkCount * lightCount * (lightMean - darkMean) ** 2
    // Not `value`: in a black-and-white scan that is nearly black, which erodes rotated strokes.
    if (variance > best.variance) best = { threshold: (darkMean + lightMean) / 2, variance }
  }
  return Math.min(best.threshold, MAX_INK_THRESHOLD)
}

/** Labels the 8-connected areas of pixels below `threshold`. */
export function labelComponents(image: GrayImage, threshold: number): LabelledImage {
  const { width, height, pixels } = image
  const labels = new Int32Array(pixels.length)
  const components: Component[] = []
  let label = 0
  for (let start = 0; start < pixels.length; start++) {
    if (pixels[start] >= threshold || labels[start] !== 0) continue
    labels[start] = ++label
    const component = { label, area: 0, left: width, top: height, right: 0, bottom: 0 }
    const stack = [start]
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      const x = index % width
      const y = (index - x) / width
      addPixel(component, x, y)
      for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
        for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
          const neighbour = row * width + column
          if (pixels[neighbour] >= threshold || labels[neighbour] !== 0) continue
          labels[neighbour] = label
          stack.push(neighbour)
        }
      }
    }
    if (component.area >= MIN_COMPONENT_AREA) components.push(component)
  }
  return { width, height, pixels, labels, components }
}

function addPixel(component: Component, x: number, y: number): void {
  component.area++
  component.left = Math.min(component.left, x)
  component.top = Math.min(component.top, y)
  component.right = Math.max(component.right, x + 1)
  component.bottom = Math.max(component.bottom, y + 1)
}

/**
 * The median height weighted by area, so that dots and vowel marks count for little. It is the
 * unit of every layout distance, which makes the layout independent of the resolution.
 */
export function estimateLetterHeight(components: Component[]): number {
  if (components.length === 0) return 0
  const areas = components.map(({ area }) => area).sort((a, b) => b - a)
  const maxWeight = areas[Math.min(OUTLIER_COUNT, Math.floor(areas.length / 4))]
  let remainingWeight = getSum(areas.map(area => Math.min(area, maxWeight))) / 2
  for (const component of components.toSorted((a, b) => getHeight(a) - getHeight(b))) {
    remainingWeight -= Math.min(component.area, maxWeight)
    if (remainingWeight <= 0) return getHeight(component)
  }
  return 0
}

/** The number of ink pixels. */
export function getInkArea(components: Component[]): number {
  return getSum(components.map(({ area }) => area))
}

/** A frame, a rule, a picture or the edge of the page. */
export function isGraphic(component: Component, letterHeight: number): boolean {
  const isRule = getWidth(component) > Math.max(4 * letterHeight, 15 * getHeight(component))
  return isRule || getHeight(component) > 5 * letterHeight
}

/** As opposed to a dot, a vowel mark or a speck. */
export function isLetter(component: Component, letterHeight: number): boolean {
  return getHeight(component) >= 0.5 * letterHeight
}
