import type { Route } from "@playwright/test"
import sharp from "sharp"

import { createNote } from "../../test/support/noteFactory"
import { addDemoMedia, getDemoMediaPath } from "../../dev/demo/media"
import { expect, test } from "../support/fixtures"
import { allowMicrophone, providePhoto, waitUntilRecorded } from "../support/media"

test("a photo note", async ({ openDevice, capture }) => {
  const phone = await openDevice()
  const { t, page } = phone
  await phone.setAirplaneMode(true)
  await providePhoto(phone, t("notes.types.image"), getDemoMediaPath("book-page.jpg"))
  await expect(phone.getControl(t("media.photo.open"))).toBeVisible()
  await phone.fill(t("editor.title"), "من كتب شيئًا قرّ")
  await capture(phone, "media-editor-photo")

  await phone.press(t("media.photo.crop"))
  await capture(phone, "media-crop-opened")
  await phone.getControl(t("media.crop.edges.bottom"), "slider").hover()
  await page.mouse.down()
  await page.mouse.move(180, page.viewportSize()!.height * 0.5, { steps: 5 })
  await page.mouse.up()
  await capture(phone, "media-crop")
  await phone.press(t("common.done"))
  await expect(phone.getControl(t("common.undo"))).toBeVisible()

  await phone.press(t("media.replace.image"))
  await capture(phone, "media-replace")
  const create = { width: 8000, height: 7000, channels: 3, background: "white" } as const
  await providePhoto(phone, t("media.choosePhoto"), await sharp({ create }).jpeg().toBuffer())
  await expect(phone.getText(t("media.photo.tooLarge", { limit: 50 }))).toBeVisible()
  await capture(phone, "media-photo-too-large")

  await phone.press(t("common.save"))
  await phone.getCard("من كتب").click()
  await expect(phone.getText(t("media.upload.queued"))).toBeVisible()
  await capture(phone, "media-note-photo-queued")

  await phone.press(t("media.photo.open"))
  await capture(phone, "media-viewer")
  await phone.press(t("media.viewer.zoomIn"))
  await capture(phone, "media-viewer-zoomed")
})

test("a voice note", async ({ openDevice, capture }) => {
  const phone = await openDevice()
  const { t } = phone
  await phone.press(t("notes.types.audio"))
  await expect(phone.getControl(t("media.permission.openSettings"))).toBeVisible()
  await capture(phone, "media-microphone-denied")
  await phone.press(t("media.permission.notNow"))

  await allowMicrophone(phone)
  await phone.press(t("media.recordVoice"))
  await waitUntilRecorded(phone, 4)
  await capture(phone, "media-recording")
  await phone.press(t("media.recorder.pause"))
  await capture(phone, "media-recording-paused")
  await phone.press(t("media.recorder.discard"))
  await capture(phone, "media-recording-discard")

  await phone.restart()
  await expect(phone.getControl(t("media.recovery.open"))).toBeVisible()
  await capture(phone, "media-recovered")
  await phone.press(t("media.recovery.open"))
  await expect(phone.getControl(t("media.player.play"))).toBeVisible()
  await capture(phone, "media-editor-recording")

  await phone.page.route("**/media", () => undefined)
  await phone.press(t("common.save"))
  await expect(phone.getText(t("media.upload.uploading", { percent: "" }).trim())).toBeVisible()
  await capture(phone, "media-home-uploading")
})

test("media from another device", async ({ account, openDevice, capture }) => {
  const photo = await addDemoMedia(account, "whiteboard.jpg")
  const recording = await addDemoMedia(account, "lesson.aac")
  await createNote(account, { ...photo, title: "أقسام الكلمة", body: "لكل قسم علامة تميّزه." })
  await createNote(account, { ...recording, title: "أقسام المياه", body: "" })
  await account.sync.syncNow()
  const phone = await openDevice()
  const { t, page } = phone
  await expect(phone.getCard("أقسام الكلمة").locator("img")).toBeVisible()
  await capture(phone, "media-home")

  await phone.setAirplaneMode(true)
  await phone.getCard("أقسام المياه").click()
  await expect(phone.getText(t("media.download.offline"))).toBeVisible()
  await capture(phone, "media-download-offline")

  await page.route("**/media/*", route => route.abort())
  await phone.setAirplaneMode(false)
  await expect(phone.getText(t("media.download.failed"))).toBeVisible()
  await capture(phone, "media-download-failed")

  const heldRequest = new Promise<Route>(resolve => void page.route("**/media/*", resolve))
  await phone.press(t("common.retry"))
  await capture(phone, "media-downloading")

  await (await heldRequest).continue()
  await phone.press(t("media.player.forward"))
  await phone.press(t("media.player.rateLabel", { rate: 1 }))
  await phone.press(t("media.player.play"))
  await capture(phone, "media-note-recording")
})
