import type { Page } from "@playwright/test"
import sharp from "sharp"

import type { Account } from "@/lib/account/account"
import { downloadMedia } from "@/lib/media/downloadMedia"
import { listNotes } from "@/lib/notes/queries"

import { addDemoMedia, getDemoMediaPath } from "../dev/demo/media"
import { createNote } from "../test/support/noteFactory"
import { expect, test } from "./support/fixtures"
import { allowMicrophone, providePhoto, waitUntilRecorded } from "./support/media"
import type { PreviewDevice } from "./support/previewDevice"

const OPEN_PHOTO = "Open the photo full screen"

/** A white JPEG whose stored top left quarter is black. */
function createMarkedPhoto(width: number, height: number) {
  const mark = { width: width / 2, height: height / 2, channels: 3, background: "black" } as const
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .composite([{ input: { create: mark }, left: 0, top: 0 }])
    .jpeg()
}

/** The brightness, 0 or 1, of the top left, top right, bottom left and bottom right quarters. */
async function readQuarters(path: string) {
  const pixels = await sharp(path).resize(2, 2, { fit: "fill" }).greyscale().raw().toBuffer()
  return [...pixels].map(value => Math.round(value / 255))
}

/** Saves the open editor, and returns the path of the file that another device then downloads. */
async function saveAndDownload(phone: PreviewDevice, account: Account) {
  await expect(phone.getControl(OPEN_PHOTO)).toBeVisible()
  await phone.press("Save")
  await expect(phone.getCard("Photo note")).toBeVisible()
  await expect(phone.getControl("Synced")).toBeVisible()
  await account.sync.syncNow()
  const [note] = (await listNotes(account, {})).items
  const { localPath } = await downloadMedia(account, note!.mediaId!)
  return account.services.files.getUri(localPath!)
}

async function expectToPlay(device: PreviewDevice) {
  await device.press("Play")
  await expect(device.getControl("Playback position", "slider")).toHaveAttribute(
    "aria-valuetext",
    /^0:(?!00)/
  )
}

async function getPhotoWidth(page: Page) {
  const box = await page.getByRole("img", { name: "Photo" }).last().boundingBox()
  return Math.round(box?.width ?? 0)
}

test("a photo saved offline is shown on another device", async ({ openDevice }) => {
  const phone = await openDevice()
  await phone.setAirplaneMode(true)
  await providePhoto(phone, "Photo", getDemoMediaPath("book-page.jpg"))
  await expect(phone.getControl(OPEN_PHOTO)).toBeVisible()
  await phone.press("Save")
  await expect(phone.getControl(/pending 1/)).toBeVisible()

  await phone.restart()
  await phone.setAirplaneMode(false)
  const tablet = await openDevice()
  await tablet.getCard("Photo note").click()

  await expect(tablet.getControl(OPEN_PHOTO).locator("img")).toHaveJSProperty("naturalWidth", 1200)
})

test("a recording saved offline, with a pause, plays on another device", async ({ openDevice }) => {
  const phone = await openDevice()
  await allowMicrophone(phone)
  await phone.setAirplaneMode(true)
  await phone.press("Voice")
  await waitUntilRecorded(phone, 2)
  await phone.press("Pause")
  await phone.press("Resume")
  await waitUntilRecorded(phone, 5)
  await phone.press("Finish")
  await expect(phone.getControl("Play")).toBeVisible()
  await phone.press("Save")
  await expect(phone.getControl(/pending 1/)).toBeVisible()

  await phone.setAirplaneMode(false)
  const tablet = await openDevice()
  await tablet.getCard("Voice note").click()

  await expectToPlay(tablet)
})

test("a recording in progress is playable after the app is killed", async ({ openDevice }) => {
  const phone = await openDevice()
  await allowMicrophone(phone)
  await phone.press("Voice")
  await waitUntilRecorded(phone, 4)

  await phone.restart()
  await phone.press("Open the draft")

  await expectToPlay(phone)
})

