import type { ReactNode } from "react"

import { NoteMedia } from "@/components/media/NoteMedia"
import { UserText } from "@/components/ui/UserText"
import type { Note } from "@/lib/notes/types"

import { NoteBody } from "./NoteBody"
import { NoteSyncBanner } from "./NoteSyncBanner"
import { NoteTags } from "./NoteTags"

/** The reading part of the Note view. */
export function NoteArticle({ note }: { note: Note }): ReactNode {
  return (
    <>
      <NoteSyncBanner note={note} />
      {note.title && (
        <UserText selectable role="heading" variant="screenTitle">
          {note.title}
        </UserText>
      )}
      <NoteTags note={note} />
      <NoteMedia note={note} />
      <NoteBody body={note.body} />
    </>
  )
}
