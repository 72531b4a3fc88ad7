import { listConflicts, resolveConflict } from "@/lib/notes/conflicts"
import { openDraft, saveDraft } from "@/lib/notes/drafts"
import { countCharacters } from "@/lib/notes/limits"
import { deleteNote } from "@/lib/notes/mutations"
import { getNote } from "@/lib/notes/queries"
import type { NoteContent } from "@/lib/notes/types"

import { createNote, editNote, listBodies } from "../support/noteFactory"
import { startTestServer, type TestServer } from "../support/server"
import { queryServer } from "../support/serverState"
import { createDevicePair, editOffline, syncInOrder } from "../support/signedInDevices"
import { disposeDevices } from "../support/testDevice"

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
})
afterEach(disposeDevices)
afterAll(() => server.stop())

async function createSharedNote(content: Partial<NoteContent> = {}) {
  const { phone, tablet } = await createDevicePair(server)
  const id = await createNote(phone.account, { title: "Title", body: "first", ...content })
  await syncInOrder(phone, tablet)
  return { phone, tablet, id }
}

/** The note has the body "later", and its conflict copy "earlier". */
async function createConflict(content: Partial<NoteContent> = {}, language: "ar" | "en" = "en") {
  const { phone, tablet, id } = await createSharedNote(content)
  tablet.language = language
  await editOffline(
    [phone, tablet],
    () => editNote(phone.account, id, { body: "earlier" }),
    () => editNote(tablet.account, id, { body: "later" })
  )
  await syncInOrder(phone, tablet)
  const [conflict] = await listConflicts(phone.account)
  return { phone, tablet, id, copy: conflict!.copy }
}

describe("the conflict table", () => {
  test.each(["earlier", "later"])(
    "of two edits the later is the note and the other its copy, when the %s arrives first",
    async firstToArrive => {
      const { phone, tablet, id } = await createSharedNote()
      await editOffline(
        [phone, tablet],
        () => editNote(phone.account, id, { body: "earlier", scienceIds: ["fiqh.worship"] }),
        () => editNote(tablet.account, id, { body: "later" })
      )

      await (firstToArrive === "earlier" ? syncInOrder(phone, tablet) : syncInOrder(tablet, phone))

      for (const device of [phone, tablet]) {
        expect(await listConflicts(device.account)).toMatchObject([
          {
            original: { id, title: "Title", body: "later", scienceIds: [] },
            copy: {
              title: "Title (conflict copy)",
              body: "earlier",
              scienceIds: ["fiqh.worship"],
              syncState: "conflict",
            },
          },
        ])
        expect(device.status.conflictCount).toBe(1)
      }
    }
  )

  test("a copy's title is in the device's language and fits the limit", async () => {
    const { copy } = await createConflict({ title: "ع".repeat(150) }, "ar")

    expect(copy.title).toMatch(/^ع+ \(نسخة متعارضة\)$/)
    expect(countCharacters(copy.title!)).toBe(150)
  })

  test("two edits with equal content make no copy", async () => {
    const { phone, tablet, id } = await createSharedNote()
    await editOffline(
      [phone, tablet],
      () => editNote(phone.account, id, { body: "equal" }),
      () => editNote(tablet.account, id, { body: "equal" })
    )

    await syncInOrder(phone, tablet)

    expect(await listBodies(phone.account)).toEqual(["equal"])
  })

  test("a note that is edited after its delete lives", async () => {
    const { phone, tablet, id } = await createSharedNote()
    await editOffline(
      [phone, tablet],
      () => deleteNote(phone.account, id),
      () => editNote(tablet.account, id, { body: "edited" })
    )

    await syncInOrder(tablet, phone)

    expect(await getNote(phone.account, id)).toMatchObject({ body: "edited" })
    expect(await listConflicts(phone.account)).toEqual([])
  })

  test("a note that is deleted after an unseen edit leaves the edit as a copy", async () => {
    const { phone, tablet, id } = await createSharedNote()
    await editOffline(
      [phone, tablet],
      () => editNote(tablet.account, id, { body: "edited" }),
      () => deleteNote(phone.account, id)
    )

    await syncInOrder(tablet, phone)

    expect(await listConflicts(tablet.account)).toMatchObject([
      { original: null, copy: { body: "edited", conflictOfId: id } },
    ])
  })

  test("the delete of a note that the server never had is a tombstone", async () => {
    const { phone } = await createDevicePair(server)
    phone.goOffline()
    const id = await createNote(phone.account)
    await deleteNote(phone.account, id)

    await syncInOrder(phone)

    const rows = await queryServer(server, "SELECT body, deleted_at FROM notes WHERE id = $1", [id])
    expect(rows).toEqual([{ body: "", deleted_at: expect.any(Date) }])
    expect(phone.status.pendingCount).toBe(0)
  })
})

describe("resolving a conflict", () => {
  test.each([
    ["original", ["later"]],
    ["copy", ["earlier"]],
    ["both", ["earlier", "later"]],
  ] as const)("keeping %s leaves %j on the other device", async (resolution, expectedBodies) => {
    const { phone, tablet, copy } = await createConflict()

    await resolveConflict(phone.account, copy.id, resolution)
    await syncInOrder(phone, tablet)

    expect(await listBodies(tablet.account)).toEqual(expectedBodies)
    expect(tablet.status.conflictCount).toBe(0)
  })

  test.each([
    ["Title", "en"],
    [null, "ar"],
    ["ع".repeat(150), "ar"],
    [`${"a".repeat(133)} ${"b".repeat(16)}`, "en"],
  ] as const)("keeping the copy gives the note its title %j back", async (title, language) => {
    const { phone, id, copy } = await createConflict({ title }, language)

    await resolveConflict(phone.account, copy.id, "copy")

    expect(await getNote(phone.account, id)).toMatchObject({ title, body: "earlier" })
  })

  test("a copy that one device keeps survives its removal on another", async () => {
    const { phone, tablet, copy } = await createConflict()
    await editOffline(
      [phone, tablet],
      () => resolveConflict(phone.account, copy.id, "both"),
      () => resolveConflict(tablet.account, copy.id, "original")
    )

    await syncInOrder(phone, tablet)

    expect(await listBodies(tablet.account)).toEqual(["earlier", "later"])
  })

  test("an older draft of the note does not overwrite the kept copy", async () => {
    const { phone, tablet, id, copy } = await createConflict()
    phone.goOffline()
    const draft = await openDraft(phone.account, id)
    await resolveConflict(phone.account, copy.id, "copy")

    await saveDraft(phone.account, id, { ...draft.content, body: "from the draft" })
    await syncInOrder(phone, tablet)

    expect(await listBodies(tablet.account)).toEqual(["earlier", "from the draft"])
  })
})
