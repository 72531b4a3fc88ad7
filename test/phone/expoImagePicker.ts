/** A mock of expo-image-picker. Like the module at quality 1, it returns the original file. */
import { randomUUID } from "node:crypto"

import { File, Paths } from "expo-file-system"

import type { MockImageFile } from "./expoImageManipulator"

function createPickerDevice() {
  return {
    isCameraGranted: true,
    /** What the user takes or chooses; `null` cancels. */
    photo: { format: "jpeg", width: 3000, height: 4000 } as MockImageFile | null,
    /** Android: the result of a picker that outlived the process. */
    pendingPhoto: null as MockImageFile | null,
  }
}

export const pickerDevice = createPickerDevice()

export function resetPickerDevice() {
  Object.assign(pickerDevice, createPickerDevice())
}

function createResult(photo: MockImageFile | null) {
  if (!photo) return { canceled: true, assets: null }
  const file = new File(Paths.cache, `${randomUUID()}.${photo.format}`)
  file.write(JSON.stringify(photo))
  return { canceled: false, assets: [{ uri: file.uri, width: photo.width, height: photo.height }] }
}

export async function requestCameraPermissionsAsync() {
  return { granted: pickerDevice.isCameraGranted }
}

export async function launchCameraAsync() {
  if (!pickerDevice.isCameraGranted) throw new Error("Missing camera or camera roll permission")
  return createResult(pickerDevice.photo)
}

export async function launchImageLibraryAsync() {
  return createResult(pickerDevice.photo)
}

export async function getPendingResultAsync() {
  const { pendingPhoto } = pickerDevice
  pickerDevice.pendingPhoto = null
  return pendingPhoto && createResult(pendingPhoto)
}
