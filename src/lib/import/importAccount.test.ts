import { CancelledError } from "@/lib/export/progress"
import { applyImport, hasChanges, previewImport } from "@/lib/import/importAccount"
import { DiskFullError } from "@/lib/media/diskFullError"
import { deleteNote } from "@/lib/notes/mutations"
import { countNotes, getNote } from "@/lib/notes/queries"
import { searchNotes } from "@/lib/search/searchNotes"
import { getStoredSeries, updateSeries } from "@/lib/series/series"
import { listSources, saveSource } from "@/lib/sources/sources"

import {
  exportDocument,
  exportFile,
  exportRecords,
  importFile,
  saveFile,
} from "../../../test/support/exportFiles"
import { createLibrary } from "../../../test/support/libraryFactory"
import { readMediaHash } from "../../../test/support/mediaFactory"
import { createNote, createNotes, editNote, listBodies } from "../../../test/support/noteFactory"
import {
  createOfflineDevice,
  disposeDevices,
  type TestDevice,
} from "../../../test/support/testDevice"

let origin: TestDevice
let target: TestDevice
beforeEach(async () => {
  origin = await createOfflineDevice()
  target = await createOfflineDevice()
})
afterEach(disposeDevices)

async function createBackup() {
  return (await exportFile(origin.account, "zip")).content
}

function advanceClocks() {
  origin.clockSkewMs += 60_000
  target.clockSkewMs += 60_000
}

test("a backup gives an empty account equal records and media bytes", async () => {
  const { photo, recording } = await createLibrary(origin)

  await importFile(target, await createBackup())

  expect(await exportRecords(target.account)).toEqual(await exportRecords(origin.account))
  expect(await readMediaHash(target, photo.mediaId)).toBe(photo.hash)
  expect(await readMediaHash(target, recording.mediaId)).toBe(recording.hash)
})

test("imported notes are searchable", async () => {
  await createLibrary(origin)

  await importFile(target, await createBackup())

  const { items } = await searchNotes(target.account, { query: "انما الاعمال", filter: {} }, null)
  expect(items).toHaveLength(1)
})

test("the preview changes nothing and predicts the import", async () => {
  await createLibrary(origin)

  const preview = await previewImport(target.account, await saveFile(target, await createBackup()))

  expect(target.status.pendingCount).toBe(0)
  expect(preview.summary).toMatchObject({ add: 3, files: 2, sources: 1, sciences: 1, series: 1 })
  expect(await applyImport(target.account, preview)).toEqual(preview.summary)
})

test("importing twice adds nothing", async () => {
  await createLibrary(origin)
  const backup = await createBackup()
  await importFile(target, backup)

  const summary = await importFile(target, backup)

  expect(hasChanges(summary)).toBe(false)
  expect(summary).toMatchObject({ keep: 3, files: 0 })
})

describe("a note that the account has", () => {
  test("is kept when it is newer, even if it was edited after the preview", async () => {
    const noteId = await createNote(origin.account, { body: "first" })
    await importFile(target, await createBackup())
    advanceClocks()
    await editNote(origin.account, noteId, { body: "second" })
    const preview = await previewImport(
      target.account,
      await saveFile(target, await createBackup())
    )
    advanceClocks()
    await editNote(target.account, noteId, { body: "third" })

    await applyImport(target.account, preview)

    expect(await listBodies(target.account)).toEqual(["third"])
  })

  test("is updated when the file's version is newer", async () => {
    const noteId = await createNote(origin.account, { body: "first" })
    await importFile(target, await createBackup())
    advanceClocks()
    await editNote(origin.account, noteId, { body: "second" })

    const summary = await importFile(target, await createBackup())

    expect(summary.update).toBe(1)
    expect(await listBodies(target.account)).toEqual(["second"])
  })

  test("is not replaced by a version that is dated in the future", async () => {
    const [noteId] = await createNotes(origin.account, [{ updatedAt: "2099-01-01T00:00:00.000Z" }])
    const backup = await createBackup()
    await importFile(target, backup)
    await editNote(target.account, noteId!, { body: "edited" })

    await importFile(target, backup)

    expect(await listBodies(target.account)).toEqual(["edited"])
  })
})

