import type { TFunction } from "i18next"

import type { NoteContent } from "@/lib/notes/types"
import { ELLIPSIS, truncateText } from "@/lib/text/truncate"

const DERIVED_TITLE_LENGTH = 40
/** More than two lines of a card hold, so a long body is never laid out in full. */
const EXCERPT_LENGTH = 240

export function getExcerpt(body: string): string {
  return truncateText(body.trim(), EXCERPT_LENGTH).replace(/\s+/g, " ")
}

/** The title, else the start of the body, else the name of the note's type. */
export function getNoteTitle(
  note: Pick<NoteContent, "title" | "body" | "type">,
  t: TFunction
): string {
  return (
    note.title ||
    truncateText(getExcerpt(note.body), DERIVED_TITLE_LENGTH) ||
    t(`notes.untitled.${note.type}`)
  )
}

/** The part of the body that `getNoteTitle` does not show. A truncated word is repeated in full. */
export function getBodyAfterTitle({ title, body }: Pick<NoteContent, "title" | "body">): string {
  if (title) return body
  const paragraph = body.trim().replace(/\s+/g, " ")
  const derivedTitle = truncateText(paragraph, DERIVED_TITLE_LENGTH)
  if (derivedTitle === paragraph) return ""
  const titleEndIndex = derivedTitle.length - ELLIPSIS.length
  return paragraph.slice(paragraph.lastIndexOf(" ", titleEndIndex) + 1)
}

/** Whether `getNoteTitle` returns the name of the note's type, which identifies no note. */
export function hasDefaultTitle({ title, body }: Pick<NoteContent, "title" | "body">): boolean {
  return !title && body.trim() === ""
}
