import { screen, waitFor } from "@testing-library/react-native"

import {
  changeWhileRendered,
  findUnlabelledControls,
  press,
  renderApp,
} from "../../test/phone/renderApp"
import { createNote, createNotes, listBodies } from "../../test/support/noteFactory"
import { createOfflineDevice } from "../../test/support/testDevice"
import { respondWithError } from "../../test/support/testNetwork"

async function openFailedItem() {
  const device = await createOfflineDevice()
  await createNote(device.account, { title: "Refused" })
  device.network.intercept("PUT /notes", respondWithError(413, "payload_too_large"))
  await renderApp(device)
  await changeWhileRendered(() => device.goOnline())
  await press("Needs attention")
  return device
}

async function openConflictReview() {
  const device = await createOfflineDevice()
  const [conflictOfId] = await createNotes(device.account, [
    { title: "Duties", body: "There are six" },
  ])
  await createNotes(device.account, [
    { title: "Duties (conflict copy)", body: "There are four", conflictOfId },
  ])
  await renderApp(device)
  await press("Needs attention")
  await press(/^Duties, Edited on two devices/)
  await screen.findByText("Current version")
  return device.account
}

test("lists the notes that wait to upload", async () => {
  const device = await createOfflineDevice()
  await createNote(device.account, { title: "Queued" })
  await renderApp(device)

  await press("Offline · pending 1")

  await screen.findByRole("heading", { name: "Queue" })
  expect(screen.getByText("Queued")).toBeOnTheScreen()
})

test("explains a failure in plain words", async () => {
  await openFailedItem()

  expect(await screen.findByText("This is too large to upload.")).toBeOnTheScreen()
})

test("Retry sends a failed note again", async () => {
  const device = await openFailedItem()

  await press("Retry")

  await waitFor(() => expect(device.network.countRequests("PUT /notes")).toBe(2))
})

test("marks the words that differ between two versions", async () => {
  await openConflictReview()

  const differences = screen.getAllByTestId("difference").map(element => element.props.children)

  expect(differences).toEqual(["six", "four"])
})

test.each([
  ["Keep the current version", "There are six"],
  ["Keep the other version", "There are four"],
])("“%s” leaves that version alone after a confirmation", async (choice, expectedBody) => {
  const account = await openConflictReview()

  await press(choice)
  await press("Delete")

  await waitFor(async () => expect(await listBodies(account)).toEqual([expectedBody]))
})

test("“Keep both” ends the conflict with two notes", async () => {
  const account = await openConflictReview()

  await press("Keep both")

  await waitFor(() => expect(account.sync.status.getState().conflictCount).toBe(0))
  expect(await listBodies(account)).toEqual(["There are four", "There are six"])
})

test("labels every control of the Sync screen and the review", async () => {
  await openConflictReview()

  expect(findUnlabelledControls()).toEqual([])
})
