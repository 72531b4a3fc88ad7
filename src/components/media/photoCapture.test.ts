import {
  ImageManipulator,
  type MockImageFile,
  readImageFile,
} from "../../../test/phone/expoImageManipulator"
import { pickerDevice, resetPickerDevice } from "../../../test/phone/expoImagePicker"
import { encodePhoto, pickPhoto, takePendingPhoto } from "./photoCapture"

beforeEach(() => {
  resetPickerDevice()
  ImageManipulator.manipulate.mockClear()
})

async function choosePhoto(photo: MockImageFile) {
  pickerDevice.photo = photo
  return (await pickPhoto("library"))!.uri
}

test("Photo regression: 4032×3024 with EXIF orientation 6 becomes upright 1536×2048", async () => {
  const uri = await choosePhoto({
    format: "jpeg",
    width: 4032,
    height: 3024,
    exif: { orientation: 6 },
  })
  expect(readImageFile(uri)).toEqual({ format: "jpeg", width: 1536, height: 2048 })
})

test.each(["heic", "jpeg"] as const)(
  "Photo regression: a small %s with GPS tags becomes a JPEG without metadata",
  async format => {
    const uri = await choosePhoto({
      format,
      width: 640,
      height: 480,
      exif: { gps: [21.42, 39.83] },
    })
    expect(readImageFile(uri)).toEqual({ format: "jpeg", width: 640, height: 480 })
  }
)

test("a photo over 50 megapixels is refused before it is decoded", async () => {
  await expect(choosePhoto({ format: "jpeg", width: 12_000, height: 9000 })).rejects.toMatchObject({
    reason: "tooLarge",
  })
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled()
})

test("a file that is no image is unreadable", async () => {
  await expect(choosePhoto({ format: "corrupt", width: 0, height: 0 })).rejects.toMatchObject({
    reason: "unreadable",
  })
})

test("cancelling the picker gives no photo", async () => {
  pickerDevice.photo = null
  expect(await pickPhoto("camera")).toBeNull()
})

test("the library needs no camera permission", async () => {
  pickerDevice.isCameraGranted = false
  expect(await pickPhoto("library")).toMatchObject({ kind: "image", mimeType: "image/jpeg" })
})

test("a crop applies to the rotated photo", async () => {
  const uri = await choosePhoto({ format: "jpeg", width: 1000, height: 2000 })
  const edges = { left: 0.5, top: 0, right: 1, bottom: 0.25 }
  const cropped = await encodePhoto(uri, { quarterTurns: 1, edges })
  expect(readImageFile(cropped.uri)).toMatchObject({ width: 1000, height: 250 })
})

test("a pending picker result is encoded like any other photo", async () => {
  pickerDevice.pendingPhoto = { format: "jpeg", width: 4096, height: 2048, exif: { gps: [1, 2] } }
  const photo = await takePendingPhoto()
  expect(readImageFile(photo!.uri)).toEqual({ format: "jpeg", width: 2048, height: 1024 })
})
