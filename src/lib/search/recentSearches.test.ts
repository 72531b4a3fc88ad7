import type { Account } from "@/lib/account/account"
import {
  clearRecentSearches,
  listRecentSearches,
  MAX_RECENT_SEARCHES,
  removeRecentSearch,
  saveRecentSearch,
} from "@/lib/search/recentSearches"

import { createOfflineAccount, disposeDevices } from "../../../test/support/testDevice"

let account: Account

beforeEach(async () => {
  account = await createOfflineAccount()
})
afterEach(disposeDevices)

async function saveSearches(...queries: string[]) {
  for (const query of queries) await saveRecentSearch(account, query)
}

describe("recent searches", () => {
  it("moves a repeated search to the top in its latest spelling", async () => {
    await saveSearches("الاعمال", "الحج", " الأعمال ")
    expect(await listRecentSearches(account)).toEqual(["الأعمال", "الحج"])
  })

  it("ignores a blank query", async () => {
    await saveSearches("  ")
    expect(await listRecentSearches(account)).toEqual([])
  })

  it("drops the oldest search past the limit", async () => {
    const queries = Array.from({ length: MAX_RECENT_SEARCHES + 1 }, (_, index) => `بحث ${index}`)
    await saveSearches(...queries)
    expect(await listRecentSearches(account)).toEqual(queries.slice(1).reverse())
  })

  it("removes one search", async () => {
    await saveSearches("الصيام", "الحج")
    await removeRecentSearch(account, "الحج")
    expect(await listRecentSearches(account)).toEqual(["الصيام"])
  })

  it("clears all searches", async () => {
    await saveSearches("الصيام", "الحج")
    await clearRecentSearches(account)
    expect(await listRecentSearches(account)).toEqual([])
  })
})
