import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import type { NoteForm } from "@/components/editor/useNoteForm"
import { hideToast, showToast, type Toast, useToastStore } from "@/components/ui/toastStore"
import type { Account } from "@/lib/account/account"
import { addMedia } from "@/lib/media/mediaRecords"
import {
  createPendingCapture,
  removePendingCapture,
  savePendingCapture,
} from "@/lib/media/pendingCaptures"
import type { CapturedMedia, Media, MediaKind } from "@/lib/media/types"
import type { NoteContent } from "@/lib/notes/types"
import { useServices } from "@/services/context"

import {
  encodePhoto,
  getCaptureErrorMessage,
  type PhotoEdit,
  PhotoError,
  type PhotoSource,
  pickPhoto,
} from "./photoCapture"

type Attachment = Pick<NoteContent, "type" | "mediaId">
type MediaSheet = "recorder" | "cameraDenied" | "photoSource" | "crop"

export interface MediaEditor {
  form: NoteForm
  noteId: string
  sheet: MediaSheet | null
  isPreparingPhoto: boolean
  /** Why the last photo could not be added. */
  errorMessage: string | null
  setSheet(sheet: MediaSheet | null): void
  addPhoto(source: PhotoSource): void
  editPhoto(uri: string, edit: PhotoEdit): void
  attachMedia(media: Media): void
  removeMedia(): void
}

function hideUndoToast(toastRef: RefObject<Toast | null>): void {
  if (useToastStore.getState().toast === toastRef.current) hideToast()
}

/** Adds, replaces and removes the photo or recording in `form`. `initialCapture` starts on mount. */
export function useMediaEditor(
  form: NoteForm,
  noteId: string,
  initialCapture?: MediaKind
): MediaEditor {
  const { t } = useTranslation()
  const { assertFreeDiskSpace, screenReader } = useServices()
  const [sheet, setSheet] = useState<MediaSheet | null>(
    initialCapture === "audio" ? "recorder" : null
  )
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const undoToastRef = useRef<Toast>(null)

  // Undo acts on the form, so it ends with the editor.
  useEffect(() => () => hideUndoToast(undoToastRef), [])

  function openSheet(nextSheet: MediaSheet | null): void {
    if (nextSheet) hideUndoToast(undoToastRef)
    setSheet(nextSheet)
  }

  function setAttachment({ type, mediaId }: Attachment): void {
    form.setValues({ type, mediaId }, { shouldDirty: true })
    if (form.formState.isSubmitted) void form.trigger()
    setErrorMessage(null)
  }

  /** Offers Undo when a photo or a recording leaves the note. */
  function replaceAttachment(attachment: Attachment): void {
    const { type, mediaId } = form.getValues()
    setAttachment(attachment)
    if (type === "text") return
    undoToastRef.current = {
      message: t(attachment.mediaId ? `media.replaced.${type}` : `media.removed.${type}`),
      action: { label: t("common.undo"), onPress: () => setAttachment({ type, mediaId }) },
    }
    showToast(undoToastRef.current)
  }

  function attachMedia(media: Media): void {
    replaceAttachment({ type: media.kind, mediaId: media.id })
  }

  async function storePhoto(
    account: Account,
    capturePhoto: () => Promise<CapturedMedia | null>
  ): Promise<void> {
    assertFreeDiskSpace()
    const capture = createPendingCapture(account, noteId, "image")
    await savePendingCapture(account, capture)
    try {
      const photo = await capturePhoto()
      if (!photo) return
      attachMedia(await addMedia(account, photo))
      screenReader.announce(t("media.photo.added"))
    } finally {
      await removePendingCapture(account, capture)
    }
  }

  const storing = useAccountMutation(storePhoto, {
    onError(error) {
      if (error instanceof PhotoError && error.reason === "cameraDenied") setSheet("cameraDenied")
      else setErrorMessage(getCaptureErrorMessage(error))
    },
  })

  function addPhoto(source: PhotoSource): void {
    setErrorMessage(null)
    storing.mutate(() => pickPhoto(source))
  }

  const startInitialCapture = useEffectEvent(() => {
    if (initialCapture === "image") storing.mutate(() => pickPhoto("camera"))
  })
  useEffect(() => startInitialCapture(), [])

  return {
    form,
    noteId,
    sheet,
    isPreparingPhoto: storing.isPending,
    errorMessage,
    setSheet: openSheet,
    addPhoto,
    editPhoto: (uri, edit) => storing.mutate(() => encodePhoto(uri, edit)),
    attachMedia,
    removeMedia: () => replaceAttachment({ type: "text", mediaId: null }),
  }
}
