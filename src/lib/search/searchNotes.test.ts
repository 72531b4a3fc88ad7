import fc from "fast-check"

import type { Account } from "@/lib/account/account"
import { PAGE_SIZE } from "@/lib/database/keyset"
import { deleteNote, restoreNote } from "@/lib/notes/mutations"
import type { NoteFilter } from "@/lib/notes/types"
import { countSearchResults, searchNotes, WINDOW_SIZE } from "@/lib/search/searchNotes"

import { createNote, createNotes, editNote } from "../../../test/support/noteFactory"
import { createOfflineAccount, disposeDevices } from "../../../test/support/testDevice"

let account: Account

beforeEach(async () => {
  account = await createOfflineAccount()
})
afterEach(disposeDevices)

/** The bodies of all pages. It also checks that the count agrees with them. */
async function findBodies(query: string, filter: NoteFilter = {}) {
  const bodies: string[] = []
  let cursor: string | null = null
  do {
    const page = await searchNotes(account, { query, filter }, cursor)
    bodies.push(...page.items.map(note => note.body))
    cursor = page.nextCursor
  } while (cursor !== null)
  expect(await countSearchResults(account, { query, filter })).toBe(bodies.length)
  return bodies
}

const getTimestamp = (day: number) => new Date(Date.UTC(2026, 0, day)).toISOString()

describe("matching", () => {
  it.each([
    ["إِنَّمَا الأَعْمَالُ", "انما الاعمال"],
    ["إِنَّمَا الأَعْمَالُ بِالنِّيَّاتِ", "بالنيات"],
    ["انما الاعمال", "إِنَّمَا"],
    ["وبالكتاب والحج", "كتاب"],
    ["وبالكتاب والحج", "بالكت"],
    ["وبالكتاب والحج", "حج"],
    ["وبالكتاب والحج", "ج"],
    ["وبالكتاب والحج", "حج كتاب"],
    ["ٱلرَّحْمَٰنِ", "الرحمن"],
    ["\u06A9تاب", "كتاب"],
    ["١٢٣", "123"],
    ["مسؤول", "مسئول"],
    ["مسئول", "مسؤول"],
    ["مسئول", "مسءول"],
    ["رُءُوس", "رؤوس"],
    ["يقرأون", "يقرؤون"],
    ["مسئلة", "مسألة"],
    ["قارىء", "قارئ"],
    ["ٱلْكِتَٰبُ", "الكتاب"],
    ["ٱلصَّلَوٰةَ", "الصلاة"],
    ["ٱلْقُرْءَانُ", "القران"],
    ["يَسْـَٔلُونَكَ", "يسألونك"],
    ["قال ﷺ", "صلى وسلم"],
    ["Café society", "CAFE"],
    ["نعم 👍", "👍"],
  ])("finds «%s» with the query «%s»", async (body, query) => {
    await createNotes(account, [{ body }, { body: "نص" }])
    expect(await findBodies(query)).toEqual([body])
  })

  it("requires every term", async () => {
    await createNotes(account, [{ body: "طلب العلم" }, { body: "طلب الرزق" }, { body: "العلم" }])
    expect(await findBodies("العلم طلب")).toEqual(["طلب العلم"])
  })

  it("does not take a long vowel for a hamza seat", async () => {
    await createNotes(account, [{ body: "رسول" }, { body: "سيل" }])
    expect(await findBodies("سأل")).toEqual([])
  })

  it("does not match across two words", async () => {
    await createNote(account, { body: "ab cd" })
    expect([await findBodies("bc"), await findBodies("abcd")]).toEqual([[], []])
  })

  it.each(["title", "speaker", "chapter"])("searches the %s", async field => {
    await createNote(account, { body: "نص", [field]: "الطَّهَارَة" })
    expect(await findBodies("طهاره")).toEqual(["نص"])
  })

  it.each(['"', '"x"', "%", "5%", "_", "x_y", "*", "xyz*", "-", "-xyz", "AND", "OR", "NEAR(", "'"])(
    "treats %s as plain text",
    async query => {
      await createNotes(account, [{ body: `1 ${query} 2` }, { body: "x 5 xyz xay" }])
      expect(await findBodies(query)).toEqual([`1 ${query} 2`])
    }
  )

  it("treats a query of only marks and spaces as empty", async () => {
    await createNote(account, { body: "نص" })
    expect(await findBodies(" \u064E \u200F\0")).toEqual(["نص"])
  })

  it("finds a note from a pasted passage of a thousand words", async () => {
    const body = Array.from({ length: 1000 }, (_, index) => `مسألة${index}`).join(" ")
    await createNote(account, { body })
    expect(await findBodies(body)).toEqual([body])
  })

  it("finds a note by any run of its characters", async () => {
    const characters = fc.array(fc.string({ unit: "binary", minLength: 1, maxLength: 1 }))
    await fc.assert(
      fc.asyncProperty(characters, fc.nat(9), fc.nat(9), async (parts, start, length) => {
        const [id] = await createNotes(account, [{ body: `x${parts.join("")}` }])
        const query = parts.slice(start, start + length).join("")
        const { items } = await searchNotes(account, { query, filter: {} })
        expect(items[0]?.id).toBe(id)
      }),
      { seed: 1, numRuns: 150 }
    )
  })
})

