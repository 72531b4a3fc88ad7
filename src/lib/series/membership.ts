import type { Account } from "@/lib/account/account"
import { getSeriesDetail } from "@/lib/series/queries"
import { reorderSeries, updateSeries } from "@/lib/series/series"

export interface Membership {
  seriesId: string
  noteId: string
}

/** A removed note's index in the stored order, which includes deleted notes. */
export interface RemovedMembership extends Membership {
  storedIndex: number
}

function insertAt(ids: string[], index: number, id: string): string[] {
  const otherIds = ids.filter(otherId => otherId !== id)
  return [...otherIds.slice(0, index), id, ...otherIds.slice(index)]
}

/** Appends `noteIds`. A note that the series already has keeps its position. */
export function addToSeries(account: Account, seriesId: string, noteIds: string[]): Promise<void> {
  return updateSeries(account, seriesId, series => ({ noteIds: [...series.noteIds, ...noteIds] }))
}

/** Returns the input of `restoreToSeries`. */
export async function removeFromSeries(
  account: Account,
  { seriesId, noteId }: Membership
): Promise<RemovedMembership> {
  let storedIndex = -1
  await updateSeries(account, seriesId, ({ noteIds }) => {
    storedIndex = noteIds.indexOf(noteId)
    return { noteIds: noteIds.filter(id => id !== noteId) }
  })
  return { seriesId, noteId, storedIndex }
}

/** Undoes `removeFromSeries`, and keeps every change that was made since. */
export function restoreToSeries(
  account: Account,
  { seriesId, noteId, storedIndex }: RemovedMembership
): Promise<void> {
  return updateSeries(account, seriesId, ({ noteIds }) =>
    storedIndex < 0 ? {} : { noteIds: insertAt(noteIds, storedIndex, noteId) }
  )
}

/** Moves the note to `toIndex` among the notes that are displayed, and returns their number. */
export async function moveInSeries(
  account: Account,
  { seriesId, noteId }: Membership,
  toIndex: number
): Promise<number> {
  const series = await getSeriesDetail(account, seriesId)
  const noteIds = series?.entries.map(entry => entry.id) ?? []
  await reorderSeries(account, seriesId, insertAt(noteIds, toIndex, noteId))
  return noteIds.length
}
