import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { Platform } from "react-native"

import type { NoteWrite } from "@/lib/notes/mutations"
import { listRecentSearches, saveRecentSearch } from "@/lib/search/recentSearches"
import { saveSource } from "@/lib/sources/sources"

import {
  changeWhileRendered,
  fill,
  findUnlabelledControls,
  press,
  renderApp,
} from "../../test/phone/renderApp"
import { createNote, createNotes } from "../../test/support/noteFactory"
import { createOfflineDevice, type TestDevice } from "../../test/support/testDevice"

const QUERY_FIELD = "Search your notes"
const OLD_DATE = "2020-03-15T12:00:00.000Z"

async function createDeviceWithNotes(notes: Partial<NoteWrite>[]) {
  const device = await createOfflineDevice()
  await createNotes(device.account, notes)
  return device
}

async function openSearch(device: TestDevice) {
  const services = await renderApp(device)
  await press("Search", "tab")
  return services
}

const findCard = (title: string) => screen.findByRole("button", { name: new RegExp(`^${title}`) })
const getHighlights = () => screen.getAllByTestId("highlight").map(span => span.children.join(""))

/** Picks `date` for one end of the range: in Android's dialog, or in iOS's inline calendar. */
async function pickDate(end: "From" | "To", date: Date) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation()
  jest.spyOn(DateTimePickerAndroid, "dismiss").mockResolvedValue(true)
  await press(new RegExp(`^${end}, `))
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }
  if (Platform.OS === "ios") await fireEvent(screen.getByLabelText(end), "change", event)
  else await act(() => openDialog.mock.lastCall?.[0].onValueChange?.(event, date))
}

describe("results", () => {
  test("highlights the original text of a match", async () => {
    await openSearch(await createDeviceWithNotes([{ body: "إِنَّمَا الأَعْمَالُ بِالنِّيَّاتِ" }]))

    await fill(QUERY_FIELD, "بالنيات")

    await screen.findByText("1 result")
    expect(getHighlights()).toEqual(["بِالنِّيَّاتِ"])
  })

  test("shows the speaker when only the speaker matches", async () => {
    await openSearch(await createDeviceWithNotes([{ title: "Reading", speaker: "Francis Bacon" }]))

    await fill(QUERY_FIELD, "bacon")

    expect(await findCard("Reading.*Speaker: Francis Bacon")).toBeOnTheScreen()
    expect(getHighlights()).toEqual(["Bacon"])
  })

  test("announces the count", async () => {
    const device = await createDeviceWithNotes([{ body: "patience" }, { body: "impatience" }])
    const { screenReader } = await openSearch(device)

    await fill(QUERY_FIELD, "patience")

    await waitFor(() => expect(screenReader.announce).toHaveBeenCalledWith("2 results"))
  })

  test("announces that nothing matches", async () => {
    const { screenReader } = await openSearch(await createOfflineDevice())

    await fill(QUERY_FIELD, "absent")

    await waitFor(() => expect(screenReader.announce).toHaveBeenCalledWith("No notes match"))
  })

  test("adds a note that arrives while they are shown", async () => {
    const device = await createOfflineDevice()
    await openSearch(device)
    await fill(QUERY_FIELD, "arrived")
    await screen.findByText("No notes match")

    await changeWhileRendered(() => createNote(device.account, { title: "Arrived" }))

    expect(await findCard("Arrived")).toBeOnTheScreen()
  })

  test("offers Retry when the index cannot be read", async () => {
    const device = await createOfflineDevice()
    await device.account.database.query("DROP TABLE note_trigrams")
    await openSearch(device)

    await fill(QUERY_FIELD, "anything")

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen()
  })
})

