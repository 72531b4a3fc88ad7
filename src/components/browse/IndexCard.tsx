import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { NOTE_TYPE_APPEARANCE } from "@/components/notes/noteAppearance"
import {
  getBodyAfterTitle,
  getExcerpt,
  getNoteTitle,
  hasDefaultTitle,
} from "@/components/notes/noteTitle"
import { Chip } from "@/components/ui/Chip"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { UserText } from "@/components/ui/UserText"
import { useDirection } from "@/i18n/language"
import { useFormat } from "@/i18n/useFormat"
import { formatPageReference } from "@/lib/notes/citation"
import type { Note } from "@/lib/notes/types"
import { useViewport } from "@/theme/viewport"

/** A note in its source's index: its title, its first line and its page. */
export function IndexCard({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const direction = useDirection()
  const { formatDate } = useFormat()
  const { hasLargeText } = useViewport()
  const title = getNoteTitle(note, t)
  const excerpt = hasDefaultTitle(note)
    ? formatDate(note.createdAt, "dateTime")
    : getExcerpt(getBodyAfterTitle(note))
  const page = note.pageReference && formatPageReference(note.pageReference, direction)
  const { icon, hue } = NOTE_TYPE_APPEARANCE[note.type]
  const hasMedia = note.type !== "text"
  const label = [title, page, hasMedia && t(`notes.types.${note.type}`), excerpt]
  return (
    <Touchable
      label={label.filter(Boolean).join(". ")}
      className="grow justify-center rounded-card bg-card px-4 py-3"
      onPress={() => navigation.navigate("Note", { noteId: note.id })}
    >
      <View className={hasLargeText ? "items-start gap-1" : "flex-row items-center gap-2.5"}>
        {hasMedia && <Icon name={icon} size={18} color={`${hue}-text`} />}
        <Text variant="label" weight="bold" numberOfLines={2} className="shrink grow">
          {title}
        </Text>
        {page && (
          <View className={hasLargeText ? "max-w-full" : "max-w-2/5"}>
            <Chip label={page} hue="teal" />
          </View>
        )}
      </View>
      {excerpt !== "" && (
        <UserText variant="excerpt" color="muted" numberOfLines={1}>
          {excerpt}
        </UserText>
      )}
    </Touchable>
  )
}
