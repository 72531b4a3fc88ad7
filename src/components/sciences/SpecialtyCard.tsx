import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { Group } from "@/components/ui/Group"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { ListRow } from "@/components/ui/ListRow"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useFormat } from "@/i18n/useFormat"
import type { ScienceGroup } from "@/lib/sciences/scienceGroups"
import { listSelectedScienceIds, type ScienceSelection } from "@/lib/sciences/selection"
import type { Science } from "@/lib/taxonomy/types"

import { useTaxonomy } from "./useTaxonomy"

interface SpecialtyCardProps {
  group: ScienceGroup
  selection: ScienceSelection
  isInitiallyExpanded: boolean
  onToggleScience(science: Science): void
  onToggleAlone(): void
  onAdd(): void
  onDelete(science: Science): void
}

export function SpecialtyCard({
  group: { specialty, isSpecialtyMatch, sciences },
  selection,
  isInitiallyExpanded,
  onToggleScience,
  onToggleAlone,
  onAdd,
  onDelete,
}: SpecialtyCardProps): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormat()
  const { getName, getScience } = useTaxonomy()
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)
  const name = getName(specialty)
  const selectedIds = listSelectedScienceIds(selection, specialty.id, getScience)
  const isAlone = selection.specialtyIds.includes(specialty.id) && selectedIds.length === 0
  const total = isAlone ? 1 : selectedIds.length

  function renderScience(science: Science): ReactNode {
    return (
      <View key={science.id} className="flex-row items-center">
        {!science.builtIn && (
          <IconButton
            icon="trash-2"
            color="muted"
            label={t("sciences.deleteLabel", { name: getName(science) })}
            className="ms-1"
            onPress={() => onDelete(science)}
          />
        )}
        <ChoiceRow
          role="checkbox"
          title={getName(science)}
          isChecked={selectedIds.includes(science.id)}
          className={science.builtIn ? "min-h-12.5 flex-1" : "min-h-12.5 flex-1 ps-0"}
          onPress={() => onToggleScience(science)}
        />
      </View>
    )
  }

  return (
    <Group>
      <ListRow
        icon={specialty.icon}
        hue={specialty.hue}
        title={name}
        label={total > 0 ? t("sciences.specialtyWithCount", { name, total }) : name}
        aria-expanded={isExpanded}
        trailing={
          <View className="flex-row items-center gap-2.5">
            {total > 0 && <Chip label={formatNumber(total)} hue={specialty.hue} />}
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} color="muted" />
          </View>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && isSpecialtyMatch && (
        <ChoiceRow
          role="checkbox"
          title={t("sciences.specialtyOnly")}
          label={t("sciences.specialtyOnlyLabel", { name })}
          titleColor="muted"
          isChecked={isAlone}
          className="min-h-12.5"
          onPress={onToggleAlone}
        />
      )}
      {isExpanded && sciences.map(renderScience)}
      {isExpanded && isSpecialtyMatch && (
        <Touchable
          label={t("sciences.addTo", { name })}
          className="min-h-12.5 flex-row items-center gap-2.5 px-4"
          onPress={onAdd}
        >
          <Icon name="plus" color="teal-text" />
          <Text variant="label" color="teal-text">
            {t("sciences.add")}
          </Text>
        </Touchable>
      )}
    </Group>
  )
}
