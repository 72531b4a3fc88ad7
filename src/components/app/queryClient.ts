import { QueryClient } from "@tanstack/react-query"

import type { Account } from "@/lib/account/account"

/** The first element of the key of every query that reads the device database. */
export const DATABASE_KEY = "database"

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  })
}

/**
 * Refetches the database queries after each change to `account`. Changes that arrive during a
 * refetch cause one more, so a long sync neither starves nor floods the screens.
 * Returns the function that stops it.
 */
export function refetchOnChanges(queryClient: QueryClient, account: Account): () => void {
  const filters = { queryKey: [DATABASE_KEY] }
  let isRefetching = false
  let hasChanges = false

  async function refetch(): Promise<void> {
    isRefetching = true
    while (hasChanges) {
      hasChanges = false
      // Invalidation alone does not restart a first fetch, which may have read the earlier state.
      await queryClient.cancelQueries(filters)
      await queryClient.invalidateQueries(filters)
    }
    isRefetching = false
  }

  return account.subscribeToChanges(() => {
    hasChanges = true
    if (!isRefetching) void refetch()
  })
}
