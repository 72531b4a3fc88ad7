import type { ReactNode } from "react"

import { GroupNotes } from "@/components/browse/GroupNotes"
import { SourceIndex } from "@/components/browse/SourceIndex"
import { StackHeader } from "@/components/ui/Header"
import { Screen } from "@/components/ui/Screen"
import type { RootScreenProps } from "@/navigation/routes"

export function NoteGroupScreen({ route }: RootScreenProps<"NoteGroup">): ReactNode {
  const { group } = route.params
  return (
    <Screen>
      <StackHeader />
      {group.kind === "source" && group.value !== null ? (
        <SourceIndex sourceId={group.value} />
      ) : (
        <GroupNotes group={group} />
      )}
    </Screen>
  )
}
