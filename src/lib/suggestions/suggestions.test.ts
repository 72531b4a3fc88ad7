import type { NoteWrite } from "@/lib/notes/mutations"
import {
  listChapterCandidates,
  listSpeakerCandidates,
  selectSuggestions,
} from "@/lib/suggestions/suggestions"

import { createNotes } from "../../../test/support/noteFactory"
import { createOfflineAccount, disposeDevices } from "../../../test/support/testDevice"

afterEach(disposeDevices)

/** `notes` are given oldest first. */
async function createAccountWith(notes: Partial<NoteWrite>[]) {
  const account = await createOfflineAccount()
  await createNotes(
    account,
    notes.map((note, index) => ({ ...note, createdAt: new Date(index * 1000).toISOString() }))
  )
  return account
}

async function suggestChapters(notes: Partial<NoteWrite>[], sourceId: string | null, text = "") {
  const account = await createAccountWith(notes)
  return selectSuggestions(await listChapterCandidates(account, sourceId), text)
}

const CHAPTERS_OF_TWO_SOURCES = [
  { sourceId: "first", chapter: "Purification" },
  { sourceId: "second", chapter: "Purchases" },
]

test("suggests only the chapters of the chosen source", async () => {
  expect(await suggestChapters(CHAPTERS_OF_TWO_SOURCES, "first", "Pur")).toEqual(["Purification"])
})

test("suggests every chapter while no source is chosen", async () => {
  expect(await suggestChapters(CHAPTERS_OF_TWO_SOURCES, null)).toEqual([
    "Purchases",
    "Purification",
  ])
})

test("orders chapters by their last use", async () => {
  const notes = ["Water", "Fasting", "Prayer", "Fasting"].map(chapter => ({ chapter }))

  expect(await suggestChapters(notes, null)).toEqual(["Fasting", "Prayer", "Water"])
})

test("suggests the latest of several spellings once", async () => {
  const notes = [{ chapter: "الاخلاص" }, { chapter: "الإِخلاص" }]

  expect(await suggestChapters(notes, null, "اخل")).toEqual(["الإِخلاص"])
})

test("does not suggest what is already typed", async () => {
  const notes = [{ chapter: "Water" }, { chapter: "Water vessels" }]

  expect(await suggestChapters(notes, null, "Water ")).toEqual(["Water vessels"])
})

test("suggests at most eight values", async () => {
  const notes = Array.from({ length: 9 }, (_, index) => ({ chapter: `Lesson ${index}` }))

  expect(await suggestChapters(notes, null)).toHaveLength(8)
})

test("orders speakers by their newest note", async () => {
  const speakers = ["Malik", "Ahmad", null, "Shafii", "Malik"]
  const account = await createAccountWith(speakers.map(speaker => ({ speaker })))

  const suggestions = selectSuggestions(await listSpeakerCandidates(account), "")

  expect(suggestions).toEqual(["Malik", "Shafii", "Ahmad"])
})
