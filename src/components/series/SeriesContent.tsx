import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { FloatingAction } from "@/components/ui/FloatingAction"
import type { SeriesDetail } from "@/lib/series/queries"

import { NotePickerSheet } from "./NotePickerSheet"
import { SeriesEntries } from "./SeriesEntries"

/** The notes of a series, or its empty state, with the button that adds more. */
export function SeriesContent({ series }: { series: SeriesDetail }): ReactNode {
  const { t } = useTranslation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const addAction = {
    icon: "plus",
    label: t("series.addNotes"),
    onPress: () => setIsPickerOpen(true),
  } as const
  return (
    <>
      {series.entries.length > 0 ? (
        <>
          <SeriesEntries series={series} />
          <FloatingAction {...addAction} />
        </>
      ) : (
        <EmptyState
          icon="list-plus"
          title={t("series.noNotesTitle")}
          message={t("series.noNotesMessage")}
        >
          <Button {...addAction} className="self-center" />
        </EmptyState>
      )}
      {isPickerOpen && <NotePickerSheet series={series} onClose={() => setIsPickerOpen(false)} />}
    </>
  )
}
