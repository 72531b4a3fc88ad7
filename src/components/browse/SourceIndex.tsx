import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { usePagedQuery } from "@/components/app/useAccountQuery"
import { NewNoteAction } from "@/components/notes/NewNoteAction"
import { CardList } from "@/components/ui/CardList"
import { QueryView } from "@/components/ui/QueryView"
import { type IndexEntry, listSourceIndex } from "@/lib/browse/sourceIndex"

import { EmptyGroup } from "./EmptyGroup"
import { GroupHeader } from "./GroupHeader"
import { IndexCard } from "./IndexCard"

/** A source's notes by chapter and page. */
export function SourceIndex({ sourceId }: { sourceId: string }): ReactNode {
  const { t } = useTranslation()
  const entries = usePagedQuery(["sourceIndex", sourceId], (account, cursor) =>
    listSourceIndex(account, sourceId, cursor)
  )
  // Notes without a chapter are last, so the first entry shows whether the source has chapters.
  const hasChapters = Boolean(entries.data?.[0]?.chapter)
  const getChapterTitle = (entry: IndexEntry): string => entry.chapter ?? t("browse.noChapter")
  return (
    <QueryView query={entries}>
      {items =>
        items.length > 0 ? (
          <>
            <CardList
              items={items}
              pages={entries}
              header={<GroupHeader group={{ kind: "source", value: sourceId }} />}
              getKey={entry => entry.note.id}
              getSectionTitle={hasChapters ? getChapterTitle : undefined}
              renderItem={entry => <IndexCard note={entry.note} />}
            />
            <NewNoteAction classification={{ sourceId }} />
          </>
        ) : (
          <EmptyGroup />
        )
      }
    </QueryView>
  )
}
