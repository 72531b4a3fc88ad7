import { screen } from "@testing-library/react-native"

import * as blocks from "@/lib/text/blocks"

import { press, renderApp } from "../../../test/phone/renderApp"
import { createNote } from "../../../test/support/noteFactory"
import { createOfflineDevice } from "../../../test/support/testDevice"

const error = new Error("Rendering failed")

async function openCrashingNote() {
  jest.spyOn(console, "error").mockImplementation(() => undefined)
  jest.spyOn(blocks, "splitByDirection").mockImplementation(() => {
    throw error
  })
  const device = await createOfflineDevice()
  await createNote(device.account, { title: "Crashing" })
  const services = await renderApp(device)
  await press(/^Crashing/)
  await screen.findByText("Something went wrong")
  return services
}

afterEach(() => jest.restoreAllMocks())

test("reports a rendering error", async () => {
  const { reportError } = await openCrashingNote()

  expect(reportError).toHaveBeenCalledWith(error)
})

test("leads back to Home", async () => {
  await openCrashingNote()

  await press("Back to your notes")

  expect(await screen.findByRole("button", { name: "New note" })).toBeOnTheScreen()
})
