import { screen, waitFor } from "@testing-library/react-native"

import { createSeries, deleteSeries } from "@/lib/series/series"

import {
  changeWhileRendered,
  fill,
  findUnlabelledControls,
  press,
  renderApp,
} from "../../test/phone/renderApp"
import { createNotes } from "../../test/support/noteFactory"
import { createOfflineDevice } from "../../test/support/testDevice"

async function renderSeriesTab() {
  await renderApp(await createOfflineDevice())
  await press("Series", "tab")
}

async function renderSeries() {
  const device = await createOfflineDevice()
  const { account } = device
  const titles = ["Water", "Vessels", "Ablution", "Prayer", "الصِّيَام"]
  const noteIds = await createNotes(
    account,
    titles.map(title => ({ title }))
  )
  const seriesId = await createSeries(account, { name: "Purity", noteIds: noteIds.slice(0, 3) })
  const services = await renderApp(device)
  await press("Series", "tab")
  await press("Purity, 3 notes")
  await screen.findByRole("button", { name: "1. Water" })
  return { account, seriesId, ...services }
}

function expectOrder(titles: string[]) {
  return waitFor(() => {
    const rows = screen.getAllByRole("button", { name: /^\d+\. / })
    expect(rows.map(row => row.props.accessibilityLabel)).toEqual(
      titles.map((title, index) => `${index + 1}. ${title}`)
    )
  })
}

test("opens a new series, ready for its notes", async () => {
  await renderSeriesTab()
  await press("New series")
  await fill("Series name", "  Fasting ")

  await press("Create")

  expect(await screen.findByText("No notes in this series yet")).toBeOnTheScreen()
  expect(screen.getByRole("heading", { name: "Fasting" })).toBeOnTheScreen()
})

test("refuses a name over the limit and keeps it in the field", async () => {
  await renderSeriesTab()
  await press("New series")
  await fill("Series name", "x".repeat(151))

  await press("Create")

  expect(await screen.findByText(/the limit is 150 characters/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Series name")).toHaveDisplayValue("x".repeat(151))
})

test("renames a series", async () => {
  await renderSeries()
  await press("More actions")
  await press("Rename")
  await fill("Series name", "Cleanliness")

  await press("Save")

  expect(await screen.findByRole("heading", { name: "Cleanliness" })).toBeOnTheScreen()
})

test("Undo brings back a deleted series with its notes", async () => {
  await renderSeries()
  await press("More actions")
  await press(/^Delete series/)
  await screen.findByText("Link notes into a series")

  await press("Undo")

  expect(await screen.findByRole("button", { name: "Purity, 3 notes" })).toBeOnTheScreen()
})

test("says so when the open series is deleted elsewhere", async () => {
  const { account, seriesId } = await renderSeries()

  await changeWhileRendered(() => deleteSeries(account, seriesId))

  expect(await screen.findByText("This series was deleted")).toBeOnTheScreen()
})

test("adds notes in the order they were ticked, across searches", async () => {
  await renderSeries()
  await press("Add notes")
  await press(/^Prayer/, "checkbox")
  await fill("Search your notes", "الصيام")
  await waitFor(() => expect(screen.getAllByRole("checkbox")).toHaveLength(1))
  await press(/^الصِّيَام/, "checkbox")

  await press("Add 2 notes")

  await expectOrder(["Water", "Vessels", "Ablution", "Prayer", "الصِّيَام"])
})

test("does not offer a note that the series already has", async () => {
  await renderSeries()

  await press("Add notes")

  expect(
    await screen.findByRole("checkbox", { name: "Water, Already in this series" })
  ).toBeDisabled()
})

test("identifies a recording without text by its date in the picker", async () => {
  const { account } = await renderSeries()
  const createdAt = "2020-03-15T12:00:00.000Z"
  await changeWhileRendered(() => createNotes(account, [{ type: "audio", body: "", createdAt }]))

  await press("Add notes")

  const name = /^Voice note, 1\d Mar 2020/
  expect(await screen.findByRole("checkbox", { name })).toBeOnTheScreen()
})

test("moves a note down and announces its position", async () => {
  const { screenReader } = await renderSeries()

  await press("Move down: Water")

  await expectOrder(["Vessels", "Water", "Ablution"])
  expect(screenReader.announce).toHaveBeenCalledWith("Water is now 2 of 3")
})

test("moves a note to the start", async () => {
  await renderSeries()
  await press("More actions: Ablution")

  await press("Move to the start")

  await expectOrder(["Ablution", "Water", "Vessels"])
})

test("disables the moves past either end", async () => {
  await renderSeries()

  expect(screen.getByRole("button", { name: "Move up: Water" })).toBeDisabled()
  expect(screen.getByRole("button", { name: "Move down: Ablution" })).toBeDisabled()
})

test("Undo returns a removed note to its position", async () => {
  await renderSeries()
  await press("More actions: Vessels")
  await press("Remove from series")
  await expectOrder(["Water", "Ablution"])

  await press("Undo")

  await expectOrder(["Water", "Vessels", "Ablution"])
})

test("labels every control of the list, the series and the picker", async () => {
  await renderSeries()

  await press("Add notes")

  await screen.findByRole("checkbox", { name: /^Prayer/ })
  expect(findUnlabelledControls()).toEqual([])
})
