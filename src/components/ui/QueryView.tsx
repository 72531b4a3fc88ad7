import type { ReactNode } from "react"

import { ErrorState } from "./ErrorState"
import { Skeleton } from "./Skeleton"

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown }
  children(data: Data): ReactNode
}

/** Renders a query's data, or its loading or error state until there is some. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data)
  return query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <Skeleton />
}
