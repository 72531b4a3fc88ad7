import { readFileSync } from "node:fs"
import { readdir } from "node:fs/promises"
import { join } from "node:path"

import type { ExportDocument } from "@/lib/export/format"
import type { ImportError } from "@/lib/import/importError"
import { BUILT_IN_SCIENCES, SPECIALTIES } from "@/lib/taxonomy/builtIn"

import {
  exportFile,
  exportRecords,
  importFile,
  packZip,
  unpackZip,
  type ZipContent,
} from "../../../test/support/exportFiles"
import { readMediaHash } from "../../../test/support/mediaFactory"
import { createNotes } from "../../../test/support/noteFactory"
import {
  createOfflineDevice,
  disposeDevices,
  type TestDevice,
} from "../../../test/support/testDevice"

// Every release must open these files, so they are never regenerated.
const FIXTURE_DIRECTORY = join(__dirname, "../../../test/fixtures/export-v1")
const BACKUP = readFileSync(join(FIXTURE_DIRECTORY, "backup.zip"))
const JSON_TEXT = readFileSync(join(FIXTURE_DIRECTORY, "notes.json"), "utf8")
const DOCUMENT: ExportDocument = JSON.parse(JSON_TEXT)
const PHOTO = DOCUMENT.notes[1]!.media!.file!

let device: TestDevice
beforeEach(async () => {
  device = await createOfflineDevice()
})
afterEach(disposeDevices)

async function expectFixtureRecords() {
  const { notes, sources, sciences, series } = DOCUMENT
  expect(await exportRecords(device.account)).toMatchObject({ notes, sources, sciences, series })
}

async function expectRefusal(
  content: Uint8Array | string | object,
  problem: ImportError["problem"]
) {
  await expect(importFile(device, content)).rejects.toMatchObject({ problem })
  expect(device.status.pendingCount).toBe(0)
}

