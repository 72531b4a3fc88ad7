import type { NoteWrite } from "@/lib/notes/mutations"
import { getRecentClassifications } from "@/lib/suggestions/recentClassifications"

import { createNotes } from "../../../test/support/noteFactory"
import { createOfflineAccount, disposeDevices } from "../../../test/support/testDevice"

afterEach(disposeDevices)

/** `notes` are given in the order in which they were saved. */
async function getRecentAfter(notes: Partial<NoteWrite>[]) {
  const account = await createOfflineAccount()
  await createNotes(account, notes)
  return getRecentClassifications(account)
}

test("has no previous classification while no note is classified", async () => {
  expect((await getRecentAfter([{ pageReference: "12" }])).previous).toBeNull()
})

test("skips an unclassified note to find the previous classification", async () => {
  const classification = {
    sourceId: "source",
    speaker: "ابن رجب",
    chapter: '["الإخلاص"]',
    specialtyIds: ["hadith"],
    scienceIds: ["hadith.commentary"],
  }

  const { previous } = await getRecentAfter([{ speaker: "Earlier" }, classification, {}])

  expect(previous).toEqual(classification)
})

test("lists each recent science once, the latest first", async () => {
  const { scienceIds } = await getRecentAfter([
    { scienceIds: ["fiqh.worship", "arabic.syntax"] },
    { scienceIds: ["hadith.rulings", "fiqh.worship"] },
  ])

  expect(scienceIds).toEqual(["hadith.rulings", "fiqh.worship", "arabic.syntax"])
})

test("counts an edit of an old note as a recent use", async () => {
  const { sourceIds } = await getRecentAfter([
    { sourceId: "edited", createdAt: "2020-01-01T00:00:00Z", updatedAt: "2026-01-01T00:00:00Z" },
    { sourceId: "newer", createdAt: "2025-01-01T00:00:00Z" },
  ])

  expect(sourceIds).toEqual(["edited", "newer"])
})
