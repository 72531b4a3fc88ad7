import { deleteNote, restoreNote } from "@/lib/notes/mutations"
import { countNotes, getNote, getNotes } from "@/lib/notes/queries"
import { addScience, deleteScience, listCustomSciences } from "@/lib/sciences/sciences"
import {
  createSeries,
  deleteSeries,
  getStoredSeries,
  restoreSeries,
  updateSeries,
} from "@/lib/series/series"
import { deleteSource, getSource, listSources, saveSource } from "@/lib/sources/sources"

import { createNote, createNotes, editNote, listBodies } from "../support/noteFactory"
import { startTestServer, type TestServer } from "../support/server"
import { createDevicePair, editOffline, syncInOrder } from "../support/signedInDevices"
import { disposeDevices, type TestDevice } from "../support/testDevice"
import { loseRequest } from "../support/testNetwork"

const DAY_MS = 86_400_000

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
})
afterEach(disposeDevices)
afterAll(() => server.stop())

describe("sources", () => {
  function saveBook(device: TestDevice, id: string | null, name: string) {
    return saveSource(device.account, id, { name, kind: "book", author: null, isbn: null })
  }

  async function createSharedSource() {
    const { phone, tablet } = await createDevicePair(server)
    const sourceId = await saveBook(phone, null, "first")
    await syncInOrder(phone, tablet)
    return { phone, tablet, sourceId }
  }

  test("a note waits for its source", async () => {
    const { phone } = await createDevicePair(server)
    phone.network.intercept("PUT /sources", loseRequest)
    await createNote(phone.account, { sourceId: await saveBook(phone, null, "book") })

    await phone.sync()

    expect(phone.network.countRequests("PUT /notes")).toBe(0)
  })

  test("of two edits the later one wins", async () => {
    const { phone, tablet, sourceId } = await createSharedSource()
    await editOffline(
      [phone, tablet],
      () => saveBook(phone, sourceId, "earlier"),
      () => saveBook(tablet, sourceId, "later")
    )

    await syncInOrder(tablet, phone)

    expect(await listSources(phone.account)).toMatchObject([{ name: "later" }])
  })

  test.each(["delete", "note"])(
    "a deleted source that another device uses comes back, when the %s arrives first",
    async firstToArrive => {
      const { phone, tablet, sourceId } = await createSharedSource()
      await editOffline(
        [phone, tablet],
        () => createNote(tablet.account, { sourceId }),
        () => deleteSource(phone.account, sourceId, null)
      )

      await (firstToArrive === "delete" ? syncInOrder(phone, tablet) : syncInOrder(tablet, phone))

      expect(await listSources(phone.account)).toMatchObject([{ name: "first", noteCount: 1 }])
    }
  )

  test("deleting a source moves its notes to the replacement on every device", async () => {
    const { phone, tablet, sourceId } = await createSharedSource()
    await createNotes(phone.account, Array(20).fill({ sourceId }))
    await phone.sync()

    await deleteSource(phone.account, sourceId, await saveBook(phone, null, "replacement"))
    await syncInOrder(phone, tablet)

    expect(await getSource(tablet.account, sourceId)).toBeNull()
    expect(await listSources(tablet.account)).toMatchObject([
      { name: "replacement", noteCount: 20 },
    ])
  })

  test("a source that comes back while its delete is unanswered does not block its note", async () => {
    const { phone, tablet, sourceId } = await createSharedSource()
    const noteId = await createNote(phone.account, { sourceId })
    const stopLosingDeletes = phone.network.intercept("DELETE /sources", loseRequest)
    await deleteSource(phone.account, sourceId, null)
    await phone.sync()
    await editOffline(
      [phone],
      () => saveBook(phone, sourceId, "imported"),
      () => editNote(phone.account, noteId, { sourceId })
    )

    stopLosingDeletes()
    await syncInOrder(phone, tablet)

    expect(await listSources(tablet.account)).toMatchObject([{ name: "imported", noteCount: 1 }])
  })
})

