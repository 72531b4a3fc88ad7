import type { Account } from "@/lib/account/account"
import { PAGE_SIZE } from "@/lib/database/keyset"
import { countGroupNotes, listGroupNotes, type NoteGroup } from "@/lib/browse/noteGroup"
import { listSourceGroups } from "@/lib/browse/sourceGroups"
import { listSourceIndex } from "@/lib/browse/sourceIndex"
import { listSpecialtyGroups } from "@/lib/browse/specialtyGroups"
import { listTitleGroups } from "@/lib/browse/titleGroups"
import { deleteNote, type NoteWrite } from "@/lib/notes/mutations"
import type { Page } from "@/lib/notes/types"
import { addScience } from "@/lib/sciences/sciences"
import { saveSource } from "@/lib/sources/sources"

import { createNote, createNotes, editNote } from "../../../test/support/noteFactory"
import { createOfflineAccount, disposeDevices } from "../../../test/support/testDevice"

let account: Account

beforeEach(async () => {
  account = await createOfflineAccount()
})
afterEach(disposeDevices)

function createSource(name: string) {
  return saveSource(account, null, { name, kind: "book", author: null, isbn: null })
}

async function readAllPages<Item>(readPage: (cursor: string | null) => Promise<Page<Item>>) {
  let page = await readPage(null)
  const items = [...page.items]
  while (page.nextCursor !== null) {
    page = await readPage(page.nextCursor)
    items.push(...page.items)
  }
  return items
}

function createRange(length: number) {
  return Array.from({ length }, (_, index) => index + 1)
}

describe("by source", () => {
  async function readGroups() {
    const groups = await readAllPages(cursor => listSourceGroups(account, "rtl", cursor))
    return groups.map(group => [group.source?.name ?? null, group.noteCount])
  }

  test("lists sources alphabetically with counts, and then the notes without one", async () => {
    const [first, second] = [await createSource("الموطأ"), await createSource("فتح الباري")]
    await createNotes(account, [{ sourceId: first }, { sourceId: first }, { sourceId: second }, {}])

    expect(await readGroups()).toEqual([
      ["فتح الباري", 1],
      ["الموطأ", 2],
      [null, 1],
    ])
  })

  test("lists the interface's alphabet first", async () => {
    for (const name of ["Essays", "الموطأ"])
      await createNote(account, { sourceId: await createSource(name) })

    expect((await readGroups()).map(([name]) => name)).toEqual(["الموطأ", "Essays"])
  })

  test("leaves out a source without notes", async () => {
    await createSource("Unread")

    expect(await readGroups()).toEqual([])
  })

  test("lists each group once across pages", async () => {
    const names = createRange(PAGE_SIZE + 5).map(number => `Book ${number}`)
    for (const name of names) await createNotes(account, [{ sourceId: await createSource(name) }])
    await createNote(account)

    expect((await readGroups()).map(([name]) => name)).toEqual([...names, null])
  })
})

describe("by science", () => {
  test("counts a note under each of its sciences and once under their specialty", async () => {
    const scienceIds = ["hadith.commentary", "hadith.terminology"]
    await createNote(account, { scienceIds, specialtyIds: ["hadith"] })

    expect(await listSpecialtyGroups(account)).toMatchObject([
      {
        specialty: { id: "hadith" },
        noteCount: 1,
        sciences: scienceIds.map(id => ({ science: { id }, noteCount: 1 })),
      },
    ])
  })

  test("lists the most used specialty first and the unclassified notes last", async () => {
    const hadithNote = { specialtyIds: ["hadith"] }
    await createNotes(account, [{}, {}, {}, { specialtyIds: ["fiqh"] }, hadithNote, hadithNote])

    const groups = await listSpecialtyGroups(account)

    expect(groups.map(group => [group.specialty?.id, group.noteCount])).toEqual([
      ["hadith", 2],
      ["fiqh", 1],
      [undefined, 3],
    ])
  })

  test("lists a custom science under its specialty", async () => {
    const science = await addScience(account, "fiqh", "فقه البيئة")
    await createNote(account, { scienceIds: [science.id], specialtyIds: ["fiqh"] })

    const [group] = await listSpecialtyGroups(account)

    expect(group?.sciences).toEqual([{ science, noteCount: 1 }])
  })
})

