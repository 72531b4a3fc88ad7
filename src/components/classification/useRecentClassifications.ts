import type { UseQueryResult } from "@tanstack/react-query"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import {
  getRecentClassifications,
  type RecentClassifications,
} from "@/lib/suggestions/recentClassifications"

export function useRecentClassifications(): UseQueryResult<RecentClassifications> {
  return useAccountQuery(["recentClassifications"], getRecentClassifications)
}
