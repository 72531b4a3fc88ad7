import { useScrollToTop } from "@react-navigation/native"
import { type ReactNode, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountQuery, usePagedQuery } from "@/components/app/useAccountQuery"
import { Button } from "@/components/ui/Button"
import { CardList, type CardListRef } from "@/components/ui/CardList"
import { QueryView } from "@/components/ui/QueryView"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import type { Note } from "@/lib/notes/types"
import { hasFilters, type SearchFilters, toNoteFilter } from "@/lib/search/searchFilters"
import { countSearchResults, searchNotes } from "@/lib/search/searchNotes"
import { parseQuery } from "@/lib/search/terms"
import { useServices } from "@/services/context"

import { SearchMessage } from "./SearchMessage"
import { SearchResultCard } from "./SearchResultCard"
import { useDebouncedValue } from "./useDebouncedValue"

/** A count is spoken only after a pause, so it does not interrupt the echo of typed letters. */
const ANNOUNCEMENT_DELAY_MS = 700

interface SearchResultsProps {
  query: string
  filters: SearchFilters
  onOpenNote(): void
  onClearQuery(): void
  onClearFilters(): void
}

export function SearchResults({
  query,
  filters,
  onOpenNote,
  onClearQuery,
  onClearFilters,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation()
  const { now } = useServices()
  const criteria = { query, filter: toNoteFilter(filters, new Date(now())) }
  const notes = usePagedQuery(
    ["searchResults", criteria],
    (account, cursor) => searchNotes(account, criteria, cursor),
    { keepsPreviousData: true }
  )
  const { data: count } = useAccountQuery(
    ["searchResultCount", criteria],
    account => countSearchResults(account, criteria),
    { keepsPreviousData: true }
  )

  const summary = count === 0 ? t("search.emptyTitle") : count && t("search.resultCount", { count })
  useAnnouncement(useDebouncedValue(summary || null, ANNOUNCEMENT_DELAY_MS))

  const listRef = useRef<CardListRef<Note>>(null)
  useScrollToTop(listRef)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, filters])

  const isFiltered = hasFilters(filters)
  const terms = parseQuery(query)
  const header = (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between ps-5">
      <Text variant="caption" weight="medium" color="muted">
        {count ? summary : null}
      </Text>
      {isFiltered && (
        <Button
          variant="plain"
          size="compact"
          label={t("search.clearFilters")}
          onPress={onClearFilters}
        />
      )}
    </View>
  )

  return (
    <QueryView query={notes}>
      {items =>
        items.length > 0 ? (
          <CardList
            ref={listRef}
            items={items}
            pages={notes}
            header={header}
            getKey={note => note.id}
            renderItem={note => <SearchResultCard note={note} terms={terms} onOpen={onOpenNote} />}
          />
        ) : (
          <SearchMessage
            icon="search-x"
            title={t("search.emptyTitle")}
            message={t(isFiltered ? "search.emptyFilteredMessage" : "search.emptyMessage")}
          >
            <Button
              label={t(isFiltered ? "search.clearFilters" : "search.clearQuery")}
              className="self-center"
              onPress={isFiltered ? onClearFilters : onClearQuery}
            />
          </SearchMessage>
        )
      }
    </QueryView>
  )
}
