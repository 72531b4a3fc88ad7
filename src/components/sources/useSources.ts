import type { UseQueryResult } from "@tanstack/react-query"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { getSource, listSources, type SourceWithCount } from "@/lib/sources/sources"
import type { Source } from "@/lib/sources/types"

export function useSources(): UseQueryResult<SourceWithCount[]> {
  return useAccountQuery(["sources"], listSources)
}

/** `null` while it is read, and for a source that was deleted. */
export function useSource(id: string | null): Source | null {
  const { data } = useAccountQuery(["source", id], async account =>
    id === null ? null : getSource(account, id)
  )
  return data ?? null
}
