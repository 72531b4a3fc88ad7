import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useRecentClassifications } from "@/components/classification/useRecentClassifications"
import { ChipButton } from "@/components/ui/ChipButton"
import { playSelectionHaptic } from "@/components/ui/haptics"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { getSpecialty } from "@/lib/taxonomy/builtIn"
import type { Science } from "@/lib/taxonomy/types"

import { useTaxonomy } from "./useTaxonomy"

interface RecentSciencesProps {
  selectedIds: string[]
  onToggle(science: Science): void
}

export function RecentSciences({ selectedIds, onToggle }: RecentSciencesProps): ReactNode {
  const { t } = useTranslation()
  const { getName, getScience } = useTaxonomy()
  const recentIds = useRecentClassifications().data?.scienceIds ?? []
  const sciences = recentIds.flatMap(id => getScience(id) ?? [])
  if (sciences.length === 0) return null
  return (
    <View>
      <SectionTitle>{t("classification.recent")}</SectionTitle>
      <View className="flex-row flex-wrap gap-x-2 pt-1">
        {sciences.map(science => {
          const isSelected = selectedIds.includes(science.id)
          return (
            <ChipButton
              key={science.id}
              role="checkbox"
              aria-checked={isSelected}
              label={getName(science)}
              icon={isSelected ? "check" : "plus"}
              hue={isSelected ? getSpecialty(science.specialtyId)?.hue : undefined}
              onPress={() => {
                playSelectionHaptic()
                onToggle(science)
              }}
            />
          )
        })}
      </View>
      <SectionTitle>{t("sciences.specialties")}</SectionTitle>
    </View>
  )
}
