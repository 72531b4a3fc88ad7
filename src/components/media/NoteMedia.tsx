import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { getNoteTitle } from "@/components/notes/noteTitle"
import type { MediaKind } from "@/lib/media/types"
import type { Note } from "@/lib/notes/types"
import { useViewport } from "@/theme/viewport"

import { MediaContent } from "./MediaContent"
import { UploadStatus } from "./UploadStatus"
import { useMediaFile } from "./useMediaFile"

const MAX_PHOTO_VIEWPORT_FRACTION = 0.6

function SavedMedia({
  note,
  kind,
  mediaId,
}: {
  note: Note
  kind: MediaKind
  mediaId: string
}): ReactNode {
  const { t } = useTranslation()
  const { height } = useViewport()
  const file = useMediaFile(mediaId, note.media)
  return (
    <View className="gap-2.5">
      <MediaContent
        kind={kind}
        media={note.media}
        file={file}
        title={getNoteTitle(note, t)}
        maxPhotoHeight={height * MAX_PHOTO_VIEWPORT_FRACTION}
        playButtonVariant="raised"
      />
      {note.media && <UploadStatus noteId={note.id} media={note.media} />}
    </View>
  )
}

/** A saved note's photo or player with its transfer state. Nothing for a text note. */
export function NoteMedia({ note }: { note: Note }): ReactNode {
  if (note.type === "text" || note.mediaId === null) return null
  return <SavedMedia note={note} kind={note.type} mediaId={note.mediaId} />
}
