import { setImmediate as yieldToEventLoop } from "node:timers/promises"

import { DiskFullError } from "@/lib/media/diskFullError"

import { createOfflineAccount, disposeDevices } from "../../../test/support/testDevice"

const INSERT_SCIENCE = "INSERT INTO sciences (id, specialty_id, name) VALUES ('id', 'fiqh', 'name')"

afterEach(disposeDevices)

test("a query never sees the rows of a concurrent transaction that rolls back", async () => {
  const { database } = await createOfflineAccount()
  const failingTransaction = database.transaction(async transaction => {
    await transaction.query(INSERT_SCIENCE)
    await yieldToEventLoop()
    throw new Error("Failure")
  })

  const rows = database.query("SELECT id FROM sciences")

  await expect(failingTransaction).rejects.toThrow("Failure")
  expect(await rows).toEqual([])
})

test("a full disk rejects with a DiskFullError, and the database stays usable", async () => {
  const { database } = await createOfflineAccount()
  await database.query("PRAGMA max_page_count = 1")

  const oversizedWrite = database.transaction(transaction =>
    transaction.query("INSERT INTO sciences VALUES ('large', 'fiqh', hex(randomblob(100000)))")
  )

  await expect(oversizedWrite).rejects.toThrow(DiskFullError)
  await database.transaction(transaction => transaction.query(INSERT_SCIENCE))
  expect(await database.query("SELECT id FROM sciences")).toEqual([{ id: "id" }])
})
