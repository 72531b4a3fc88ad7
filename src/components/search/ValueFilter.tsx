import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ErrorState } from "@/components/ui/ErrorState"
import { Group } from "@/components/ui/Group"
import { IconTile } from "@/components/ui/IconTile"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import type { FilterField } from "@/lib/search/filterValues"
import type { SearchFilters } from "@/lib/search/searchFilters"

import { FilterChip } from "./FilterChip"
import { FILTER_ICONS } from "./filterIcons"
import { FilterOptionList } from "./FilterOptionList"
import { FilterOptionRow } from "./FilterOptionRow"
import { useFilterOptions } from "./useFilterOptions"

const MAX_UNSEARCHABLE_OPTIONS = 8

interface ValueFilterProps {
  field: FilterField
  filters: SearchFilters
  onChange(value: string | undefined): void
}

/** The chip of `field`, and the sheet of the values that the account's notes have for it. */
export function ValueFilter({ field, filters, onChange }: ValueFilterProps): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const { selected, options, isError, refetch } = useFilterOptions(field, filters, isOpen)
  const name = t(`search.fields.${field}`)
  const isSearchable = options !== undefined && options.length > MAX_UNSEARCHABLE_OPTIONS

  function selectValue(value: string): void {
    setIsOpen(false)
    onChange(value)
  }

  function renderOptions(): ReactNode {
    if (!options) return <ErrorState onRetry={refetch} />
    if (isSearchable) return <FilterOptionList options={options} onSelect={selectValue} />
    if (options.length === 0) {
      return (
        <View className="items-center gap-3 px-6 pt-4 pb-8">
          <IconTile icon={FILTER_ICONS[field]} hue="teal" size="large" />
          <Text color="muted" align="center">
            {t(`search.noOptions.${field}`)}
          </Text>
        </View>
      )
    }
    return (
      <Group>
        {options.map(option => (
          <FilterOptionRow key={option.value} option={option} onSelect={selectValue} />
        ))}
      </Group>
    )
  }

  return (
    <>
      <FilterChip
        name={name}
        value={filters[field] && (selected?.name ?? name)}
        hue={selected?.hue}
        onOpen={() => setIsOpen(true)}
        onRemove={() => onChange(undefined)}
      />
      {isOpen && (options || isError) && (
        <Sheet
          title={name}
          size={isSearchable ? "full" : "content"}
          onClose={() => setIsOpen(false)}
        >
          {renderOptions()}
        </Sheet>
      )}
    </>
  )
}
