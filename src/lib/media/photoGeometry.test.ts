import fc from "fast-check"

import {
  exceedsPixelLimit,
  getCropRectangle,
  getStoredSize,
  moveCropEdge,
  UNCROPPED,
} from "@/lib/media/photoGeometry"

test.each([
  [3024, 4032, 1536, 2048],
  [4032, 3024, 2048, 1536],
  [800, 600, 800, 600],
  [2049, 100, 2048, 100],
  [30_000, 2, 2048, 1],
])("a %d×%d photo is stored at %d×%d", (width, height, storedWidth, storedHeight) => {
  expect(getStoredSize({ width, height })).toEqual({ width: storedWidth, height: storedHeight })
})

test("the pixel limit is 50 megapixels", () => {
  expect(exceedsPixelLimit({ width: 10_000, height: 5000 })).toBe(false)
  expect(exceedsPixelLimit({ width: 10_000, height: 5001 })).toBe(true)
})

test("an edge moves independently of the others", () => {
  const edges = moveCropEdge(UNCROPPED, "top", 0.75)
  expect(getCropRectangle(edges, { width: 400, height: 400 })).toEqual({
    originX: 0,
    originY: 300,
    width: 400,
    height: 100,
  })
})

test("any sequence of moves leaves a non-empty rectangle inside the photo", () => {
  const length = fc.integer({ min: 1, max: 2048 })
  const move = fc.record({
    edge: fc.constantFrom(...(["left", "top", "right", "bottom"] as const)),
    delta: fc.double({ min: -2, max: 2, noNaN: true }),
  })
  const property = fc.property(length, length, fc.array(move), (width, height, moves) => {
    const edges = moves.reduce(
      (last, { edge, delta }) => moveCropEdge(last, edge, delta),
      UNCROPPED
    )
    const rectangle = getCropRectangle(edges, { width, height })
    expect(Math.min(rectangle.originX, rectangle.originY)).toBeGreaterThanOrEqual(0)
    expect(Math.min(rectangle.width, rectangle.height)).toBeGreaterThan(0)
    expect(rectangle.originX + rectangle.width).toBeLessThanOrEqual(width)
    expect(rectangle.originY + rectangle.height).toBeLessThanOrEqual(height)
  })
  fc.assert(property, { seed: 1, numRuns: 2000 })
})
