import { readFileSync } from "node:fs"

import { listZipEntries } from "./zip"

test("reads an entry that zip.js's own inflater corrupts", async () => {
  const archive = readFileSync("test/fixtures/long-matches.zip")
  const [entry] = await listZipEntries({
    size: archive.length,
    read: async (offset, length) => new Uint8Array(archive.subarray(offset, offset + length)),
  })
  const chunks: Uint8Array[] = []

  await entry!.read(async chunk => void chunks.push(chunk))

  expect(JSON.parse(Buffer.concat(chunks).toString()).notes).toHaveLength(1000)
})
