import { HUMANITIES } from "@/lib/taxonomy/humanities"
import { ISLAMIC_AND_ARABIC_STUDIES } from "@/lib/taxonomy/islamicAndArabicStudies"
import { SCIENCE_AND_TECHNOLOGY } from "@/lib/taxonomy/scienceAndTechnology"
import type { Science, Specialty } from "@/lib/taxonomy/types"

// Notes store these ids on every device and on the server: rename freely, but never change an id.
const DEFINITIONS = [...ISLAMIC_AND_ARABIC_STUDIES, ...HUMANITIES, ...SCIENCE_AND_TECHNOLOGY]

/** In display order. */
export const SPECIALTIES: Specialty[] = DEFINITIONS.map(({ sciences, ...specialty }) => specialty)

/** In display order. */
export const BUILT_IN_SCIENCES: Science[] = DEFINITIONS.flatMap(specialty =>
  specialty.sciences.map(([slug, nameAr, nameEn]) => ({
    id: `${specialty.id}.${slug}`,
    specialtyId: specialty.id,
    nameAr,
    nameEn,
    builtIn: true,
  }))
)

const specialtiesById = new Map(SPECIALTIES.map(specialty => [specialty.id, specialty]))
const sciencesById = new Map(BUILT_IN_SCIENCES.map(science => [science.id, science]))

/** `undefined` for an id that a newer version of the app introduced. */
export function getSpecialty(id: string): Specialty | undefined {
  return specialtiesById.get(id)
}

export function getBuiltInScience(id: string): Science | undefined {
  return sciencesById.get(id)
}
