import type { Account } from "@/lib/account/account"
import { PAGE_SIZE } from "@/lib/database/keyset"
import { deleteNote, restoreNote } from "@/lib/notes/mutations"
import {
  addToSeries,
  moveInSeries,
  removeFromSeries,
  restoreToSeries,
} from "@/lib/series/membership"
import { getSeriesDetail, listSeries, listSeriesPositions } from "@/lib/series/queries"
import { createSeries, deleteSeries } from "@/lib/series/series"

import { createNotes } from "../../../test/support/noteFactory"
import { createOfflineAccount, disposeDevices } from "../../../test/support/testDevice"

let account: Account
let seriesId: string

beforeEach(async () => {
  account = await createOfflineAccount()
  await createNotes(
    account,
    ["a", "b", "c", "d", "e"].map(id => ({ id, title: id }))
  )
  seriesId = await createSeries(account, { name: "Letters", noteIds: ["a", "b", "c", "d"] })
})
afterEach(disposeDevices)

async function readOrder() {
  return (await getSeriesDetail(account, seriesId))?.entries.map(entry => entry.id).join("")
}

describe("membership", () => {
  test("adding appends a new note and leaves a member in its position", async () => {
    await addToSeries(account, seriesId, ["a", "e"])

    expect(await readOrder()).toBe("abcde")
  })

  test.each([
    ["c", 0, "cabd"],
    ["a", 1, "bacd"],
    ["b", 3, "acdb"],
  ])("moving %s to index %i gives %s", async (noteId, toIndex, expected) => {
    await moveInSeries(account, { seriesId, noteId }, toIndex)

    expect(await readOrder()).toBe(expected)
  })

  test("moving steps over a deleted note, which keeps its position for Undo", async () => {
    await deleteNote(account, "b")

    await moveInSeries(account, { seriesId, noteId: "c" }, 0)
    await restoreNote(account, "b")

    expect(await readOrder()).toBe("cbad")
  })

  test("moving a note that has left the series does not add it again", async () => {
    await moveInSeries(account, { seriesId, noteId: "e" }, 0)

    expect(await readOrder()).toBe("abcd")
  })

  test("Undo returns a removed note to its position and keeps a later addition", async () => {
    const removal = await removeFromSeries(account, { seriesId, noteId: "b" })
    await addToSeries(account, seriesId, ["e"])

    await restoreToSeries(account, removal)

    expect(await readOrder()).toBe("abcde")
  })
})

describe("the list of series", () => {
  test("counts and previews only the notes that are not deleted", async () => {
    await addToSeries(account, seriesId, ["e"])
    await deleteNote(account, "a")

    expect((await listSeries(account)).items).toMatchObject([
      { name: "Letters", noteCount: 4, firstEntries: [{ id: "b" }, { id: "c" }, { id: "d" }] },
    ])
  })

  test("has each series once across pages", async () => {
    const ids = [seriesId]
    while (ids.length < PAGE_SIZE + 3)
      ids.push(await createSeries(account, { name: "S", noteIds: [] }))

    const firstPage = await listSeries(account)
    const lastPage = await listSeries(account, firstPage.nextCursor)

    const listedIds = [...firstPage.items, ...lastPage.items].map(series => series.id)
    expect(listedIds.sort()).toEqual(ids.sort())
    expect(lastPage.nextCursor).toBeNull()
  })
})

describe("a note's positions", () => {
  test("skip deleted neighbours", async () => {
    await deleteNote(account, "b")

    expect(await listSeriesPositions(account, "c")).toEqual([
      {
        seriesId,
        name: "Letters",
        position: 2,
        noteCount: 3,
        previousNoteId: "a",
        nextNoteId: "d",
      },
    ])
  })

  test("are separate for each series", async () => {
    await createSeries(account, { name: "Reversed", noteIds: ["e", "a"] })

    expect(await listSeriesPositions(account, "a")).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ position: 1, previousNoteId: null, nextNoteId: "b" }),
        expect.objectContaining({ position: 2, previousNoteId: "e", nextNoteId: null }),
      ])
    )
  })

  test("leave out a deleted series", async () => {
    await deleteSeries(account, seriesId)

    expect(await listSeriesPositions(account, "a")).toEqual([])
  })
})