describe("by title", () => {
  test.each([
    ["rtl", ["ب", "ن", "z", "#", null]],
    ["ltr", ["z", "ب", "ن", "#", null]],
  ] as const)(
    "lists the %s alphabet first, and numbers and untitled last",
    async (direction, expected) => {
      const titles = ["النية", "Zeal", "40 hadith", null, "بر الوالدين"]
      await createNotes(
        account,
        titles.map(title => ({ title }))
      )

      const groups = await listTitleGroups(account, direction)

      expect(groups.map(group => group.initial)).toEqual(expected)
    }
  )

  test("counts an initial's notes and previews the first three", async () => {
    const titles = ["نواقض", "النية", "النحو", "نصيحة"]
    await createNotes(
      account,
      titles.map(title => ({ title }))
    )

    expect(await listTitleGroups(account, "rtl")).toEqual([
      { initial: "ن", noteCount: 4, firstTitles: ["النحو", "نصيحة", "نواقض"] },
    ])
  })

  test("moves a note when its title is edited", async () => {
    const noteId = await createNote(account, { title: "Apples" })

    await editNote(account, noteId, { title: "Pears" })

    expect(await listTitleGroups(account, "ltr")).toMatchObject([{ initial: "p" }])
  })

  test("pages an initial's notes in order, equal titles included", async () => {
    const titles = createRange(PAGE_SIZE).flatMap(number =>
      Array((number % 3) + 1).fill(`Lesson ${number}`)
    )
    await createNotes(
      account,
      [...titles, "Kinds", "Means"].reverse().map(title => ({ title }))
    )

    const notes = await readAllPages(cursor =>
      listGroupNotes(account, { kind: "initial", value: "l" }, cursor)
    )

    expect(notes.map(note => note.title)).toEqual(titles)
  })
})

describe("a source's index", () => {
  async function readIndex(notes: Partial<NoteWrite>[]) {
    const sourceId = await createSource("Book")
    await createNotes(account, [...notes.map(note => ({ ...note, sourceId })), { body: "Other" }])
    return readAllPages(cursor => listSourceIndex(account, sourceId, cursor))
  }

  test("orders chapters by their first page and their notes by page", async () => {
    const entries = await readIndex([
      { chapter: "الزكاة", pageReference: "ج2 ص 15" },
      { chapter: "الطهارة", pageReference: "12-14" },
      { chapter: "الصلاة", pageReference: "١ / ٥٩" },
      { chapter: "الطهارة", pageReference: "p. 7" },
    ])

    expect(entries.map(entry => [entry.chapter, entry.note.pageReference])).toEqual([
      ["الطهارة", "p. 7"],
      ["الطهارة", "12-14"],
      ["الصلاة", "١ / ٥٩"],
      ["الزكاة", "ج2 ص 15"],
    ])
  })

  test("orders chapters without pages as they were written", async () => {
    const entries = await readIndex([
      { chapter: "Second", createdAt: "2025-02-01T00:00:00.000Z" },
      { chapter: "Opening", createdAt: "2025-03-01T00:00:00.000Z" },
      { chapter: "Opening", createdAt: "2025-01-01T00:00:00.000Z" },
      { chapter: "Last", createdAt: "2025-04-01T00:00:00.000Z" },
    ])

    expect(entries.map(entry => entry.chapter)).toEqual(["Opening", "Opening", "Second", "Last"])
  })

  test("puts the notes without a chapter last", async () => {
    const entries = await readIndex([{ pageReference: "1" }, { chapter: "Named" }])

    expect(entries.map(entry => entry.chapter)).toEqual(["Named", null])
  })

  test("treats the spellings of a chapter as one", async () => {
    const entries = await readIndex([
      { chapter: "الطهارة", pageReference: "1" },
      { chapter: "الصلاة", pageReference: "2" },
      { chapter: "الطَّهاره", pageReference: "3" },
    ])

    expect(entries.map(entry => entry.chapter)).toEqual(["الطهارة", "الطهارة", "الصلاة"])
  })

  test.each([1, 7, 100])("lists each note once across pages, with %i in a chapter", async size => {
    const pages = createRange(PAGE_SIZE * 3)

    const entries = await readIndex(
      [...pages].reverse().map(page => ({
        chapter: `Chapter ${Math.ceil(page / size)}`,
        pageReference: String(page),
      }))
    )

    expect(entries.map(entry => Number(entry.note.pageReference))).toEqual(pages)
  })
})

describe("a group's notes", () => {
  const classified = {
    title: "Title",
    sourceId: "book",
    speaker: "Speaker",
    chapter: "Chapter",
    specialtyIds: ["hadith"],
    scienceIds: ["hadith.commentary"],
  }

  test.each<[NoteGroup, string]>([
    [{ kind: "source", value: "book" }, "classified"],
    [{ kind: "specialty", value: "hadith" }, "classified"],
    [{ kind: "science", value: "hadith.commentary" }, "classified"],
    [{ kind: "speaker", value: "Speaker" }, "classified"],
    [{ kind: "chapter", value: "Chapter", sourceId: "book" }, "classified"],
    [{ kind: "initial", value: "t" }, "classified"],
    [{ kind: "source", value: null }, "unclassified"],
    [{ kind: "specialty", value: null }, "unclassified"],
    [{ kind: "untitled" }, "unclassified"],
  ])("%j has only the %s note", async (group, expectedBody) => {
    await createNotes(account, [
      { ...classified, body: "classified" },
      { body: "unclassified", chapter: "Chapter" },
    ])

    const { items } = await listGroupNotes(account, group)

    expect(items.map(note => note.body)).toEqual([expectedBody])
    expect(await countGroupNotes(account, group)).toBe(1)
  })

  test("leave out a deleted note", async () => {
    await deleteNote(account, await createNote(account, classified))

    expect(await countGroupNotes(account, { kind: "initial", value: "t" })).toBe(0)
  })
})
