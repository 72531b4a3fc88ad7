import type { NoteFilter, NoteType } from "@/lib/notes/types"
import { type DateRange, getDateBounds } from "@/lib/search/dateRange"
import type { FilterField } from "@/lib/search/filterValues"

/** What the user has chosen in the filter bar. */
export type SearchFilters = { [Field in FilterField]?: string } & { dateRange?: DateRange }

export function hasFilters(filters: SearchFilters): boolean {
  return Object.values(filters).some(value => value !== undefined)
}

export function toNoteFilter({ dateRange, type, ...ids }: SearchFilters, now: Date): NoteFilter {
  return {
    ...ids,
    type: type as NoteType | undefined,
    ...(dateRange && getDateBounds(dateRange, now)),
  }
}
