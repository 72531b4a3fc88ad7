import type { Account } from "@/lib/account/account"
import { countNotesByInitial, listNotesByInitial } from "@/lib/browse/titleGroups"
import { countNotes, listNotes } from "@/lib/notes/queries"
import type { Note, NoteFilter, Page } from "@/lib/notes/types"
import type { ScienceResolver } from "@/lib/sciences/selection"
import type { Classification } from "@/lib/suggestions/recentClassifications"

/** The notes that share one classification. A `null` value selects those that lack it. */
export type NoteGroup =
  | { kind: "source"; value: string | null }
  | { kind: "specialty"; value: string | null }
  | { kind: "science"; value: string }
  | { kind: "speaker"; value: string }
  | { kind: "chapter"; value: string; sourceId: string | null }
  | { kind: "initial"; value: string }
  | { kind: "untitled" }

function createFilter(group: Exclude<NoteGroup, { kind: "initial" }>): NoteFilter {
  switch (group.kind) {
    case "source":
      return { sourceId: group.value }
    case "specialty":
      return { specialtyId: group.value }
    case "science":
      return { scienceId: group.value }
    case "speaker":
      return { speaker: group.value }
    case "chapter":
      return { chapter: group.value, sourceId: group.sourceId }
    case "untitled":
      return { title: null }
  }
}

/** An initial's notes in alphabetical order; those of any other group newest first. */
export function listGroupNotes(
  account: Account,
  group: NoteGroup,
  cursor: string | null = null
): Promise<Page<Note>> {
  if (group.kind === "initial") return listNotesByInitial(account, group.value, cursor)
  return listNotes(account, { filter: createFilter(group), cursor })
}

export function countGroupNotes(account: Account, group: NoteGroup): Promise<number> {
  if (group.kind === "initial") return countNotesByInitial(account, group.value)
  return countNotes(account, createFilter(group))
}

/** The values that put a note in `group`, or `null` for a group that no classification defines. */
export function getGroupClassification(
  group: NoteGroup,
  getScience: ScienceResolver
): Partial<Classification> | null {
  switch (group.kind) {
    case "source":
      return group.value === null ? null : { sourceId: group.value }
    case "specialty":
      return group.value === null ? null : { specialtyIds: [group.value] }
    case "science": {
      const science = getScience(group.value)
      return science ? { specialtyIds: [science.specialtyId], scienceIds: [science.id] } : null
    }
    case "speaker":
      return { speaker: group.value }
    case "chapter":
      return { chapter: group.value, sourceId: group.sourceId }
    case "initial":
    case "untitled":
      return null
  }
}
