import type { ReactNode } from "react"

import { usePagedQuery } from "@/components/app/useAccountQuery"
import { NoteList } from "@/components/notes/NoteList"
import { QueryView } from "@/components/ui/QueryView"
import { listGroupNotes, type NoteGroup } from "@/lib/browse/noteGroup"

import { EmptyGroup } from "./EmptyGroup"
import { GroupHeader } from "./GroupHeader"

export function GroupNotes({ group }: { group: NoteGroup }): ReactNode {
  const notes = usePagedQuery(["groupNotes", group], (account, cursor) =>
    listGroupNotes(account, group, cursor)
  )
  // An alphabetical list has no date sections.
  const sectionProps = group.kind === "initial" && { getSectionTitle: undefined }
  return (
    <QueryView query={notes}>
      {items =>
        items.length > 0 ? (
          <NoteList
            items={items}
            pages={notes}
            header={<GroupHeader group={group} />}
            {...sectionProps}
          />
        ) : (
          <EmptyGroup />
        )
      }
    </QueryView>
  )
}
