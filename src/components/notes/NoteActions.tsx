import { useNavigation } from "@react-navigation/native"
import { setStringAsync } from "expo-clipboard"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { LinkToSeriesSheet } from "@/components/series/LinkToSeriesSheet"
import type { IconName } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet"
import { showToast } from "@/components/ui/toastStore"
import { createCitation } from "@/lib/notes/citation"
import { deleteNote, restoreNote } from "@/lib/notes/mutations"
import type { Note } from "@/lib/notes/types"

import { getNoteTitle } from "./noteTitle"

/** The header controls of the Note view. */
export function NoteActions({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isLinking, setIsLinking] = useState(false)
  const restoration = useAccountMutation(restoreNote)
  const deletion = useAccountMutation(deleteNote, {
    onSuccess: (_, noteId) => {
      navigation.goBack()
      showToast({
        message: t("notes.deleted"),
        action: { label: t("common.undo"), onPress: () => restoration.mutate(noteId) },
      })
    },
  })

  async function copyText(text: string): Promise<void> {
    await setStringAsync(text)
    showToast({ message: t("notes.copied") })
  }

  function createCopyItems(title: string, icon: IconName, text: string | null): MenuItem[] {
    return text?.trim() ? [{ title, icon, hue: "teal", onPress: () => copyText(text) }] : []
  }

  const copyItems = [
    ...createCopyItems(t("notes.copy"), "copy", note.body),
    ...createCopyItems(t("noteInfo.copyWithCitation"), "quote", createCitation(note)),
  ]
  const deleteItem: MenuItem = {
    title: t("common.delete"),
    icon: "trash-2",
    hue: "red",
    onPress: () => deletion.mutate(note.id),
  }

  return (
    <>
      <IconButton
        icon="palette"
        label={t("share.title")}
        onPress={() => navigation.navigate("Design", { noteId: note.id })}
      />
      <IconButton icon="list-plus" label={t("series.link")} onPress={() => setIsLinking(true)} />
      <IconButton
        icon="pencil"
        label={t("common.edit")}
        onPress={() => navigation.navigate("NoteEditor", { noteId: note.id })}
      />
      <IconButton
        icon="ellipsis-vertical"
        label={t("common.more")}
        onPress={() => setIsMenuOpen(true)}
      />
      {isLinking && <LinkToSeriesSheet noteId={note.id} onClose={() => setIsLinking(false)} />}
      {isMenuOpen && (
        <MenuSheet
          title={getNoteTitle(note, t)}
          items={[...copyItems, deleteItem]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  )
}
