import { convertDecibelsToLevel, getBarHeights, resampleLevels } from "@/lib/media/waveform"

test.each([
  [-160, 0],
  [-60, 0],
  [-30, 50],
  [0, 100],
  [3, 100],
])("%d dBFS is level %d", (decibels, level) => {
  expect(convertDecibelsToLevel(decibels)).toBe(level)
})

test("averages levels into fewer values", () => {
  expect(resampleLevels([0, 10, 80, 100], 2)).toEqual([5, 90])
})

test("repeats levels into more values", () => {
  expect(resampleLevels([10, 90], 4)).toEqual([10, 10, 90, 90])
})

test("fills a range without samples with the mean", () => {
  expect(resampleLevels([20, undefined, 60], 3)).toEqual([20, 40, 60])
})

test("stretches close levels to the full bar height", () => {
  expect(getBarHeights([50, 55, 60], 3)).toEqual([0, 0.5, 1])
})

test("draws a missing waveform flat", () => {
  expect(getBarHeights([], 2)).toEqual([0, 0])
})
