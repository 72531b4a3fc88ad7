import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useAccount } from "@/components/app/accountContext"
import { CardList, type CardListProps } from "@/components/ui/CardList"
import { useFormat } from "@/i18n/useFormat"
import { getPeriod } from "@/lib/notes/periods"
import type { Note } from "@/lib/notes/types"

import { NoteCard } from "./NoteCard"

type NoteListProps = Omit<CardListProps<Note>, "getKey" | "renderItem">

/** Note cards, grouped by date unless `getSectionTitle` is given. */
export function NoteList(props: NoteListProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const { services } = useAccount()

  function getPeriodTitle(note: Note): string {
    const period = getPeriod(note.createdAt, services.now())
    const isRecent = period === "today" || period === "yesterday" || period === "week"
    return isRecent ? t(`notes.periods.${period}`) : formatDate(period, "month")
  }

  return (
    <CardList
      getKey={note => note.id}
      renderItem={note => <NoteCard note={note} />}
      getSectionTitle={getPeriodTitle}
      {...props}
    />
  )
}
