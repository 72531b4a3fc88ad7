import { useNavigation, useScrollToTop } from "@react-navigation/native"
import { type ReactNode, useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { usePagedQuery } from "@/components/app/useAccountQuery"
import { SeriesCard } from "@/components/series/SeriesCard"
import { SeriesNameSheet } from "@/components/series/SeriesNameSheet"
import { Button } from "@/components/ui/Button"
import { CardList, type CardListRef } from "@/components/ui/CardList"
import { EmptyState } from "@/components/ui/EmptyState"
import { FloatingAction } from "@/components/ui/FloatingAction"
import { TabHeader } from "@/components/ui/Header"
import { QueryView } from "@/components/ui/QueryView"
import { Screen } from "@/components/ui/Screen"
import { listSeries, type SeriesSummary } from "@/lib/series/queries"
import { createSeries } from "@/lib/series/series"

export function SeriesScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = usePagedQuery(["series"], listSeries)
  const [isCreating, setIsCreating] = useState(false)
  const listRef = useRef<CardListRef<SeriesSummary>>(null)
  useScrollToTop(listRef)
  const createAction = {
    icon: "plus",
    label: t("series.create"),
    onPress: () => setIsCreating(true),
  } as const

  return (
    <Screen>
      <TabHeader title={t("common.tabs.Series")} />
      <QueryView query={query}>
        {items =>
          items.length > 0 ? (
            <>
              <CardList
                ref={listRef}
                items={items}
                pages={query}
                getKey={series => series.id}
                renderItem={series => <SeriesCard series={series} />}
              />
              <FloatingAction {...createAction} />
            </>
          ) : (
            <EmptyState
              icon="list-ordered"
              title={t("series.emptyTitle")}
              message={t("series.emptyMessage")}
            >
              <Button {...createAction} className="self-center" />
            </EmptyState>
          )
        }
      </QueryView>
      {isCreating && (
        <SeriesNameSheet
          save={(account, name) => createSeries(account, { name, noteIds: [] })}
          onSaved={seriesId => navigation.navigate("SeriesDetail", { seriesId })}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  )
}
