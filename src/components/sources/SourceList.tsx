import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardList } from "@/components/ui/CardList"
import { EmptyState } from "@/components/ui/EmptyState"
import { IconTile } from "@/components/ui/IconTile"
import { ListRow } from "@/components/ui/ListRow"
import { SearchField } from "@/components/ui/SearchField"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import type { SourceWithCount } from "@/lib/sources/sources"
import { filterSources } from "@/lib/sources/sourceSearch"

import { getSourceRowProps } from "./sourceRow"

interface SourceListProps {
  sources: SourceWithCount[]
  onPress(source: SourceWithCount): void
}

/** The Source manager's search box and list. */
export function SourceList({ sources, onPress }: SourceListProps): ReactNode {
  const { t } = useTranslation()
  const [query, setQuery] = useState("")
  const matches = filterSources(sources, query)
  useAnnouncement(matches.length === 0 ? t("sources.noMatchTitle") : null)
  return (
    <>
      <View className="px-4 pb-2.5">
        <SearchField label={t("sources.search")} value={query} onChangeText={setQuery} />
      </View>
      {matches.length === 0 ? (
        <EmptyState
          illustration={<IconTile icon="search-x" hue="teal" size="large" />}
          title={t("sources.noMatchTitle")}
          message={t("sources.noMatchMessage")}
        />
      ) : (
        <CardList
          items={matches}
          getKey={source => source.id}
          renderItem={source => (
            <ListRow
              {...getSourceRowProps(source, t)}
              value={t("common.noteCount", { count: source.noteCount })}
              onPress={() => onPress(source)}
            />
          )}
        />
      )}
    </>
  )
}
