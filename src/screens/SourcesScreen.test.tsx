import { fireEvent, screen } from "@testing-library/react-native"

import { getNote } from "@/lib/notes/queries"
import { EMPTY_SOURCE, listSources, saveSource } from "@/lib/sources/sources"
import type { SourceContent } from "@/lib/sources/types"

import { Camera } from "../../test/phone/expoCamera"
import {
  changeWhileRendered,
  fill,
  findUnlabelledControls,
  press,
  renderApp,
} from "../../test/phone/renderApp"
import { createNote } from "../../test/support/noteFactory"
import { createOfflineDevice, type TestDevice } from "../../test/support/testDevice"
import { type Interceptor, respondWith, respondWithError } from "../../test/support/testNetwork"

const ISBN = "9789770928295"
const respondWithBook = respondWith(200, JSON.stringify({ title: "Tantoura", author: "Ashour" }))

let device: TestDevice

beforeEach(async () => {
  device = await createOfflineDevice()
})

function addSource(content: Partial<SourceContent>) {
  return saveSource(device.account, null, { ...EMPTY_SOURCE, ...content })
}

async function openSources() {
  await renderApp(device)
  await press("Browse", "tab")
  await press("Manage sources")
  await screen.findByRole("button", { name: "New source" })
}

async function openNewSource() {
  await openSources()
  await press("New source")
}

function connectCatalogue(interceptor: Interceptor) {
  device.network.intercept("GET /isbn/", interceptor)
  device.goOnline()
}

async function lookUpIsbn() {
  await fill("ISBN (optional)", ISBN)
  await press("Look up")
}

async function scanBarcode(digits: string) {
  await press("Scan barcode")
  await fireEvent(await screen.findByTestId("camera"), "barcodeScanned", { data: digits })
}

describe("list and form", () => {
  test("lists a source with its kind, author and note count", async () => {
    const sourceId = await addSource({ name: "Umdah", kind: "lesson", author: "Ibn Qudamah" })
    await createNote(device.account, { sourceId })

    await openSources()

    const name = "Umdah, Lesson · Ibn Qudamah, 1 note"
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen()
  })

  test("an edit can clear the kind", async () => {
    await addSource({ name: "Umdah", kind: "lesson" })
    await openSources()

    await press(/^Umdah/)
    await press("Lesson", "radio")
    await press("Save")

    expect(await screen.findByRole("button", { name: "Umdah, 0 notes" })).toBeOnTheScreen()
  })

  test("a source needs a name", async () => {
    await openNewSource()

    await press("Save")

    expect(await screen.findByText("This cannot be empty.")).toBeOnTheScreen()
  })

  test("closing asks before typed text is lost", async () => {
    await openNewSource()
    await fill("Name", "Umdah")

    await press("Close")
    await press("Save and close")

    expect(await screen.findByRole("button", { name: "Umdah, 0 notes" })).toBeOnTheScreen()
  })

  test("saving an unchanged form keeps an edit that arrived meanwhile", async () => {
    const id = await addSource({ name: "Umdah" })
    await openSources()
    await press(/^Umdah/)
    await changeWhileRendered(() =>
      saveSource(device.account, id, { ...EMPTY_SOURCE, name: "Renamed" })
    )

    await press("Save")

    await screen.findByRole("button", { name: "New source" })
    expect(await listSources(device.account)).toMatchObject([{ name: "Renamed" }])
  })

  test("labels every control", async () => {
    await createNote(device.account, { sourceId: await addSource({ name: "Umdah" }) })
    await openSources()
    await press(/^Umdah/)
    await press("Delete source")
    await screen.findByText("Keep without a source")

    expect(findUnlabelledControls()).toEqual([])
  })
})

describe("deleting a source in use", () => {
  async function openDeletion() {
    const sourceId = await addSource({ name: "Umdah" })
    const noteId = await createNote(device.account, { sourceId })
    await openSources()
    await press(/^Umdah/)
    await press("Delete source")
    return noteId
  }

  async function confirmDeletion() {
    await screen.findByRole("button", { name: "Delete", disabled: false })
    await press("Delete")
    await screen.findByText("Source deleted")
  }

  test("is disabled until its notes have a destination", async () => {
    await openDeletion()

    expect(await screen.findByRole("button", { name: "Delete" })).toBeDisabled()
  })

  test("can move its notes", async () => {
    const replacementId = await addSource({ name: "Mughni" })
    const noteId = await openDeletion()

    await press("Move to another source", "radio")
    await press("Mughni", "radio")
    await confirmDeletion()

    expect(await getNote(device.account, noteId)).toMatchObject({ sourceId: replacementId })
  })

  test("can clear its notes", async () => {
    const noteId = await openDeletion()

    await press("Keep without a source", "radio")
    await confirmDeletion()

    expect(await getNote(device.account, noteId)).toMatchObject({ sourceId: null })
  })
})

describe("catalogue", () => {
  test("a scan fills an empty form", async () => {
    connectCatalogue(respondWithBook)
    await openNewSource()

    await scanBarcode(ISBN)
    await screen.findByText("Filled in from the catalogue.")
    await press("Save")

    await screen.findByText("Source saved")
    expect(await listSources(device.account)).toMatchObject([
      { name: "Tantoura", author: "Ashour", kind: "book", isbn: ISBN },
    ])
  })

  test("text typed during a lookup is replaced only on request", async () => {
    let releaseResponse = () => {}
    const release = new Promise<void>(resolve => (releaseResponse = resolve))
    connectCatalogue(request => release.then(() => respondWithBook(request)))
    await openNewSource()
    await lookUpIsbn()
    await fill("Name", "Typed")

    releaseResponse()

    await screen.findByText("The catalogue has: Tantoura · Ashour")
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Typed")
    await press("Use these details")
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Tantoura")
  })

  test.each([
    [404, "not_found", /not in the catalogue/],
    [400, "invalid_isbn_check_digit", /last digit does not match/],
    [503, "service_unavailable", /server is unavailable/],
  ])("%i %s is explained and keeps the number", async (status, code, message) => {
    connectCatalogue(respondWithError(status, code))
    await openNewSource()

    await lookUpIsbn()

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(screen.getByLabelText("ISBN (optional)")).toHaveDisplayValue(ISBN)
  })

  test("offline, a scan keeps the number and the lookup is disabled", async () => {
    await openNewSource()

    await scanBarcode(ISBN)

    expect(await screen.findByRole("button", { name: "Needs internet" })).toBeDisabled()
    expect(screen.getByLabelText("ISBN (optional)")).toHaveDisplayValue(ISBN)
  })

  test("another product's barcode keeps the scanner open", async () => {
    await openNewSource()

    await scanBarcode("4006381333931")

    expect(await screen.findByText(/^That barcode is not an ISBN/)).toBeOnTheScreen()
  })

  test("a camera that fails to start is explained", async () => {
    await openNewSource()
    await press("Scan barcode")

    await fireEvent(await screen.findByTestId("camera"), "mountError")

    expect(await screen.findByText(/^The camera could not be started/)).toBeOnTheScreen()
  })

  test("a denied camera leads to the system settings", async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false })
    await openNewSource()

    await press("Scan barcode")

    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen()
  })
})
