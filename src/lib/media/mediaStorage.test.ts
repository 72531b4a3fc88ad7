import { openDraft, updateDraft } from "@/lib/notes/drafts"

import { addRecording, createVoiceNote } from "../../../test/support/mediaFactory"
import {
  createOfflineDevice,
  disposeDevices,
  type TestDevice,
} from "../../../test/support/testDevice"

afterEach(disposeDevices)

/** The launch cleans up in the background, and the next restart waits for it. */
async function launchAfter(device: TestDevice, durationMs: number) {
  device.clockSkewMs += durationMs
  await device.restart()
  await device.restart()
}

test("a launch removes the files that no note or draft uses", async () => {
  const device = await createOfflineDevice()
  const unused = await addRecording(device)
  const saved = await createVoiceNote(device)
  const drafted = await addRecording(device)
  const { noteId, content } = await openDraft(device.account, null)
  await updateDraft(device.account, noteId, { ...content, mediaId: drafted.mediaId })

  await launchAfter(device, 86_400_000)

  const { getSize } = device.services.files
  expect(await getSize(unused.localPath)).toBeNull()
  expect(await getSize(saved.localPath)).not.toBeNull()
  expect(await getSize(drafted.localPath)).not.toBeNull()
})

test("a launch keeps a file that was just captured", async () => {
  const device = await createOfflineDevice()
  const { localPath } = await addRecording(device)

  await launchAfter(device, 60_000)

  expect(await device.services.files.getSize(localPath)).not.toBeNull()
})
