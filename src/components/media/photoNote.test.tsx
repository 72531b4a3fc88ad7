import { cleanup, fireEvent, screen } from "@testing-library/react-native"
import { Paths } from "expo-file-system"

import { files } from "@/services/files"

import { readImageFile } from "../../../test/phone/expoImageManipulator"
import * as imagePicker from "../../../test/phone/expoImagePicker"
import { getNewestNote, renderMediaApp } from "../../../test/phone/mediaApp"
import { fill, findUnlabelledControls, press } from "../../../test/phone/renderApp"
import type { TestDevice } from "../../../test/support/testDevice"
import { neverRespond, respondWithError } from "../../../test/support/testNetwork"

const { pickerDevice } = imagePicker

function findPhoto() {
  return screen.findByRole("button", { name: "Open the photo full screen" })
}

async function openEditorWithPhoto() {
  const app = await renderMediaApp()
  await press("Photo")
  await findPhoto()
  return app
}

async function saveNote(device: TestDevice) {
  await press("Save")
  await screen.findByText("Note saved")
  return (await getNewestNote(device))!
}

async function saveAndReadPhoto(device: TestDevice) {
  const { media } = await saveNote(device)
  return readImageFile(await files.getUri(media!.localPath!))
}

describe("editor", () => {
  test("Photo on Home opens the camera, and the photo alone makes a note", async () => {
    const { device } = await openEditorWithPhoto()
    expect(await saveAndReadPhoto(device)).toEqual({ format: "jpeg", width: 1536, height: 2048 })
  })

  test("a photo can be replaced from the library", async () => {
    const { device } = await openEditorWithPhoto()
    pickerDevice.photo = { format: "heic", width: 600, height: 400 }

    await press("Replace")
    await press("Choose from library")
    await screen.findByText("Photo changed")
    await findPhoto()

    expect(await saveAndReadPhoto(device)).toMatchObject({ width: 600, height: 400 })
  })

  test("removing the photo leaves a text note", async () => {
    const { device } = await openEditorWithPhoto()
    await fill("Note text", "Page 119")

    await press("Remove the photo")

    expect(await saveNote(device)).toMatchObject({ type: "text", mediaId: null, body: "Page 119" })
  })

  test("Undo brings a removed photo back", async () => {
    const { device } = await openEditorWithPhoto()

    await press("Remove the photo")
    await press("Undo")

    expect(await saveNote(device)).toMatchObject({ type: "image" })
  })

  test("closing asks first while the photo is being prepared", async () => {
    await renderMediaApp()
    jest.spyOn(files, "moveIn").mockReturnValueOnce(new Promise(() => {}))
    await press("Photo")
    await screen.findByText(/^Preparing/)

    await press("Close")

    expect(await screen.findByRole("button", { name: "Save and close" })).toBeDisabled()
  })

  test("a screen reader can crop one edge", async () => {
    const { device } = await openEditorWithPhoto()
    await press("Crop")

    await fireEvent(
      await screen.findByRole("adjustable", { name: "Top edge" }),
      "accessibilityAction",
      {
        nativeEvent: { actionName: "increment" },
      }
    )
    await press("Done")
    await screen.findByText("Photo changed")
    await findPhoto()

    expect(await saveAndReadPhoto(device)).toMatchObject({ width: 1536, height: 1946 })
  })

  test("a denied camera is explained, with Open settings", async () => {
    pickerDevice.isCameraGranted = false
    const { openSettings } = await renderMediaApp()

    await press("Photo")
    expect(await screen.findByText(/needs the camera/)).toBeOnTheScreen()
    await press("Open settings")

    expect(openSettings).toHaveBeenCalledTimes(1)
  })

  test("a photo over the pixel limit is refused, and the earlier one stays", async () => {
    await openEditorWithPhoto()
    pickerDevice.photo = { format: "jpeg", width: 12_000, height: 9000 }

    await press("Take a photo")

    expect(await screen.findByText(/larger than 50 megapixels/)).toBeOnTheScreen()
    expect(await findPhoto()).toBeOnTheScreen()
  })

  test("a full disk is explained, and the text stays", async () => {
    await renderMediaApp()
    await press("Text")
    await fill("Note text", "Page 119")
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0)

    await press("Take a photo")

    expect(await screen.findByText(/out of space/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Note text")).toHaveDisplayValue("Page 119")
  })

  test("labels every control of the editor, the crop sheet and the viewer", async () => {
    await openEditorWithPhoto()
    await press("Crop")
    await screen.findByRole("button", { name: "Rotate" })
    expect(findUnlabelledControls()).toEqual([])

    await press("Done")
    await press("Open the photo full screen")
    await screen.findByRole("button", { name: "Zoom in" })
    expect(findUnlabelledControls()).toEqual([])
  })
})

describe("after the process ends", () => {
  async function relaunch(device: TestDevice) {
    await cleanup()
    await device.restart()
    await renderMediaApp(device)
  }

  test("a draft keeps its photo", async () => {
    const { device } = await openEditorWithPhoto()

    await relaunch(device)
    await press("Continue")

    expect(await findPhoto()).toBeOnTheScreen()
  })

  test("the photo that the camera took meanwhile is offered", async () => {
    const cameraOpened = new Promise(resolve => {
      jest.spyOn(imagePicker, "launchCameraAsync").mockImplementation(() => new Promise(resolve))
    })
    const { device } = await renderMediaApp()
    await press("Photo")
    await cameraOpened
    pickerDevice.pendingPhoto = pickerDevice.photo

    await relaunch(device)
    await press("Open the draft")

    expect(await findPhoto()).toBeOnTheScreen()
  })
})

describe("upload", () => {
  async function openSavedNote() {
    const { device } = await openEditorWithPhoto()
    await saveNote(device)
    await press(/^Photo note/)
    await screen.findByText("Saved on this device. Waiting to upload.")
    return device
  }

  test("shows its progress while it runs", async () => {
    const device = await openSavedNote()
    device.network.intercept("POST /media", neverRespond)

    device.goOnline()

    expect(await screen.findByRole("progressbar", { name: "Uploading 0%" })).toBeOnTheScreen()
  })

  test("offers Retry after a refusal", async () => {
    const device = await openSavedNote()
    device.network.intercept("POST /media", respondWithError(413, "payload_too_large"))
    device.goOnline()
    await screen.findByText("Not uploaded. It is safe on this device.")
    device.network.intercept("POST /media", neverRespond)

    await press("Retry")

    expect(await screen.findByRole("progressbar", { name: /^Uploading/ })).toBeOnTheScreen()
  })
})
