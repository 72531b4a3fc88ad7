import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { useAccountQuery, usePagedQuery } from "@/components/app/useAccountQuery"
import { Button } from "@/components/ui/Button"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { Group } from "@/components/ui/Group"
import { QueryView } from "@/components/ui/QueryView"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { showToast } from "@/components/ui/toastStore"
import {
  addToSeries,
  type RemovedMembership,
  removeFromSeries,
  restoreToSeries,
} from "@/lib/series/membership"
import { listSeries, listSeriesPositions } from "@/lib/series/queries"
import { createSeries } from "@/lib/series/series"

import { SeriesNameSheet } from "./SeriesNameSheet"

interface LinkToSeriesSheetProps {
  noteId: string
  onClose(): void
}

/** Ticks the series that the note is in. Each change is saved at once. */
export function LinkToSeriesSheet({ noteId, onClose }: LinkToSeriesSheetProps): ReactNode {
  const { t } = useTranslation()
  const [isCreating, setIsCreating] = useState(false)
  // A series that is unticked and ticked again gets the note back in its former position.
  const [removals, setRemovals] = useState<Record<string, RemovedMembership>>({})
  const series = usePagedQuery(["series"], listSeries)
  const positions = useAccountQuery(["seriesPositions", noteId], account =>
    listSeriesPositions(account, noteId)
  ).data
  const linking = useAccountMutation((account, seriesId: string) => {
    const removal = removals[seriesId]
    return removal ? restoreToSeries(account, removal) : addToSeries(account, seriesId, [noteId])
  })
  const unlinking = useAccountMutation(
    (account, seriesId: string) => removeFromSeries(account, { seriesId, noteId }),
    { onSuccess: removal => setRemovals({ ...removals, [removal.seriesId]: removal }) }
  )
  const hasSeries = series.data?.length !== 0

  return (
    <>
      <Sheet title={t("series.link")} onClose={onClose}>
        {!hasSeries && <Text color="muted">{t("series.linkEmpty")}</Text>}
        <Button
          variant={hasSeries ? "tinted" : "raised"}
          hue={hasSeries ? "violet" : "teal"}
          icon="plus"
          label={t("series.create")}
          onPress={() => setIsCreating(true)}
        />
        <QueryView query={series}>
          {items => (
            <Group>
              {items.map(({ id, name, noteCount }) => {
                const isLinked = positions?.some(position => position.seriesId === id) ?? false
                return (
                  <ChoiceRow
                    key={id}
                    role="checkbox"
                    icon="list-ordered"
                    hue="violet"
                    title={name}
                    subtitle={t("common.noteCount", { count: noteCount })}
                    isChecked={isLinked}
                    onPress={() => (isLinked ? unlinking.mutate(id) : linking.mutate(id))}
                  />
                )
              })}
            </Group>
          )}
        </QueryView>
        {series.hasNextPage && (
          <Button
            variant="neutral"
            label={t("series.showMore")}
            onPress={() => series.fetchNextPage()}
          />
        )}
      </Sheet>
      {isCreating && (
        <SeriesNameSheet
          save={(account, name) => createSeries(account, { name, noteIds: [noteId] })}
          onSaved={(_, name) => {
            onClose()
            showToast({ message: t("series.linked", { name }) })
          }}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  )
}
