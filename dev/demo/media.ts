import { readFile } from "node:fs/promises"
import { join } from "node:path"

import type { Account } from "@/lib/account/account"
import { getDurationMs, parseAdts } from "@/lib/media/adts"
import { createM4a } from "@/lib/media/m4a"
import { addMedia } from "@/lib/media/mediaRecords"
import type { CapturedMedia } from "@/lib/media/types"
import type { NoteContent } from "@/lib/notes/types"

export type DemoMediaFile = "book-page.jpg" | "whiteboard.jpg" | "lesson.aac" | "idea.aac"

/** The measured levels of the recordings, which are synthesised speech. */
// prettier-ignore
const WAVEFORMS: Partial<Record<DemoMediaFile, number[]>> = {
  "lesson.aac": [67, 66, 63, 62, 56, 59, 67, 67, 63, 63, 64, 66, 63, 61, 61, 66, 66, 70, 65, 69, 54, 64, 60, 65, 70, 66, 58, 64, 65, 60, 65, 56],
  "idea.aac": [56, 63, 61, 66, 63, 0, 59, 61, 58, 68, 63, 58, 64, 61, 68, 62, 64, 69, 63, 58, 67, 69, 48, 62, 66, 61, 68, 71, 65, 66, 58, 0],
}

export function getDemoMediaPath(fileName: DemoMediaFile): string {
  return join(__dirname, "media", fileName)
}

async function writeTemporaryFile(account: Account, bytes: Uint8Array): Promise<string> {
  const { files, createId } = account.services
  const path = `demo/${createId()}`
  const writer = await files.openWriter(path)
  await writer.write(bytes)
  await writer.close()
  return files.getUri(path)
}

/** A recording is wrapped in M4A by the same code as on a phone. */
async function captureFile(account: Account, fileName: DemoMediaFile): Promise<CapturedMedia> {
  const bytes = await readFile(getDemoMediaPath(fileName))
  const waveform = WAVEFORMS[fileName]
  if (!waveform) {
    const uri = await writeTemporaryFile(account, bytes)
    return { kind: "image", uri, mimeType: "image/jpeg", durationSec: null, waveform: null }
  }
  const stream = parseAdts([bytes])!
  const uri = await writeTemporaryFile(account, createM4a(stream))
  const durationSec = Math.round(getDurationMs(stream) / 1000)
  return { kind: "audio", uri, mimeType: "audio/mp4", durationSec, waveform }
}

/** Stores `fileName` in `account`, and returns the fields that attach it to a note. */
export async function addDemoMedia(
  account: Account,
  fileName: DemoMediaFile
): Promise<Pick<NoteContent, "type" | "mediaId">> {
  const media = await addMedia(account, await captureFile(account, fileName))
  return { type: media.kind, mediaId: media.id }
}
