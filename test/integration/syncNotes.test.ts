import { getPreferences, savePreferences } from "@/lib/account/preferences"
import { openDraft, saveDraft, updateDraft } from "@/lib/notes/drafts"
import { deleteNote, restoreNote } from "@/lib/notes/mutations"
import { getNote } from "@/lib/notes/queries"

import { createNote, editNote, listBodies } from "../support/noteFactory"
import { startTestServer, type TestServer } from "../support/server"
import { createDevicePair, editOffline, syncInOrder } from "../support/signedInDevices"
import { disposeDevices } from "../support/testDevice"
import { loseRequest, loseResponse } from "../support/testNetwork"
import { waitUntil } from "../support/waitUntil"

const HOUR_MS = 3_600_000

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
})
afterEach(disposeDevices)
afterAll(() => server.stop())

async function createSharedNote() {
  const { phone, tablet } = await createDevicePair(server)
  const id = await createNote(phone.account, { body: "first" })
  await syncInOrder(phone, tablet)
  return { phone, tablet, id }
}

test("a note saved offline is pending, and uploads by itself on reconnect", async () => {
  const { phone } = await createDevicePair(server)
  phone.goOffline()
  const id = await createNote(phone.account)
  expect(phone.status).toMatchObject({ isOnline: false, pendingCount: 1 })

  phone.goOnline()
  await waitUntil(() => phone.status.pendingCount === 0)

  expect(await getNote(phone.account, id)).toMatchObject({ syncState: "synced" })
})

test("a device in the foreground receives an edit through its long poll", async () => {
  const { phone, tablet, id } = await createSharedNote()
  tablet.account.sync.setForeground(true)
  await waitUntil(() => tablet.network.requestLines.at(-1)?.endsWith("timeoutSeconds=5"))
  const listener = jest.fn()
  tablet.account.subscribeToChanges(listener)

  await editNote(phone.account, id, { body: "edited" })
  await waitUntil(() => listener.mock.calls.length > 0)

  expect(await listBodies(tablet.account)).toEqual(["edited"])
})

test("a pull with no changes calls no listener", async () => {
  const { tablet } = await createSharedNote()
  const listener = jest.fn()
  tablet.account.subscribeToChanges(listener)

  await tablet.sync()

  expect(listener).not.toHaveBeenCalled()
})

test("every field of a note reaches the other device", async () => {
  const { phone, tablet } = await createDevicePair(server)
  const id = await createNote(phone.account, {
    title: "😀".repeat(150),
    body: `  إِنَّمَا الأَعْمَالُ\r\n"'\\%_ null\t`.padEnd(20_000, "ب"),
    speaker: "مالك",
    chapter: "123",
    pageReference: "ج1/ص2",
    specialtyIds: ["fiqh", "arabic"],
    scienceIds: ["fiqh.worship", "arabic.syntax"],
    ocrUsed: true,
  })
  const savedNote = await getNote(phone.account, id)

  await syncInOrder(phone, tablet)

  expect(await getNote(tablet.account, id)).toEqual({ ...savedNote, syncState: "synced" })
})

test("preferences saved offline follow the account", async () => {
  const { phone, tablet } = await createDevicePair(server)
  phone.goOffline()
  await savePreferences(phone.account, { theme: "dark", textScale: 1.25 })

  await syncInOrder(phone, tablet)

  expect(await getPreferences(tablet.account)).toEqual({ theme: "dark", textScale: 1.25 })
})

test("a chapter suggestion reaches the other device", async () => {
  const { phone, tablet } = await createDevicePair(server)
  await createNote(phone.account, { chapter: "Purification" })

  await syncInOrder(phone, tablet)

  const rows = await tablet.account.database.query("SELECT text FROM chapter_suggestions")
  expect(rows).toEqual([{ text: "Purification" }])
})

test("offline edits of one note are sent as one request", async () => {
  const { phone, tablet } = await createDevicePair(server)
  phone.goOffline()
  const id = await createNote(phone.account, { body: "first" })
  await editNote(phone.account, id, { body: "second" })

  await syncInOrder(phone, tablet)

  expect(phone.network.countRequests("PUT /notes")).toBe(1)
  expect(await listBodies(tablet.account)).toEqual(["second"])
})

test("an edit from a device whose clock is an hour slow applies with no conflict copy", async () => {
  const { phone, tablet, id } = await createSharedNote()
  tablet.clockSkewMs = -HOUR_MS

  await editNote(tablet.account, id, { body: "edited" })
  await syncInOrder(tablet, phone)

  expect(await listBodies(phone.account)).toEqual(["edited"])
  expect(await listBodies(tablet.account)).toEqual(["edited"])
})

