import { FlashList } from "@shopify/flash-list"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Divider } from "@/components/ui/Group"
import { SearchField } from "@/components/ui/SearchField"
import { Text } from "@/components/ui/Text"
import { createMatcher } from "@/lib/suggestions/matching"
import { normalizeText } from "@/lib/text/normalize"

import { FilterOptionRow } from "./FilterOptionRow"
import type { FilterOption } from "./useFilterOptions"

interface FilterOptionListProps {
  options: FilterOption[]
  onSelect(value: string): void
}

/** A recycling list with its own search field, for more options than fit in a sheet. */
export function FilterOptionList({ options, onSelect }: FilterOptionListProps): ReactNode {
  const { t } = useTranslation()
  const [query, setQuery] = useState("")
  const isMatch = createMatcher(query)
  const matchingOptions = options.filter(({ name, subtitle }) =>
    isMatch(normalizeText([name, subtitle].join(" ")))
  )

  function getCornerClasses(index: number): string {
    const isLast = index === matchingOptions.length - 1
    return `${index === 0 ? "rounded-t-card" : ""} ${isLast ? "mb-4 rounded-b-card" : ""}`
  }

  return (
    <>
      <SearchField label={t("search.findOption")} value={query} onChangeText={setQuery} />
      <FlashList
        data={matchingOptions}
        keyExtractor={option => option.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <View className={`bg-card ${getCornerClasses(index)}`}>
            {index > 0 && <Divider />}
            <FilterOptionRow option={item} onSelect={onSelect} />
          </View>
        )}
        ListEmptyComponent={
          <Text color="muted" align="center" className="py-8">
            {t("search.noMatchingOption")}
          </Text>
        }
      />
    </>
  )
}
