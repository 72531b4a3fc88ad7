import { DiskFullError } from "@/lib/media/diskFullError"
import {
  createPendingCapture,
  recoverCaptures,
  savePendingCapture,
} from "@/lib/media/pendingCaptures"
import type { Recorder } from "@/lib/media/recorder"
import type { CapturedMedia, MediaKind } from "@/lib/media/types"
import { listUnsavedDrafts, openDraft, updateDraft } from "@/lib/notes/drafts"
import type { NoteContent } from "@/lib/notes/types"

import {
  createOfflineDevice,
  disposeDevices,
  type TestDevice,
} from "../../../test/support/testDevice"

const SEGMENT_PATH = "Audio/segment.aac"

let device: TestDevice
const joinSegments = jest.fn()

beforeEach(async () => {
  device = await createOfflineDevice()
  joinSegments.mockReset().mockImplementation(async () => ({
    uri: await device.writeTemporaryFile(Uint8Array.of(1, 2, 3)),
    mimeType: "audio/mp4",
    durationMs: 45_200,
  }))
})

afterEach(disposeDevices)

/** Opens a new note, types `content`, begins a capture and loses the process. */
async function endProcessDuringCapture(kind: MediaKind, content: Partial<NoteContent> = {}) {
  const { account, services } = device
  const draft = await openDraft(account, null)
  await updateDraft(account, draft.noteId, { ...draft.content, ...content })
  await services.files.moveIn(await device.writeTemporaryFile(Uint8Array.of(1)), SEGMENT_PATH)
  await savePendingCapture(account, {
    ...createPendingCapture(account, draft.noteId, kind),
    checkpoint: { segmentPaths: [SEGMENT_PATH], waveform: [10, 90] },
  })
  await device.restart()
}

function runRecovery(pendingPhoto: CapturedMedia | null = null) {
  const recorder = { joinSegments } as Partial<Recorder> as Recorder
  return recoverCaptures(device.account, recorder, async () => pendingPhoto)
}

async function listDraftContents() {
  return (await listUnsavedDrafts(device.account)).map(draft => draft.content)
}

test("a recording is recovered with its duration and waveform", async () => {
  await endProcessDuringCapture("audio")
  expect(await runRecovery()).toMatchObject([
    { status: "recovered", media: { durationSec: 45, waveform: [10, 90] } },
  ])
})

test("a recovered recording joins the draft that was open", async () => {
  await endProcessDuringCapture("audio", { title: "الدرس الثالث" })
  await runRecovery()
  expect(await listDraftContents()).toMatchObject([{ title: "الدرس الثالث", type: "audio" }])
})

test("a recovered recording does not replace the draft's earlier media", async () => {
  await endProcessDuringCapture("audio", { type: "image", mediaId: "earlier" })
  await runRecovery()
  expect(await listDraftContents()).toMatchObject([{ type: "audio" }, { mediaId: "earlier" }])
})

test("a recording is recovered once, and its segments are removed", async () => {
  await endProcessDuringCapture("audio")
  await runRecovery()

  expect(await runRecovery()).toEqual([])
  expect(await device.services.files.getSize(SEGMENT_PATH)).toBeNull()
})

test("segments without audio are reported as lost and make no draft", async () => {
  await endProcessDuringCapture("audio")
  joinSegments.mockResolvedValue(null)

  expect(await runRecovery()).toEqual([{ status: "recordingLost" }])
  expect(await listDraftContents()).toEqual([])
})

test("a recovery that meets a full disk succeeds at the next launch", async () => {
  await endProcessDuringCapture("audio")
  joinSegments.mockRejectedValueOnce(new DiskFullError())
  await expect(runRecovery()).rejects.toThrow(DiskFullError)

  await device.restart()
  expect(await runRecovery()).toMatchObject([{ status: "recovered" }])
})

test("the photo of a picker that outlived the process joins the draft", async () => {
  await endProcessDuringCapture("image", { body: "صفحة ١١٩" })
  const uri = await device.writeTemporaryFile(Uint8Array.of(1))
  await runRecovery({
    kind: "image",
    uri,
    mimeType: "image/jpeg",
    durationSec: null,
    waveform: null,
  })

  expect(await listDraftContents()).toMatchObject([{ body: "صفحة ١١٩", type: "image" }])
})

test("a picker that ended without a photo reports nothing", async () => {
  await endProcessDuringCapture("image")
  expect(await runRecovery()).toEqual([])
})
