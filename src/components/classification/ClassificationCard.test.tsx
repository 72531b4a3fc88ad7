import { fireEvent, screen } from "@testing-library/react-native"

import { listNotes } from "@/lib/notes/queries"
import { addScience } from "@/lib/sciences/sciences"
import { EMPTY_SOURCE, listSources, saveSource } from "@/lib/sources/sources"

import { fill, findUnlabelledControls, press, renderApp } from "../../../test/phone/renderApp"
import { createNote } from "../../../test/support/noteFactory"
import { createOfflineDevice, type TestDevice } from "../../../test/support/testDevice"

let device: TestDevice

beforeEach(async () => {
  device = await createOfflineDevice()
})

async function openNewNote() {
  await renderApp(device)
  await screen.findByText(/^(Today|Add your first note)$/)
  await press(/^(New note|Text)$/)
  await fill("Note text", "New body")
}

async function saveNote() {
  await press("Save")
  await screen.findByText("Note saved")
  return (await listNotes(device.account)).items.find(note => note.body === "New body")
}

function addSource(name: string) {
  return saveSource(device.account, null, { ...EMPTY_SOURCE, name })
}

describe("editor fields", () => {
  test("one press copies the previous note's classification, without its page", async () => {
    const classification = {
      sourceId: await addSource("Umdah"),
      speaker: "Ibn Qudamah",
      chapter: "Water",
      specialtyIds: ["fiqh"],
      scienceIds: ["fiqh.worship"],
    }
    await createNote(device.account, { ...classification, pageReference: "12" })
    await openNewNote()

    await press(/^Same as the previous note, Umdah, Water/)

    expect(await saveNote()).toMatchObject({ ...classification, pageReference: null })
  })

  test("the previous classification is not offered over typed text", async () => {
    await createNote(device.account, { speaker: "Malik" })
    await openNewNote()
    await screen.findByText("Same as the previous note")

    await fill("Chapter", "Water")

    expect(screen.queryByText("Same as the previous note")).toBeNull()
  })

  test("focusing the speaker suggests earlier ones", async () => {
    await createNote(device.account, { speaker: "Malik" })
    await openNewNote()

    await fireEvent(screen.getByLabelText("Speaker"), "focus")
    await press("Suggestion: Malik")

    expect(await saveNote()).toMatchObject({ speaker: "Malik" })
  })

  test("a chapter over the limit is kept, and names the limit", async () => {
    await openNewNote()

    await fill("Chapter", "x".repeat(151))
    await press("Save")

    expect(await screen.findByText("Too long: the limit is 150 characters.")).toBeOnTheScreen()
    expect(screen.getByLabelText("Chapter")).toHaveDisplayValue("x".repeat(151))
  })

  test("labels every control", async () => {
    await createNote(device.account, { chapter: "Water" })
    await openNewNote()
    await fill("Chapter", "W")
    await screen.findByText("Water", { exact: true })

    expect(findUnlabelledControls()).toEqual([])
  })
})

describe("science picker", () => {
  async function openPicker() {
    await openNewNote()
    await press("Sciences")
  }

  test("a specialty can be chosen alone", async () => {
    await openPicker()

    await press("Hadith studies")
    await press("This specialty only: Hadith studies", "checkbox")
    await press("Done (1)")

    expect(await saveNote()).toMatchObject({ specialtyIds: ["hadith"], scienceIds: [] })
  })

  test("offers a recently used science without expanding its specialty", async () => {
    await createNote(device.account, { scienceIds: ["hadith.commentary"] })
    await openPicker()

    await press("Hadith commentary", "checkbox")

    expect(await screen.findByRole("button", { name: "Hadith studies, 1 chosen" })).toBeVisible()
  })

  test("adds a search without a match as a science of the chosen specialty", async () => {
    await openPicker()

    await fill("Search sciences", "Athbat")
    await press("Add 'Athbat' as a new science")
    await press("Choose a specialty")
    await press("Hadith studies", "radio")
    await press("Add")
    await press("Done (1)")

    expect(await screen.findByRole("button", { name: "Sciences, Athbat" })).toBeOnTheScreen()
  })

  test("a duplicate of a built-in name offers that science", async () => {
    await openPicker()
    await press("Hadith studies")

    await press("Add science to Hadith studies")
    await fill("Science name", "شُرُوح الحديث")
    await press("Add")
    await press("Choose 'Hadith commentary'")

    expect(await screen.findByRole("checkbox", { name: "Hadith commentary" })).toBeChecked()
  })

  test("deleting a custom science states its note count and unticks it", async () => {
    const { id } = await addScience(device.account, "hadith", "Athbat")
    await createNote(device.account, { specialtyIds: ["hadith"], scienceIds: [id] })
    await openPicker()
    await press("Athbat", "checkbox")
    await press("Hadith studies, 1 chosen")

    await press("Delete Athbat")
    await screen.findByText(/removed from 1 note\./)
    await press("Delete science")
    await press("Done")

    expect(await saveNote()).toMatchObject({ specialtyIds: [], scienceIds: [] })
  })

  test("labels every control", async () => {
    await addScience(device.account, "hadith", "Athbat")
    await openPicker()
    await press("Hadith studies")
    await press("Add science to Hadith studies")
    await press("Hadith studies, Specialty")
    await screen.findByRole("radio", { name: "Hadith studies" })

    expect(findUnlabelledControls()).toEqual([])
  })
})

describe("source picker", () => {
  async function openPicker() {
    await openNewNote()
    await press("Source")
  }

  test("one press creates and chooses the typed source", async () => {
    await openPicker()

    await fill("Search or add", " Umdah ")
    await press("Add 'Umdah'")
    await screen.findByRole("button", { name: "Source, Umdah" })

    expect(await listSources(device.account)).toMatchObject([{ name: "Umdah", kind: null }])
  })

  test("does not offer to add a name that exists", async () => {
    await addSource("الألفية")
    await openPicker()

    await fill("Search or add", "الالفيه")

    expect(await screen.findByRole("radio", { name: "الألفية" })).toBeOnTheScreen()
    expect(screen.queryByText(/^Add '/)).toBeNull()
  })

  test("clears the source", async () => {
    await addSource("Umdah")
    await openPicker()
    await press("Umdah", "radio")

    await press("Source, Umdah")
    await press("No source")

    expect(await saveNote()).toMatchObject({ sourceId: null })
  })

  test("labels every control", async () => {
    await addSource("Umdah")
    await openPicker()
    await fill("Search or add", "Um")
    await screen.findByText("Add 'Um'")

    expect(findUnlabelledControls()).toEqual([])
  })
})
