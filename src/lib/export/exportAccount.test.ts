import { existsSync, readdirSync } from "node:fs"

import { createExportLocale } from "@/components/backup/exportLocale"
import { exportAccount } from "@/lib/export/exportAccount"
import { getExportDirectory } from "@/lib/export/exportDirectory"
import { CancelledError } from "@/lib/export/progress"
import { DiskFullError } from "@/lib/media/diskFullError"
import { deleteNote } from "@/lib/notes/mutations"

import { exportDocument, exportFile, unpackZip } from "../../../test/support/exportFiles"
import { createLibrary } from "../../../test/support/libraryFactory"
import { createPhotoNote, createVoiceNote } from "../../../test/support/mediaFactory"
import { createNote, createNotes } from "../../../test/support/noteFactory"
import {
  createOfflineDevice,
  disposeDevices,
  type TestDevice,
} from "../../../test/support/testDevice"
import { waitUntil } from "../../../test/support/waitUntil"

const locale = createExportLocale("en")

let device: TestDevice
beforeEach(async () => {
  device = await createOfflineDevice()
})
afterEach(disposeDevices)

async function listExports() {
  const directory = await device.services.files.getUri(getExportDirectory(device.account))
  return existsSync(directory) ? readdirSync(directory) : []
}

async function createPhotosWithoutFiles(count: number) {
  const noteIds = []
  for (let index = 0; index < count; index++) {
    const { noteId, localPath } = await createPhotoNote(device, `Page ${index}`)
    await device.services.files.remove(localPath)
    noteIds.push(noteId)
  }
  return noteIds
}

describe("JSON", () => {
  test("resolves a note's classification to names", async () => {
    await createLibrary(device)

    const { notes } = await exportDocument(device.account)

    expect(notes[0]).toMatchObject({
      source: { name: "جامع العلوم والحكم" },
      specialties: [{ id: "hadith", name: "Hadith studies" }],
      sciences: [{ id: "hadith.commentary", name: "Hadith commentary" }, { name: "الأربعينات" }],
    })
  })

  test("links to a note's media", async () => {
    const { mediaId } = await createPhotoNote(device)

    const { notes } = await exportDocument(device.account)

    expect(notes[0]?.media?.url).toBe(`http://127.0.0.1/media/${mediaId}`)
  })

  test("leaves a deleted note out of the notes and of its series", async () => {
    const { textNoteId, photo, recording } = await createLibrary(device)
    await deleteNote(device.account, textNoteId)

    const { notes, series } = await exportDocument(device.account)

    expect(notes.map(note => note.id)).toEqual([photo.noteId, recording.noteId])
    expect(series[0]?.noteIds).toEqual([recording.noteId, photo.noteId])
  })

  test("holds each note once when many pages share one date", async () => {
    const ids = await createNotes(device.account, Array(600).fill({}))

    const { notes } = await exportDocument(device.account)

    expect(notes.map(note => note.id)).toEqual(ids)
  })

  test("keeps notes with equal, missing and path-like titles distinct and unchanged", async () => {
    const titles = ["فائدة", "فائدة", null, null, "ج1/ص2"]
    const contents = titles.map((title, index) => ({ title, body: `نص ${index}` }))
    await createNotes(device.account, contents)

    const { notes } = await exportDocument(device.account)

    expect(notes).toMatchObject(contents)
  })
})

describe("plain text", () => {
  async function exportText() {
    return (await exportFile(device.account, "txt")).content.toString()
  }

  test("has a note's text followed by its classification", async () => {
    await createLibrary(device)

    expect(await exportText()).toContain(
      [
        "النية\n",
        'إِنَّمَا الأَعْمَالُ بِالنِّيَّاتِ\n\n"Deeds" are by intentions \\ 📖\n',
        "Specialties: Hadith studies",
        "Sciences: Hadith commentary, الأربعينات",
        "Source: جامع العلوم والحكم",
        "Speaker: ابن رجب",
        "Chapter: الحديث الأول",
        "Page: ج1/ص2",
      ].join("\n")
    )
  })

  test("lists a series in order", async () => {
    await createLibrary(device)

    expect(await exportText()).toMatch(
      /Series: شرح الأربعين\n\n1\. Voice note .*\n2\. النية .*\n3\. A page /
    )
  })
})

describe("full backup", () => {
  test("holds the JSON export and each file once", async () => {
    const { mediaId } = await createVoiceNote(device, 700_000)
    await createNotes(device.account, [{ type: "audio", mediaId }])

    const entries = await unpackZip((await exportFile(device.account, "zip")).content)

    expect(Object.keys(entries)).toEqual(["notes.json", `media/${mediaId}.m4a`])
    expect(entries[`media/${mediaId}.m4a`]).toHaveLength(700_000)
  })

  test("offline, exports every note and lists the five files that are not on the device", async () => {
    await createLibrary(device)
    const noteIds = await createPhotosWithoutFiles(5)

    const { content, missingFileNoteIds } = await exportFile(device.account, "zip")

    const entries = await unpackZip(content)
    expect(JSON.parse(entries["notes.json"]!.toString()).notes).toHaveLength(8)
    expect(missingFileNoteIds.sort()).toEqual(noteIds.sort())
    expect(entries["missing-files.txt"]!.toString().match(/^Page \d/gm)).toHaveLength(5)
  })

  test("stops downloading from a server that cannot be reached", async () => {
    await createPhotosWithoutFiles(5)

    await exportFile(device.account, "zip")

    expect(device.network.countRequests("GET /media")).toBe(3)
  })
})

test("a new export replaces the previous file", async () => {
  await createNote(device.account)
  await exportFile(device.account, "txt")

  const { fileName } = await exportFile(device.account, "zip")

  expect(await listExports()).toEqual([fileName])
})

test("the next launch removes the export", async () => {
  await createNote(device.account)
  await exportFile(device.account, "json")

  await device.restart()

  await waitUntil(async () => (await listExports()).length === 0)
  expect(await listExports()).toEqual([])
})

describe.each(["json", "zip"] as const)("an unfinished %s export", format => {
  test("leaves no file when it is cancelled", async () => {
    await createLibrary(device)
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: () => controller.abort() }

    const exporting = exportAccount(device.account, { format, locale }, options)

    await expect(exporting).rejects.toThrow(CancelledError)
    expect(await listExports()).toEqual([])
  })

  test("reports a full disk and leaves no file", async () => {
    await createLibrary(device)
    const { openWriter } = device.services.files
    jest.spyOn(device.services.files, "openWriter").mockImplementation(async path => {
      const writer = await openWriter(path)
      const write = () => Promise.reject(new DiskFullError())
      return path.endsWith(format) ? { ...writer, write } : writer
    })

    await expect(exportFile(device.account, format)).rejects.toThrow(DiskFullError)
    expect(await listExports()).toEqual([])
  })
})