describe("sciences", () => {
  async function createClassifiedNote() {
    const { phone, tablet } = await createDevicePair(server)
    const { id: scienceId } = await addScience(phone.account, "fiqh", "فقه الطيران")
    const noteId = await createNote(phone.account, { scienceIds: ["fiqh.worship", scienceId] })
    await syncInOrder(phone, tablet)
    return { phone, tablet, scienceId, noteId }
  }

  test("one science that is added on two devices is one science", async () => {
    const { phone, tablet } = await createDevicePair(server)
    await editOffline(
      [phone, tablet],
      () => addScience(phone.account, "fiqh", "فقه الأقمار"),
      () => addScience(tablet.account, "fiqh", "فِقْهُ الاقمار")
    )

    await syncInOrder(phone, tablet)

    expect(await listCustomSciences(phone.account)).toHaveLength(1)
  })

  test("a deleted science leaves every note, an incoming edit too, with no conflict", async () => {
    const { phone, tablet, scienceId, noteId } = await createClassifiedNote()
    await editOffline(
      [phone, tablet],
      () => deleteScience(phone.account, scienceId),
      () => editNote(tablet.account, noteId, { body: "edited" })
    )

    await syncInOrder(phone, tablet)

    expect(await listBodies(tablet.account)).toEqual(["edited"])
    expect(await getNote(tablet.account, noteId)).toMatchObject({ scienceIds: ["fiqh.worship"] })
    expect(await listCustomSciences(tablet.account)).toEqual([])
  })

  test("a science that is deleted and added again offline has no notes on any device", async () => {
    const { phone, tablet, scienceId } = await createClassifiedNote()
    phone.goOffline()
    await createNote(phone.account, { scienceIds: [scienceId] })
    await deleteScience(phone.account, scienceId)
    await addScience(phone.account, "fiqh", "فقه الطيران")

    await syncInOrder(phone, tablet)

    expect(await listCustomSciences(tablet.account)).toMatchObject([{ id: scienceId }])
    expect(await countNotes(phone.account, { scienceId })).toBe(0)
    expect(await countNotes(tablet.account, { scienceId })).toBe(0)
  })
})

describe("series", () => {
  async function createSharedSeries() {
    const { phone, tablet } = await createDevicePair(server)
    const notes = ["1", "2", "3", "4"].map(body => ({ body }))
    const ids = (await createNotes(phone.account, notes)) as [string, string, string, string]
    const seriesId = await createSeries(phone.account, { name: "first", noteIds: ids.slice(0, 2) })
    await syncInOrder(phone, tablet)
    return { phone, tablet, seriesId, ids }
  }

  async function listSeriesBodies({ account }: TestDevice, seriesId: string) {
    const series = await getStoredSeries(account.database, seriesId)
    return (await getNotes(account, series!.noteIds)).map(note => note.body)
  }

  test("two edits merge into the later name and order, then the other's notes", async () => {
    const { phone, tablet, seriesId, ids } = await createSharedSeries()
    const [first, second, third, fourth] = ids
    const earlier = { name: "earlier", noteIds: [third, first, second] }
    const later = { name: "later", noteIds: [second, first, fourth] }
    await editOffline(
      [phone, tablet],
      () => updateSeries(phone.account, seriesId, () => earlier),
      () => updateSeries(tablet.account, seriesId, () => later)
    )

    await syncInOrder(tablet, phone)

    expect(await getStoredSeries(phone.account.database, seriesId)).toMatchObject({ name: "later" })
    expect(await listSeriesBodies(phone, seriesId)).toEqual(["2", "1", "4", "3"])
    expect(await listSeriesBodies(tablet, seriesId)).toEqual(["2", "1", "4", "3"])
  })

  test("a deleted note leaves its series, and Undo restores its position", async () => {
    const { phone, tablet, seriesId, ids } = await createSharedSeries()
    await deleteNote(phone.account, ids[0])
    await syncInOrder(phone, tablet)
    expect(await listSeriesBodies(tablet, seriesId)).toEqual(["2"])

    await restoreNote(phone.account, ids[0])
    await syncInOrder(phone, tablet)

    expect(await listSeriesBodies(tablet, seriesId)).toEqual(["1", "2"])
  })

  test("a device that returns after 90 days does not bring back a deleted note", async () => {
    const { phone, tablet, seriesId, ids } = await createSharedSeries()
    tablet.goOffline()
    await deleteNote(phone.account, ids[0])
    tablet.clockSkewMs = 90 * DAY_MS
    await tablet.restart()
    await updateSeries(tablet.account, seriesId, () => ({ name: "renamed" }))

    await syncInOrder(phone, tablet)

    for (const device of [phone, tablet]) {
      expect(await getNote(device.account, ids[0])).toBeNull()
      expect(await listSeriesBodies(device, seriesId)).toEqual(["2"])
    }
  })

  test("Undo restores a series after its delete was pushed", async () => {
    const { phone, tablet, seriesId } = await createSharedSeries()
    await deleteSeries(phone.account, seriesId)
    await syncInOrder(phone, tablet)
    expect(await getStoredSeries(tablet.account.database, seriesId)).toBeNull()

    await restoreSeries(phone.account, seriesId)
    await syncInOrder(phone, tablet)

    expect(await listSeriesBodies(tablet, seriesId)).toEqual(["1", "2"])
  })
})
