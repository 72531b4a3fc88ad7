import { Platform } from "react-native"

import { listNotes } from "@/lib/notes/queries"
import { files } from "@/services/files"

import { createOfflineDevice, type TestDevice } from "../support/testDevice"
import { resetAudioDevice } from "./expoAudio"
import { resetPickerDevice } from "./expoImagePicker"
import { renderApp } from "./renderApp"

beforeEach(() => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34)
  resetAudioDevice()
  resetPickerDevice()
})

afterEach(() => jest.restoreAllMocks())

/** Renders the app with the phone's file store, into which the recorder and picker mocks write. */
export async function renderMediaApp(existingDevice?: TestDevice) {
  const device = existingDevice ?? (await createOfflineDevice())
  device.services.files = files
  const services = await renderApp(device)
  return { device, announce: services.screenReader.announce, openSettings: services.openSettings }
}

export async function getNewestNote(device: TestDevice) {
  return (await listNotes(device.account, {})).items[0]
}
