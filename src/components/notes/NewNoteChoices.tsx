import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import type { NoteType } from "@/lib/notes/types"

import { NOTE_TYPE_APPEARANCE } from "./noteAppearance"

const NOTE_TYPES: NoteType[] = ["text", "image", "audio"]

/** One button for each kind of note, which goes straight to its capture. */
export function NewNoteChoices(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View className="flex-row gap-2.5">
      {NOTE_TYPES.map(type => (
        <Touchable
          key={type}
          label={t(`notes.types.${type}`)}
          className="flex-1 items-center gap-1.5 rounded-card bg-card px-1 py-3.5"
          onPress={() =>
            navigation.navigate("NoteEditor", type === "text" ? {} : { capture: type })
          }
        >
          <IconTile {...NOTE_TYPE_APPEARANCE[type]} />
          <Text variant="label" align="center">
            {t(`notes.types.${type}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}
