import { useTranslation } from "react-i18next"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { getNoteTitle } from "@/components/notes/noteTitle"
import { playSelectionHaptic } from "@/components/ui/haptics"
import { showToast } from "@/components/ui/toastStore"
import { getErrorMessage } from "@/i18n/errorMessage"
import { moveInSeries, removeFromSeries, restoreToSeries } from "@/lib/series/membership"
import type { SeriesEntry } from "@/lib/series/queries"
import { useServices } from "@/services/context"

import type { EntryMove } from "./EntryRow"

interface EntryActions {
  /** Announces the new position. */
  moveEntry(move: EntryMove): void
  /** Offers Undo. */
  removeEntry(entry: SeriesEntry): void
}

export function useEntryActions(seriesId: string, onMoveFailure: () => void): EntryActions {
  const { t } = useTranslation()
  const { screenReader } = useServices()
  const moving = useAccountMutation(
    (account, { entry, toIndex }: EntryMove) =>
      moveInSeries(account, { seriesId, noteId: entry.id }, toIndex),
    {
      onSuccess: (total, { entry, toIndex }) => {
        playSelectionHaptic()
        const title = getNoteTitle(entry, t)
        screenReader.announce(t("series.moved", { title, position: toIndex + 1, total }))
      },
      onError: error => {
        onMoveFailure()
        showToast({ message: getErrorMessage(error) })
      },
    }
  )
  const restoration = useAccountMutation(restoreToSeries)
  const removal = useAccountMutation(
    (account, entry: SeriesEntry) => removeFromSeries(account, { seriesId, noteId: entry.id }),
    {
      onSuccess: removed =>
        showToast({
          message: t("series.removed"),
          action: { label: t("common.undo"), onPress: () => restoration.mutate(removed) },
        }),
    }
  )
  return { moveEntry: moving.mutate, removeEntry: removal.mutate }
}
