import type { Component } from "./components.js"
import { type Box, getBounds, getCenterX, getCenterY, getHeight, getWidth } from "./image.js"
import type { Layout, Side } from "./layout.js"
import { findMaximum } from "./statistics.js"

// Distances are in grid cells.
const CELLS_PER_LETTER = 3
/** The widest strip that fits wins, which keeps it out of the gaps between the words of a heading. */
const GUTTER_WIDTHS = [3, 4, 6]
/** A gutter has text on both sides within this distance. */
const FLANK_WIDTH = 8 * CELLS_PER_LETTER
/** More than a list number or a page number occupies. */
const MIN_FLANK_INK = 3 * CELLS_PER_LETTER
/** About six lines. Gaps between words do not align over so many. */
const MIN_FLANKED_ROW_COUNT = 14 * CELLS_PER_LETTER
/** Columns per row. Perspective tilts a gutter even when the lines are level. */
const GUTTER_SLOPES = [0, -0.02, 0.02, -0.04, 0.04, -0.06, 0.06, -0.09, 0.09]

/** A strip of paper from row `top` to row `bottom`, whose left edge is `column + slope * row`. */
interface Gutter {
  column: number
  slope: number
  width: number
  top: number
  bottom: number
  flankedRowCount: number
}

/** Splits recursively at gutters. A heading or a footnote that spans both columns stays whole. */
export function splitColumns(components: Component[], letterHeight: number): Layout<Component[]> {
  // Low letters close the gaps between words; dust must not close a gutter.
  const letters = components.filter(
    component => Math.max(getWidth(component), getHeight(component)) > letterHeight / 3
  )
  if (letters.length === 0) return { kind: "block", block: components }
  const bounds = getBounds(letters)
  const cellSize = letterHeight / CELLS_PER_LETTER
  const grid = createOccupancyGrid(letters, bounds, cellSize)
  const gutter = findMaximum(findGutters(grid), strip => strip.flankedRowCount * strip.width)
  if (!gutter) return { kind: "block", block: components }

  const top = gutter.top === 0 ? -Infinity : findEmptiestRow(grid, gutter.top, 1)
  const bottom =
    gutter.bottom === grid.length ? Infinity : findEmptiestRow(grid, gutter.bottom - 1, -1)
  const getSide = (component: Component): Side => {
    const row = (getCenterY(component) - bounds.top) / cellSize
    const column = (getCenterX(component) - bounds.left) / cellSize
    if (row < top + 0.5) return "above"
    if (row > bottom + 0.5) return "below"
    return column < gutter.column + gutter.slope * row + gutter.width / 2 ? "left" : "right"
  }
  const splitSide = (side: Side): Layout<Component[]> =>
    splitColumns(
      components.filter(component => getSide(component) === side),
      letterHeight
    )
  return {
    kind: "columns",
    above: splitSide("above"),
    left: splitSide("left"),
    right: splitSide("right"),
    below: splitSide("below"),
  }
}

function createOccupancyGrid(boxes: Box[], bounds: Box, cellSize: number): Uint8Array[] {
  const grid = Array.from(
    { length: Math.ceil(getHeight(bounds) / cellSize) },
    () => new Uint8Array(Math.ceil(getWidth(bounds) / cellSize))
  )
  for (const box of boxes) {
    const [left, right] = [box.left, box.right].map(x => Math.round((x - bounds.left) / cellSize))
    const [top, bottom] = [box.top, box.bottom].map(y => Math.round((y - bounds.top) / cellSize))
    for (const row of grid.slice(top, bottom)) row.fill(1, left, right)
  }
  return grid
}

function* findGutters(grid: Uint8Array[]): Generator<Gutter> {
  const flanks = markFlankedCells(grid)
  const shapes = GUTTER_SLOPES.flatMap(slope => GUTTER_WIDTHS.map(width => ({ slope, width })))
  for (const { slope, width } of shapes) {
    for (let column = 0; column < grid[0].length; column++) {
      let top = 0
      let flankedRowCount = 0
      for (let row = 0; row <= grid.length; row++) {
        const left = Math.round(column + slope * row)
        if (row < grid.length && countInk(grid[row], left, width) === 0) {
          if (flanks[row][left + Math.floor(width / 2)]) flankedRowCount++
          continue
        }
        if (flankedRowCount >= MIN_FLANKED_ROW_COUNT) {
          yield { column, slope, width, top, bottom: row, flankedRowCount }
        }
        top = row + 1
        flankedRowCount = 0
      }
    }
  }
}

/** Each row is merged with its neighbours first, since the lines of two columns rarely align. */
function markFlankedCells(grid: Uint8Array[]): boolean[][] {
  return grid.map((row, index) => {
    const neighbours = grid.slice(Math.max(0, index - 2), index + 3)
    const merged = row.map((_, column) => Number(neighbours.some(cells => cells[column])))
    return Array.from(merged, (_, column) => isFlanked(merged, column))
  })
}

function isFlanked(row: Uint8Array, column: number): boolean {
  return (
    countInk(row, column - FLANK_WIDTH, FLANK_WIDTH) >= MIN_FLANK_INK &&
    countInk(row, column, FLANK_WIDTH) >= MIN_FLANK_INK
  )
}

function countInk(row: Uint8Array, start: number, length: number): number {
  let count = 0
  const end = Math.min(start + length, row.length)
  for (let column = Math.max(0, start); column < end; column++) count += row[column]
  return count
}

/** A gutter ends at one letter of a spanning line; the cut must clear that whole line. */
function findEmptiestRow(grid: Uint8Array[], start: number, step: 1 | -1): number {
  const rows = Array.from(
    { length: 1.5 * CELLS_PER_LETTER + 1 },
    (_, index) => start + index * step
  )
  return findMaximum(rows, row => -countInk(grid[row], 0, grid[row].length)) ?? start
}
