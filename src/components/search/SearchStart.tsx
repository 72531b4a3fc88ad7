import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Group } from "@/components/ui/Group"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"

import { SearchMessage } from "./SearchMessage"
import type { RecentSearches } from "./useRecentSearches"

interface SearchStartProps {
  recentSearches: RecentSearches
  onSelect(query: string): void
}

/** What the Search screen shows with no query and no filter. */
export function SearchStart({ recentSearches, onSelect }: SearchStartProps): ReactNode {
  const { t } = useTranslation()
  const { queries, remove, clear } = recentSearches
  if (!queries) return null
  if (queries.length === 0) {
    return (
      <SearchMessage
        icon="search"
        title={t("search.startTitle")}
        message={t("search.startMessage")}
      />
    )
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <View className="w-full max-w-170 self-center px-4 pb-4">
        <View className="-me-4 flex-row flex-wrap items-baseline justify-between">
          <SectionTitle>{t("search.recent")}</SectionTitle>
          <Button
            variant="plain"
            size="compact"
            label={t("search.clearRecent")}
            onPress={() => clear()}
          />
        </View>
        <Group>
          {queries.map(query => (
            <View key={query} className="flex-row items-center pe-1">
              <Touchable
                label={query}
                className="min-h-13 flex-1 flex-row items-center gap-3 py-2 ps-4"
                onPress={() => onSelect(query)}
              >
                <Icon name="history" size={19} color="muted" />
                <Text numberOfLines={2} className="flex-1">
                  {query}
                </Text>
              </Touchable>
              <IconButton
                icon="x"
                color="muted"
                label={t("search.removeRecent", { query })}
                onPress={() => remove(query)}
              />
            </View>
          ))}
        </Group>
      </View>
    </ScrollView>
  )
}
