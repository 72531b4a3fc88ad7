import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Sheet } from "@/components/ui/Sheet"
import { deselectScience, type ScienceSelection, selectScience } from "@/lib/sciences/selection"
import type { Science } from "@/lib/taxonomy/types"

import { AddScienceSheet, type NewScience } from "./AddScienceSheet"
import { DeleteScienceSheet } from "./DeleteScienceSheet"
import { ScienceList } from "./ScienceList"
import { useTaxonomy } from "./useTaxonomy"

interface SciencePickerSheetProps {
  selection: ScienceSelection
  /** Called for each tick, so that no way of closing the sheet loses one. */
  onChange(selection: ScienceSelection): void
  onClose(): void
}

export function SciencePickerSheet({
  selection,
  onChange,
  onClose,
}: SciencePickerSheetProps): ReactNode {
  const { t } = useTranslation()
  const { getScience, listSubjects } = useTaxonomy()
  const [newScience, setNewScience] = useState<NewScience | null>(null)
  const [scienceToDelete, setScienceToDelete] = useState<Science | null>(null)
  const total = listSubjects(selection).length
  const doneLabel = total > 0 ? t("sciences.doneCount", { total }) : t("common.done")

  return (
    <>
      <Sheet
        size="full"
        title={t("classification.sciences")}
        action={<Button size="compact" label={doneLabel} onPress={onClose} />}
        onClose={onClose}
      >
        <ScienceList
          selection={selection}
          onChange={onChange}
          onAdd={setNewScience}
          onDelete={setScienceToDelete}
        />
      </Sheet>
      {newScience && (
        <AddScienceSheet
          initialValues={newScience}
          onSelect={science => onChange(selectScience(selection, science))}
          onClose={() => setNewScience(null)}
        />
      )}
      {scienceToDelete && (
        <DeleteScienceSheet
          science={scienceToDelete}
          onDeleted={() => onChange(deselectScience(selection, scienceToDelete, getScience))}
          onClose={() => setScienceToDelete(null)}
        />
      )}
    </>
  )
}
