import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { ClassificationCard } from "@/components/classification/ClassificationCard"
import { EditorMedia } from "@/components/media/EditorMedia"
import { MediaToolbarButtons } from "@/components/media/MediaToolbarButtons"
import { useMediaEditor } from "@/components/media/useMediaEditor"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { ConfirmSheet } from "@/components/ui/ConfirmSheet"
import { StackHeader } from "@/components/ui/Header"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { showToast } from "@/components/ui/toastStore"
import { getErrorMessage } from "@/i18n/errorMessage"
import type { MediaKind } from "@/lib/media/types"
import { discardDraft, saveDraft } from "@/lib/notes/drafts"
import type { Draft, NoteContent } from "@/lib/notes/types"
import { useViewport } from "@/theme/viewport"

import { BodyInput } from "./BodyInput"
import { EditorToolbar } from "./EditorToolbar"
import { TitleInput } from "./TitleInput"
import { useLeaveGuard } from "./useLeaveGuard"
import { useNoteForm } from "./useNoteForm"

/** Leaves room for a row of suggestions and the toolbar below the focused field. */
const KEYBOARD_OFFSET = 136

interface NoteEditorProps {
  draft: Draft
  /** Opens the camera or the recorder at once. */
  capture?: MediaKind
}

export function NoteEditor({ draft, capture }: NoteEditorProps): ReactNode {
  const { t } = useTranslation()
  const { isWide } = useViewport()
  const { form, hasChanges, draftError } = useNoteForm(draft)
  const mediaEditor = useMediaEditor(form, draft.noteId, capture)
  const { isPreparingPhoto } = mediaEditor
  const guard = useLeaveGuard(hasChanges || isPreparingPhoto)
  const discarding = useAccountMutation(discardDraft, { onSuccess: guard.leave })
  const saving = useAccountMutation(
    (account, content: NoteContent) => saveDraft(account, draft.noteId, content),
    {
      onSuccess: () => {
        guard.leave()
        showToast({ message: t("editor.saved") })
      },
    }
  )

  function saveNote(): void {
    guard.stay()
    void form.handleSubmit(content => saving.mutate(content))()
  }

  return (
    <>
      <StackHeader leading="close">
        <Button
          size="compact"
          label={t("common.save")}
          className="me-2.5"
          disabled={isPreparingPhoto}
          onPress={saveNote}
        />
      </StackHeader>
      <ScrollContent
        keyboardOffset={KEYBOARD_OFFSET}
        className={isWide ? "max-w-300 flex-row gap-6 pb-20" : "pb-20"}
      >
        <View className={isWide ? "flex-1 gap-1" : "grow gap-1"}>
          {draftError !== null && (
            <Banner icon="circle-alert" hue="red" message={getErrorMessage(draftError)} />
          )}
          <TitleInput form={form} />
          <EditorMedia editor={mediaEditor} />
          <BodyInput form={form} autoFocus={draft.isNew && !capture && !draft.content.mediaId} />
        </View>
        <ClassificationCard form={form} isNewNote={draft.isNew} />
      </ScrollContent>
      <EditorToolbar form={form}>
        <MediaToolbarButtons editor={mediaEditor} />
      </EditorToolbar>
      {guard.isAsking && (
        <ConfirmSheet
          title={t("editor.leaveTitle")}
          message={t("editor.leaveMessage")}
          confirm={{
            label: t("editor.saveAndClose"),
            disabled: isPreparingPhoto,
            onPress: saveNote,
          }}
          alternative={{
            label: t("editor.discard"),
            hue: "red",
            onPress: () => discarding.mutate(draft.noteId),
          }}
          cancelLabel={t("editor.keepEditing")}
          onClose={guard.stay}
        />
      )}
    </>
  )
}
