import { readFile } from "node:fs/promises"

import { screen, waitFor } from "@testing-library/react-native"

import { DiskFullError } from "@/lib/media/diskFullError"

import { findUnlabelledControls, press, renderApp } from "../../test/phone/renderApp"
import { exportDocument, saveFile } from "../../test/support/exportFiles"
import { createPhotoNote } from "../../test/support/mediaFactory"
import { createNotes, listBodies } from "../../test/support/noteFactory"
import { createOfflineDevice, type TestDevice } from "../../test/support/testDevice"

async function createDevice(bodies: string[]) {
  const device = await createOfflineDevice()
  device.account.sync.status.setState({ initialSync: null })
  await createNotes(
    device.account,
    bodies.map(body => ({ body }))
  )
  return device
}

describe("Export", () => {
  async function openExport(device: TestDevice) {
    const services = await renderApp(device)
    await press("Settings", "tab")
    await press("Export all")
    return services
  }

  /** Holds the next export at its first file until the returned function is called. */
  function pauseNextExport({ services: { files } }: TestDevice) {
    const { openWriter } = files
    let resume = () => {}
    const resumed = new Promise<void>(resolve => (resume = resolve))
    jest
      .spyOn(files, "openWriter")
      .mockImplementationOnce(path => resumed.then(() => openWriter(path)))
    return resume
  }

  test("shares the finished file", async () => {
    const { shareFile } = await openExport(await createDevice(["العلم صيد"]))
    await press(/^Plain text/, "radio")
    await press("Export")

    await press("Save or share")

    await waitFor(() => expect(shareFile).toHaveBeenCalled())
    const { uri, mimeType } = jest.mocked(shareFile).mock.calls[0]![0]
    expect(mimeType).toBe("text/plain")
    expect(await readFile(uri, "utf8")).toContain("العلم صيد")
  })

  test("names the cause of a failure, and Retry succeeds", async () => {
    const device = await createDevice(["note"])
    jest.spyOn(device.services.files, "openWriter").mockRejectedValueOnce(new DiskFullError())
    await openExport(device)
    await press("Export")
    await screen.findByText(/out of space/)

    await press("Retry")

    expect(await screen.findByText("Your export is ready")).toBeOnTheScreen()
  })

  test("Cancel returns to the formats", async () => {
    const device = await createDevice(["note"])
    const resume = pauseNextExport(device)
    await openExport(device)
    await press("Export")

    await press("Cancel")
    resume()

    expect(await screen.findByRole("radio", { name: /^Full backup/ })).toBeChecked()
  })

  test("asks before leaving a running export", async () => {
    const device = await createDevice(["note"])
    const resume = pauseNextExport(device)
    await openExport(device)
    await press("Export")
    await screen.findByRole("progressbar")

    await press("Back")

    expect(await screen.findByText("Stop and leave?")).toBeOnTheScreen()
    resume()
    await screen.findByText("Your export is ready", { includeHiddenElements: true })
  })

  test("lists the notes whose files could not be downloaded", async () => {
    const device = await createDevice([])
    await device.services.files.remove((await createPhotoNote(device, "Page 12")).localPath)
    await openExport(device)

    await press("Export")

    expect(await screen.findByText(/^1 file could not be downloaded/)).toBeOnTheScreen()
    expect(await screen.findByRole("button", { name: /^Page 12/ })).toBeOnTheScreen()
  })

  test("labels every control", async () => {
    await openExport(await createDevice(["note"]))
    await screen.findByText("Format")
    expect(findUnlabelledControls()).toEqual([])

    await press("Export")

    await screen.findByText("Your export is ready")
    expect(findUnlabelledControls()).toEqual([])
  })
})

describe("Import", () => {
  async function openImport(device: TestDevice, content: object) {
    const file = { uri: await saveFile(device, content), name: "export.json" }
    await renderApp(device, { services: { pickFile: async () => file } })
    await press("Settings", "tab")
    await press("Import")
  }

  async function createDocument(bodies: string[]) {
    return exportDocument((await createDevice(bodies)).account)
  }

  test("changes nothing until the summary is confirmed", async () => {
    const device = await createDevice([])
    await openImport(device, await createDocument(["first", "second"]))
    await press("Choose a file")
    await screen.findByText("New notes")
    expect(await listBodies(device.account)).toEqual([])

    await press("Import")

    await screen.findByText("Import complete")
    expect(await listBodies(device.account)).toEqual(["first", "second"])
  })

  test("offers no import when the account has everything", async () => {
    const device = await createDevice(["note"])
    await openImport(device, await exportDocument(device.account))

    await press("Choose a file")

    await screen.findByText("Nothing to add")
    expect(screen.queryByRole("button", { name: "Import" })).toBeNull()
  })

  test("names the note and the field that are not valid", async () => {
    const exported = await createDocument(["first", "second"])
    exported.notes[1]!.title = "a".repeat(151)
    await openImport(await createDevice([]), exported)

    await press("Choose a file")

    expect(await screen.findByText(/^In note 2, “title” is too long/)).toBeOnTheScreen()
  })

  test("waits for the device's first sync", async () => {
    await openImport(await createOfflineDevice(), {})

    expect(await screen.findByRole("button", { name: "Choose a file" })).toBeDisabled()
  })

  test("labels every control", async () => {
    await openImport(await createDevice([]), await createDocument(["note"]))

    await press("Choose a file")

    await screen.findByText("Ready to import")
    expect(findUnlabelledControls()).toEqual([])
  })
})
