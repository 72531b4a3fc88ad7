import { savePreferences } from "@/lib/account/preferences"
import { deleteNote } from "@/lib/notes/mutations"
import { createSeries } from "@/lib/series/series"
import { listQueueItems } from "@/lib/sync/queueItems"

import { createVoiceNote } from "../../../test/support/mediaFactory"
import { createNote, createNotes } from "../../../test/support/noteFactory"
import { createOfflineDevice, disposeDevices } from "../../../test/support/testDevice"

afterEach(disposeDevices)

test("each queued record is one item, in queue order", async () => {
  const device = await createOfflineDevice()
  const { account } = device
  await createNote(account, { body: "ب".repeat(100) })
  const { mediaId } = await createVoiceNote(device)
  await deleteNote(account, await createNote(account, { title: "deleted" }))
  await createSeries(account, { name: "series", noteIds: [] })
  await savePreferences(account, { theme: "dark", textScale: 1 })

  expect(await listQueueItems(account)).toMatchObject([
    { kind: "note", title: "ب".repeat(40), state: "pending", isDeletion: false },
    { kind: "note", title: null, noteType: "audio", mediaId },
    { kind: "note", title: "deleted", isDeletion: true },
    { kind: "series", title: "series" },
    { kind: "preferences", title: null },
  ])
  expect(device.status.pendingCount).toBe(5)
})

test("a long queue is cut short, with its failed items first", async () => {
  const { account } = await createOfflineDevice()
  const lastId = (await createNotes(account, Array(200).fill({}))).at(-1)!
  await account.database.query(
    "UPDATE mutations SET error_code = 'validation_failed' WHERE record_id = ?",
    [lastId]
  )

  const items = await listQueueItems(account)

  expect(items).toHaveLength(50)
  expect(items[0]).toMatchObject({ id: lastId, state: "failed" })
})