describe("filters", () => {
  test.each([
    ["Specialty", "Arabic language"],
    ["Science", "Syntax"],
    ["Source", "Alfiyyah"],
    ["Speaker", "Ibn Malik"],
    ["Chapter", "Speech"],
    ["Type", "Text"],
    ["Date", "Last 7 days"],
  ])("filters by %s with no query", async (filterName, optionName) => {
    const device = await createDeviceWithNotes([{ type: "image", createdAt: OLD_DATE }])
    const source = { name: "Alfiyyah", kind: null, author: null, isbn: null }
    await createNote(device.account, {
      title: "Classified",
      specialtyIds: ["arabic"],
      scienceIds: ["arabic.syntax"],
      sourceId: await saveSource(device.account, null, source),
      speaker: "Ibn Malik",
      chapter: "Speech",
    })
    await openSearch(device)

    await press(`Filter by ${filterName}`)
    await press(new RegExp(`^${optionName}`))

    expect(await screen.findByText("1 result")).toBeOnTheScreen()
    expect(await findCard("Classified")).toBeOnTheScreen()
  })

  test("filters by a range of days", async () => {
    await openSearch(await createDeviceWithNotes([{ title: "Old", createdAt: OLD_DATE }, {}]))
    await press("Filter by Date")
    await press("Choose dates")

    await pickDate("From", new Date(2020, 2, 1))
    await pickDate("To", new Date(2020, 2, 31))
    await press("Show results")

    expect(await screen.findByText("1 result")).toBeOnTheScreen()
    expect(await findCard("Old")).toBeOnTheScreen()
  })

  test("moves the first day back when the last day is set before it", async () => {
    await openSearch(await createOfflineDevice())
    await press("Filter by Date")
    await press("Choose dates")

    await pickDate("To", new Date(2020, 2, 31))

    expect(screen.getByRole("button", { name: "From, 31 Mar 2020" })).toBeOnTheScreen()
  })

  test("clears the filters and keeps the query from “No notes match”", async () => {
    await openSearch(await createDeviceWithNotes([{ title: "Old", createdAt: OLD_DATE }, {}]))
    await fill(QUERY_FIELD, "old")
    await press("Filter by Date")
    await press("Today")
    await screen.findByText("No notes match")

    await press("Clear filters")

    expect(await screen.findByText("1 result")).toBeOnTheScreen()
    expect(await findCard("Old")).toBeOnTheScreen()
  })

  test("removes a filter with its chip", async () => {
    await openSearch(await createDeviceWithNotes([{ speaker: "Bacon" }]))
    await press("Filter by Speaker")
    await press("Bacon, 1 note")

    await press("Speaker: Bacon. Remove filter")

    expect(await screen.findByText("Find any note")).toBeOnTheScreen()
  })

  test("searches a long list of values without vowel marks", async () => {
    const chapters = [...Array.from({ length: 9 }, (_, index) => `باب ${index}`), "الطَّهَارَة"]
    await openSearch(await createDeviceWithNotes(chapters.map(chapter => ({ chapter }))))
    await press("Filter by Chapter")

    await fill("Search this list", "طهاره")

    expect(screen.getAllByRole("button", { name: /, 1 note$/ })).toHaveLength(1)
  })

  test("offers only the sciences of the chosen specialty", async () => {
    const note = { specialtyIds: ["arabic", "fiqh"], scienceIds: ["arabic.syntax", "fiqh.worship"] }
    await openSearch(await createDeviceWithNotes([note]))
    await press("Filter by Specialty")
    await press("Arabic language, 1 note")

    await press("Filter by Science")

    await screen.findByRole("button", { name: /^Syntax/ })
    expect(screen.queryByRole("button", { name: /^Fiqh of worship/ })).toBeNull()
  })
})

describe("recent searches", () => {
  test("records the query when a result is opened", async () => {
    const device = await createDeviceWithNotes([{ title: "Sincerity" }])
    await openSearch(device)
    await fill(QUERY_FIELD, "sincer")

    await fireEvent.press(await findCard("Sincerity"))

    await waitFor(async () => expect(await listRecentSearches(device.account)).toEqual(["sincer"]))
  })

  test("repeats one when it is pressed", async () => {
    const device = await createDeviceWithNotes([{ title: "Sincerity" }])
    await saveRecentSearch(device.account, "sincer")
    await openSearch(device)

    await press("sincer")

    expect(await findCard("Sincerity")).toBeOnTheScreen()
  })

  test.each(["Clear all", "Remove “sincer” from recent searches"])("%s removes it", async name => {
    const device = await createOfflineDevice()
    await saveRecentSearch(device.account, "sincer")
    await openSearch(device)

    await press(name)

    expect(await screen.findByText("Find any note")).toBeOnTheScreen()
  })
})

test.each(["Speaker", "Date"])("labels every control, with the %s sheet open", async name => {
  await openSearch(await createDeviceWithNotes([{ title: "Labelled", speaker: "Bacon" }]))
  await fill(QUERY_FIELD, "label")
  await findCard("Labelled")
  await press(`Filter by ${name}`)
  await screen.findByRole("button", { name: "Close" })

  expect(findUnlabelledControls()).toEqual([])
})
