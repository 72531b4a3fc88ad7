import { createSeries, getStoredSeries, reorderSeries, updateSeries } from "@/lib/series/series"

import { createOfflineAccount, disposeDevices } from "../../../test/support/testDevice"

afterEach(disposeDevices)

test("a note is in a series only once", async () => {
  const account = await createOfflineAccount()
  const id = await createSeries(account, { name: "series", noteIds: ["a", "b"] })

  await updateSeries(account, id, ({ noteIds }) => ({ noteIds: [...noteIds, "a", "c"] }))

  expect(await getStoredSeries(account.database, id)).toMatchObject({ noteIds: ["a", "b", "c"] })
})

test("reordering leaves the notes that the screen did not show in their positions", async () => {
  const account = await createOfflineAccount()
  const id = await createSeries(account, { name: "series", noteIds: ["a", "hidden", "b", "c"] })

  await reorderSeries(account, id, ["c", "removed", "a", "b"])

  expect(await getStoredSeries(account.database, id)).toMatchObject({
    noteIds: ["c", "hidden", "a", "b"],
  })
})