test("a note that was deleted since the backup comes back, at its position in the series", async () => {
  const { textNoteId } = await createLibrary(origin)
  const records = await exportRecords(origin.account)
  const backup = await createBackup()
  await deleteNote(origin.account, textNoteId)

  const summary = await importFile(origin, backup)

  expect(summary).toMatchObject({ restore: 1, add: 0, keep: 2 })
  expect(await exportRecords(origin.account)).toEqual(records)
})

describe("a JSON export from another account", () => {
  test("keeps the text of a photo note and leaves out a recording without text", async () => {
    const { photo } = await createLibrary(origin)

    const summary = await importFile(target, await exportDocument(origin.account))

    expect(summary).toMatchObject({ add: 2, withoutFile: 1, skip: 1 })
    expect(await getNote(target.account, photo.noteId)).toMatchObject({
      type: "text",
      body: "A page",
      mediaId: null,
    })
  })

  test("is completed by a later import of the full backup", async () => {
    await createLibrary(origin)
    await importFile(target, await exportDocument(origin.account))

    await importFile(target, await createBackup())

    expect(await exportRecords(target.account)).toEqual(await exportRecords(origin.account))
  })
})

test("a source that the account has under another id is reused", async () => {
  const { textNoteId } = await createLibrary(origin)
  const source = {
    name: "جَامِع العلوم والحكم",
    kind: "book",
    author: "ابن رجب",
    isbn: null,
  } as const
  const sourceId = await saveSource(target.account, null, source)

  await importFile(target, await createBackup())

  expect(await listSources(target.account)).toHaveLength(1)
  expect((await getNote(target.account, textNoteId))?.sourceId).toBe(sourceId)
})

test("a newer series gives the order and keeps the notes that only the account has", async () => {
  const { seriesId, textNoteId, photo, recording } = await createLibrary(origin)
  await importFile(target, await createBackup())
  const ownNoteId = await createNote(target.account)
  await updateSeries(target.account, seriesId, ({ noteIds }) => ({
    noteIds: [ownNoteId, ...noteIds],
  }))
  advanceClocks()
  const noteIds = [photo.noteId, textNoteId, recording.noteId]
  await updateSeries(origin.account, seriesId, () => ({ noteIds }))

  await importFile(target, await createBackup())

  expect((await getStoredSeries(target.account.database, seriesId))?.noteIds).toEqual([
    ...noteIds,
    ownNoteId,
  ])
})

test("a cancelled import keeps its batches, and a second one adds the rest", async () => {
  await createNotes(origin.account, Array(1_000).fill({ body: "فائدة ".repeat(60) }))
  const preview = await previewImport(target.account, await saveFile(target, await createBackup()))
  const controller = new AbortController()
  target.account.sync.status.subscribe(({ pendingCount }) => pendingCount > 0 && controller.abort())
  const options = { signal: controller.signal }
  await expect(applyImport(target.account, preview, options)).rejects.toThrow(CancelledError)
  const keptCount = await countNotes(target.account)

  const summary = await applyImport(target.account, preview)

  expect(keptCount).toBeGreaterThan(0)
  expect(summary).toMatchObject({ keep: keptCount, add: 1_000 - keptCount })
})

test("a full disk fails the import instead of storing notes without their files", async () => {
  await createLibrary(origin)
  const writer = { write: () => Promise.reject(new DiskFullError()), close: async () => {} }
  jest.spyOn(target.services.files, "openWriter").mockResolvedValue(writer)

  await expect(importFile(target, await createBackup())).rejects.toThrow(DiskFullError)
  expect(await countNotes(target.account)).toBe(0)
})
