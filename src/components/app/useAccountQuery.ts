import { useIsFocused } from "@react-navigation/native"
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"

import type { Account } from "@/lib/account/account"
import type { Page } from "@/lib/notes/types"

import { useAccount } from "./accountContext"
import { DATABASE_KEY } from "./queryClient"

interface AccountQueryOptions {
  enabled?: boolean
  /** 0 also rereads whenever the screen regains focus. */
  staleTime?: number
  /** Shows the previous key's result until the new one is read. */
  keepsPreviousData?: boolean
}

/** Reads the device database. It rereads after each change, once its screen has focus. */
export function useAccountQuery<Data>(
  key: QueryKey,
  read: (account: Account) => Promise<Data>,
  { keepsPreviousData, ...options }: AccountQueryOptions = {}
): UseQueryResult<Data> {
  const account = useAccount()
  return useQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: () => read(account),
    subscribed: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...options,
  })
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items)
}

/** `useAccountQuery` for a keyset-paginated list. Its data is the items of the loaded pages. */
export function usePagedQuery<Item>(
  key: QueryKey,
  readPage: (account: Account, cursor: string | null) => Promise<Page<Item>>,
  { keepsPreviousData, ...options }: AccountQueryOptions = {}
): PagedQuery<Item> {
  const account = useAccount()
  return useInfiniteQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(account, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
    subscribed: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...options,
  })
}
