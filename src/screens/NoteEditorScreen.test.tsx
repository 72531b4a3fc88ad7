import { screen, waitFor } from "@testing-library/react-native"

import { listUnsavedDrafts } from "@/lib/notes/drafts"

import { fill, findUnlabelledControls, press, renderApp } from "../../test/phone/renderApp"
import { listBodies } from "../../test/support/noteFactory"
import { createOfflineDevice } from "../../test/support/testDevice"

async function openEditor() {
  const device = await createOfflineDevice()
  const services = await renderApp(device)
  await press("Text")
  await screen.findByLabelText("Note text")
  return { account: device.account, screenReader: services.screenReader }
}

test("saves the note and announces it", async () => {
  const { account, screenReader } = await openEditor()
  await fill("Note text", "فائدة جديدة")

  await press("Save")

  await waitFor(() => expect(screenReader.announce).toHaveBeenCalledWith("Note saved"))
  expect(await listBodies(account)).toEqual(["فائدة جديدة"])
})

test("asks for content before saving a note that has only a title", async () => {
  await openEditor()
  await fill("Title", "Only a title")

  await press("Save")

  expect(await screen.findByText(/Add some text, a photo or a recording/)).toBeOnTheScreen()
})

test("counts an emoji as one character", async () => {
  await openEditor()

  await fill("Note text", "ab📚")

  expect(await screen.findByText("3 / 20,000")).toBeOnTheScreen()
})

test("keeps pasted text that is over the limit, and blocks Save", async () => {
  const { account } = await openEditor()
  const body = "ع".repeat(20_001)
  await fill("Note text", body)

  await press("Save")

  expect(await screen.findByText("Too long: the limit is 20,000 characters.")).toBeOnTheScreen()
  expect(screen.getByLabelText("Note text")).toHaveDisplayValue(body)
  expect(await listBodies(account)).toEqual([])
})

test("keeps the text on screen when saving fails", async () => {
  const { account } = await openEditor()
  await fill("Note text", "Not lost")
  jest.spyOn(account, "commit").mockRejectedValueOnce(new Error("disk I/O error"))

  await press("Save")

  expect(await screen.findByText("That did not work. Try again.")).toBeOnTheScreen()
  expect(screen.getByLabelText("Note text")).toHaveDisplayValue("Not lost")
})

test("closes without asking when nothing changed", async () => {
  await openEditor()

  await press("Close")

  expect(await screen.findByText("Add your first note")).toBeOnTheScreen()
})

test("keeps the text when the user chooses to keep editing", async () => {
  await openEditor()
  await fill("Note text", "Unsaved")
  await press("Close")

  await press("Keep editing")

  expect(await screen.findByLabelText("Note text")).toHaveDisplayValue("Unsaved")
})

test("drops the draft when the user discards the changes", async () => {
  const { account } = await openEditor()
  await fill("Note text", "Unsaved")
  await press("Close")

  await press("Discard changes")

  await screen.findByText("Add your first note")
  expect(await listUnsavedDrafts(account)).toEqual([])
})

test("an open sheet hides the covered screen from the screen reader", async () => {
  await openEditor()
  await fill("Note text", "Unsaved")

  await press("Close")

  await screen.findByText("Save your changes?")
  expect(screen.queryByLabelText("Note text")).toBeNull()
})

test("a closed sheet returns focus to the control that opened it", async () => {
  const { screenReader } = await openEditor()
  await fill("Note text", "Unsaved")
  await press("Close")

  await press("Keep editing")

  await waitFor(() => expect(screenReader.focus).toHaveBeenCalled())
  const [focusedView] = jest.mocked(screenReader.focus).mock.lastCall!
  expect(focusedView.props.accessibilityLabel).toBe("Close")
})

test("labels every control", async () => {
  await openEditor()

  expect(findUnlabelledControls()).toEqual([])
})
