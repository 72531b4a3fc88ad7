import type { Note } from "@/lib/notes/types"
import { getTextDirection } from "@/lib/text/direction"
import { truncateText } from "@/lib/text/truncate"

export const MAX_CARD_LENGTH = 600

export interface CardText {
  body: string
  isTruncated: boolean
  /** The speaker, the source and the page; empty when the note has none of them. */
  sourceLine: string
}

export function getCardText(
  note: Pick<Note, "body" | "speaker" | "source" | "pageReference">
): CardText {
  const fullBody = note.body.trim().replace(/(\r?\n\s*){3,}/g, "\n\n")
  const body = truncateText(fullBody, MAX_CARD_LENGTH)
  const parts = [note.speaker, note.source?.name, note.pageReference].filter(Boolean)
  const separator = getTextDirection(parts.join(" ")) === "rtl" ? "، " : ", "
  return { body, isTruncated: body !== fullBody, sourceLine: parts.join(separator) }
}
