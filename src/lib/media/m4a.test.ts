import { parseAdts } from "@/lib/media/adts"
import { createM4a } from "@/lib/media/m4a"

import { createAdtsFrame } from "../../../test/support/adts"

const payloads = [[1, 1], [2], [3, 3, 3]]
const file = Buffer.from(
  createM4a(parseAdts([Uint8Array.from(payloads.flatMap(createAdtsFrame))])!)
)

/** The 32-bit fields of a box, starting with its version and flags. */
function readFields(type: string) {
  const contentOffset = file.indexOf(type) + 4
  const fieldCount = (file.readUInt32BE(contentOffset - 8) - 8) / 4
  return Array.from({ length: fieldCount }, (_, index) =>
    file.readUInt32BE(contentOffset + index * 4)
  )
}

test("is an M4A file whose top-level boxes cover every byte", () => {
  const types = []
  let offset = 0
  for (; offset < file.length; offset += file.readUInt32BE(offset)) {
    types.push(file.toString("ascii", offset + 4, offset + 8))
  }
  expect(types).toEqual(["ftyp", "mdat", "moov"])
  expect(offset).toBe(file.length)
  expect(file.toString("ascii", 8, 12)).toBe("M4A ")
})

test("the sample table locates every frame", () => {
  const chunkOffset = readFields("stco")[2]!
  expect(readFields("stsz").slice(2)).toEqual([3, 2, 1, 3])
  expect([...file.subarray(chunkOffset, chunkOffset + 6)]).toEqual(payloads.flat())
})

test("states the duration in samples", () => {
  expect(readFields("mdhd").slice(3, 5)).toEqual([44_100, 3 * 1024])
})

test("configures the decoder for mono AAC-LC at 44.1 kHz", () => {
  expect(file.includes(Buffer.from([0x05, 2, 0x12, 0x08]))).toBe(true)
})
