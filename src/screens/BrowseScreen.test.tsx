import { screen } from "@testing-library/react-native"

import type { Account } from "@/lib/account/account"
import { deleteNote } from "@/lib/notes/mutations"
import { listNotes } from "@/lib/notes/queries"
import { saveSource } from "@/lib/sources/sources"

import {
  changeWhileRendered,
  fill,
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
  return { account, sourceId, truthId: truthId! }
}

async function saveNewNote(account: Account) {
  await screen.findByLabelText("Note text")
  await fill("Note text", "Added")
  await press("Save")
  await screen.findByRole("button", { name: /^Added/ })
  return (await listNotes(account, {})).items.find(note => note.body === "Added")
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

test("identifies a photo without text by its date in a source's index", async () => {
  const { account, sourceId } = await renderBrowse()
  const photoNote = { type: "image", body: "", createdAt: "2020-03-15T12:00:00.000Z" } as const
  await changeWhileRendered(() => createNotes(account, [{ ...photoNote, sourceId }]))

  await press(/^Essays/)

  const name = /^Photo note\. Photo\. 1\d Mar 2020/
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen()
})

test("a note started in a source's index has that source", async () => {
  const { account, sourceId } = await renderBrowse()
  await press(/^Essays/)

  await press("New note")

  expect(await saveNewNote(account)).toMatchObject({ sourceId, chapter: null })
})

test("a note started in a science's list has that science and its specialty", async () => {
  const { account } = await renderBrowse()
  await press("Science", "radio")
  await press(/Rhetoric.*, 1 note$/i)

  await press("New note")

  expect(await saveNewNote(account)).toMatchObject({
    specialtyIds: ["arabic"],
    scienceIds: ["arabic.rhetoric"],
  })
})

test("a note started in a source's index can continue the previous note's chapter", async () => {
  const { account, sourceId } = await renderBrowse()
  await press(/^Essays/)
  await press("New note")

  await press(/^Same as the previous note/)

  expect(await saveNewNote(account)).toMatchObject({ sourceId, chapter: "Learning" })
})

test("closing an unedited note that was started in a group needs no confirmation", async () => {
  await renderBrowse()
  await press(/^Essays/)
  await press("New note")
  await screen.findByLabelText("Note text")

  await press("Close")

  expect(await screen.findByRole("button", { name: /^Truth\. p\. 7/ })).toBeOnTheScreen()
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