function rewriteJson(rewriteEntries: (entries: [string, unknown][]) => [string, unknown][]) {
  return JSON.stringify(DOCUMENT, (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(rewriteEntries(Object.entries(value)))
      : value
  )
}

function changeFirstNote(changes: object) {
  const [note, ...otherNotes] = DOCUMENT.notes
  return { ...DOCUMENT, notes: [{ ...note, ...changes }, ...otherNotes] }
}

async function renameEntries(rename: (name: string) => string): Promise<ZipContent> {
  const entries = Object.entries(await unpackZip(BACKUP))
  return Object.fromEntries(entries.map(([name, data]) => [rename(name), data]))
}

test("opens a version 1 backup", async () => {
  await importFile(device, BACKUP)

  await expectFixtureRecords()
  expect(await readMediaHash(device, DOCUMENT.notes[1]!.media!.id)).toBe(
    "79749d8a0fd87b6d1fe43d9a4aca79672a4d5add182e5edc257d39dd17037dbb"
  )
})

test.each([
  ["a byte-order mark", `\uFEFF${JSON_TEXT}`],
  ["CRLF line endings", JSON_TEXT.replaceAll("\n", "\r\n")],
  ["other indentation", JSON.stringify(DOCUMENT, null, "\t")],
  ["keys in reverse order", rewriteJson(entries => entries.reverse())],
  ["no null members", rewriteJson(entries => entries.filter(([, value]) => value !== null))],
  ["unknown members", rewriteJson(entries => [...entries, ["comment", [1, "two"]]])],
  ["dates as SQL writes them", JSON_TEXT.replace(/T([\d:.]+)Z"/g, ' $1+0000"')],
  ["dates with an offset", JSON_TEXT.replaceAll('Z"', '+00:00"')],
  [
    "escaped non-ASCII characters",
    JSON_TEXT.replace(
      /[\u0080-\uffff]/g,
      unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`
    ),
  ],
])("JSON with %s gives the same records", async (_, jsonText) => {
  await importFile(device, await packZip({ ...(await unpackZip(BACKUP)), "notes.json": jsonText }))

  await expectFixtureRecords()
})

test("every built-in specialty and science can be imported", async () => {
  await importFile(
    device,
    changeFirstNote({ specialties: SPECIALTIES, sciences: BUILT_IN_SCIENCES })
  )

  const { notes } = await exportRecords(device.account)
  expect(notes[0]?.sciences).toHaveLength(BUILT_IN_SCIENCES.length)
})

test("text that spans the reader's chunks is unchanged", async () => {
  const origin = await createOfflineDevice()
  await createNotes(origin.account, Array(30).fill({ body: "ع📖 a".repeat(5_000) }))

  await importFile(device, (await exportFile(origin.account, "json")).content)

  expect(await exportRecords(device.account)).toEqual(await exportRecords(origin.account))
})

describe("a backup that was unpacked and zipped again", () => {
  test("by macOS, with a directory and resource forks, gives the same records", async () => {
    const entries = await renameEntries(name => `نسخة/${name}`)

    await importFile(device, await packZip({ "__MACOSX/نسخة/._notes.json": "fork", ...entries }))

    await expectFixtureRecords()
  })

  test("by PowerShell, with backslashes, gives the same records", async () => {
    await importFile(device, await packZip(await renameEntries(name => name.replace("/", "\\"))))

    await expectFixtureRecords()
  })

  test("as ZIP64 gives the same records", async () => {
    await importFile(device, await packZip(await unpackZip(BACKUP), { zip64: true }))

    await expectFixtureRecords()
  })
})

test("a zipped JSON export is read under its own name", async () => {
  const summary = await importFile(device, await packZip({ "shawarid-2027-01-10.json": JSON_TEXT }))

  expect(summary.add).toBe(2)
})

test("entry names do not decide where files are written", async () => {
  await importFile(device, await packZip(await renameEntries(name => `../../${name}`)))

  const paths = await readdir(device.rootDirectory, { recursive: true })
  expect(paths.filter(path => path.endsWith(".jpg"))).toEqual([
    `documents/${device.account.directory}/media/${PHOTO.name}`,
  ])
})

test("a damaged photo is reported, and the rest is imported", async () => {
  const backup = Buffer.from(BACKUP)
  const photo = (await unpackZip(BACKUP))[`media/${PHOTO.name}`]!
  backup[backup.indexOf(photo) + 100]! ^= 0xff

  const summary = await importFile(device, backup)

  expect(summary).toMatchObject({ add: 3, files: 1, withoutFile: 1 })
})

describe("names the cause and changes nothing for", () => {
  test.each([
    ["a photo", Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ["a plain text export", "\uFEFFشوارد\n"],
    ["another program's JSON", '{ "version": 1, "notes": [{ "text": "a" }] }'],
    ["a JSON array", "[1, 2]"],
  ])("%s", (_, content) => expectRefusal(content, { code: "not_export" }))

  test("a ZIP of other files", async () => {
    await expectRefusal(await packZip({ "report.txt": "text" }), { code: "not_export" })
  })

  test("a ZIP of two backups", async () => {
    const archive = await packZip({ "old/notes.json": JSON_TEXT, "new/notes.json": JSON_TEXT })
    await expectRefusal(archive, { code: "several_exports" })
  })

  test("JSON that is cut short at any point", async () => {
    const content = Buffer.from(JSON_TEXT.trimEnd())
    for (let length = 0; length < content.length; length += 37) {
      await expectRefusal(content.subarray(0, length), { code: "truncated" })
    }
  })

  test("a ZIP that is cut short", () =>
    expectRefusal(BACKUP.subarray(0, -200), { code: "truncated" }))

  test("JSON with a syntax error", () =>
    expectRefusal(JSON_TEXT.replace('"sources":', '"sources"'), { code: "damaged" }))

  test("JSON with a comment above it", () =>
    expectRefusal(`// January\n${JSON_TEXT}`, { code: "damaged" }))

  test("a ZIP whose notes fail their checksum", async () => {
    const archive = await packZip({ "notes.json": JSON_TEXT }, { level: 0 })
    archive.write("X", archive.indexOf("A page"))
    await expectRefusal(archive, { code: "damaged" })
  })

  test("a ZIP with a password", async () => {
    const archive = await packZip({ "notes.json": JSON_TEXT }, { password: "secret" })
    await expectRefusal(archive, { code: "encrypted" })
  })

  test.each([
    ["UTF-16", Buffer.from(`\uFEFF${JSON_TEXT}`, "utf16le")],
    ["a single-byte encoding", Buffer.from('{ "notes": [{ "body": "café noir" }] }', "latin1")],
  ])("JSON in %s", (_, content) => expectRefusal(content, { code: "not_utf8" }))

  test("a newer format version, even when it follows records of another shape", () =>
    expectRefusal(
      { notes: [{ text: "a" }], format: DOCUMENT.format, version: 2 },
      { code: "newer_version", version: 2 }
    ))

  test.each([
    [{ body: "ع".repeat(20_001) }, "body", "too_long"],
    [{ updatedAt: "yesterday" }, "updatedAt", "invalid"],
    [{ sciences: [{ id: "Hadith commentary" }] }, "sciences.0.id", "invalid"],
    [{ media: { id: "../../file" } }, "media.id", "invalid"],
  ] as const)("a note with a bad field (%#)", (changes, field, reason) =>
    expectRefusal(changeFirstNote(changes), {
      code: "invalid_record",
      collection: "notes",
      position: 1,
      field,
      reason,
    })
  )

  test("two notes with one id", () =>
    expectRefusal(changeFirstNote({ id: DOCUMENT.notes[1]!.id }), {
      code: "invalid_record",
      collection: "notes",
      position: 2,
      field: "id",
      reason: "duplicate",
    }))

  test("a record of many megabytes", () =>
    expectRefusal(changeFirstNote({ body: "a".repeat(5_000_000) }), { code: "too_large" }))

  async function packWithStatedSize(statedBytes: number) {
    const archive = await packZip({ "notes.json": JSON_TEXT })
    const centralHeaderOffset = archive.lastIndexOf("PK\x01\x02")
    archive.writeUInt32LE(statedBytes, centralHeaderOffset + 24)
    return archive
  }

  test("a small ZIP that unpacks to gigabytes", async () => {
    await expectRefusal(await packWithStatedSize(3e9), { code: "too_large" })
  })

  test("a ZIP that unpacks to more than it states", async () => {
    await expectRefusal(await packWithStatedSize(100), { code: "damaged" })
  })
})
