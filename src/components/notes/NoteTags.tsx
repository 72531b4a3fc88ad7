import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useTaxonomy } from "@/components/sciences/useTaxonomy"
import { Chip } from "@/components/ui/Chip"
import { Touchable } from "@/components/ui/Touchable"
import type { Note } from "@/lib/notes/types"

import { SyncStateChip } from "./SyncStateChip"

const CHIP_BUTTON_CLASSES = "max-w-full justify-center"

/** The note's subjects, which open their notes, and its pending state, which opens Sync. */
export function NoteTags({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const subjects = useTaxonomy().listSubjects(note)
  // A file that is not uploaded shows its own state.
  const isPending = note.syncState === "pending" && (note.media?.uploadState ?? "done") === "done"
  if (subjects.length === 0 && !isPending) return null
  return (
    <View className="-my-2 flex-row flex-wrap gap-x-1.5">
      {subjects.map(({ id, kind, name, hue }) => (
        <Touchable
          key={id}
          label={name}
          className={CHIP_BUTTON_CLASSES}
          onPress={() => navigation.navigate("NoteGroup", { group: { kind, value: id } })}
        >
          <Chip label={name} hue={hue} />
        </Touchable>
      ))}
      {isPending && (
        <Touchable
          label={t("notes.syncStates.pending")}
          className={CHIP_BUTTON_CLASSES}
          onPress={() => navigation.navigate("Sync")}
        >
          <SyncStateChip state="pending" />
        </Touchable>
      )}
    </View>
  )
}
