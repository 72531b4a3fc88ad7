import type { Account } from "@/lib/account/account"
import { countNotes } from "@/lib/notes/queries"
import { listCustomSciences } from "@/lib/sciences/sciences"
import { listFilterValues } from "@/lib/search/filterValues"
import { getBuiltInScience, getSpecialty } from "@/lib/taxonomy/builtIn"
import type { Science, Specialty } from "@/lib/taxonomy/types"

export interface SpecialtyGroup {
  /** `null` for the unclassified notes. */
  specialty: Specialty | null
  /** A note counts once here, and once under each of its sciences. */
  noteCount: number
  sciences: { science: Science; noteCount: number }[]
}

/**
 * The specialties and sciences that have notes, most used first, and then the unclassified notes.
 * The built-in specialties bound its length, so it is one page.
 */
export async function listSpecialtyGroups(account: Account): Promise<SpecialtyGroup[]> {
  const [specialtyCounts, scienceCounts, customSciences, unclassifiedCount] = await Promise.all([
    listFilterValues(account, "specialtyId"),
    listFilterValues(account, "scienceId"),
    listCustomSciences(account),
    countNotes(account, { specialtyId: null }),
  ])
  const usedSciences = scienceCounts.flatMap(({ value: id, noteCount }) => {
    const science = getBuiltInScience(id) ?? customSciences.find(custom => custom.id === id)
    return science ? [{ science, noteCount }] : []
  })
  const groups = specialtyCounts.flatMap(({ value: id, noteCount }): SpecialtyGroup[] => {
    const specialty = getSpecialty(id)
    const sciences = usedSciences.filter(({ science }) => science.specialtyId === id)
    return specialty ? [{ specialty, noteCount, sciences }] : []
  })
  if (unclassifiedCount > 0) {
    groups.push({ specialty: null, noteCount: unclassifiedCount, sciences: [] })
  }
  return groups
}
