import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { SeriesActions } from "@/components/series/SeriesActions"
import { SeriesContent } from "@/components/series/SeriesContent"
import { GoBackState } from "@/components/ui/GoBackState"
import { StackHeader } from "@/components/ui/Header"
import { QueryView } from "@/components/ui/QueryView"
import { Screen } from "@/components/ui/Screen"
import { getSeriesDetail } from "@/lib/series/queries"
import type { RootScreenProps } from "@/navigation/routes"

export function SeriesDetailScreen({ route }: RootScreenProps<"SeriesDetail">): ReactNode {
  const { seriesId } = route.params
  const { t } = useTranslation()
  const query = useAccountQuery(["seriesDetail", seriesId], account =>
    getSeriesDetail(account, seriesId)
  )
  const isEmpty = query.data?.entries.length === 0
  return (
    <Screen>
      <StackHeader title={isEmpty ? query.data?.name : undefined}>
        {query.data && <SeriesActions series={query.data} />}
      </StackHeader>
      <QueryView query={query}>
        {series =>
          series ? (
            <SeriesContent series={series} />
          ) : (
            <GoBackState
              icon="trash-2"
              title={t("series.missingTitle")}
              message={t("series.missingMessage")}
            />
          )
        }
      </QueryView>
    </Screen>
  )
}
