import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { NoteMedia } from "@/components/media/NoteMedia"
import { useTaxonomy } from "@/components/sciences/useTaxonomy"
import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import { useFormat } from "@/i18n/useFormat"
import type { Note } from "@/lib/notes/types"

import { DiffText } from "./DiffText"

const FIELDS = ["subjects", "source", "speaker", "chapter", "pageReference"] as const

interface VersionCardProps {
  label?: string
  note: Note
  otherNote: Note
  /** The button that keeps this version. */
  children?: ReactNode
}

/** One version of a note, with its classification where that differs from `otherNote`'s. */
export function VersionCard({ label, note, otherNote, children }: VersionCardProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const { listSubjects } = useTaxonomy()

  function getFieldText(version: Note, field: (typeof FIELDS)[number]): string {
    if (field === "source") return version.source?.name ?? ""
    if (field !== "subjects") return version[field] ?? ""
    return listSubjects(version)
      .map(subject => subject.name)
      .join(" · ")
  }

  const differingFields = FIELDS.filter(
    field => getFieldText(note, field) !== getFieldText(otherNote, field)
  )
  return (
    <View className="grow gap-2 rounded-card bg-card p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        {label && <Chip label={label} hue="violet" />}
        <Text variant="caption" color="muted">
          {formatDate(note.updatedAt, "dateTime")}
        </Text>
      </View>
      <View className="grow gap-1.5">
        <DiffText variant="heading" text={note.title ?? ""} otherText={otherNote.title ?? ""} />
        <NoteMedia note={note} />
        <DiffText variant="excerpt" text={note.body} otherText={otherNote.body} />
        {differingFields.map(field => (
          <View key={field} className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption" color="muted">
              {t(`conflicts.fields.${field}`)}
            </Text>
            <Text variant="caption" className="shrink rounded bg-highlight px-1">
              {getFieldText(note, field) || t("conflicts.none")}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </View>
  )
}
