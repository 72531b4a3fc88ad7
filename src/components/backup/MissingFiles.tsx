import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { NOTE_TYPE_APPEARANCE } from "@/components/notes/noteAppearance"
import { getNoteTitle } from "@/components/notes/noteTitle"
import { Banner } from "@/components/ui/Banner"
import { Group } from "@/components/ui/Group"
import { ListRow } from "@/components/ui/ListRow"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { useFormat } from "@/i18n/useFormat"
import { getNotes } from "@/lib/notes/queries"

const MAX_LISTED_COUNT = 30

interface MissingFilesProps {
  noteIds: string[]
  onRetry(): void
}

/** The notes whose photo or recording a full backup lacks. */
export function MissingFiles({ noteIds, onRetry }: MissingFilesProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const navigation = useNavigation()
  const listedIds = noteIds.slice(0, MAX_LISTED_COUNT)
  const { data: notes } = useAccountQuery(["notesById", listedIds], account =>
    getNotes(account, listedIds)
  )
  const message = t("exporting.missing", { count: noteIds.length })
  useAnnouncement(message)
  return (
    <>
      <Banner
        icon="cloud-off"
        hue="amber"
        message={message}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
      <Group>
        {notes?.map(note => (
          <ListRow
            key={note.id}
            {...NOTE_TYPE_APPEARANCE[note.type]}
            title={getNoteTitle(note, t)}
            subtitle={formatDate(note.createdAt, "date")}
            onPress={() => navigation.navigate("Note", { noteId: note.id })}
          />
        ))}
      </Group>
      {noteIds.length > MAX_LISTED_COUNT && (
        <Text variant="caption" color="muted" align="center">
          {t("exporting.missingMore")}
        </Text>
      )}
    </>
  )
}
