import { createHash, randomBytes } from "node:crypto"
import { readFile } from "node:fs/promises"

import sharp from "sharp"

import { downloadMedia } from "@/lib/media/downloadMedia"
import { addMedia } from "@/lib/media/mediaRecords"
import type { CapturedMedia } from "@/lib/media/types"

import { createNote } from "./noteFactory"
import type { TestDevice } from "./testDevice"

/** The file type box by which the server recognises a recording. */
const M4A_HEADER = Buffer.from("\0\0\0\x18ftypM4A \0\0\0\0M4A isom", "latin1")

function hashContent(content: Uint8Array) {
  return createHash("sha256").update(content).digest("hex")
}

async function addFile(
  device: TestDevice,
  content: Uint8Array,
  description: Omit<CapturedMedia, "uri">
) {
  const uri = await device.writeTemporaryFile(content)
  const media = await addMedia(device.account, { ...description, uri })
  return { mediaId: media.id, localPath: media.localPath!, hash: hashContent(content) }
}

/** Adds a JPEG of random pixels. */
export async function addPhoto(device: TestDevice) {
  const raw = { width: 8, height: 8, channels: 3 } as const
  const content = await sharp(randomBytes(8 * 8 * 3), { raw })
    .jpeg()
    .toBuffer()
  const description = { mimeType: "image/jpeg", durationSec: null, waveform: null }
  return addFile(device, content, { kind: "image", ...description })
}

/** Adds an M4A header followed by random bytes. */
export function addRecording(device: TestDevice, byteCount = 10_000) {
  const content = Buffer.concat([M4A_HEADER, randomBytes(byteCount - M4A_HEADER.length)])
  const description = { mimeType: "audio/mp4", durationSec: 12, waveform: [0, 50, 100] }
  return addFile(device, content, { kind: "audio", ...description })
}

export async function createPhotoNote(device: TestDevice, body = "") {
  const photo = await addPhoto(device)
  const noteId = await createNote(device.account, { type: "image", mediaId: photo.mediaId, body })
  return { ...photo, noteId }
}

export async function createVoiceNote(device: TestDevice, byteCount?: number) {
  const recording = await addRecording(device, byteCount)
  const content = { type: "audio", mediaId: recording.mediaId, body: "" } as const
  return { ...recording, noteId: await createNote(device.account, content) }
}

/** The hash of the media's file on `device`, which downloads it if necessary. */
export async function readMediaHash(device: TestDevice, mediaId: string) {
  const { localPath } = await downloadMedia(device.account, mediaId)
  return hashContent(await readFile(await device.services.files.getUri(localPath!)))
}
