import { randomBytes, randomUUID } from "node:crypto"
import sharp from "sharp"
import type { PutNoteRequest } from "../../src/notes/notes.schemas.js"
import type { DeleteMutation, PutMutation } from "../../src/records/record.schemas.js"
import type { PutScienceRequest } from "../../src/sciences/sciences.schemas.js"
import type { PutSeriesRequest } from "../../src/series/series.schemas.js"
import type { PutSourceRequest } from "../../src/sources/sources.schemas.js"

export const CREATED = "2024-05-01T08:00:00.000Z"
export const EARLIER = "2024-05-01T09:00:00.000Z"
export const LATER = "2024-05-01T10:00:00.000Z"

function createPutMutation(): PutMutation & { createdAt: string } {
  return { mutationId: randomUUID(), baseVersion: 0, createdAt: CREATED, updatedAt: CREATED }
}

export function createNoteRequest(overrides?: Partial<PutNoteRequest>): PutNoteRequest {
  return {
    ...createPutMutation(),
    type: "text",
    title: null,
    body: "إِنَّمَا الأَعْمَالُ بِالنِّيَّاتِ",
    mediaId: null,
    sourceId: null,
    speaker: null,
    chapter: null,
    pageReference: null,
    specialtyIds: [],
    scienceIds: [],
    ocrUsed: false,
    ...overrides,
  }
}

export function createSourceRequest(overrides?: Partial<PutSourceRequest>): PutSourceRequest {
  const content = { name: "فتح الباري", kind: "book", author: "ابن حجر", isbn: null } as const
  return { ...createPutMutation(), ...content, ...overrides }
}

export function createScienceRequest(overrides?: Partial<PutScienceRequest>): PutScienceRequest {
  return { ...createPutMutation(), specialtyId: "hadith", name: "علل الحديث", ...overrides }
}

export function createSeriesRequest(overrides?: Partial<PutSeriesRequest>): PutSeriesRequest {
  return { ...createPutMutation(), name: "شرح الأربعين", noteIds: [], ...overrides }
}

export function createDeleteQuery(overrides?: Partial<DeleteMutation>): DeleteMutation {
  return { mutationId: randomUUID(), baseVersion: 1, deletedAt: LATER, ...overrides }
}

export function createJpeg(width = 16, height = 16): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer()
}

/** Random bytes after the `ftyp` box of an M4A file. */
export function createRecording(byteCount = 4096): Buffer {
  const header = Buffer.from("\0\0\0\x18ftypM4A \0\0\0\0M4A isom", "latin1")
  return Buffer.concat([header, randomBytes(byteCount - header.length)])
}