test("a phone's M4A downloads once the connection returns, then plays offline", async ({
  account,
  openDevice,
}) => {
  await createNote(account, { ...(await addDemoMedia(account, "lesson.aac")), title: "Lesson" })
  await account.sync.syncNow()
  const tablet = await openDevice()
  await tablet.setAirplaneMode(true)
  await tablet.getCard("Lesson").click()
  await expect(tablet.getText("Not on this device yet")).toBeVisible()

  await tablet.setAirplaneMode(false)
  await expect(tablet.getControl("Play")).toBeVisible()
  await tablet.setAirplaneMode(true)
  await tablet.restart()
  await tablet.getCard("Lesson").click()

  await expectToPlay(tablet)
})

test("Photo regression: 4032×3024 with EXIF orientation 6 arrives upright at 1536×2048", async ({
  account,
  openDevice,
}) => {
  const phone = await openDevice()
  const photo = await createMarkedPhoto(4032, 3024).withMetadata({ orientation: 6 }).toBuffer()

  await providePhoto(phone, "Photo", photo)
  const path = await saveAndDownload(phone, account)

  const { width, height, orientation } = await sharp(path).metadata()
  expect({ width, height, orientation }).toEqual({ width: 1536, height: 2048 })
  expect(await readQuarters(path)).toEqual([1, 0, 1, 1])
})

test("Photo regression: a small JPEG with GPS tags arrives without metadata", async ({
  account,
  openDevice,
}) => {
  const phone = await openDevice()
  const gpsTags = { GPSLatitudeRef: "N", GPSLatitude: "21/1 25/1 21/1" }
  const photo = await createMarkedPhoto(640, 480).withExif({ IFD3: gpsTags }).toBuffer()
  expect((await sharp(photo).metadata()).exif).toBeDefined()

  await providePhoto(phone, "Photo", photo)
  const { format, width, exif, xmp } = await sharp(await saveAndDownload(phone, account)).metadata()

  expect({ format, width, exif, xmp }).toEqual({ format: "jpeg", width: 640 })
})

test("a photo is rotated, then cropped by dragging an edge", async ({ account, openDevice }) => {
  const phone = await openDevice()
  await providePhoto(phone, "Photo", await createMarkedPhoto(800, 600).toBuffer())
  await phone.press("Crop")
  await phone.press("Rotate")

  const topEdge = phone.getControl("Top edge", "slider")
  await phone.getControl("Bottom edge", "slider").hover()
  const [top, bottom] = await Promise.all([
    topEdge.boundingBox(),
    phone.getControl("Bottom edge", "slider").boundingBox(),
  ])
  await phone.page.mouse.down()
  await phone.page.mouse.move(top!.x, (top!.y + bottom!.y + top!.height) / 2, { steps: 20 })
  await phone.page.mouse.up()
  await phone.press("Done")
  await expect(phone.getText("Photo changed")).toBeVisible()

  expect(await readQuarters(await saveAndDownload(phone, account))).toEqual([1, 0, 1, 0])
})

test("the viewer zooms by double tap, and a button fits the photo again", async ({
  openDevice,
}) => {
  const phone = await openDevice()
  await providePhoto(phone, "Photo", getDemoMediaPath("book-page.jpg"))
  await phone.press(OPEN_PHOTO)
  await expect.poll(() => getPhotoWidth(phone.page)).toBe(360)

  await phone.page.mouse.dblclick(180, 390)
  await expect.poll(() => getPhotoWidth(phone.page)).toBe(1440)

  await phone.press("Fit to screen")
  await expect.poll(() => getPhotoWidth(phone.page)).toBe(360)
})

test("a full disk is explained, and the note's text stays", async ({ openDevice }) => {
  const phone = await openDevice()
  await phone.openNewNote()
  await phone.fill("Note text", "Page 119")
  await phone.page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () =>
      Promise.reject(new DOMException("No space", "QuotaExceededError"))
  })

  await providePhoto(phone, "Take a photo", getDemoMediaPath("book-page.jpg"))

  await expect(phone.getText("This device is out of space")).toBeVisible()
  await expect(phone.getControl("Note text", "textbox")).toHaveValue("Page 119")
})
