import { type ReactNode, useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { NoteForm } from "@/components/editor/useNoteForm"
import { useTaxonomy } from "@/components/sciences/useTaxonomy"
import { useSource } from "@/components/sources/useSources"
import { playSelectionHaptic } from "@/components/ui/haptics"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import {
  type Classification,
  includesClassification,
} from "@/lib/suggestions/recentClassifications"
import { useServices } from "@/services/context"

import { useRecentClassifications } from "./useRecentClassifications"

const FIELD_NAMES = ["sourceId", "speaker", "chapter", "specialtyIds", "scienceIds"] as const

/** Copies the previous note's classification. It is offered while it would only add values. */
export function PreviousClassificationButton({ form }: { form: NoteForm }): ReactNode {
  const { t } = useTranslation()
  const { screenReader } = useServices()
  const { listSubjects } = useTaxonomy()
  const previous = useRecentClassifications().data?.previous
  const source = useSource(previous?.sourceId ?? null)
  const [sourceId, speaker, chapter, specialtyIds, scienceIds] = useWatch({
    control: form.control,
    name: FIELD_NAMES,
  })
  const current = { sourceId, speaker, chapter, specialtyIds, scienceIds }
  // Clearing a copied field must not show the button again and move the focused input.
  const [isCopied, setIsCopied] = useState(false)
  const canCopy =
    previous &&
    includesClassification(previous, current) &&
    !includesClassification(current, previous)
  if (!canCopy || isCopied) return null

  function copyClassification(classification: Classification): void {
    for (const name of FIELD_NAMES) form.setValue(name, classification[name])
    setIsCopied(true)
    playSelectionHaptic()
    screenReader.announce(t("classification.reused"))
  }

  const subjectNames = listSubjects(previous).map(subject => subject.name)
  const parts = [source?.name, previous.chapter, previous.speaker, ...subjectNames].filter(Boolean)
  return (
    <Touchable
      label={[t("classification.reuse"), ...parts].join(", ")}
      className="flex-row items-center gap-2.5 rounded-card bg-teal-tint px-4 py-2"
      onPress={() => copyClassification(previous)}
    >
      <Icon name="copy-check" size={19} color="teal-text" />
      <View className="flex-1">
        <Text variant="label" color="teal-text">
          {t("classification.reuse")}
        </Text>
        <Text variant="caption" color="teal-text" numberOfLines={2}>
          {parts.join(" · ")}
        </Text>
      </View>
    </Touchable>
  )
}
