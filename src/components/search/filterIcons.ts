import type { IconName } from "@/components/ui/Icon"
import type { FilterField } from "@/lib/search/filterValues"

export const FILTER_ICONS: Record<FilterField, IconName> = {
  specialtyId: "shapes",
  scienceId: "tags",
  sourceId: "book-open",
  speaker: "user",
  chapter: "bookmark",
  type: "layers",
}
