import { randomUUID } from "node:crypto"
import { CREATED, createNoteRequest, EARLIER, LATER } from "./support/factories.js"
import { setUpTestApp } from "./support/test-app.js"
import type { TestDevice } from "./support/test-device.js"

const app = setUpTestApp()
const id = randomUUID()
let device: TestDevice

beforeEach(async () => {
  device = await app.signIn()
})

describe("saving", () => {
  test("every field is pulled as it was saved", async () => {
    const fields = {
      type: "audio" as const,
      title: "'); drop table notes; --",
      body: "سطر\r\n  line 😀 ",
      mediaId: await device.uploadMedia(),
      sourceId: randomUUID(),
      speaker: "الشيخ",
      chapter: "الطهارة",
      pageReference: "ج1/ص2",
      specialtyIds: ["hadith", "NULL"],
      scienceIds: ["hadith.commentary", '{"a",\\}'],
      ocrUsed: true,
      createdAt: CREATED,
      updatedAt: LATER,
    }
    const { note } = await device.putNote(id, fields)

    const { notes } = await device.pull()

    expect(note).toMatchObject({ ...fields, id, version: 1, deletedAt: null })
    expect(notes).toEqual([note])
  })

  test("a future date is clamped to the server's time", async () => {
    const future = "9999-12-31T23:59:59-12:00"

    const { note } = await device.putNote(id, { createdAt: future, updatedAt: future })

    expect(Date.parse(note.createdAt)).toBeLessThanOrEqual(Date.now())
    expect(Date.parse(note.updatedAt)).toBeLessThanOrEqual(Date.now())
  })

  test("a note whose media is not on the server is refused", async () => {
    const request = createNoteRequest({ mediaId: randomUUID() })

    const { body } = await device.http.put(`/notes/${id}`).send(request)

    expect(body).toMatchObject({ statusCode: 409, code: "media_missing" })
  })

  test("the refused mutation applies once its media is uploaded", async () => {
    const file = (await device.getMedia(await device.uploadMedia())).body
    const request = createNoteRequest({ mediaId: randomUUID() })
    await device.http.put(`/notes/${id}`).send(request).expect(409)
    await device.postMedia({ id: request.mediaId! }, file).expect(200)

    expect((await device.putNote(id, request)).appliedVersion).toBe(1)
  })
})

describe("deleting", () => {
  test("the content is purged and a tombstone is pulled", async () => {
    await device.putNote(id, { title: "title", speaker: "speaker", scienceIds: ["fiqh.worship"] })

    await device.deleteNote(id, { deletedAt: LATER })

    const purged = { title: null, body: "", speaker: null, scienceIds: [] }
    expect((await device.pull()).notes).toMatchObject([{ ...purged, version: 2, deletedAt: LATER }])
  })

  test("an unknown id gets a tombstone", async () => {
    const { note } = await device.deleteNote(id, { baseVersion: 0, deletedAt: LATER })

    expect(note).toMatchObject({ id, version: 1, deletedAt: LATER })
  })

  test("a PUT based on the tombstone undoes the delete", async () => {
    await device.putNote(id)
    await device.deleteNote(id)

    const result = await device.putNote(id, { baseVersion: 2, body: "restored" })

    expect(result).toMatchObject({
      note: { body: "restored", deletedAt: null },
      conflictCopy: null,
    })
  })
})

describe("replay", () => {
  const mutationId = randomUUID()

  test("writes nothing", async () => {
    await device.putNote(id, { mutationId })
    const { cursor } = await device.pull()

    await device.putNote(id, { mutationId })

    expect(await device.pull(cursor)).toMatchObject({ notes: [], cursor })
  })

  test("returns the current note with the original appliedVersion", async () => {
    await device.putNote(id, { mutationId, body: "first" })
    await device.putNote(id, { baseVersion: 1, body: "second" })

    const result = await device.putNote(id, { mutationId, body: "first" })

    expect(result).toMatchObject({ note: { body: "second", version: 2 }, appliedVersion: 1 })
  })

  test("of a lost conflict returns the same copy", async () => {
    await device.putNote(id, { body: "winner", updatedAt: LATER })
    const original = await device.putNote(id, { mutationId, body: "loser", updatedAt: EARLIER })

    const replay = await device.putNote(id, { mutationId, body: "loser", updatedAt: EARLIER })

    expect(replay).toEqual(original)
  })

  test("of a delete does not delete the restored note", async () => {
    await device.putNote(id)
    await device.deleteNote(id, { mutationId })
    await device.putNote(id, { baseVersion: 2 })

    const result = await device.deleteNote(id, { mutationId })

    expect(result).toMatchObject({ note: { deletedAt: null }, appliedVersion: 2 })
  })

  test("during the original request applies the mutation once", async () => {
    const requests = Array.from({ length: 8 }, () => device.putNote(id, { mutationId }))

    const results = await Promise.all(requests)

    expect(new Set(results.map(result => result.note.changeTimestamp)).size).toBe(1)
  })

  test("for another record is refused", async () => {
    await device.putNote(id, { mutationId })

    const { body } = await device.http
      .put(`/notes/${randomUUID()}`)
      .send(createNoteRequest({ mutationId }))

    expect(body).toMatchObject({ statusCode: 409, code: "mutation_id_reused" })
  })
})

describe("chapter suggestions", () => {
  test("one chapter of one source has one suggestion, with its latest use", async () => {
    const fields = { sourceId: randomUUID(), chapter: "Purification" }
    await device.putNote(randomUUID(), { ...fields, updatedAt: CREATED })
    await device.putNote(randomUUID(), { ...fields, updatedAt: LATER })
    await device.putNote(randomUUID(), { ...fields, updatedAt: EARLIER })

    expect((await device.pull()).chapterSuggestions).toMatchObject([
      { sourceId: fields.sourceId, text: "Purification", lastUsed: LATER },
    ])
  })

  test("each source has its own suggestions", async () => {
    await device.putNote(randomUUID(), { sourceId: randomUUID(), chapter: "Purification" })
    await device.putNote(randomUUID(), { sourceId: null, chapter: "Purification" })

    expect((await device.pull()).chapterSuggestions).toHaveLength(2)
  })
})
