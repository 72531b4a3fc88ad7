import type { Source } from "@/lib/sources/types"
import { createMatcher } from "@/lib/suggestions/matching"
import { normalizeText } from "@/lib/text/normalize"

/** The `sources` whose name and author contain every word of `query`. */
export function filterSources<Item extends Source>(sources: Item[], query: string): Item[] {
  const isMatch = createMatcher(query)
  return sources.filter(({ name, author }) => isMatch(normalizeText(`${name} ${author ?? ""}`)))
}

export function hasSourceNamed(sources: Source[], name: string): boolean {
  const normalizedName = normalizeText(name)
  return sources.some(source => normalizeText(source.name) === normalizedName)
}

/** The sources of `recentIds` in that order, then the other `sources` in theirs. */
export function orderRecentFirst<Item extends Source>(
  sources: Item[],
  recentIds: string[]
): Item[] {
  return [
    ...recentIds.flatMap(id => sources.find(source => source.id === id) ?? []),
    ...sources.filter(source => !recentIds.includes(source.id)),
  ]
}
