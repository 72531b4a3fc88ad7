import type { Component, LabelledImage } from "./components.js"
import { getBounds, getHeight, getWidth } from "./image.js"

// Distances are in grid cells.
const CELLS_PER_LETTER = 6
const HORIZONTAL_SIGMA = 1.1 * CELLS_PER_LETTER
const VERTICAL_SIGMA = 0.33 * CELLS_PER_LETTER
const MAX_ROW_STEP = 2
/** The fraction of a cell that is ink, after the blur. */
const MIN_DENSITY = 0.015

export interface RidgePoint {
  x: number
  y: number
  density: number
}

/** A crest of ink density, from left to right, with points at equal horizontal distances. */
export type Ridge = RidgePoint[]

/**
 * Blurs the letters along the writing direction and follows the crests. Unlike a projection
 * profile, this follows a line that bends towards the spine or converges with its neighbours.
 */
export function traceRidges(
  image: LabelledImage,
  letters: Component[],
  letterHeight: number
): Ridge[] {
  const cellSize = Math.max(1, Math.round(letterHeight / CELLS_PER_LETTER))
  const bounds = getBounds(letters)
  const originY = bounds.top - CELLS_PER_LETTER * cellSize
  const rowCount = Math.ceil(getHeight(bounds) / cellSize) + 2 * CELLS_PER_LETTER
  const columnCount = Math.ceil(getWidth(bounds) / cellSize)
  const rows = Array.from({ length: rowCount }, () => new Float32Array(columnCount))
  for (const letter of letters) {
    for (let y = letter.top; y < letter.bottom; y++) {
      const row = rows[Math.floor((y - originY) / cellSize)]
      for (let x = letter.left; x < letter.right; x++) {
        if (image.labels[y * image.width + x] !== letter.label) continue
        row[Math.floor((x - bounds.left) / cellSize)] += 1 / cellSize ** 2
      }
    }
  }
  const columns = blurAndTranspose(rows, HORIZONTAL_SIGMA)
  const peaksByColumn = columns.map((column, index) =>
    findPeaks(blurValues(column, VERTICAL_SIGMA)).map(({ position, density }) => ({
      x: bounds.left + (index + 0.5) * cellSize,
      y: originY + (position + 0.5) * cellSize,
      density,
    }))
  )
  return linkPeaks(peaksByColumn, MAX_ROW_STEP * cellSize)
}

/** The point of `ridge` that is horizontally nearest to `x`. */
export function getRidgePoint(ridge: Ridge, x: number): RidgePoint {
  const lastIndex = ridge.length - 1
  const fraction = (x - ridge[0].x) / (ridge[lastIndex].x - ridge[0].x || 1)
  return ridge[Math.round(Math.min(Math.max(fraction, 0), 1) * lastIndex)]
}

function blurAndTranspose(rows: Float32Array[], sigma: number): Float32Array[] {
  const blurredRows = rows.map(row => blurValues(row, sigma))
  return Array.from(rows[0], (_, column) => Float32Array.from(blurredRows, row => row[column]))
}

function blurValues(values: Float32Array, sigma: number): Float32Array {
  const radius = Math.ceil(2.5 * sigma)
  const blurred = new Float32Array(values.length)
  for (let offset = -radius; offset <= radius; offset++) {
    const weight = Math.exp(-((offset / sigma) ** 2) / 2) / (sigma * Math.sqrt(2 * Math.PI))
    const end = Math.min(values.length, values.length - offset)
    for (let index = Math.max(0, -offset); index < end; index++) {
      blurred[index] += weight * values[index + offset]
    }
  }
  return blurred
}

/** Local maxima, located between cells by a parabola through each and its two neighbours. */
function findPeaks(values: Float32Array): { position: number; density: number }[] {
  const peaks = []
  for (let index = 1; index < values.length - 1; index++) {
    const previous = values[index - 1]
    const density = values[index]
    const next = values[index + 1]
    if (density < MIN_DENSITY || density <= previous || density < next) continue
    const position = index + (previous - next) / (2 * (previous - 2 * density + next))
    peaks.push({ position, density })
  }
  return peaks
}

function linkPeaks(peaksByColumn: RidgePoint[][], maxStep: number): Ridge[] {
  const ridges: Ridge[] = []
  let openRidges = new Set<Ridge>()
  for (const peaks of peaksByColumn) {
    const extendedRidges = new Set<Ridge>()
    for (const peak of peaks) {
      const ridge =
        [...openRidges].find(open => Math.abs(open[open.length - 1].y - peak.y) <= maxStep) ?? []
      if (ridge.length === 0) ridges.push(ridge)
      ridge.push(peak)
      openRidges.delete(ridge)
      extendedRidges.add(ridge)
    }
    openRidges = extendedRidges
  }
  return ridges
}
