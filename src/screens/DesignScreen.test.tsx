import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { captureRef } from "react-native-view-shot"

import type { NoteContent } from "@/lib/notes/types"

import { findUnlabelledControls, press, renderApp } from "../../test/phone/renderApp"
import { createNotes } from "../../test/support/noteFactory"
import { createOfflineDevice } from "../../test/support/testDevice"

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }))

async function openDesigner(content: Partial<NoteContent> = {}) {
  const device = await createOfflineDevice()
  await createNotes(device.account, [{ title: "Shared", ...content }])
  const services = await renderApp(device)
  await press(/^Shared/)
  await press("Design & share")
  await screen.findByRole("heading", { name: "Design & share" })
  return services
}

/** Jest has no layout engine, so the test reports the size of the card that is being captured. */
async function layOutSnapshot() {
  const snapshot = await screen.findByTestId("card-snapshot", { includeHiddenElements: true })
  const [card] = snapshot.queryAll(element => element.props.onLayout !== undefined)
  await fireEvent(card!, "layout", { nativeEvent: { layout: { width: 540, height: 540 } } })
}

test("shares the captured PNG as a file URI", async () => {
  jest.mocked(captureRef).mockResolvedValue("/tmp/card.png")
  const { shareFile } = await openDesigner()

  await press("Share")
  await layOutSnapshot()

  const expectedFile = {
    uri: "file:///tmp/card.png",
    mimeType: "image/png",
    fileName: "shawarid.png",
  }
  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expectedFile))
})

test("Retry shares the image after a failed capture", async () => {
  jest.mocked(captureRef).mockRejectedValueOnce(new Error("Out of memory"))
  jest.mocked(captureRef).mockResolvedValue("file:///cache/card.png")
  const { shareFile } = await openDesigner()
  await press("Share")
  await layOutSnapshot()

  await press("Retry")
  await layOutSnapshot()

  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1))
})

test("warns that a body over 600 characters is shortened", async () => {
  await openDesigner({ body: "ب".repeat(601) })

  expect(await screen.findByText(/The card holds 600 characters/)).toBeOnTheScreen()
})

test("switches the source line off", async () => {
  await openDesigner({ speaker: "Bacon" })
  await screen.findByText("— Bacon")

  await press("Show the source", "checkbox")

  expect(screen.queryByText("— Bacon")).toBeNull()
})

test("says what to do with a note that has no text", async () => {
  await openDesigner({ type: "image", mediaId: "7d0e1c1e-5b0a-4c5e-9f55-0c1b6f1a2d3e", body: "" })

  expect(await screen.findByRole("button", { name: "Add text" })).toBeOnTheScreen()
})

test("labels every control", async () => {
  await openDesigner()
  await screen.findByRole("radio", { name: "Amiri" })

  expect(findUnlabelledControls()).toEqual([])
})
