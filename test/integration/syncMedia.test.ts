import { downloadMedia } from "@/lib/media/downloadMedia"
import { addMedia, getMedia } from "@/lib/media/mediaRecords"
import { evictUploadedMedia, getMediaStorageUsage } from "@/lib/media/mediaStorage"
import { listConflicts } from "@/lib/notes/conflicts"
import { deleteNote, restoreNote } from "@/lib/notes/mutations"
import { getNote } from "@/lib/notes/queries"
import { listQueueItems } from "@/lib/sync/queueItems"

import { addPhoto, createPhotoNote, createVoiceNote, readMediaHash } from "../support/mediaFactory"
import { createNote, editNote, listBodies } from "../support/noteFactory"
import { startTestServer, type TestServer } from "../support/server"
import { countServerFiles, queryServer } from "../support/serverState"
import {
  cloneSession,
  createDevicePair,
  editOffline,
  syncInOrder,
} from "../support/signedInDevices"
import { startSlowLink, type LinkOptions } from "../support/slowLink"
import { disposeDevices, type TestDevice } from "../support/testDevice"
import { loseRequest, loseResponse, respondWith } from "../support/testNetwork"
import { waitUntil } from "../support/waitUntil"

const LARGE_FILE_BYTES = 15_000_000

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
})
afterEach(disposeDevices)
afterAll(() => server.stop())

async function createSharedPhoto() {
  const { phone, tablet } = await createDevicePair(server)
  const photo = await createPhotoNote(phone, "caption")
  await syncInOrder(phone, tablet)
  return { phone, tablet, ...photo }
}

function removeServerMedia(mediaId: string) {
  return queryServer(server, "DELETE FROM media WHERE id = $1", [mediaId])
}

test("a recording saved offline reaches another device with its duration and waveform", async () => {
  const { phone, tablet } = await createDevicePair(server)
  phone.goOffline()
  const { noteId, mediaId, hash } = await createVoiceNote(phone)
  expect(phone.status.pendingCount).toBe(1)

  await syncInOrder(phone, tablet)

  expect(await getNote(tablet.account, noteId)).toMatchObject({
    media: { durationSec: 12, waveform: [0, 50, 100], localPath: null, uploadState: "done" },
  })
  expect(await readMediaHash(tablet, mediaId)).toBe(hash)
})

test("a note is not sent before its media, and a text note does not wait for it", async () => {
  const { phone, tablet } = await createDevicePair(server)
  phone.network.intercept("POST /media", loseRequest)
  await createPhotoNote(phone, "photo")
  await createNote(phone.account, { body: "text" })

  await syncInOrder(phone, tablet)

  expect(await listBodies(tablet.account)).toEqual(["text"])
  expect(phone.network.countRequests("PUT /notes")).toBe(1)
})

test("an edit after a lost upload response gives one note and one file", async () => {
  const { phone, tablet } = await createDevicePair(server)
  const stopLosing = phone.network.intercept("POST /media", loseResponse)
  const { noteId } = await createPhotoNote(phone, "first")
  await phone.sync()
  await editNote(phone.account, noteId, { body: "second" })
  stopLosing()

  await syncInOrder(phone, tablet)

  expect(await listBodies(tablet.account)).toEqual(["second"])
  expect(await countServerFiles(server, phone.account.user.id)).toBe(1)
})

test("a photo that is replaced before its upload is never uploaded", async () => {
  const { phone } = await createDevicePair(server)
  phone.goOffline()
  const { noteId } = await createPhotoNote(phone)
  await editNote(phone.account, noteId, { mediaId: (await addPhoto(phone)).mediaId })

  await syncInOrder(phone)

  expect(phone.network.countRequests("POST /media")).toBe(1)
})

test("queued media still opens and uploads after the document directory has moved", async () => {
  const { phone, tablet } = await createDevicePair(server)
  phone.goOffline()
  const { mediaId, hash } = await createVoiceNote(phone)

  await phone.restartAfterUpdate()
  expect(await readMediaHash(phone, mediaId)).toBe(hash)
  await syncInOrder(phone, tablet)

  expect(await readMediaHash(tablet, mediaId)).toBe(hash)
})

