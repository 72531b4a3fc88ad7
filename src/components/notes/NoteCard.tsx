import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PhotoThumbnail } from "@/components/media/PhotoThumbnail"
import { RecordingSummary } from "@/components/media/RecordingSummary"
import { UploadProgress } from "@/components/media/UploadStatus"
import { useTaxonomy } from "@/components/sciences/useTaxonomy"
import { Touchable } from "@/components/ui/Touchable"
import { UserText } from "@/components/ui/UserText"
import { useFormat } from "@/i18n/useFormat"
import type { Note } from "@/lib/notes/types"

import { NoteCardFooter } from "./NoteCardFooter"
import { getBodyAfterTitle, getExcerpt, getNoteTitle } from "./noteTitle"
import { SyncStateChip } from "./SyncStateChip"

export interface NoteCardProps {
  note: Note
  /** Replaces the first lines of the body, with the `text` that a screen reader says for it. */
  excerpt?: { text: string; element: ReactNode }
  /** Replaces the visible title. */
  titleElement?: ReactNode
  /** Called before the note opens. */
  onOpen?(): void
}

/** A note in a list. A screen reader reads it as one item. */
export function NoteCard({ note, excerpt, titleElement, onOpen }: NoteCardProps): ReactNode {
  const { t } = useTranslation()
  const { formatDuration } = useFormat()
  const navigation = useNavigation()
  const subjects = useTaxonomy().listSubjects(note)
  const title = getNoteTitle(note, t)
  const excerptText = excerpt?.text ?? getExcerpt(getBodyAfterTitle(note))
  const hasExcerpt = excerptText !== "" && excerptText !== title
  const label = [
    title,
    note.type !== "text" && t(`notes.types.${note.type}`),
    note.media?.durationSec && formatDuration(note.media.durationSec),
    hasExcerpt && excerptText,
    ...subjects.map(subject => subject.name),
    note.source?.name,
    note.syncState !== "synced" && t(`notes.syncStates.${note.syncState}`),
  ]

  return (
    <Touchable
      label={label.filter(Boolean).join(". ")}
      className="grow justify-between gap-2 rounded-card bg-card px-4 pt-3 pb-3.5"
      onPress={() => {
        onOpen?.()
        navigation.navigate("Note", { noteId: note.id })
      }}
    >
      <View className="flex-row gap-3">
        <View className="flex-1">
          {titleElement ?? (
            <UserText variant="heading" numberOfLines={2}>
              {title}
            </UserText>
          )}
          {note.type === "audio" && <RecordingSummary media={note.media} />}
          {hasExcerpt &&
            (excerpt?.element ?? (
              <UserText variant="excerpt" numberOfLines={2}>
                {excerptText}
              </UserText>
            ))}
        </View>
        {note.type === "image" && note.mediaId && (
          <View className="pt-1">
            <PhotoThumbnail mediaId={note.mediaId} media={note.media} />
          </View>
        )}
      </View>
      <NoteCardFooter subjects={subjects} source={note.source} />
      {note.syncState !== "synced" && (
        <UploadProgress media={note.media}>
          <View className="flex-row">
            <SyncStateChip state={note.syncState} />
          </View>
        </UploadProgress>
      )}
    </Touchable>
  )
}
