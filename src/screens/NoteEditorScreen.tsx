import { useQuery } from "@tanstack/react-query"
import type { ReactNode } from "react"

import { useAccount } from "@/components/app/accountContext"
import { NoteEditor } from "@/components/editor/NoteEditor"
import { MissingNote } from "@/components/notes/MissingNote"
import { ErrorState } from "@/components/ui/ErrorState"
import { StackHeader } from "@/components/ui/Header"
import { Screen } from "@/components/ui/Screen"
import { NoteNotFoundError, openDraft } from "@/lib/notes/drafts"
import type { RootScreenProps } from "@/navigation/routes"

export function NoteEditorScreen({ route }: RootScreenProps<"NoteEditor">): ReactNode {
  const account = useAccount()
  // Not a database query: a pull must not replace the content that the editor opened.
  const {
    data: draft,
    error,
    refetch,
  } = useQuery({
    queryKey: ["draft", route.key],
    queryFn: () => openDraft(account, route.params.noteId ?? null, route.params.classification),
    gcTime: 0,
  })

  if (draft) {
    return (
      <Screen background="card">
        <NoteEditor draft={draft} capture={route.params.capture} />
      </Screen>
    )
  }
  return (
    <Screen background="card">
      <StackHeader leading="close" />
      {error &&
        (error instanceof NoteNotFoundError ? <MissingNote /> : <ErrorState onRetry={refetch} />)}
    </Screen>
  )
}
