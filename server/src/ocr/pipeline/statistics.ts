export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0)
}

/** `fraction` is 0 for the minimum and 1 for the maximum. `values` must not be empty. */
export function getQuantile(values: number[], fraction: number): number {
  return values.toSorted((a, b) => a - b)[Math.round((values.length - 1) * fraction)]
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5)
}

/** Returns the first item with the highest score, or `undefined` if `items` is empty. */
export function findMaximum<T>(items: Iterable<T>, getScore: (item: T) => number): T | undefined {
  let best: T | undefined
  let bestScore = -Infinity
  for (const item of items) {
    const score = getScore(item)
    if (score > bestScore) {
      best = item
      bestScore = score
    }
  }
  return best
}
