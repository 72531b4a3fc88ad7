import { countNotes, getNote, listNotes } from "@/lib/notes/queries"
import { listQueueItems, retryQueueItem } from "@/lib/sync/queueItems"

import { createNote, createNotes, editNote, listBodies } from "../support/noteFactory"
import { startTestServer, type TestServer } from "../support/server"
import { insertServerNotes } from "../support/serverState"
import { createDevicePair, createSignedInDevice, syncInOrder } from "../support/signedInDevices"
import { disposeDevices } from "../support/testDevice"
import { neverRespond, respondWith, respondWithError } from "../support/testNetwork"
import { waitUntil } from "../support/waitUntil"

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
})
afterEach(disposeDevices)
afterAll(() => server.stop())

test.each([
  [200, "<html>Log in</html>"],
  [200, '{"status":"ok"}'],
  [200, "true"],
  [204, ""],
  [401, "Unauthorized"],
  [403, '{"error":"blocked"}'],
  [511, "<html>Log in</html>"],
])("a captive portal's %i %j leaves a note pending until it is gone", async (status, body) => {
  const { phone, tablet } = await createDevicePair(server)
  const leavePortal = phone.network.intercept("", respondWith(status, body))
  await createNote(phone.account, { body: "kept" })
  await phone.sync()
  expect(phone.status).toMatchObject({ isOnline: false, pendingCount: 1, failedCount: 0 })

  leavePortal()
  await syncInOrder(phone, tablet)

  expect(phone.status).toMatchObject({ isOnline: true, pendingCount: 0 })
  expect(await listBodies(tablet.account)).toEqual(["kept"])
})

describe("a note that the server refuses", () => {
  async function createFailedNote() {
    const { phone, tablet } = await createDevicePair(server)
    phone.network.interceptOnce("PUT /notes", respondWithError(400, "validation_failed"))
    const id = await createNote(phone.account, { body: "refused" })
    await phone.sync()
    return { phone, tablet, id }
  }

  test("is shown as failed with its reason, and blocks no other note", async () => {
    const { phone, tablet, id } = await createFailedNote()

    await createNote(phone.account, { body: "other" })
    await syncInOrder(phone, tablet)

    expect(await listBodies(tablet.account)).toEqual(["other"])
    expect(await getNote(phone.account, id)).toMatchObject({ syncState: "failed" })
    expect(await listQueueItems(phone.account)).toMatchObject([
      { id, kind: "note", title: "refused", state: "failed", errorCode: "validation_failed" },
    ])
  })

  test("is sent by Retry", async () => {
    const { phone, tablet, id } = await createFailedNote()

    await retryQueueItem(phone.account, id)
    await syncInOrder(phone, tablet)

    expect(await listBodies(tablet.account)).toEqual(["refused"])
    expect(phone.status.failedCount).toBe(0)
  })

  test("is replaced by an edit", async () => {
    const { phone, tablet, id } = await createFailedNote()

    await editNote(phone.account, id, { body: "corrected" })
    await syncInOrder(phone, tablet)

    expect(await listBodies(tablet.account)).toEqual(["corrected"])
    expect(phone.network.countRequests("PUT /notes")).toBe(2)
  })

  test("is replaced by an edit that was saved during the request", async () => {
    const { phone, tablet } = await createDevicePair(server)
    phone.goOffline()
    const id = await createNote(phone.account, { body: "refused" })
    phone.network.interceptOnce("PUT /notes", async request => {
      await editNote(phone.account, id, { body: "corrected" })
      return respondWithError(400, "validation_failed")(request)
    })

    await syncInOrder(phone, tablet)

    expect(await listBodies(tablet.account)).toEqual(["corrected"])
    expect(phone.status.failedCount).toBe(0)
  })
})

test("a first sync of 10,000 notes is usable after a cold start, and resumes", async () => {
  const phone = await createSignedInDevice(server)
  await insertServerNotes(server, phone.account.user.id, Array(10_000).fill("فائدة"))
  const stopStalling = phone.network.intercept("GET /sync", request =>
    request.line.includes("since=0&") ? request.send() : neverRespond(request)
  )
  phone.account.sync.setForeground(true)
  await waitUntil(() => phone.status.initialSync?.totalCount === 10_000)
  const { receivedCount } = phone.status.initialSync!

  await phone.restart()
  phone.account.sync.setForeground(true)
  expect(phone.status.initialSync).toMatchObject({ receivedCount })
  expect((await listNotes(phone.account, { limit: 20 })).items).toHaveLength(20)
  await createNote(phone.account)
  stopStalling()
  await phone.sync()

  expect(phone.network.countRequests("GET /sync?since=0&")).toBe(1)
  expect(await countNotes(phone.account)).toBe(10_001)
  expect(phone.status).toMatchObject({ initialSync: null, pendingCount: 0 })
})

test("killing the server in the middle of a push loses and duplicates nothing", async () => {
  const { phone, tablet } = await createDevicePair(server)
  const bodies = Array.from({ length: 300 }, (_, index) => `note ${index}`)
  for (const device of [phone, tablet]) device.account.sync.setForeground(true)
  const ids = await createNotes(
    phone.account,
    bodies.map(body => ({ body: `unedited ${body}` }))
  )
  await waitUntil(() => phone.network.countRequests("PUT /notes") >= 100)

  await server.kill()
  await waitUntil(() => !phone.status.isOnline && !tablet.status.isOnline)
  await createNotes(
    phone.account,
    bodies.map((body, index) => ({ id: ids[index], body }))
  )
  await server.restart()
  await waitUntil(() => phone.status.pendingCount === 0 && tablet.status.isOnline)
  await tablet.sync()

  expect(await listBodies(tablet.account)).toEqual([...bodies].sort())
})
