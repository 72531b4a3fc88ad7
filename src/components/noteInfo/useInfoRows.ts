import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { useTaxonomy } from "@/components/sciences/useTaxonomy"
import { getSourceIcon } from "@/components/sources/sourceIcons"
import type { IconName } from "@/components/ui/Icon"
import type { noteInfo } from "@/i18n/en/noteInfo"
import { useFormat } from "@/i18n/useFormat"
import type { NoteGroup } from "@/lib/browse/noteGroup"
import type { Note } from "@/lib/notes/types"
import { getSpecialty } from "@/lib/taxonomy/builtIn"

import type { InfoRowProps } from "./InfoRow"

export interface InfoRows {
  /** Where the note comes from: source, chapter, page, speaker and author. */
  origin: InfoRowProps[]
  subjects: InfoRowProps[]
  /** Dates and sync state. */
  history: InfoRowProps[]
}

/** The info panel's rows. A classification opens the notes that share it. */
export function useInfoRows(note: Note): InfoRows {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const { getName, getScience } = useTaxonomy()
  const navigation = useNavigation()

  function createRow(
    field: keyof typeof noteInfo.fields,
    icon: IconName,
    value: string,
    group?: NoteGroup
  ): InfoRowProps {
    const onPress = group && (() => navigation.navigate("NoteGroup", { group }))
    return { icon, name: t(`noteInfo.fields.${field}`), value, onPress }
  }

  const { source, sourceId, chapter, pageReference, speaker, syncState } = note
  const origin = [
    source &&
      createRow("source", getSourceIcon(source.kind), source.name, {
        kind: "source",
        value: source.id,
      }),
    chapter &&
      createRow("chapter", "bookmark", chapter, { kind: "chapter", value: chapter, sourceId }),
    pageReference && createRow("page", "hash", pageReference),
    speaker && createRow("speaker", "user", speaker, { kind: "speaker", value: speaker }),
    source?.author && createRow("author", "pen-line", source.author),
  ].flatMap(row => row || [])

  const specialties = note.specialtyIds
    .flatMap(id => getSpecialty(id) ?? [])
    .map(item =>
      createRow("specialty", item.icon, getName(item), { kind: "specialty", value: item.id })
    )
  const sciences = note.scienceIds
    .flatMap(id => getScience(id) ?? [])
    .map(item => createRow("science", "tags", getName(item), { kind: "science", value: item.id }))

  const createdText = formatDate(note.createdAt, "dateTime")
  const updatedText = formatDate(note.updatedAt, "dateTime")
  const isUploaded = syncState === "synced" || syncState === "conflict"
  const syncRow = isUploaded
    ? createRow("sync", "cloud-check", t("noteInfo.synced"))
    : createRow("sync", "cloud-upload", t(`notes.syncStates.${syncState}`))
  const history = [
    createRow("created", "calendar", createdText),
    ...(updatedText === createdText ? [] : [createRow("updated", "history", updatedText)]),
    { ...syncRow, onPress: () => navigation.navigate("Sync") },
  ]

  return { origin, subjects: [...specialties, ...sciences], history }
}
