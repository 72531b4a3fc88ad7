import { screen } from "@testing-library/react-native"

import { deleteNote } from "@/lib/notes/mutations"
import { saveSource } from "@/lib/sources/sources"

import {
  changeWhileRendered,
  findUnlabelledControls,
  press,
  renderApp,
} from "../../test/phone/renderApp"
import { createNotes } from "../../test/support/noteFactory"
import { createOfflineDevice } from "../../test/support/testDevice"

async function renderBrowse() {
  const device = await createOfflineDevice()
  const { account } = device
  const sourceId = await saveSource(account, null, {
    name: "Essays",
    kind: "book",
    author: "Bacon",
    isbn: null,
  })
  const [truthId] = await createNotes(account, [
    {
      title: "Truth",
      sourceId,
      chapter: "Opening",
      pageReference: "7",
      specialtyIds: ["arabic"],
      scienceIds: ["arabic.rhetoric"],
    },
    { title: "The Studies", sourceId, chapter: "Learning", pageReference: "12-14" },
    { body: "A stray thought" },
  ])
  await renderApp(device)
  await press("Browse", "tab")
  return { account, truthId: truthId! }
}

test("invites a note when there is nothing to browse", async () => {
  await renderApp(await createOfflineDevice())

  await press("Browse", "tab")

  expect(await screen.findByText("Nothing to browse yet")).toBeOnTheScreen()
})

test("opens a source as its index of chapters and pages", async () => {
  await renderBrowse()

  await press("Essays, 2 notes, Bacon")

  await screen.findByRole("button", { name: /^Truth\. p\. 7/ })
  const chapters = screen.getAllByRole("heading", { name: /Opening|Learning/ })
  expect(chapters.map(heading => heading.children[0])).toEqual(["Opening", "Learning"])
})

test.each([
  ["Source", "No source, 1 note", /^A stray thought/],
  ["Science", /Rhetoric.*, 1 note$/i, /^Truth/],
  ["Science", "Unclassified, 2 notes", /^The Studies/],
  ["Title", /^Letter S, 1 note/, /^The Studies/],
  ["Title", "Untitled, 1 note", /^A stray thought/],
])("by %s, the group %s opens its notes", async (segment, group, expectedNote) => {
  await renderBrowse()
  await press(segment, "radio")

  await press(group)

  expect(await screen.findByRole("button", { name: expectedNote })).toBeOnTheScreen()
})

test("says so when the last note leaves an open group", async () => {
  const { account, truthId } = await renderBrowse()
  await press("Title", "radio")
  await press(/^Letter T/)
  await screen.findByRole("heading", { name: "Letter T" })

  await changeWhileRendered(() => deleteNote(account, truthId))

  expect(await screen.findByText("No notes here")).toBeOnTheScreen()
})

test.each([
  ["Source", /^Essays/],
  ["Science", /^Unclassified/],
  ["Title", /^Letter S/],
])("labels every control by %s and in its group", async (segment, group) => {
  await renderBrowse()
  await press(segment, "radio")

  await press(group)

  await screen.findByRole("button", { name: /^The Studies/ })
  expect(findUnlabelledControls()).toEqual([])
})
