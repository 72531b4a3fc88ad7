import type { ReactNode } from "react"

import { usePagedQuery } from "@/components/app/useAccountQuery"
import { NewNoteAction } from "@/components/notes/NewNoteAction"
import { NoteList } from "@/components/notes/NoteList"
import { useTaxonomy } from "@/components/sciences/useTaxonomy"
import { QueryView } from "@/components/ui/QueryView"
import { getGroupClassification, listGroupNotes, type NoteGroup } from "@/lib/browse/noteGroup"

import { EmptyGroup } from "./EmptyGroup"
import { GroupHeader } from "./GroupHeader"

export function GroupNotes({ group }: { group: NoteGroup }): ReactNode {
  const notes = usePagedQuery(["groupNotes", group], (account, cursor) =>
    listGroupNotes(account, group, cursor)
  )
  const { getScience } = useTaxonomy()
  const classification = getGroupClassification(group, getScience)
  // An alphabetical list has no date sections.
  const sectionProps = group.kind === "initial" && { getSectionTitle: undefined }
  return (
    <QueryView query={notes}>
      {items =>
        items.length > 0 ? (
          <>
            <NoteList
              items={items}
              pages={notes}
              header={<GroupHeader group={group} />}
              {...sectionProps}
            />
            {classification && <NewNoteAction classification={classification} />}
          </>
        ) : (
          <EmptyGroup />
        )
      }
    </QueryView>
  )
}
