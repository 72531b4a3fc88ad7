import type { IconName } from "@/components/ui/Icon"
import type { SourceKind } from "@/lib/sources/types"

const SOURCE_ICONS: Record<SourceKind, IconName> = {
  book: "book-open",
  lesson: "graduation-cap",
  clip: "clapperboard",
  article: "newspaper",
  lecture: "presentation",
  other: "shapes",
}

export function getSourceIcon(kind: SourceKind | null): IconName {
  return SOURCE_ICONS[kind ?? "book"]
}
