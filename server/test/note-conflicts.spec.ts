import { randomUUID } from "node:crypto"
import { createNoteRequest, EARLIER, LATER } from "./support/factories.js"
import { setUpTestApp } from "./support/test-app.js"
import type { TestDevice } from "./support/test-device.js"

const app = setUpTestApp()
const id = randomUUID()
const earlierEdit = { baseVersion: 1, title: "Title", body: "earlier", updatedAt: EARLIER }
const laterEdit = { baseVersion: 1, title: "Title", body: "later", updatedAt: LATER }
let device: TestDevice

beforeEach(async () => {
  device = await app.signIn()
  await device.putNote(id)
})

test("an edit on the current base version applies, whatever its date", async () => {
  await device.putNote(id, laterEdit)

  const result = await device.putNote(id, { ...earlierEdit, baseVersion: 2 })

  expect(result).toMatchObject({ note: { body: "earlier" }, appliedVersion: 3, conflictCopy: null })
})

describe("two edits", () => {
  test("the later one is the note when it arrives last", async () => {
    await device.putNote(id, earlierEdit)

    expect(await device.putNote(id, laterEdit)).toMatchObject({
      note: { body: "later" },
      appliedVersion: 3,
      conflictCopy: { body: "earlier", conflictOfId: id, updatedAt: EARLIER },
    })
  })

  test("the later one is the note when it arrives first", async () => {
    await device.putNote(id, laterEdit)

    expect(await device.putNote(id, earlierEdit)).toMatchObject({
      note: { body: "later" },
      appliedVersion: null,
      conflictCopy: { body: "earlier", conflictOfId: id, title: "Title (conflict copy)" },
    })
  })

  test("the copy keeps its own media and classification", async () => {
    const fields = { mediaId: await device.uploadMedia(), scienceIds: ["fiqh.worship"] }
    await device.putNote(id, { ...earlierEdit, ...fields })

    const { conflictCopy } = await device.putNote(id, laterEdit)

    expect(conflictCopy).toMatchObject(fields)
    expect((await device.pull()).notes).toContainEqual(conflictCopy)
  })

  test("the copy's title is Arabic when Accept-Language says so", async () => {
    await device.putNote(id, earlierEdit)

    const { body } = await device.http
      .put(`/notes/${id}`)
      .set("Accept-Language", "ar")
      .send(createNoteRequest(laterEdit))

    expect(body.conflictCopy.title).toBe("Title (نسخة متعارضة)")
  })

  test.each([
    ["no title", null, "(conflict copy)"],
    ["the longest title", "😀".repeat(150), `${"😀".repeat(134)} (conflict copy)`],
    ["a copy's title", "Title (conflict copy)", "Title (conflict copy)"],
  ])("the copy of a note with %s gets a valid title", async (_name, title, expectedTitle) => {
    await device.putNote(id, { ...earlierEdit, title })

    expect((await device.putNote(id, laterEdit)).conflictCopy?.title).toBe(expectedTitle)
  })

  test("equal content makes no copy, and leaves both devices on the current version", async () => {
    await device.putNote(id, earlierEdit)

    expect(await device.putNote(id, { ...earlierEdit, updatedAt: LATER })).toMatchObject({
      note: { version: 2, updatedAt: LATER },
      appliedVersion: 2,
      conflictCopy: null,
    })
  })

  test("a PUT without conflictOfId makes the copy an ordinary note", async () => {
    await device.putNote(id, earlierEdit)
    const { conflictCopy } = await device.putNote(id, laterEdit)

    const { note } = await device.putNote(conflictCopy!.id, earlierEdit)

    expect(note.conflictOfId).toBeNull()
  })

  test("a PUT with conflictOfId leaves the copy to be reviewed", async () => {
    await device.putNote(id, earlierEdit)
    const { conflictCopy } = await device.putNote(id, laterEdit)

    const { note } = await device.putNote(conflictCopy!.id, { ...earlierEdit, conflictOfId: id })

    expect(note.conflictOfId).toBe(id)
  })
})

describe("an edit and an earlier delete", () => {
  const livingNote = { note: { body: "later", deletedAt: null }, conflictCopy: null }

  test("the note lives when the edit arrives last", async () => {
    await device.deleteNote(id, { deletedAt: EARLIER })

    expect(await device.putNote(id, laterEdit)).toMatchObject({ ...livingNote, appliedVersion: 3 })
  })

  test("the note lives when the delete arrives last", async () => {
    await device.putNote(id, laterEdit)

    const result = await device.deleteNote(id, { deletedAt: EARLIER })

    expect(result).toMatchObject({ ...livingNote, appliedVersion: null })
  })
})

describe("an edit and a later delete", () => {
  const deletedNote = { note: { body: "", deletedAt: LATER }, conflictCopy: { body: "earlier" } }

  test("the edit becomes a copy when it arrives last", async () => {
    await device.deleteNote(id, { deletedAt: LATER })

    const result = await device.putNote(id, earlierEdit)

    expect(result).toMatchObject({ ...deletedNote, appliedVersion: null })
  })

  test("the edit becomes a copy when the delete arrives last", async () => {
    await device.putNote(id, earlierEdit)

    const result = await device.deleteNote(id, { deletedAt: LATER })

    expect(result).toMatchObject({ ...deletedNote, appliedVersion: 3 })
  })
})

test("two deletes make one tombstone and no copy", async () => {
  await device.deleteNote(id, { deletedAt: EARLIER })

  await device.deleteNote(id, { deletedAt: LATER })

  expect((await device.pull()).notes).toMatchObject([{ id, version: 2, deletedAt: LATER }])
})
