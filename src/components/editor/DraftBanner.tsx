import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { getNoteTitle } from "@/components/notes/noteTitle"
import { Banner } from "@/components/ui/Banner"
import { listUnsavedDrafts } from "@/lib/notes/drafts"

/** Offers the latest draft that was neither saved nor discarded, as after the app was killed. */
export function DraftBanner(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const drafts = useAccountQuery(["unsavedDrafts"], listUnsavedDrafts, { staleTime: 0 })
  const draft = drafts.data?.[0]
  if (!draft) return null
  return (
    <View className="px-4 pb-1.5">
      <Banner
        icon="file-pen-line"
        hue="blue"
        message={t("notes.draftFound", { title: getNoteTitle(draft.content, t) })}
        action={{
          label: t("notes.resumeDraft"),
          onPress: () => navigation.navigate("NoteEditor", { noteId: draft.noteId }),
        }}
      />
    </View>
  )
}
