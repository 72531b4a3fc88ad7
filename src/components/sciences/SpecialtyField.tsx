import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { FieldError } from "@/components/ui/FieldError"
import { Group } from "@/components/ui/Group"
import { ListRow } from "@/components/ui/ListRow"
import { Sheet } from "@/components/ui/Sheet"
import { getSpecialty, SPECIALTIES } from "@/lib/taxonomy/builtIn"

import { useTaxonomy } from "./useTaxonomy"

interface SpecialtyFieldProps {
  specialtyId: string
  error: string | null
  onChange(specialtyId: string): void
}

/** A row that shows one specialty, and opens the list of all of them. */
export function SpecialtyField({ specialtyId, error, onChange }: SpecialtyFieldProps): ReactNode {
  const { t } = useTranslation()
  const { getName } = useTaxonomy()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const selected = getSpecialty(specialtyId)
  return (
    <>
      <ListRow
        icon={selected?.icon ?? "shapes"}
        hue={selected?.hue}
        title={selected ? getName(selected) : t("sciences.chooseSpecialty")}
        subtitle={selected && t("sciences.specialty")}
        className="rounded-card bg-card"
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldError message={error} />
      {isPickerOpen && (
        <Sheet size="full" title={t("sciences.specialty")} onClose={() => setIsPickerOpen(false)}>
          <ScrollView role="radiogroup" contentContainerClassName="pb-4">
            <Group>
              {SPECIALTIES.map(specialty => (
                <ChoiceRow
                  key={specialty.id}
                  role="radio"
                  icon={specialty.icon}
                  hue={specialty.hue}
                  title={getName(specialty)}
                  isChecked={specialty.id === specialtyId}
                  onPress={() => {
                    onChange(specialty.id)
                    setIsPickerOpen(false)
                  }}
                />
              ))}
            </Group>
          </ScrollView>
        </Sheet>
      )}
    </>
  )
}
