import type { Note } from "@/lib/notes/types"
import { getTextDirection, type TextDirection } from "@/lib/text/direction"
import { normalizeText } from "@/lib/text/normalize"

/** A citation follows the language of what it cites, and not that of the interface. */
const CITATION_STYLES = {
  rtl: { separator: "، ", page: "ص", pageRange: "ص" },
  ltr: { separator: ", ", page: "p.", pageRange: "pp." },
}

/** Labels a bare page number or range. Any other `reference` is returned as it was typed. */
export function formatPageReference(reference: string, direction: TextDirection): string {
  const match = /^\d+( ?[-–] ?\d+)?$/.exec(normalizeText(reference))
  if (!match) return reference
  const style = CITATION_STYLES[direction]
  return `${match[1] ? style.pageRange : style.page} ${reference}`
}

/**
 * The note's text, followed by its source, its author (else its speaker) and its page.
 * `null` when the note has no text, or neither a source nor a speaker.
 */
export function createCitation(
  note: Pick<Note, "title" | "body" | "source" | "speaker" | "pageReference">
): string | null {
  const text = note.body.trim() || note.title
  const names = [note.source?.name, note.source?.author ?? note.speaker].filter(Boolean)
  if (!text || names.length === 0) return null
  const direction = getTextDirection(names.join(" ")) ?? "rtl"
  const page = note.pageReference && formatPageReference(note.pageReference, direction)
  return `${text}\n\n— ${[...names, page].filter(Boolean).join(CITATION_STYLES[direction].separator)}`
}
