import type { ReactNode } from "react"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { MissingNote } from "@/components/notes/MissingNote"
import { NoteActions } from "@/components/notes/NoteActions"
import { NoteArticle } from "@/components/notes/NoteArticle"
import { StackHeader } from "@/components/ui/Header"
import { QueryView } from "@/components/ui/QueryView"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { getNote } from "@/lib/notes/queries"
import type { RootScreenProps } from "@/navigation/routes"

export function NoteScreen({ route }: RootScreenProps<"Note">): ReactNode {
  const { noteId } = route.params
  const query = useAccountQuery(["note", noteId], account => getNote(account, noteId))
  return (
    <Screen background="card">
      <StackHeader>{query.data && <NoteActions note={query.data} />}</StackHeader>
      <QueryView query={query}>
        {note =>
          note ? (
            <ScrollContent key={note.id}>
              <NoteArticle note={note} />
            </ScrollContent>
          ) : (
            <MissingNote />
          )
        }
      </QueryView>
    </Screen>
  )
}
