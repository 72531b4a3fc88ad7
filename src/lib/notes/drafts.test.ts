import {
  discardDraft,
  listUnsavedDrafts,
  NoteNotFoundError,
  openDraft,
  saveDraft,
  updateDraft,
} from "@/lib/notes/drafts"
import { deleteNote, restoreNote } from "@/lib/notes/mutations"
import { getNote } from "@/lib/notes/queries"
import { deleteSource, saveSource } from "@/lib/sources/sources"

import { createNote, listBodies } from "../../../test/support/noteFactory"
import { createOfflineDevice, disposeDevices } from "../../../test/support/testDevice"

const SOURCE = { name: "book", kind: null, author: null, isbn: null }

afterEach(disposeDevices)

async function typeNewNote(body: string) {
  const device = await createOfflineDevice()
  const { noteId, original } = await openDraft(device.account, null)
  const content = { ...original, body }
  await updateDraft(device.account, noteId, content)
  return { device, noteId, content }
}

test("a draft survives a restart and is resumed", async () => {
  const { device, noteId, content } = await typeNewNote("typed")

  await device.restart()

  const draft = await openDraft(device.account, noteId)
  expect(draft).toMatchObject({ isNew: true, original: { body: "" }, content })
  expect(await listUnsavedDrafts(device.account)).toEqual([draft])
})

test("an unchanged draft is not listed as unsaved", async () => {
  const { account } = await createOfflineDevice()

  await openDraft(account, await createNote(account))

  expect(await listUnsavedDrafts(account)).toEqual([])
})

test("typing calls no listener, and saving does", async () => {
  const { device, noteId, content } = await typeNewNote("typed")
  const listener = jest.fn()
  device.account.subscribeToChanges(listener)

  await updateDraft(device.account, noteId, content)
  expect(listener).not.toHaveBeenCalled()
  await saveDraft(device.account, noteId, content)

  expect(listener).toHaveBeenCalledTimes(1)
})

test("a late update does not bring a discarded draft back", async () => {
  const { device, noteId, content } = await typeNewNote("typed")

  await discardDraft(device.account, noteId)
  await updateDraft(device.account, noteId, content)

  expect(await listUnsavedDrafts(device.account)).toEqual([])
})

test("a body over the limit is refused and stays in the draft", async () => {
  const { device, noteId, content } = await typeNewNote("a".repeat(20_001))

  await expect(saveDraft(device.account, noteId, content)).rejects.toThrow("too_long")

  expect(await listUnsavedDrafts(device.account)).toMatchObject([{ content }])
})

test("pressing Save twice gives one note", async () => {
  const { device, noteId, content } = await typeNewNote("typed")

  await Promise.all([1, 2].map(() => saveDraft(device.account, noteId, content)))

  expect(await listBodies(device.account)).toEqual(["typed"])
})

test("a save drops a source that was deleted while the editor was open", async () => {
  const { device, noteId, content } = await typeNewNote("typed")
  const sourceId = await saveSource(device.account, null, SOURCE)
  await deleteSource(device.account, sourceId, null)

  await saveDraft(device.account, noteId, { ...content, sourceId })

  expect(await getNote(device.account, noteId)).toMatchObject({ sourceId: null })
})

test("a stored draft follows its source to the replacement", async () => {
  const { device, noteId, content } = await typeNewNote("typed")
  const sourceId = await saveSource(device.account, null, SOURCE)
  const replacementId = await saveSource(device.account, null, SOURCE)
  await updateDraft(device.account, noteId, { ...content, sourceId })

  await deleteSource(device.account, sourceId, replacementId)

  expect((await openDraft(device.account, noteId)).content.sourceId).toBe(replacementId)
})

test("a deleted note cannot be opened", async () => {
  const { account } = await createOfflineDevice()
  const id = await createNote(account)
  await deleteNote(account, id)

  await expect(openDraft(account, id)).rejects.toThrow(NoteNotFoundError)
})

test("unsaved text survives the deletion of its note and Undo", async () => {
  const { account } = await createOfflineDevice()
  const { noteId, original } = await openDraft(account, await createNote(account))
  await updateDraft(account, noteId, { ...original, body: "typed" })

  await deleteNote(account, noteId)
  await restoreNote(account, noteId)

  expect((await openDraft(account, noteId)).content.body).toBe("typed")
})
