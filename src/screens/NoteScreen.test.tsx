import { screen, waitFor, within } from "@testing-library/react-native"
import { setStringAsync } from "expo-clipboard"
import { openBrowserAsync } from "expo-web-browser"

import { deleteNote, type NoteWrite } from "@/lib/notes/mutations"
import { createSeries, getStoredSeries } from "@/lib/series/series"
import { saveSource } from "@/lib/sources/sources"

import {
  changeWhileRendered,
  fill,
  findUnlabelledControls,
  press,
  renderApp,
} from "../../test/phone/renderApp"
import { createNotes } from "../../test/support/noteFactory"
import { createOfflineDevice, type TestDevice } from "../../test/support/testDevice"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }))
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => undefined) }))

const EXPAND = "Note info: Expand to full screen"

let device: TestDevice

beforeEach(async () => {
  device = await createOfflineDevice()
  await createNotes(device.account, [
    { id: "before", title: "Before" },
    { id: "after", title: "After" },
  ])
})

/** Opens a note whose id is "studies" from Home. */
async function renderNote(content: Partial<NoteWrite> = {}) {
  const source = { name: "Essays", kind: null, author: "Francis Bacon", isbn: null }
  const sourceId = await saveSource(device.account, null, source)
  await createNotes(device.account, [
    { id: "studies", title: "Studies", body: "Reading maketh a full man.", sourceId, ...content },
  ])
  const services = await renderApp(device)
  await press(/^Studies/)
  await screen.findByRole("heading", { name: "Studies" })
  return services
}

function createStudySeries(name: string, noteIds = ["before", "studies", "after"]) {
  return createSeries(device.account, { name, noteIds })
}

describe("actions", () => {
  test("opens a link in the in-app browser, without the punctuation after it", async () => {
    await renderNote({ body: "انظر https://example.com/a، ثم اقرأ." })

    await press("https://example.com/a", "link")

    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/a")
  })

  test("shows the text that Edit saved", async () => {
    await renderNote()
    await press("Edit")
    await fill("Note text", "Writing an exact man.")

    await press("Save")

    await screen.findByRole("button", { name: EXPAND })
    expect(await screen.findByText("Writing an exact man.")).toBeOnTheScreen()
  })

  test("Undo brings back a deleted note", async () => {
    await renderNote()
    await press("More actions")
    await press("Delete")
    await screen.findByRole("button", { name: /^Before/ })
    await waitFor(() => expect(screen.queryByRole("button", { name: /^Studies/ })).toBeNull())

    await press("Undo")

    expect(await screen.findByRole("button", { name: /^Studies/ })).toBeOnTheScreen()
  })

  test("says so when the open note is deleted elsewhere", async () => {
    await renderNote()

    await changeWhileRendered(() => deleteNote(device.account, "studies"))

    expect(await screen.findByText("This note was deleted")).toBeOnTheScreen()
  })

  test("copies the text with its source, author and page", async () => {
    await renderNote({ pageReference: "7" })
    await press("More actions")

    await press("Copy with citation")

    expect(setStringAsync).toHaveBeenCalledWith(
      "Reading maketh a full man.\n\n— Essays, Francis Bacon, p. 7"
    )
  })
})

describe("classifications", () => {
  test("a subject chip opens its notes", async () => {
    await renderNote({ specialtyIds: ["arabic"], scienceIds: ["arabic.rhetoric"] })

    await press(/Rhetoric/i)

    expect(await screen.findByRole("heading", { name: /Rhetoric/i })).toBeOnTheScreen()
  })

  test.each([
    ["Source", "Essays"],
    ["Chapter", "Learning"],
    ["Speaker", "Bacon"],
  ])("the panel's %s row opens its notes", async (field, value) => {
    await renderNote({ chapter: "Learning", speaker: "Bacon" })
    await press(EXPAND)

    await press(`${field}: ${value}`)

    expect(await screen.findByRole("heading", { name: value })).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: /^Studies/ })).toBeOnTheScreen()
  })
})

describe("the expanded panel", () => {
  test("shows the whole note", async () => {
    await renderNote()

    await press(EXPAND)

    expect(
      within(screen.getByLabelText("Note info")).getByText("Reading maketh a full man.")
    ).toBeOnTheScreen()
  })

  test("hides what it covers from screen readers until it collapses", async () => {
    await renderNote()

    await press(EXPAND)
    expect(screen.queryByRole("button", { name: "Edit" })).toBeNull()
    await press("Note info: Collapse")

    expect(screen.getByRole("button", { name: "Edit" })).toBeOnTheScreen()
  })
})

describe("sync state", () => {
  test("a pending note opens Sync", async () => {
    await renderNote()

    await press("Waiting to upload")

    expect(await screen.findByRole("heading", { name: "Sync" })).toBeOnTheScreen()
  })

  test("a refused note opens Sync", async () => {
    await renderNote()
    await changeWhileRendered(() =>
      device.account.commit(transaction =>
        transaction.query(
          "UPDATE mutations SET error_code = 'validation_failed' WHERE record_id = 'studies'"
        )
      )
    )

    await press("Review")

    expect(await screen.findByRole("heading", { name: "Sync" })).toBeOnTheScreen()
  })

  test("a conflict copy opens its comparison with the original", async () => {
    await createNotes(device.account, [{ id: "original", body: "The other wording" }])
    await renderNote({ conflictOfId: "original" })

    await press("Compare")

    expect(await screen.findByText(/wording/)).toBeOnTheScreen()
  })
})

describe("series", () => {
  test("shows the position in each series", async () => {
    await createStudySeries("Reading")
    await createStudySeries("Bacon", ["studies", "after"])

    await renderNote()

    expect(screen.getByRole("button", { name: "Reading, 2 of 3" })).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Bacon, 1 of 2" })).toBeOnTheScreen()
  })

  test("shows and announces the next note", async () => {
    await createStudySeries("Reading")
    const { screenReader } = await renderNote()

    await press("Next in Reading")

    expect(await screen.findByRole("heading", { name: "After" })).toBeOnTheScreen()
    expect(screenReader.announce).toHaveBeenCalledWith("After")
  })

  test("links the note to the end of an existing series", async () => {
    const seriesId = await createStudySeries("Reading", ["before"])
    await renderNote()
    await press("Link to series")

    await press("Reading, 1 note", "checkbox")

    await screen.findByRole("checkbox", { name: "Reading, 2 notes", checked: true })
    expect((await getStoredSeries(device.account.database, seriesId))?.noteIds).toEqual([
      "before",
      "studies",
    ])
  })

  test("unticking and ticking a series keeps the note's position", async () => {
    const seriesId = await createStudySeries("Reading")
    await renderNote()
    await press("Link to series")
    await screen.findByRole("checkbox", { checked: true })

    await press("Reading, 3 notes", "checkbox")
    await screen.findByRole("checkbox", { checked: false })
    await press("Reading, 2 notes", "checkbox")

    await screen.findByRole("checkbox", { checked: true })
    expect((await getStoredSeries(device.account.database, seriesId))?.noteIds[1]).toBe("studies")
  })

  test("starts a new series with the note", async () => {
    await renderNote()
    await press("Link to series")
    await press("New series")
    await fill("Series name", "Reading")

    await press("Create")

    expect(await screen.findByRole("button", { name: "Reading, 1 of 1" })).toBeOnTheScreen()
  })
})

test.each([EXPAND, "Link to series", "More actions"])(
  "labels every control after %s",
  async name => {
    await createStudySeries("Reading")
    await renderNote({ chapter: "Learning", specialtyIds: ["arabic"] })

    await press(name)

    expect(findUnlabelledControls()).toEqual([])
  }
)
