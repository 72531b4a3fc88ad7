import { screen } from "@testing-library/react-native"

import { findUnlabelledControls, renderApp, changeWhileRendered } from "../../test/phone/renderApp"
import { createNote, createNotes } from "../../test/support/noteFactory"
import { createOfflineDevice } from "../../test/support/testDevice"

test("invites the first note when there is none", async () => {
  await renderApp(await createOfflineDevice())

  expect(await screen.findByText("Add your first note")).toBeOnTheScreen()
})

test("groups notes by date", async () => {
  const device = await createOfflineDevice()
  await createNotes(device.account, [{}, { createdAt: "2020-03-15T12:00:00.000Z" }])

  await renderApp(device)

  expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen()
  expect(screen.getByRole("heading", { name: "March 2020" })).toBeOnTheScreen()
})

test("titles an untitled note with the first 40 characters of its body", async () => {
  const device = await createOfflineDevice()
  await createNote(device.account, { body: "0123456789".repeat(5) })

  await renderApp(device)

  expect(await screen.findByText(`${"0123456789".repeat(4)}…`)).toBeOnTheScreen()
})

test("continues an untitled note's excerpt from the word that its title truncates", async () => {
  const device = await createOfflineDevice()
  const body = "Reading makes a full man, conference a ready man, and writing an exact man."
  await createNote(device.account, { body })

  await renderApp(device)

  expect(await screen.findByText("ready man, and writing an exact man.")).toBeOnTheScreen()
})

test("reads a card as one item", async () => {
  const device = await createOfflineDevice()
  await createNote(device.account, {
    title: "Nouns",
    body: "Five signs",
    scienceIds: ["arabic.rhetoric"],
  })

  await renderApp(device)

  const name = /^Nouns\. Five signs\. .*Rhetoric.*\. Waiting to upload$/i
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen()
})

test("shows a note that is written while Home is open", async () => {
  const device = await createOfflineDevice()
  await renderApp(device)
  await screen.findByText("Add your first note")

  await changeWhileRendered(() => createNote(device.account, { title: "Arrived" }))

  expect(await screen.findByText("Arrived")).toBeOnTheScreen()
})

test("counts pending notes in Arabic digits", async () => {
  const device = await createOfflineDevice()
  await createNotes(device.account, [{}, {}, {}])

  await renderApp(device, { language: "ar" })

  expect(await screen.findByRole("button", { name: /٣ بالانتظار/ })).toBeOnTheScreen()
})

test("offers Retry when the notes cannot be read", async () => {
  const device = await createOfflineDevice()
  await device.account.database.query("ALTER TABLE notes RENAME TO unreadable_notes")

  await renderApp(device)

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen()
})

test("labels every control", async () => {
  const device = await createOfflineDevice()
  await createNote(device.account, { title: "Labelled" })
  await renderApp(device)
  await screen.findByText("Labelled")

  expect(findUnlabelledControls()).toEqual([])
})
