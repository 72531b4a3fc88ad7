import { listFilterValues } from "@/lib/search/filterValues"

import { createNotes } from "../../../test/support/noteFactory"
import { createOfflineAccount, disposeDevices } from "../../../test/support/testDevice"

afterEach(disposeDevices)

describe("listFilterValues", () => {
  it.each(["speaker", "chapter"] as const)("lists each %s in use, most used first", async field => {
    const account = await createOfflineAccount()
    await createNotes(account, [{ [field]: "أ" }, { [field]: "ب" }, { [field]: "ب" }, {}])
    expect(await listFilterValues(account, field)).toEqual([
      { value: "ب", noteCount: 2 },
      { value: "أ", noteCount: 1 },
    ])
  })

  it("lists only the chapters of the given source", async () => {
    const account = await createOfflineAccount()
    await createNotes(account, [{ chapter: "أ", sourceId: "source" }, { chapter: "ب" }])
    expect(await listFilterValues(account, "chapter", "source")).toEqual([
      { value: "أ", noteCount: 1 },
    ])
  })

  it("counts a note under each of its sciences", async () => {
    const account = await createOfflineAccount()
    await createNotes(account, [{ scienceIds: ["arabic.syntax", "fiqh.worship"] }])
    expect(await listFilterValues(account, "scienceId")).toEqual([
      { value: "arabic.syntax", noteCount: 1 },
      { value: "fiqh.worship", noteCount: 1 },
    ])
  })
})
