import { deleteNote } from "@/lib/notes/mutations"
import { countNotes, getNote, getNotes, listNotes } from "@/lib/notes/queries"
import type { NoteFilter } from "@/lib/notes/types"
import { saveSource } from "@/lib/sources/sources"

import { createNote, createNotes, editNote } from "../../../test/support/noteFactory"
import { createOfflineAccount, disposeDevices } from "../../../test/support/testDevice"

afterEach(disposeDevices)

test("a saved note is read back with its source and a pending state", async () => {
  const account = await createOfflineAccount()
  const source = { name: "فتح الباري", kind: "book", author: null, isbn: null } as const
  const sourceId = await saveSource(account, null, source)
  const content = { body: 'نص "مقتبس"\n😀', sourceId, scienceIds: ["fiqh.worship"], ocrUsed: true }

  const id = await createNote(account, content)

  expect(await getNote(account, id)).toMatchObject({
    ...content,
    source,
    media: null,
    syncState: "pending",
  })
})

test("getNotes keeps the given order and leaves out deleted notes", async () => {
  const account = await createOfflineAccount()
  const ids = await createNotes(account, [{ body: "1" }, { body: "2" }, { body: "3" }])
  await deleteNote(account, ids[1]!)

  const notes = await getNotes(account, [...ids].reverse())

  expect(notes.map(note => note.body)).toEqual(["3", "1"])
})

test.each<NoteFilter>([{}, { scienceId: "fiqh.worship" }])(
  "pages of the filter %j list every note once, newest first, also with equal dates",
  async filter => {
    const account = await createOfflineAccount()
    const days = [3, 1, 2, 2, 2]
    await createNotes(
      account,
      days.map((day, index) => ({
        body: `${index}`,
        createdAt: `2026-01-0${day}T00:00:00.000Z`,
        scienceIds: ["fiqh.worship"],
      }))
    )

    const pages = []
    let cursor = null
    do {
      const page = await listNotes(account, { filter, cursor, limit: 2 })
      pages.push(page.items.map(note => note.body))
      cursor = page.nextCursor
    } while (cursor)

    expect(pages).toEqual([["0", "4"], ["3", "2"], ["1"]])
  }
)

test.each<[NoteFilter, string[]]>([
  [{ specialtyId: "fiqh" }, ["classified"]],
  [{ specialtyId: null }, ["plain"]],
  [{ scienceId: "fiqh.worship", specialtyId: "fiqh", speaker: "مالك" }, ["classified"]],
  [{ scienceId: "fiqh.worship", speaker: "أحمد" }, []],
  [{ sourceId: "source" }, ["classified"]],
  [{ sourceId: null }, ["plain"]],
  [{ chapter: "الطهارة" }, ["classified"]],
  [{ type: "audio" }, []],
  [{ createdTo: "2020-01-01T00:00:00.000Z" }, ["plain"]],
  [{ createdFrom: "2020-01-01T00:00:00.001Z" }, ["classified"]],
])("the filter %j selects %j", async (filter, expectedBodies) => {
  const account = await createOfflineAccount()
  await createNotes(account, [
    { body: "plain", createdAt: "2020-01-01T00:00:00.000Z" },
    {
      body: "classified",
      specialtyIds: ["fiqh"],
      scienceIds: ["fiqh.worship"],
      sourceId: "source",
      speaker: "مالك",
      chapter: "الطهارة",
    },
  ])

  const { items } = await listNotes(account, { filter })

  expect(items.map(note => note.body)).toEqual(expectedBodies)
  expect(await countNotes(account, filter)).toBe(expectedBodies.length)
})

test("an edit moves a note from one science to another", async () => {
  const account = await createOfflineAccount()
  const id = await createNote(account, { scienceIds: ["fiqh.worship"] })

  await editNote(account, id, { scienceIds: ["arabic.syntax"] })

  expect(await countNotes(account, { scienceId: "fiqh.worship" })).toBe(0)
  expect(await countNotes(account, { scienceId: "arabic.syntax" })).toBe(1)
})
