import { UPLOAD_RESPONSE_TIMEOUT_MS } from "@/lib/api/transferClient"

import { addPhoto } from "../../../test/support/mediaFactory"
import { createOfflineDevice, disposeDevices } from "../../../test/support/testDevice"
import { extractText } from "./extractText"

afterEach(async () => {
  jest.useRealTimers()
  await disposeDevices()
})

/** Extracts from a photo whose upload ends at once, and whose text arrives after `delayMs`. */
async function extractWithDelay(delayMs: number) {
  const device = await createOfflineDevice()
  const { mediaId } = await addPhoto(device)
  device.services.transfer.upload = async ({ onProgress, signal }) => {
    jest.useFakeTimers()
    onProgress(8, 8)
    jest.advanceTimersByTime(delayMs)
    signal.throwIfAborted()
    return { status: 200, body: JSON.stringify({ text: "نص" }) }
  }
  return extractText(device.account, mediaId)
}

test("recognition may take longer than the stall timeout of other transfers", async () => {
  await expect(extractWithDelay(UPLOAD_RESPONSE_TIMEOUT_MS - 1)).resolves.toBe("نص")
})

test("a server that stays silent ends in a timeout", async () => {
  await expect(extractWithDelay(UPLOAD_RESPONSE_TIMEOUT_MS)).rejects.toMatchObject({
    code: "timeout",
  })
})
