import { useAccountMutation } from "@/components/app/useAccountMutation"
import { useAccountQuery } from "@/components/app/useAccountQuery"
import {
  clearRecentSearches,
  listRecentSearches,
  removeRecentSearch,
  saveRecentSearch,
} from "@/lib/search/recentSearches"

export interface RecentSearches {
  /** `undefined` until they are read. */
  queries: string[] | undefined
  save(query: string): void
  remove(query: string): void
  clear(): void
}

export function useRecentSearches(): RecentSearches {
  const { data, isError, refetch } = useAccountQuery(["recentSearches"], listRecentSearches)
  // These writes are not account changes, so nothing else rereads the list.
  const options = { onSuccess: () => refetch() }
  const { mutate: save } = useAccountMutation(saveRecentSearch, options)
  const { mutate: remove } = useAccountMutation(removeRecentSearch, options)
  const { mutate: clear } = useAccountMutation<void>(clearRecentSearches, options)
  return { queries: isError ? [] : data, save, remove, clear }
}
