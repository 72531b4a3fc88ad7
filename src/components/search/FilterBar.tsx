import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { FILTER_FIELDS } from "@/lib/search/filterValues"
import type { SearchFilters } from "@/lib/search/searchFilters"

import { DateFilter } from "./DateFilter"
import { ValueFilter } from "./ValueFilter"

interface FilterBarProps {
  filters: SearchFilters
  onChange(filters: SearchFilters): void
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  return (
    // A scroll view grows by default; the wrapper keeps it as tall as its chips.
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pt-1.5"
      >
        {FILTER_FIELDS.map(field => (
          <ValueFilter
            key={field}
            field={field}
            filters={filters}
            onChange={value => onChange({ ...filters, [field]: value })}
          />
        ))}
        <DateFilter
          range={filters.dateRange}
          onChange={dateRange => onChange({ ...filters, dateRange })}
        />
      </ScrollView>
    </View>
  )
}
