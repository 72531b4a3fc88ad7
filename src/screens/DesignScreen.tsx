import { useFonts } from "expo-font"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { MissingNote } from "@/components/notes/MissingNote"
import { CardDesigner } from "@/components/share/CardDesigner"
import { CARD_FONT_FILES } from "@/components/share/cardFonts"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { StackHeader } from "@/components/ui/Header"
import { QueryView } from "@/components/ui/QueryView"
import { Screen } from "@/components/ui/Screen"
import { Skeleton } from "@/components/ui/Skeleton"
import { getNote } from "@/lib/notes/queries"
import type { Note } from "@/lib/notes/types"
import { getCardText } from "@/lib/share/cardText"
import type { RootScreenProps } from "@/navigation/routes"

export function DesignScreen({ route, navigation }: RootScreenProps<"Design">): ReactNode {
  const { t } = useTranslation()
  const { noteId } = route.params
  const query = useAccountQuery(["note", noteId], account => getNote(account, noteId))
  const [areFontsLoaded, fontError] = useFonts(CARD_FONT_FILES)

  if (query.data?.body.trim() && (areFontsLoaded || fontError)) {
    return (
      <Screen>
        <CardDesigner text={getCardText(query.data)} />
      </Screen>
    )
  }

  function renderWithoutCard(note: Note | null): ReactNode {
    if (!note) return <MissingNote />
    if (note.body.trim()) return <Skeleton />
    return (
      <EmptyState
        icon="palette"
        title={t("share.noTextTitle")}
        message={t(note.type === "image" ? "share.noTextInPhotoNote" : "share.noTextMessage")}
      >
        <Button
          icon="pencil"
          label={t("share.addText")}
          className="self-center"
          onPress={() => navigation.navigate("NoteEditor", { noteId })}
        />
      </EmptyState>
    )
  }

  return (
    <Screen>
      <StackHeader title={t("share.title")} />
      <QueryView query={query}>{renderWithoutCard}</QueryView>
    </Screen>
  )
}
