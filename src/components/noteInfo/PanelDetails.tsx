import { BottomSheetScrollView } from "@gorhom/bottom-sheet"
import type { ReactNode } from "react"
import { View } from "react-native"

import { NoteMedia } from "@/components/media/NoteMedia"
import { NoteBody } from "@/components/notes/NoteBody"
import { SeriesPager } from "@/components/series/SeriesPager"
import { useBottomInset } from "@/components/ui/useBottomInset"
import { UserText } from "@/components/ui/UserText"

import { InfoGroup } from "./InfoGroup"
import type { NoteInfoProps } from "./panelTypes"
import { useInfoRows } from "./useInfoRows"

/** The expanded panel: every series, classification and date, and then the whole note. */
export function PanelDetails({ note, positions, onShowNote }: NoteInfoProps): ReactNode {
  const bottomInset = useBottomInset()
  const { origin, subjects, history } = useInfoRows(note)
  // A recording keeps its one player, which plays on behind the panel.
  const hasPhoto = note.type === "image"
  return (
    <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottomInset + 16 }}>
      <View className="w-full max-w-170 gap-2.5 self-center px-4">
        {positions.map(position => (
          <SeriesPager key={position.seriesId} position={position} onShowNote={onShowNote} />
        ))}
        <InfoGroup rows={[...origin, ...subjects]} />
        <InfoGroup rows={history} />
        {(hasPhoto || note.body.trim() !== "") && (
          <View className="gap-2.5 rounded-card bg-card p-4">
            {note.title && (
              <UserText selectable role="heading" variant="title">
                {note.title}
              </UserText>
            )}
            {hasPhoto && <NoteMedia note={note} />}
            <NoteBody body={note.body} />
          </View>
        )}
      </View>
    </BottomSheetScrollView>
  )
}
