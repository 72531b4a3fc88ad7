import { useAccountQuery } from "@/components/app/useAccountQuery"
import { useLanguage } from "@/i18n/language"
import type { NoteContent } from "@/lib/notes/types"
import { listCustomSciences } from "@/lib/sciences/sciences"
import { getBuiltInScience, getSpecialty } from "@/lib/taxonomy/builtIn"
import type { Science, Specialty } from "@/lib/taxonomy/types"
import type { Hue } from "@/theme/colors"

/** A science of a note, or a specialty that was chosen without any of its sciences. */
export interface Subject {
  id: string
  kind: "science" | "specialty"
  name: string
  hue: Hue | undefined
}

export interface Taxonomy {
  customSciences: Science[]
  getName(item: Science | Specialty): string
  getScience(id: string): Science | undefined
  listSubjects(note: Pick<NoteContent, "scienceIds" | "specialtyIds">): Subject[]
}

/** The built-in and the account's own sciences, named in the interface language. */
export function useTaxonomy(): Taxonomy {
  const language = useLanguage()
  const customSciences = useAccountQuery(["customSciences"], listCustomSciences).data ?? []

  function getName(item: Science | Specialty): string {
    return language === "ar" ? item.nameAr : item.nameEn
  }

  function getScience(id: string): Science | undefined {
    return getBuiltInScience(id) ?? customSciences.find(science => science.id === id)
  }

  function listSubjects(note: Pick<NoteContent, "scienceIds" | "specialtyIds">): Subject[] {
    const sciences = note.scienceIds.flatMap(id => getScience(id) ?? [])
    const specialties = note.specialtyIds
      .filter(id => !sciences.some(science => science.specialtyId === id))
      .flatMap(id => getSpecialty(id) ?? [])
    return [
      ...sciences.map((science): Subject => {
        const hue = getSpecialty(science.specialtyId)?.hue
        return { id: science.id, kind: "science", name: getName(science), hue }
      }),
      ...specialties.map((specialty): Subject => {
        return { id: specialty.id, kind: "specialty", name: getName(specialty), hue: specialty.hue }
      }),
    ]
  }

  return { customSciences, getName, getScience, listSubjects }
}
