import type { ReactNode } from "react"

import { NoteMedia } from "@/components/media/NoteMedia"
import { Text } from "@/components/ui/Text"
import { UserText } from "@/components/ui/UserText"
import { useFormat } from "@/i18n/useFormat"
import type { Note } from "@/lib/notes/types"

import { NoteBody } from "./NoteBody"

/** The reading part of the Note view. */
export function NoteArticle({ note }: { note: Note }): ReactNode {
  const { formatDate } = useFormat()
  return (
    <>
      {note.title && (
        <UserText selectable role="heading" variant="screenTitle">
          {note.title}
        </UserText>
      )}
      <Text variant="caption" color="muted">
        {formatDate(note.createdAt, "dateTime")}
      </Text>
      <NoteMedia note={note} />
      <NoteBody body={note.body} />
    </>
  )
}
