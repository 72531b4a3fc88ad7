import { type ReactNode, useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import type { NoteForm } from "@/components/editor/useNoteForm"
import { getSourceIcon } from "@/components/sources/sourceIcons"
import { SourcePickerSheet } from "@/components/sources/SourcePickerSheet"
import { useSource } from "@/components/sources/useSources"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"

import { FieldRow } from "./FieldRow"

export function SourceField({ form }: { form: NoteForm }): ReactNode {
  const { t } = useTranslation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const sourceId = useWatch({ control: form.control, name: "sourceId" })
  const source = useSource(sourceId)
  const label = t("classification.source")
  return (
    <>
      <Touchable
        label={source ? `${label}, ${source.name}` : label}
        onPress={() => setIsPickerOpen(true)}
      >
        <FieldRow icon={getSourceIcon(source?.kind ?? null)} label={label}>
          <Text
            variant={source ? "label" : "body"}
            color={source ? "foreground" : "muted"}
            numberOfLines={3}
            className="flex-1 py-2"
          >
            {source?.name ?? t("classification.placeholders.source")}
          </Text>
          <Icon name="chevron-right" size={18} color="muted" />
        </FieldRow>
      </Touchable>
      {isPickerOpen && (
        <SourcePickerSheet
          title={label}
          selectedId={sourceId}
          onSelect={id => form.setValue("sourceId", id)}
          onClear={() => form.setValue("sourceId", null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
