export const SOURCE_KINDS = ["book", "lesson", "clip", "article", "lecture", "other"] as const
export type SourceKind = (typeof SOURCE_KINDS)[number]

export interface SourceContent {
  name: string
  kind: SourceKind | null
  author: string | null
  isbn: string | null
}

export interface Source extends SourceContent {
  id: string
  createdAt: string
}
