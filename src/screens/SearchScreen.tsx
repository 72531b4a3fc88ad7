import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { FilterBar } from "@/components/search/FilterBar"
import { SearchResults } from "@/components/search/SearchResults"
import { SearchStart } from "@/components/search/SearchStart"
import { useDebouncedValue } from "@/components/search/useDebouncedValue"
import { useRecentSearches } from "@/components/search/useRecentSearches"
import { TabHeader } from "@/components/ui/Header"
import { Screen } from "@/components/ui/Screen"
import { SearchField } from "@/components/ui/SearchField"
import { hasFilters, type SearchFilters } from "@/lib/search/searchFilters"
import { normalizeText } from "@/lib/text/normalize"
import { useViewport } from "@/theme/viewport"

/** Shorter than the gap between two keys of a slow typist, and longer than a fast one's. */
const TYPING_DELAY_MS = 120

export function SearchScreen(): ReactNode {
  const { t } = useTranslation()
  const { isWide } = useViewport()
  const [text, setText] = useState("")
  const [filters, setFilters] = useState<SearchFilters>({})
  const query = useDebouncedValue(text.trim(), TYPING_DELAY_MS)
  const recentSearches = useRecentSearches()

  function repeatSearch(recentQuery: string): void {
    Keyboard.dismiss()
    setText(recentQuery)
    recentSearches.save(recentQuery)
  }

  return (
    <Screen>
      <View className={isWide ? "flex-row items-center" : ""}>
        <TabHeader title={t("common.tabs.Search")} />
        <View className={isWide ? "flex-1 pe-4" : "px-4"}>
          <SearchField
            label={t("search.query")}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => recentSearches.save(text)}
          />
        </View>
      </View>
      <FilterBar filters={filters} onChange={setFilters} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {normalizeText(query) !== "" || hasFilters(filters) ? (
          <SearchResults
            query={query}
            filters={filters}
            onOpenNote={() => recentSearches.save(query)}
            onClearQuery={() => setText("")}
            onClearFilters={() => setFilters({})}
          />
        ) : (
          <SearchStart recentSearches={recentSearches} onSelect={repeatSearch} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  )
}