test("a slow clock is corrected, also after a restart, so the later edit still wins", async () => {
  const { phone, tablet, id } = await createSharedNote()
  phone.clockSkewMs = -HOUR_MS
  await phone.sync()
  await phone.restart()
  await editOffline([tablet], () => editNote(tablet.account, id, { body: "earlier" }))
  // The correction is low by the latency of the response that it was measured on.
  phone.clockSkewMs += 1_000
  await editOffline([phone], () => editNote(phone.account, id, { body: "later" }))

  await syncInOrder(tablet, phone)

  expect(await getNote(tablet.account, id)).toMatchObject({ body: "later" })
})

test("an edit after a lost response gives one note with the last body", async () => {
  const { phone, tablet } = await createDevicePair(server)
  const stopLosing = phone.network.intercept("PUT /notes", loseResponse)
  const id = await createNote(phone.account, { body: "first" })
  await phone.sync()
  await editNote(phone.account, id, { body: "second" })
  await phone.sync()
  stopLosing()

  await syncInOrder(phone, tablet)

  expect(await listBodies(tablet.account)).toEqual(["second"])
})

test("a retry after a lost response leaves another device's later edit alone", async () => {
  const { phone, tablet, id } = await createSharedNote()
  phone.network.interceptOnce("PUT /notes", request =>
    loseResponse(request).finally(() => phone.goOffline())
  )
  await editNote(phone.account, id, { body: "from the phone" })
  await phone.sync()
  await tablet.sync()
  await editNote(tablet.account, id, { body: "from the tablet" })

  await syncInOrder(tablet, phone)

  expect(await listBodies(phone.account)).toEqual(["from the tablet"])
})

test("saving an outdated note unchanged queues nothing, and the newer version arrives", async () => {
  const { phone, tablet, id } = await createSharedNote()
  tablet.goOffline()
  await editNote(phone.account, id, { body: "newer" })

  await editNote(tablet.account, id, {})
  expect(tablet.status.pendingCount).toBe(0)
  await syncInOrder(phone, tablet)

  expect(await listBodies(tablet.account)).toEqual(["newer"])
})

test("three offline notes survive a restart and an empty first pull, and upload", async () => {
  const { phone, tablet } = await createDevicePair(server)
  phone.goOffline()
  for (const body of ["1", "2", "3"]) await createNote(phone.account, { body })
  await phone.restart()
  const stopLosing = phone.network.intercept("PUT", loseRequest)
  await syncInOrder(phone)
  expect(await listBodies(phone.account)).toEqual(["1", "2", "3"])
  stopLosing()

  await syncInOrder(phone, tablet)

  expect(await listBodies(tablet.account)).toEqual(["1", "2", "3"])
})

test("a pulled version does not overwrite a queued edit", async () => {
  const { phone, tablet, id } = await createSharedNote()
  phone.network.intercept("PUT", loseRequest)
  await editNote(phone.account, id, { body: "queued" })
  await editNote(tablet.account, id, { body: "pulled" })

  await syncInOrder(tablet, phone)

  expect(await listBodies(phone.account)).toEqual(["queued"])
})

test("an editor that was open during a pull does not overwrite the pulled edit", async () => {
  const { phone, tablet, id } = await createSharedNote()
  const draft = await openDraft(phone.account, id)
  await editNote(tablet.account, id, { body: "from the tablet" })
  await syncInOrder(tablet, phone)

  await saveDraft(phone.account, id, { ...draft.content, body: "from the editor" })
  await syncInOrder(phone, tablet)

  expect(await listBodies(tablet.account)).toEqual(["from the editor", "from the tablet"])
})

test("a draft opened while its note was queued saves with no conflict after a restart", async () => {
  const { phone, tablet } = await createDevicePair(server)
  phone.goOffline()
  const id = await createNote(phone.account, { body: "first" })
  const draft = await openDraft(phone.account, id)
  await updateDraft(phone.account, id, { ...draft.content, body: "second" })
  await syncInOrder(phone)
  await phone.restart()

  await editNote(phone.account, id, {})
  await syncInOrder(phone, tablet)

  expect(await listBodies(tablet.account)).toEqual(["second"])
})

test("a draft of a note that another device deleted is saved", async () => {
  const { phone, tablet, id } = await createSharedNote()
  const draft = await openDraft(phone.account, id)
  await updateDraft(phone.account, id, { ...draft.content, body: "typed" })
  await deleteNote(tablet.account, id)
  await syncInOrder(tablet, phone)

  await editNote(phone.account, id, {})
  await syncInOrder(phone, tablet)

  expect(await getNote(tablet.account, id)).toMatchObject({ body: "typed" })
})

test("Undo restores a note on every device after its delete was pushed", async () => {
  const { phone, tablet, id } = await createSharedNote()
  const note = await getNote(phone.account, id)
  await deleteNote(phone.account, id)
  await syncInOrder(phone, tablet)
  expect(await listBodies(tablet.account)).toEqual([])

  await restoreNote(phone.account, id)
  await syncInOrder(phone, tablet)

  expect(await getNote(tablet.account, id)).toEqual(note)
  expect(tablet.status.conflictCount).toBe(0)
})
