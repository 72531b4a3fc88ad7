import { randomUUID } from "node:crypto"
import { EARLIER, LATER } from "./support/factories.js"
import { setUpTestApp } from "./support/test-app.js"
import type { TestDevice } from "./support/test-device.js"

const app = setUpTestApp()
const id = randomUUID()
const noteId = randomUUID()
let device: TestDevice

beforeEach(async () => {
  device = await app.signIn()
})

describe("sources", () => {
  beforeEach(() => device.putSource(id, { name: "original" }))

  test("of two edits, a later one that arrives last wins", async () => {
    await device.putSource(id, { baseVersion: 1, name: "earlier", updatedAt: EARLIER })

    const result = await device.putSource(id, { baseVersion: 1, name: "later", updatedAt: LATER })

    expect(result).toMatchObject({ source: { name: "later" }, appliedVersion: 3 })
  })

  test("of two edits, an earlier one that arrives last loses", async () => {
    await device.putSource(id, { baseVersion: 1, name: "later", updatedAt: LATER })

    const result = await device.putSource(id, { baseVersion: 1, name: "old", updatedAt: EARLIER })

    expect(result).toMatchObject({ source: { name: "later" }, appliedVersion: null })
  })

  test("a tombstone keeps the fields", async () => {
    await device.deleteSource(id, { deletedAt: LATER })

    expect((await device.pull()).sources).toMatchObject([{ name: "original", deletedAt: LATER }])
  })

  test("a source that a note uses stays", async () => {
    await device.putNote(noteId, { sourceId: id })

    const result = await device.deleteSource(id)

    expect(result).toMatchObject({ source: { deletedAt: null }, appliedVersion: null })
  })

  test("a source that only a deleted note used is deleted", async () => {
    await device.putNote(noteId, { sourceId: id })
    await device.deleteNote(noteId)

    expect((await device.deleteSource(id)).appliedVersion).toBe(2)
  })

  test("a deleted source is restored when a note that uses it arrives", async () => {
    await device.deleteSource(id)
    const { cursor } = await device.pull()

    await device.putNote(noteId, { sourceId: id })

    const { sources } = await device.pull(cursor)
    expect(sources).toMatchObject([{ id, name: "original", deletedAt: null }])
  })

  test("a source that never reached the server is not restored without a name", async () => {
    const { source } = await device.deleteSource(randomUUID(), { baseVersion: 0 })

    await device.putNote(noteId, { sourceId: source.id })

    expect((await device.pull()).sources).toContainEqual(source)
  })
})

describe("sciences", () => {
  beforeEach(() => device.putScience(id))

  test("one science added on two devices is one science", async () => {
    await device.putScience(id, { baseVersion: 0 })

    expect((await device.pull()).sciences).toMatchObject([{ id, deletedAt: null }])
  })

  test("a PUT applies over a later tombstone", async () => {
    await device.deleteScience(id, { deletedAt: LATER })

    const result = await device.putScience(id, { baseVersion: 0, updatedAt: EARLIER })

    expect(result).toMatchObject({ science: { deletedAt: null }, appliedVersion: 3 })
  })

  test("a deleted science leaves every note, which keeps its version and is pulled again", async () => {
    await device.putNote(randomUUID(), { scienceIds: [id, "fiqh.worship"] })
    await device.putNote(randomUUID(), { scienceIds: ["fiqh.worship", id] })
    await device.putNote(randomUUID(), { scienceIds: ["arabic.syntax"] })
    const { cursor } = await device.pull()

    await device.deleteScience(id)

    const changedNote = { scienceIds: ["fiqh.worship"], version: 1 }
    const { notes } = await device.pull(cursor)
    expect(notes).toMatchObject([changedNote, changedNote])
    expect(notes[0].changeTimestamp).toBeLessThan(notes[1].changeTimestamp)
  })

  test("a deleted science leaves an incoming edit without a conflict", async () => {
    await device.putNote(noteId, { scienceIds: [id] })
    await device.deleteScience(id)

    const result = await device.putNote(noteId, { baseVersion: 1, body: "new", scienceIds: [id] })

    expect(result).toMatchObject({ note: { body: "new", scienceIds: [] }, conflictCopy: null })
  })
})

describe("series", () => {
  const [first, second, third, fourth] = Array.from({ length: 4 }, () => randomUUID())
  const earlierEdit = { baseVersion: 1, name: "earlier", updatedAt: EARLIER }
  const laterEdit = { baseVersion: 1, name: "later", updatedAt: LATER }

  beforeEach(() => device.putSeries(id, { noteIds: [first, second] }))

  test("an edit on the current base version reorders and removes notes", async () => {
    const result = await device.putSeries(id, { baseVersion: 1, noteIds: [third, first] })

    expect(result).toMatchObject({ series: { noteIds: [third, first] }, appliedVersion: 2 })
  })

  test("a note is in a series only once", async () => {
    const { series } = await device.putSeries(id, {
      baseVersion: 1,
      noteIds: [third, first, third],
    })

    expect(series.noteIds).toEqual([third, first])
  })

  test.each([
    ["last", [0, 1]],
    ["first", [1, 0]],
  ])("two edits merge when the later one arrives %s", async (_name, [firstIndex, lastIndex]) => {
    const edits = [
      { ...earlierEdit, noteIds: [first, third, second] },
      { ...laterEdit, noteIds: [fourth, second, first] },
    ]
    await device.putSeries(id, edits[firstIndex])

    expect(await device.putSeries(id, edits[lastIndex])).toMatchObject({
      series: { name: "later", noteIds: [fourth, second, first, third] },
      appliedVersion: null,
    })
  })

  test("a deleted note's id stays in the stored order", async () => {
    await device.putNote(first)

    await device.deleteNote(first)

    expect((await device.pull()).series).toMatchObject([{ noteIds: [first, second] }])
  })

  test("an edit that is later than the delete restores the series", async () => {
    await device.deleteSeries(id, { deletedAt: EARLIER })

    expect((await device.putSeries(id, laterEdit)).series.deletedAt).toBeNull()
  })

  test("an edit that is earlier than the delete leaves it deleted", async () => {
    await device.deleteSeries(id, { deletedAt: LATER })

    expect((await device.putSeries(id, earlierEdit)).series.deletedAt).toBe(LATER)
  })
})

test.each(["putSource", "putScience", "putSeries"] as const)(
  "a replay of %s writes nothing",
  async method => {
    const mutationId = randomUUID()
    const original = await device[method](id, { mutationId })

    expect(await device[method](id, { mutationId })).toEqual(original)
  }
)
