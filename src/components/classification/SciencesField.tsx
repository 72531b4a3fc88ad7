import { type ReactNode, useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { NoteForm } from "@/components/editor/useNoteForm"
import { SciencePickerSheet } from "@/components/sciences/SciencePickerSheet"
import { useTaxonomy } from "@/components/sciences/useTaxonomy"
import { Chip } from "@/components/ui/Chip"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import type { ScienceSelection } from "@/lib/sciences/selection"

import { FieldRow } from "./FieldRow"

export function SciencesField({ form }: { form: NoteForm }): ReactNode {
  const { t } = useTranslation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [specialtyIds, scienceIds] = useWatch({
    control: form.control,
    name: ["specialtyIds", "scienceIds"],
  })
  const selection = { specialtyIds, scienceIds }
  const subjects = useTaxonomy().listSubjects(selection)
  const label = t("classification.sciences")

  function setSelection(next: ScienceSelection): void {
    form.setValue("specialtyIds", next.specialtyIds)
    form.setValue("scienceIds", next.scienceIds)
  }

  return (
    <>
      <Touchable
        label={[label, ...subjects.map(subject => subject.name)].join(", ")}
        onPress={() => setIsPickerOpen(true)}
      >
        <FieldRow icon="tags" label={label}>
          {subjects.length === 0 ? (
            <>
              <Text color="muted" className="flex-1">
                {t("classification.placeholders.sciences")}
              </Text>
              <Icon name="chevron-right" size={18} color="muted" />
            </>
          ) : (
            <View className="flex-1 flex-row flex-wrap items-center gap-1.5 py-2.5">
              {subjects.map(subject => (
                <Chip key={subject.id} label={subject.name} hue={subject.hue} />
              ))}
              <View className="rounded-chip bg-fill px-2 py-1.25">
                <Icon name="plus" size={15} />
              </View>
            </View>
          )}
        </FieldRow>
      </Touchable>
      {isPickerOpen && (
        <SciencePickerSheet
          selection={selection}
          onChange={setSelection}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
