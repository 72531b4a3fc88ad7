import { getDurationMs, parseAdts } from "@/lib/media/adts"

import { createAdts, createAdtsFrame } from "../../../test/support/adts"

function parsePayloads(...segments: number[][]) {
  return parseAdts(segments.map(bytes => Uint8Array.from(bytes)))?.frames.map(frame => [...frame])
}

test("reads the format from the frame header", () => {
  expect(parseAdts([createAdts(100)])?.format).toMatchObject({
    objectType: 2,
    sampleRate: 44_100,
    channelCount: 1,
  })
})

test("joins the frames of several segments in order", () => {
  const payloads = parsePayloads(
    [...createAdtsFrame([1]), ...createAdtsFrame([2, 2])],
    createAdtsFrame([3])
  )
  expect(payloads).toEqual([[1], [2, 2], [3]])
})

test("keeps the complete frames of a segment that is cut off at any byte", () => {
  const lastFrame = createAdtsFrame([2, 2, 2])
  for (let length = 0; length < lastFrame.length; length++) {
    const cutSegment = [...createAdtsFrame([1]), ...lastFrame.slice(0, length)]
    expect(parsePayloads(cutSegment, createAdtsFrame([3]))).toEqual([[1], [3]])
  }
})

test("skips bytes that belong to no frame", () => {
  expect(parsePayloads([0, 0, 0, ...createAdtsFrame([1]), ...Array(20).fill(0)])).toEqual([[1]])
})

test("leaves a frame's checksum out of its payload", () => {
  const frame = createAdtsFrame([0xaa, 0xbb, 1])
  frame[1] = 0xf0
  expect(parsePayloads(frame)).toEqual([[1]])
})

test("finds no stream in an empty file", () => {
  expect(parseAdts([new Uint8Array()])).toBeNull()
})

test("derives the duration from the frame count", () => {
  expect(getDurationMs(parseAdts([createAdts(20_000)])!) / 1000).toBeCloseTo(20, 1)
})
