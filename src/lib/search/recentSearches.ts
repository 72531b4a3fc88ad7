import type { Account } from "@/lib/account/account"
import { normalizeText } from "@/lib/text/normalize"

// The table is in the account's database and is not synced, so queries never leave the device.
export const MAX_RECENT_SEARCHES = 10

/** Most recent first. */
export async function listRecentSearches(account: Account): Promise<string[]> {
  const rows = await account.database.query<{ query: string }>(
    "SELECT query FROM recent_searches ORDER BY position DESC"
  )
  return rows.map(row => row.query)
}

/** Makes `query` the most recent search, in place of any other spelling of it. */
export async function saveRecentSearch(account: Account, query: string): Promise<void> {
  const normalizedQuery = normalizeText(query)
  if (normalizedQuery === "") return
  await account.database.transaction(async transaction => {
    await transaction.query(
      "INSERT OR REPLACE INTO recent_searches (normalized_query, query) VALUES (?, ?)",
      [normalizedQuery, query.trim()]
    )
    await transaction.query(
      `DELETE FROM recent_searches
       WHERE position NOT IN (SELECT position FROM recent_searches ORDER BY position DESC LIMIT ?)`,
      [MAX_RECENT_SEARCHES]
    )
  })
}

export async function removeRecentSearch(account: Account, query: string): Promise<void> {
  await account.database.query("DELETE FROM recent_searches WHERE query = ?", [query])
}

export async function clearRecentSearches(account: Account): Promise<void> {
  await account.database.query("DELETE FROM recent_searches")
}
