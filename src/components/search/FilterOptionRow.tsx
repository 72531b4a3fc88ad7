import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"

import type { FilterOption } from "./useFilterOptions"

interface FilterOptionRowProps {
  option: FilterOption
  onSelect(value: string): void
}

export function FilterOptionRow({ option, onSelect }: FilterOptionRowProps): ReactNode {
  const { t } = useTranslation()
  const { value, name, subtitle, icon, hue, noteCount } = option
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      icon={icon}
      hue={hue}
      value={t("common.noteCount", { count: noteCount })}
      trailing={null}
      onPress={() => onSelect(value)}
    />
  )
}
