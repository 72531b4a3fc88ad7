import { evictUploadedMedia, getMediaStorageUsage } from "@/lib/media/mediaStorage"
import { deleteNote } from "@/lib/notes/mutations"
import { deleteScience } from "@/lib/sciences/sciences"
import { deleteSeries } from "@/lib/series/series"
import { deleteSource } from "@/lib/sources/sources"

import {
  exportDocument,
  exportFile,
  exportRecords,
  importFile,
  unpackZip,
} from "../support/exportFiles"
import { createLibrary } from "../support/libraryFactory"
import { readMediaHash } from "../support/mediaFactory"
import { editNote } from "../support/noteFactory"
import { startTestServer, type TestServer } from "../support/server"
import { queryServer } from "../support/serverState"
import { createDevicePair, syncInOrder } from "../support/signedInDevices"
import { disposeDevices } from "../support/testDevice"
import { respondWith } from "../support/testNetwork"

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
})
afterEach(disposeDevices)
afterAll(() => server.stop())

async function createSyncedLibrary() {
  const { phone, tablet } = await createDevicePair(server)
  const library = await createLibrary(phone)
  await syncInOrder(phone, tablet)
  return { phone, tablet, ...library }
}

test("a backup imported into an empty account reaches its second device with equal records and media", async () => {
  const { tablet: origin, photo, recording } = await createSyncedLibrary()
  const { phone, tablet } = await createDevicePair(server)

  await importFile(phone, (await exportFile(origin.account, "zip")).content)
  await syncInOrder(phone, tablet)

  expect(phone.status).toMatchObject({ pendingCount: 0, conflictCount: 0 })
  expect(await exportRecords(tablet.account)).toEqual(await exportRecords(origin.account))
  expect(await readMediaHash(tablet, photo.mediaId)).toBe(photo.hash)
  expect(await readMediaHash(tablet, recording.mediaId)).toBe(recording.hash)
})

test("a backup downloads the files that the device lacks without keeping them", async () => {
  const { tablet } = await createSyncedLibrary()

  const { content } = await exportFile(tablet.account, "zip")

  expect(Object.keys(await unpackZip(content))).toHaveLength(3)
  expect((await getMediaStorageUsage(tablet.account)).totalBytes).toBe(0)
})

test("a captive portal's page is listed as a missing file, not stored as a photo", async () => {
  const { tablet, photo } = await createSyncedLibrary()
  tablet.network.intercept(`GET /media/${photo.mediaId}`, respondWith(200, "<html>Sign in</html>"))

  const { missingFileNoteIds } = await exportFile(tablet.account, "zip")

  expect(missingFileNoteIds).toEqual([photo.noteId])
})

test("records whose deletion has synced come back on every device, media included", async () => {
  const { phone, tablet, photo, textNoteId, ...library } = await createSyncedLibrary()
  const records = await exportRecords(phone.account)
  const { content } = await exportFile(phone.account, "zip")
  await deleteNote(phone.account, photo.noteId)
  await deleteNote(phone.account, textNoteId)
  await deleteSource(phone.account, library.sourceId, null)
  await deleteScience(phone.account, library.science.id)
  await deleteSeries(phone.account, library.seriesId)
  await syncInOrder(phone, tablet)
  await queryServer(server, "DELETE FROM media WHERE id = $1", [photo.mediaId])

  await importFile(tablet, content)
  await syncInOrder(tablet, phone)

  expect(await exportRecords(phone.account)).toEqual(records)
  await evictUploadedMedia(tablet.account)
  expect(await readMediaHash(tablet, photo.mediaId)).toBe(photo.hash)
})

test("a JSON export restores a deleted note with the recording that the server still has", async () => {
  const { phone, tablet, recording } = await createSyncedLibrary()
  const document = await exportDocument(tablet.account)
  await deleteNote(phone.account, recording.noteId)
  await syncInOrder(phone, tablet)

  await importFile(tablet, document)
  await syncInOrder(tablet, phone)

  expect((await exportDocument(phone.account)).notes).toEqual(document.notes)
})

test("an import does not overwrite a newer note that the device has not pulled yet", async () => {
  const { phone, tablet, textNoteId } = await createSyncedLibrary()
  tablet.goOffline()
  await editNote(phone.account, textNoteId, { body: "older edit" })
  const document = await exportDocument(phone.account)
  await editNote(phone.account, textNoteId, { body: "newer edit" })
  await phone.sync()

  await importFile(tablet, document)
  await syncInOrder(tablet, phone)

  const { notes } = await exportDocument(tablet.account)
  expect(notes.find(note => note.id === textNoteId)?.body).toBe("newer edit")
})
