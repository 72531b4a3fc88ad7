import { screen, waitFor } from "@testing-library/react-native"

import { getNewestNote, renderMediaApp } from "../../test/phone/mediaApp"
import {
  changeWhileRendered,
  fill,
  findUnlabelledControls,
  press,
} from "../../test/phone/renderApp"
import type { TestDevice } from "../../test/support/testDevice"
import {
  type Interceptor,
  neverRespond,
  respondWith,
  respondWithError,
} from "../../test/support/testNetwork"

const TEXT = "العلم صيد والكتابة قيده"
const REVIEW = "Review and correct the text"

function respondWithText(text: string) {
  return respondWith(200, JSON.stringify({ text }))
}

async function openEditorWithPhoto() {
  const app = await renderMediaApp()
  await press("Photo")
  await screen.findByRole("button", { name: "Open the photo full screen" })
  return app
}

async function startExtraction(interceptor: Interceptor = respondWithText(TEXT), body = "") {
  const app = await openEditorWithPhoto()
  await fill("Note text", body)
  app.device.network.intercept("POST /ocr", interceptor)
  await changeWhileRendered(() => app.device.goOnline())
  await press("Extract text")
  return app
}

async function saveNote(device: TestDevice) {
  await press("Save")
  await screen.findByText("Note saved")
  return getNewestNote(device)
}

test("offline, the editor's button is disabled and reads Needs internet", async () => {
  await openEditorWithPhoto()

  expect(await screen.findByRole("button", { name: "Needs internet" })).toBeDisabled()
})

test("the corrected text fills the body, and the photo is kept", async () => {
  const { device } = await startExtraction()
  await fill(REVIEW, `${TEXT}.`)

  await press("Use as text")

  expect(await saveNote(device)).toMatchObject({ type: "image", body: `${TEXT}.`, ocrUsed: true })
})

test("without the photo, the note becomes a text note", async () => {
  const { device } = await startExtraction()
  await press("Keep the photo", "checkbox")

  await press("Use as text")

  expect(await saveNote(device)).toMatchObject({ type: "text", mediaId: null, body: TEXT })
})

test.each([
  ["Add after it", `My remark\n\n${TEXT}`],
  ["Replace it", TEXT],
])("existing text is changed only by the choice %s", async (choice, body) => {
  const { device } = await startExtraction(respondWithText(TEXT), "My remark")
  await press("Use as text")

  await press(choice)

  expect(await saveNote(device)).toMatchObject({ body })
})

test("blank text cannot be used", async () => {
  await startExtraction()

  await fill(REVIEW, " ")

  await waitFor(() => expect(screen.getByRole("button", { name: "Use as text" })).toBeDisabled())
})

test("going back asks before corrections are discarded", async () => {
  await startExtraction()
  await fill(REVIEW, "Corrected")

  await press("Back")
  await press("Keep editing")

  expect(await screen.findByLabelText(REVIEW)).toHaveDisplayValue("Corrected")
})

test("Cancel aborts the request", async () => {
  const interceptor = jest.fn(neverRespond)
  await startExtraction(interceptor)
  await waitFor(() => expect(interceptor).toHaveBeenCalled())

  await press("Cancel")

  await waitFor(() => expect(interceptor.mock.calls[0]![0].signal.aborted).toBe(true))
})

test("an empty result says so, also to a screen reader", async () => {
  const { announce } = await startExtraction(respondWithText(""))

  await screen.findByText("No text found in this image")

  await waitFor(() => expect(announce).toHaveBeenCalledWith("No text found in this image"))
})

test("a refusal names its cause, and the note keeps its photo", async () => {
  const { device } = await startExtraction(respondWithError(503, "ocr_busy"))
  await screen.findByText(/busy reading other photos/)

  await press("Back")

  expect(await saveNote(device)).toMatchObject({ type: "image", body: "", ocrUsed: false })
})

test("Retry sends the photo again", async () => {
  const { device } = await startExtraction(respondWithError(504, "ocr_timeout"))
  await screen.findByText(/Reading took too long/)
  device.network.intercept("POST /ocr", respondWithText(TEXT))

  await press("Retry")

  expect(await screen.findByLabelText(REVIEW)).toHaveDisplayValue(TEXT)
})

test("a failed extraction starts again when the connection returns", async () => {
  const { device } = await startExtraction(() => Promise.reject(new Error("Connection lost")))
  await screen.findByText("The text could not be extracted")
  await changeWhileRendered(() => device.goOffline())
  await screen.findByText("Extraction starts when the connection returns.")
  device.network.intercept("POST /ocr", respondWithText(TEXT))

  await changeWhileRendered(() => device.goOnline())

  expect(await screen.findByLabelText(REVIEW)).toHaveDisplayValue(TEXT)
})

test("labels every control", async () => {
  await startExtraction()
  await screen.findByLabelText(REVIEW)

  expect(findUnlabelledControls()).toEqual([])
})