test("a conflict copy keeps its own photo", async () => {
  const { phone, tablet, noteId } = await createSharedPhoto()
  const earlierPhoto = await addPhoto(phone)
  const laterPhoto = await addPhoto(tablet)
  await editOffline(
    [phone, tablet],
    () => editNote(phone.account, noteId, { mediaId: earlierPhoto.mediaId }),
    () => editNote(tablet.account, noteId, { mediaId: laterPhoto.mediaId })
  )

  await syncInOrder(phone, tablet)

  const [conflict] = await listConflicts(tablet.account)
  expect(await readMediaHash(tablet, conflict!.copy.mediaId!)).toBe(earlierPhoto.hash)
  expect(await readMediaHash(phone, conflict!.original!.mediaId!)).toBe(laterPhoto.hash)
})

test("Undo restores the photo of a note whose delete was pushed", async () => {
  const { phone, tablet, noteId, hash } = await createSharedPhoto()
  await deleteNote(tablet.account, noteId)
  await syncInOrder(tablet, phone)

  await restoreNote(tablet.account, noteId)
  await syncInOrder(tablet, phone)

  const note = await getNote(tablet.account, noteId)
  expect(await readMediaHash(tablet, note!.mediaId!)).toBe(hash)
})

test("media that the server lacks is uploaded again", async () => {
  const { phone, tablet, noteId, mediaId, hash } = await createSharedPhoto()
  await removeServerMedia(mediaId)

  await editNote(phone.account, noteId, { body: "edited" })
  await waitUntil(() => phone.status.pendingCount === 0)
  await tablet.sync()

  expect(await listBodies(tablet.account)).toEqual(["edited"])
  expect(await readMediaHash(tablet, mediaId)).toBe(hash)
})

test("media that neither side has fails the note, whose text is sent once the photo is removed", async () => {
  const { phone, tablet, noteId, mediaId } = await createSharedPhoto()
  await removeServerMedia(mediaId)
  await editNote(tablet.account, noteId, { body: "edited" })
  await tablet.sync()
  expect(await listQueueItems(tablet.account)).toMatchObject([
    { id: noteId, title: "edited", state: "failed", errorCode: "media_missing" },
  ])

  await editNote(tablet.account, noteId, { mediaId: null })
  await syncInOrder(tablet, phone)

  expect(await getNote(phone.account, noteId)).toMatchObject({ type: "text", body: "edited" })
})

test("a queued file that has vanished fails its note instead of retrying forever", async () => {
  const { phone } = await createDevicePair(server)
  phone.goOffline()
  const { localPath } = await createPhotoNote(phone, "caption")
  await phone.services.files.remove(localPath)

  await syncInOrder(phone)

  expect(await listQueueItems(phone.account)).toMatchObject([{ errorCode: "media_missing" }])
})

test("a file that the server refuses fails its note with the reason", async () => {
  const { phone } = await createDevicePair(server)
  const uri = await phone.writeTemporaryFile(Buffer.from("not a photo"))
  const description = { mimeType: "image/jpeg", durationSec: null, waveform: null }
  const media = await addMedia(phone.account, { kind: "image", uri, ...description })
  const noteId = await createNote(phone.account, { type: "image", mediaId: media.id })

  await phone.sync()

  expect(await getNote(phone.account, noteId)).toMatchObject({
    syncState: "failed",
    media: { uploadState: "failed" },
  })
  expect(await listQueueItems(phone.account)).toMatchObject([
    { id: noteId, noteType: "image", errorCode: "unsupported_media_type" },
  ])
  expect(phone.status).toMatchObject({ pendingCount: 1, failedCount: 1 })
})

test("freeing space removes uploaded files only, and they download again", async () => {
  const { phone, mediaId, hash } = await createSharedPhoto()
  phone.goOffline()
  await createVoiceNote(phone, 5_000)

  await evictUploadedMedia(phone.account)

  expect(await getMediaStorageUsage(phone.account)).toEqual({
    totalBytes: 5_000,
    evictableBytes: 0,
  })
  phone.goOnline()
  expect(await readMediaHash(phone, mediaId)).toBe(hash)
})

