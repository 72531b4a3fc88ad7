import dayjs from "dayjs"

import type { Account } from "@/lib/account/account"
import { countNotes } from "@/lib/notes/queries"
import { createSeries } from "@/lib/series/series"
import { saveSource } from "@/lib/sources/sources"
import { getBuiltInScience } from "@/lib/taxonomy/builtIn"

import { createNotes } from "../../test/support/noteFactory"
import { addDemoMedia } from "./media"
import { DEMO_NOTES, DEMO_SOURCES } from "./notes"

function getSpecialtyId(scienceId: string): string {
  const science = getBuiltInScience(scienceId)
  if (!science) throw new Error(`The demo data names an unknown science: ${scienceId}`)
  return science.specialtyId
}

/** Fills `account` with the demo data and sends it, unless the account already has notes. */
export async function seedDemoAccount(account: Account): Promise<void> {
  await account.sync.syncNow()
  if ((await countNotes(account)) > 0) return

  const sourceIds = new Map<string, string>()
  for (const [key, source] of Object.entries(DEMO_SOURCES)) {
    sourceIds.set(key, await saveSource(account, null, { author: null, isbn: null, ...source }))
  }

  const notes = [...DEMO_NOTES].sort((first, second) => second.ageInDays - first.ageInDays)
  const attachments = await Promise.all(
    notes.map(note => note.mediaFile && addDemoMedia(account, note.mediaFile))
  )
  const noteIds = await createNotes(
    account,
    notes.map(({ ageInDays, source, series, mediaFile, scienceIds = [], ...content }, index) => ({
      ...content,
      ...attachments[index],
      scienceIds,
      specialtyIds: [...new Set(scienceIds.map(getSpecialtyId))],
      sourceId: (source && sourceIds.get(source)) ?? null,
      createdAt: dayjs()
        .subtract(ageInDays * 24, "hour")
        .toISOString(),
    }))
  )

  for (const name of new Set(notes.flatMap(note => note.series ?? []))) {
    const memberIds = noteIds.filter((_, index) => notes[index]?.series === name)
    await createSeries(account, { name, noteIds: memberIds })
  }
  await account.sync.syncNow()
}
