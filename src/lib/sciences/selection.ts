import type { NoteContent } from "@/lib/notes/types"
import type { Science } from "@/lib/taxonomy/types"

export type ScienceSelection = Pick<NoteContent, "specialtyIds" | "scienceIds">

/** `undefined` for a science that this device does not know. */
export type ScienceResolver = (id: string) => Science | undefined

function excludeId(ids: string[], excludedId: string): string[] {
  return ids.filter(id => id !== excludedId)
}

function includeId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids : [...ids, id]
}

/** The ids of the selected sciences that belong to `specialtyId`. */
export function listSelectedScienceIds(
  selection: ScienceSelection,
  specialtyId: string,
  getScience: ScienceResolver
): string[] {
  return selection.scienceIds.filter(id => getScience(id)?.specialtyId === specialtyId)
}

/** Adds `science` and its specialty. */
export function selectScience(selection: ScienceSelection, science: Science): ScienceSelection {
  return {
    specialtyIds: includeId(selection.specialtyIds, science.specialtyId),
    scienceIds: includeId(selection.scienceIds, science.id),
  }
}

/** Removes `science`, and its specialty when no other selected science belongs to it. */
export function deselectScience(
  selection: ScienceSelection,
  science: Science,
  getScience: ScienceResolver
): ScienceSelection {
  if (!selection.scienceIds.includes(science.id)) return selection
  const siblingIds = listSelectedScienceIds(selection, science.specialtyId, getScience)
  return {
    specialtyIds: siblingIds.some(id => id !== science.id)
      ? selection.specialtyIds
      : excludeId(selection.specialtyIds, science.specialtyId),
    scienceIds: excludeId(selection.scienceIds, science.id),
  }
}

/** Selects the specialty in place of its sciences, or removes it when it is already alone. */
export function toggleSpecialtyAlone(
  selection: ScienceSelection,
  specialtyId: string,
  getScience: ScienceResolver
): ScienceSelection {
  const replacedIds = listSelectedScienceIds(selection, specialtyId, getScience)
  const isAlone = selection.specialtyIds.includes(specialtyId) && replacedIds.length === 0
  return {
    specialtyIds: (isAlone ? excludeId : includeId)(selection.specialtyIds, specialtyId),
    scienceIds: selection.scienceIds.filter(id => !replacedIds.includes(id)),
  }
}