describe("the index", () => {
  it("follows an edit", async () => {
    const id = await createNote(account, { body: "الصيام" })
    await editNote(account, id, { body: "الحج" })
    expect([await findBodies("صيام"), await findBodies("صي")]).toEqual([[], []])
    expect([await findBodies("الحج"), await findBodies("حج")]).toEqual([["الحج"], ["الحج"]])
  })

  it("drops a deleted note", async () => {
    await deleteNote(account, await createNote(account, { body: "الصيام" }))
    expect([await findBodies("صيام"), await findBodies("صي")]).toEqual([[], []])
  })

  it("has a note again after Undo", async () => {
    const id = await createNote(account, { body: "الصيام" })
    await deleteNote(account, id)
    await restoreNote(account, id)
    expect(await findBodies("صيام")).toEqual(["الصيام"])
  })
})

describe("filters", () => {
  const FILTERS: NoteFilter[] = [
    { specialtyId: "fiqh" },
    { scienceId: "fiqh.worship" },
    { sourceId: "source" },
    { speaker: "ابن رجب" },
    { chapter: "الطهارة" },
    { type: "audio" },
    { createdFrom: getTimestamp(5), createdTo: getTimestamp(5) },
  ]

  beforeEach(async () => {
    await createNotes(account, [
      { body: "العلم قبله", createdAt: getTimestamp(4) },
      { body: "العلم بعده", createdAt: getTimestamp(6) },
      {
        body: "العلم المصنف",
        type: "audio",
        specialtyIds: ["fiqh"],
        scienceIds: ["fiqh.worship"],
        sourceId: "source",
        speaker: "ابن رجب",
        chapter: "الطهارة",
        createdAt: getTimestamp(5),
      },
    ])
  })

  it.each(FILTERS)("applies %j with a query", async filter => {
    expect(await findBodies("العلم", filter)).toEqual(["العلم المصنف"])
  })

  it.each(FILTERS)("applies %j with no query", async filter => {
    expect(await findBodies("", filter)).toEqual(["العلم المصنف"])
  })

  it("combines all filters with long and short terms", async () => {
    expect(await findBodies("العلم ال", Object.assign({}, ...FILTERS))).toEqual(["العلم المصنف"])
  })

  it("finds nothing when one filter of several fails", async () => {
    expect(await findBodies("العلم", { scienceId: "fiqh.worship", type: "image" })).toEqual([])
  })
})

describe("paging", () => {
  it("orders by date, newest first, whatever the order of arrival", async () => {
    const days = Array.from({ length: 100 }, (_, index) => (index * 37) % 100)
    await createNotes(
      account,
      days.map(day => ({ body: `يوم ${day}`, createdAt: getTimestamp(day) }))
    )
    expect(await findBodies("يوم")).toEqual(days.map((_, index) => `يوم ${99 - index}`))
  })

  it("returns each of many notes with one date once", async () => {
    const bodies = Array.from({ length: PAGE_SIZE * 2 }, (_, index) => `يوم ${index}`)
    await createNotes(
      account,
      bodies.map(body => ({ body }))
    )
    expect((await findBodies("يوم")).sort()).toEqual(bodies.sort())
  })

  it("finds a match that is older than the window of newest notes", async () => {
    await createNotes(account, [
      { body: "نادر قديم", createdAt: getTimestamp(1) },
      ...Array.from({ length: WINDOW_SIZE }, () => ({ createdAt: getTimestamp(2) })),
      { body: "نادر جديد", createdAt: getTimestamp(3) },
    ])
    expect(await findBodies("نادر")).toEqual(["نادر جديد", "نادر قديم"])
  })
})
