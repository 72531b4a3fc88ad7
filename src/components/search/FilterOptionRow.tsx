import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { useFormat } from "@/i18n/useFormat"

import type { FilterOption } from "./useFilterOptions"

interface FilterOptionRowProps {
  option: FilterOption
  onSelect(value: string): void
}

export function FilterOptionRow({ option, onSelect }: FilterOptionRowProps): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormat()
  const { value, name, subtitle, icon, hue, noteCount } = option
  const spokenParts = [name, subtitle, t("common.noteCount", { count: noteCount })]
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      icon={icon}
      hue={hue}
      value={formatNumber(noteCount)}
      label={spokenParts.filter(Boolean).join(", ")}
      trailing={null}
      onPress={() => onSelect(value)}
    />
  )
}