describe("downloads", () => {
  test("concurrent callers share one transfer, which outlives the one that aborts", async () => {
    const { tablet, mediaId } = await createSharedPhoto()
    const controller = new AbortController()
    const abortedDownload = downloadMedia(tablet.account, mediaId, controller.signal)
    const download = downloadMedia(tablet.account, mediaId)

    controller.abort()

    await expect(abortedDownload).rejects.toMatchObject({ code: "network" })
    expect(await download).toMatchObject({ localPath: expect.stringMatching(/\.jpg$/) })
    expect(tablet.network.countRequests("GET /media")).toBe(1)
  })

  test("a downloaded file is available offline", async () => {
    const { tablet, mediaId, hash } = await createSharedPhoto()
    await downloadMedia(tablet.account, mediaId)
    tablet.goOffline()
    await tablet.restart()

    expect(await readMediaHash(tablet, mediaId)).toBe(hash)
  })

  test("a captive portal's page is not kept as the file", async () => {
    const { tablet, mediaId } = await createSharedPhoto()
    tablet.network.interceptOnce("GET /media", respondWith(200, "<html>Log in</html>"))

    const download = downloadMedia(tablet.account, mediaId)

    await expect(download).rejects.toMatchObject({ code: "unexpected_response" })
    expect(await getMedia(tablet.account, mediaId)).toMatchObject({ localPath: null })
  })
})

describe("a 15 MB recording", () => {
  let link: Awaited<ReturnType<typeof startSlowLink>>
  afterEach(() => link.stop())

  async function connectThroughLink(device: TestDevice, options: LinkOptions) {
    link = await startSlowLink(server.url, options)
    return cloneSession(device, link.url)
  }

  test("uploads over a link that takes more than 15 s, while text notes sync", async () => {
    const { tablet } = await createDevicePair(server)
    const phone = await connectThroughLink(tablet, { bytesPerSecond: LARGE_FILE_BYTES / 17 })
    tablet.account.sync.setForeground(true)
    const { mediaId, hash } = await createVoiceNote(phone, LARGE_FILE_BYTES)
    await waitUntil(() => phone.status.transferProgress[mediaId])

    await createNote(phone.account, { body: "text" })
    await waitUntil(async () => (await listBodies(tablet.account)).includes("text"))
    expect((await listQueueItems(phone.account))[0]).toMatchObject({ mediaId, state: "uploading" })
    await syncInOrder(phone, tablet)

    expect(phone.network.countRequests("POST /media")).toBe(1)
    expect(await readMediaHash(tablet, mediaId)).toBe(hash)
  })

  test("is uploaded again after a cut halfway", async () => {
    const { tablet } = await createDevicePair(server)
    const phone = await connectThroughLink(tablet, { cutAfterBytes: LARGE_FILE_BYTES / 2 })

    const { mediaId, hash } = await createVoiceNote(phone, LARGE_FILE_BYTES)
    await waitUntil(() => phone.status.pendingCount === 0)
    await tablet.sync()

    expect(phone.network.countRequests("POST /media")).toBe(2)
    expect(await readMediaHash(tablet, mediaId)).toBe(hash)
  })

  test("is not shown as downloaded after a cut halfway", async () => {
    const { phone } = await createDevicePair(server)
    const tablet = await connectThroughLink(phone, { cutAfterBytes: LARGE_FILE_BYTES / 2 })
    const { mediaId, hash } = await createVoiceNote(phone, LARGE_FILE_BYTES)
    await syncInOrder(phone, tablet)

    await expect(downloadMedia(tablet.account, mediaId)).rejects.toMatchObject({ code: "network" })

    expect(await getMedia(tablet.account, mediaId)).toMatchObject({ localPath: null })
    expect(await readMediaHash(tablet, mediaId)).toBe(hash)
  })
})
