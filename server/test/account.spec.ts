import { randomUUID } from "node:crypto"
import { createNoteRequest, createRecording } from "./support/factories.js"
import { setUpTestApp } from "./support/test-app.js"
import type { TestDevice } from "./support/test-device.js"
import { startWaitingPoll } from "./support/waiting-poll.js"

const app = setUpTestApp()
const id = randomUUID()
let device: TestDevice

beforeEach(async () => {
  device = await app.signIn()
})

/** Saves one record of every kind, all with the same id. */
async function saveEveryRecordKind(owner: TestDevice) {
  await owner.postMedia({ id }, createRecording()).expect(200)
  await owner.putSource(id)
  await owner.putScience(id)
  await owner.putNote(id, { mediaId: id, sourceId: id, scienceIds: [id], chapter: "Chapter" })
  await owner.putSeries(id, { noteIds: [id] })
}

describe("settings", () => {
  test("reach another device's waiting poll", async () => {
    const poll = await startWaitingPoll(app, await app.signIn(device.user.email))

    const { body } = await device.http.put("/account").send({ theme: "dark", textScale: 1.15 })

    expect(body).toMatchObject({ theme: "dark", textScale: 1.15 })
    expect((await poll.response).body.user).toEqual(body)
  })

  test("keep the value of an omitted one", async () => {
    await device.http.put("/account").send({ theme: "dark" })

    const { body } = await device.http.put("/account").send({ textScale: 2 })

    expect(body).toMatchObject({ theme: "dark", textScale: 2 })
  })
})

describe("deletion", () => {
  async function dumpDatabase() {
    const [{ dump }] = await app.environment.query(
      "select schema_to_xml('public', true, false, '') as dump"
    )
    return dump
  }

  test("removes every row of the account", async () => {
    await saveEveryRecordKind(device)
    expect(await dumpDatabase()).toContain(device.user.id)

    await device.http.delete("/account").expect(204)

    expect(await dumpDatabase()).not.toMatch(new RegExp(`${device.user.id}|${device.user.email}`))
  })

  test("removes the account's files and no others", async () => {
    await (await app.signIn()).uploadMedia()
    const otherFiles = await app.listFiles()
    await device.uploadMedia()

    await device.http.delete("/account").expect(204)

    expect(await app.listFiles()).toEqual(otherFiles)
  })

  test("answers another device's waiting poll with 401", async () => {
    const poll = await startWaitingPoll(app, await app.signIn(device.user.email))

    await device.http.delete("/account").expect(204)

    expect((await poll.response).body).toMatchObject({ statusCode: 401, code: "unauthorized" })
  })

  test("during an upload leaves no file", async () => {
    const otherFiles = await app.listFiles()
    const saveFile = app.storage.saveFile.bind(app.storage)
    vi.spyOn(app.storage, "saveFile").mockImplementationOnce(async (key, path) => {
      await device.http.delete("/account").expect(204)
      await saveFile(key, path)
    })

    await device.postMedia({ id }, createRecording()).expect(401)

    expect(await app.listFiles()).toEqual(otherFiles)
  })

  test("lets the address start a new, empty account", async () => {
    await device.putNote(id)
    await device.http.delete("/account").expect(204)

    const newDevice = await app.signIn(device.user.email)

    expect(newDevice.user.id).not.toBe(device.user.id)
    expect((await newDevice.pull()).notes).toEqual([])
  })
})

describe("another account", () => {
  let other: TestDevice

  beforeEach(async () => {
    await saveEveryRecordKind(device)
    other = await app.signIn()
  })

  test("pulls none of the records", async () => {
    const page = await other.pull()

    expect(Object.values(page).filter(Array.isArray).flat()).toEqual([])
  })

  test("cannot download the media", async () => {
    await other.getMedia(id).expect(404)
  })

  test("cannot attach the media to a note", async () => {
    await other.http
      .put(`/notes/${id}`)
      .send(createNoteRequest({ mediaId: id }))
      .expect(409)
  })

  test("learns nothing from deleting the source's id", async () => {
    expect((await other.deleteSource(id)).source).toMatchObject({ name: "", version: 1 })
  })

  test("can use the same mutationId", async () => {
    const mutationId = randomUUID()
    await device.putNote(id, { mutationId, baseVersion: 1 })

    const result = await other.putNote(id, { mutationId, body: "other" })

    expect(result).toMatchObject({ note: { body: "other" }, appliedVersion: 1 })
  })

  test("changes nothing by writing and deleting the same ids", async () => {
    const { serverTime: _serverTime, ...expectedPage } = await device.pull()
    const expectedFile = (await device.getMedia(id)).body

    await saveEveryRecordKind(other)
    await other.deleteScience(id)
    await other.deleteNote(id)
    await other.deleteSource(id)
    await other.deleteSeries(id)
    await other.http.put("/account").send({ theme: "dark" }).expect(200)
    await other.http.delete("/account").expect(204)

    expect(await device.pull()).toMatchObject(expectedPage)
    expect((await device.getMedia(id)).body).toEqual(expectedFile)
  })
})
