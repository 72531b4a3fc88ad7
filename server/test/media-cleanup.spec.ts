import { randomUUID } from "node:crypto"
import { utimes, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { MediaCleanup } from "../src/media/media-cleanup.js"
import { createRecording, EARLIER, LATER } from "./support/factories.js"
import { setUpTestApp } from "./support/test-app.js"
import type { TestDevice } from "./support/test-device.js"

const app = setUpTestApp()
const noteId = randomUUID()
let device: TestDevice
let mediaId: string

beforeEach(async () => {
  device = await app.signIn()
  mediaId = await device.uploadMedia()
})

afterEach(() => device.http.delete("/account"))

async function runCleanupAfter(dayCount: number) {
  const age = `make_interval(days => ${dayCount}, mins => 1)`
  await app.environment.query(`update media set released_at = released_at - ${age}`)
  await app.environment.query(`update file_removals set due_at = due_at - ${age}`)
  await app.nest.get(MediaCleanup).removeUnusedFiles()
}

test("a file that no note ever used is removed after 7 days", async () => {
  await runCleanupAfter(7)

  expect(await app.listFiles()).toEqual([])
  await device.getMedia(mediaId).expect(404)
})

test("a removed file is pulled as a tombstone", async () => {
  const { cursor } = await device.pull()

  await runCleanupAfter(7)

  const { media } = await device.pull(cursor)
  expect(media).toMatchObject([{ id: mediaId, deletedAt: expect.any(String) }])
})

test("a removed file can be uploaded again", async () => {
  await runCleanupAfter(7)

  await device.postMedia({ id: mediaId }, createRecording()).expect(200)

  await device.getMedia(mediaId).expect(200)
})

test("a file that a note uses stays", async () => {
  await device.putNote(noteId, { mediaId })

  await runCleanupAfter(365)

  await device.getMedia(mediaId).expect(200)
})

test("a file that only a conflict copy uses stays", async () => {
  await device.putNote(noteId, { mediaId, updatedAt: EARLIER })
  await device.putNote(noteId, { mediaId: null, updatedAt: LATER })

  await runCleanupAfter(365)

  await device.getMedia(mediaId).expect(200)
})

test("the 7 days start when the last note stops using the file", async () => {
  await device.putNote(noteId, { mediaId })
  await runCleanupAfter(365)
  await device.deleteNote(noteId)

  await runCleanupAfter(6)
  await device.getMedia(mediaId).expect(200)

  await runCleanupAfter(1)
  await device.getMedia(mediaId).expect(404)
})

test("a removal that the storage failed is retried", async () => {
  app.storage.faults.failureRate = 1
  await runCleanupAfter(7)
  app.storage.faults.failureRate = 0
  expect(await app.listFiles()).toHaveLength(1)

  await runCleanupAfter(0)

  expect(await app.listFiles()).toEqual([])
})

test("a file whose record was never written is removed after a day", async () => {
  await app.environment.query("alter table media add constraint fault check (bytes <> 999)")
  await device.postMedia({ id: randomUUID() }, createRecording(999)).expect(500)
  expect(await app.listFiles()).toHaveLength(2)

  await runCleanupAfter(1)

  expect(await app.listFiles()).toHaveLength(1)
})

test("an abandoned temporary file is removed, and a recent one stays", async () => {
  const abandonedPath = join(app.storage.uploadDirectory, "abandoned")
  await writeFile(abandonedPath, "")
  await utimes(abandonedPath, new Date(EARLIER), new Date(EARLIER))
  await writeFile(join(app.storage.uploadDirectory, "recent"), "")

  await runCleanupAfter(0)

  expect(await app.listFiles()).not.toContain("abandoned")
  expect(await app.listFiles()).toContain("recent")
})
