export const MAX_WAVEFORM_LENGTH = 100

const MAX_LEVEL = 100
/** A quiet room. Anything below it is level 0. */
const NOISE_FLOOR_DECIBELS = -60

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1)
}

/** Maps dBFS to an integer level from 0 to 100. */
export function convertDecibelsToLevel(decibels: number): number {
  const fraction = 1 - decibels / NOISE_FLOOR_DECIBELS
  return Math.round(MAX_LEVEL * Math.min(Math.max(fraction, 0), 1))
}

/**
 * Averages or repeats `levels` to exactly `length` values. A range with no samples takes the overall
 * mean: Android runs no JavaScript timers while the screen is locked.
 */
export function resampleLevels(levels: (number | undefined)[], length: number): number[] {
  const overallMean = getMean(levels.filter(level => level !== undefined))
  return Array.from({ length }, (_, index) => {
    const start = Math.floor((index * levels.length) / length)
    const end = Math.max(Math.floor(((index + 1) * levels.length) / length), start + 1)
    const samples = levels.slice(start, end).filter(level => level !== undefined)
    return Math.round(samples.length > 0 ? getMean(samples) : overallMean)
  })
}

/** Bar heights from 0 to 1, stretched to the full range, since a lesson's averages lie close together. */
export function getBarHeights(waveform: number[], barCount: number): number[] {
  const levels = resampleLevels(waveform, barCount)
  const minimum = Math.min(...levels)
  const range = Math.max(...levels) - minimum
  return levels.map(level => (range > 0 ? (level - minimum) / range : level / MAX_LEVEL))
}
