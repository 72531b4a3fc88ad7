import { createMatcher } from "@/lib/suggestions/matching"
import { BUILT_IN_SCIENCES, SPECIALTIES } from "@/lib/taxonomy/builtIn"
import type { Science, Specialty } from "@/lib/taxonomy/types"
import { normalizeText } from "@/lib/text/normalize"

export interface ScienceGroup {
  specialty: Specialty
  /** Whether the specialty's own name matches, in which case it keeps all of its sciences. */
  isSpecialtyMatch: boolean
  /** Built-in sciences first, then the account's own. */
  sciences: Science[]
}

function normalizeNames({ nameAr, nameEn }: Science | Specialty): string[] {
  return [normalizeText(nameAr), normalizeText(nameEn)]
}

/** The specialties and sciences that match `query` in either language. A blank one matches all. */
export function findScienceGroups(customSciences: Science[], query: string): ScienceGroup[] {
  const isMatch = createMatcher(query)
  const allSciences = [...BUILT_IN_SCIENCES, ...customSciences]
  return SPECIALTIES.map(specialty => {
    const isSpecialtyMatch = normalizeNames(specialty).some(isMatch)
    const sciences = allSciences
      .filter(science => science.specialtyId === specialty.id)
      .filter(science => isSpecialtyMatch || normalizeNames(science).some(isMatch))
    return { specialty, isSpecialtyMatch, sciences }
  }).filter(group => group.sciences.length > 0)
}

/** Whether a science of `groups` is named `name` in either language, after normalisation. */
export function hasScienceNamed(groups: ScienceGroup[], name: string): boolean {
  const normalizedName = normalizeText(name)
  return groups.some(group =>
    group.sciences.some(science => normalizeNames(science).includes(normalizedName))
  )
}
