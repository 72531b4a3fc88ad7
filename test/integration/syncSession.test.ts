import { readdir } from "node:fs/promises"

import { loadCredentials } from "@/lib/auth/credentials"
import { listUnsavedDrafts, openDraft, updateDraft } from "@/lib/notes/drafts"

import { createVoiceNote, readMediaHash } from "../support/mediaFactory"
import { createNote, listBodies } from "../support/noteFactory"
import { startTestServer, type TestServer } from "../support/server"
import { countServerFiles, queryServer } from "../support/serverState"
import {
  cloneSession,
  createDevicePair,
  createEmail,
  createSignedInDevice,
  signIn,
  syncInOrder,
} from "../support/signedInDevices"
import { disposeDevices, TestDevice } from "../support/testDevice"
import { respondWith } from "../support/testNetwork"
import { waitUntil } from "../support/waitUntil"

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
})
afterEach(disposeDevices)
afterAll(() => server.stop())

async function listDeviceFiles(device: TestDevice) {
  const entries = await readdir(device.rootDirectory, { recursive: true, withFileTypes: true })
  return entries.filter(entry => entry.isFile()).map(entry => entry.name)
}

/** Queues two notes and a recording, which the server then answers with 401. */
async function expireSessionWithQueue() {
  const { phone, tablet } = await createDevicePair(server)
  const { email } = phone.account.user
  const sameSession = await cloneSession(phone)
  phone.goOffline()
  await createNote(phone.account, { body: "1" })
  await createNote(phone.account, { body: "2" })
  const recording = await createVoiceNote(phone)
  await sameSession.device.signOut()

  phone.goOnline()
  await waitUntil(() => phone.session.status === "signedOut")
  return { phone, tablet, email, recording }
}

test("a wrong code is refused with the server's code", async () => {
  const phone = new TestDevice(server.url)
  const email = createEmail()
  await phone.device.requestCode(email)
  const wrongCode = (await server.readSignInCode(email)) === "000000" ? "000001" : "000000"

  const verification = phone.device.verifyCode(email, wrongCode)

  await expect(verification).rejects.toMatchObject({ code: "invalid_code", statusCode: 400 })
})

test("a captive portal does not pass for a sent code", async () => {
  const phone = new TestDevice(server.url)
  phone.network.intercept("", respondWith(200, "<html>Log in</html>"))

  const request = phone.device.requestCode(createEmail())

  await expect(request).rejects.toMatchObject({ code: "unexpected_response" })
})

test("a stored session opens offline", async () => {
  const phone = await createSignedInDevice(server)
  await createNote(phone.account, { body: "kept" })
  phone.goOffline()

  await phone.restart()

  expect(await listBodies(phone.account)).toEqual(["kept"])
})

test("a 401 returns to Sign-in, and the queue uploads after the same account signs in", async () => {
  const { phone, tablet, email, recording } = await expireSessionWithQueue()
  expect(phone.session).toEqual({ status: "signedOut", reason: "expired" })

  await signIn(server, phone, email)
  await syncInOrder(phone, tablet)

  expect(await listBodies(tablet.account)).toEqual(["", "1", "2"])
  expect(await readMediaHash(tablet, recording.mediaId)).toBe(recording.hash)
})

test("another account on the device neither sees nor uploads the first one's queue", async () => {
  const { phone } = await expireSessionWithQueue()

  await signIn(server, phone, createEmail())
  await phone.sync()

  const { id } = phone.account.user
  expect(await listBodies(phone.account)).toEqual([])
  expect(await queryServer(server, "SELECT id FROM notes WHERE owner_id = $1", [id])).toEqual([])
  expect(await countServerFiles(server, id)).toBe(0)
})

test("sign-out with an empty queue removes the local copy and the token", async () => {
  const phone = await createSignedInDevice(server)
  await createVoiceNote(phone)
  await phone.sync()

  await phone.device.signOut()

  expect(phone.session).toEqual({ status: "signedOut", reason: null })
  expect(await listDeviceFiles(phone)).toEqual([])
  expect(await loadCredentials(phone.services.secureStore)).toBeNull()
})

test("sign-out offline keeps the queue for that account's next sign-in", async () => {
  const { phone, tablet } = await createDevicePair(server)
  const { email } = phone.account.user
  phone.goOffline()
  await createNote(phone.account, { body: "queued" })

  await phone.device.signOut()
  phone.goOnline()
  await signIn(server, phone, email)
  await syncInOrder(phone, tablet)

  expect(await listBodies(tablet.account)).toEqual(["queued"])
})

test("sign-out keeps an unsaved draft", async () => {
  const phone = await createSignedInDevice(server)
  const { email } = phone.account.user
  const draft = await openDraft(phone.account, null)
  await updateDraft(phone.account, draft.noteId, { ...draft.content, body: "typed" })

  await phone.device.signOut()
  await signIn(server, phone, email)

  expect(await listUnsavedDrafts(phone.account)).toMatchObject([{ content: { body: "typed" } }])
})

test("deleting the account removes its data everywhere and signs the other device out", async () => {
  const { phone, tablet } = await createDevicePair(server)
  const { id } = phone.account.user
  await createVoiceNote(phone)
  await syncInOrder(phone, tablet)
  phone.account.sync.setForeground(true)
  tablet.account.sync.setForeground(true)

  await phone.device.deleteAccount()

  expect(phone.session).toEqual({ status: "signedOut", reason: null })
  expect(await listDeviceFiles(phone)).toEqual([])
  expect(await queryServer(server, "SELECT id FROM notes WHERE owner_id = $1", [id])).toEqual([])
  expect(await countServerFiles(server, id)).toBe(0)
  await waitUntil(async () => (await listDeviceFiles(tablet)).length === 0)
  expect(tablet.session).toEqual({ status: "signedOut", reason: "expired" })
})

test("deleting the account offline fails and removes nothing", async () => {
  const phone = await createSignedInDevice(server)
  phone.goOffline()
  await createNote(phone.account, { body: "kept" })

  await expect(phone.device.deleteAccount()).rejects.toMatchObject({ code: "network" })

  expect(await listBodies(phone.account)).toEqual(["kept"])
})
