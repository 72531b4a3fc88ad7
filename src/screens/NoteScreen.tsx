import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { InfoPanel } from "@/components/noteInfo/InfoPanel"
import { MissingNote } from "@/components/notes/MissingNote"
import { NoteActions } from "@/components/notes/NoteActions"
import { NoteArticle } from "@/components/notes/NoteArticle"
import { getNoteTitle } from "@/components/notes/noteTitle"
import { StackHeader } from "@/components/ui/Header"
import { QueryView } from "@/components/ui/QueryView"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import type { Account } from "@/lib/account/account"
import { getNote } from "@/lib/notes/queries"
import type { Note } from "@/lib/notes/types"
import { listSeriesPositions, type SeriesPosition } from "@/lib/series/queries"
import type { RootScreenProps } from "@/navigation/routes"

async function readNoteView(
  account: Account,
  noteId: string,
  seriesId: string | undefined
): Promise<{ note: Note; positions: SeriesPosition[] } | null> {
  const note = await getNote(account, noteId)
  if (!note) return null
  const positions = await listSeriesPositions(account, noteId)
  const getRank = (position: SeriesPosition): number => (position.seriesId === seriesId ? 0 : 1)
  return { note, positions: positions.sort((first, second) => getRank(first) - getRank(second)) }
}

export function NoteScreen({ route, navigation }: RootScreenProps<"Note">): ReactNode {
  const { noteId, seriesId } = route.params
  const { t } = useTranslation()
  // The panel stays in place while the previous or the next note of a series is read.
  const query = useAccountQuery(
    ["noteView", noteId, seriesId],
    account => readNoteView(account, noteId, seriesId),
    { keepsPreviousData: true }
  )
  const view = query.data
  // Focus stays on the previous or next button, so the note that it shows is announced.
  useAnnouncement(view && seriesId ? getNoteTitle(view.note, t) : null)

  if (!view) {
    return (
      <Screen background="card">
        <StackHeader />
        <QueryView query={query}>{() => <MissingNote />}</QueryView>
      </Screen>
    )
  }
  return (
    <Screen background="card">
      <InfoPanel
        {...view}
        onShowNote={(shownId, shownSeriesId) =>
          navigation.setParams({ noteId: shownId, seriesId: shownSeriesId })
        }
      >
        <StackHeader>
          <NoteActions note={view.note} />
        </StackHeader>
        <ScrollContent key={view.note.id} tabIndex={0}>
          <NoteArticle note={view.note} />
        </ScrollContent>
      </InfoPanel>
    </Screen>
  )
}
