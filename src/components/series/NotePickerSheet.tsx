import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { Sheet } from "@/components/ui/Sheet"
import { showToast } from "@/components/ui/toastStore"
import { addToSeries } from "@/lib/series/membership"
import type { SeriesDetail } from "@/lib/series/queries"
import { useViewport } from "@/theme/viewport"

import { NoteChoices } from "./NoteChoices"

interface NotePickerSheetProps {
  series: SeriesDetail
  onClose(): void
}

/** Adds notes to `series` in the order in which they are ticked. */
export function NotePickerSheet({ series, onClose }: NotePickerSheetProps): ReactNode {
  const { t } = useTranslation()
  const { isWide } = useViewport()
  const [selectedIds, setSelectedIds] = useState<string[]>([])
  const adding = useAccountMutation(
    (account, noteIds: string[]) => addToSeries(account, series.id, noteIds),
    {
      onSuccess: (_, noteIds) => {
        onClose()
        showToast({ message: t("series.added", { count: noteIds.length }) })
      },
    }
  )

  function toggleNote(noteId: string): void {
    setSelectedIds(ids =>
      ids.includes(noteId) ? ids.filter(id => id !== noteId) : [...ids, noteId]
    )
  }

  const count = selectedIds.length
  const addButton = (
    <Button
      label={count === 0 ? t("series.picker.prompt") : t("series.addSelected", { count })}
      size={isWide ? "compact" : "regular"}
      disabled={count === 0}
      isBusy={adding.isPending}
      onPress={() => adding.mutate(selectedIds)}
    />
  )
  const wideAction = (
    <View className="flex-row items-center gap-1">
      {addButton}
      <IconButton icon="x" color="muted" label={t("common.close")} onPress={onClose} />
    </View>
  )

  return (
    <Sheet
      size="full"
      title={t("series.addNotes")}
      action={isWide ? wideAction : undefined}
      isDismissible={count === 0}
      onClose={onClose}
    >
      <NoteChoices
        memberIds={new Set(series.entries.map(entry => entry.id))}
        selectedIds={selectedIds}
        onToggle={toggleNote}
      />
      {!isWide && <View className="pb-3">{addButton}</View>}
    </Sheet>
  )
}
