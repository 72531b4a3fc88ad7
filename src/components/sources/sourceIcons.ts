import type { IconName } from "@/components/ui/Icon"
import type { SourceKind } from "@/lib/sources/types"
import type { Hue } from "@/theme/colors"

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

const SOURCE_HUES: Record<SourceKind, Hue> = {
  book: "teal",
  lesson: "green",
  clip: "pink",
  article: "blue",
  lecture: "violet",
  other: "amber",
}

/** `undefined`, which the kit draws in grey, for a source without a kind. */
export function getSourceHue(kind: SourceKind | null): Hue | undefined {
  return kind ? SOURCE_HUES[kind] : undefined
}
