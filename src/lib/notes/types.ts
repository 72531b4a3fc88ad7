import type { Media } from "@/lib/media/types"
import type { Source } from "@/lib/sources/types"

export type NoteType = "text" | "image" | "audio"
export type SyncState = "synced" | "pending" | "failed" | "conflict"

/** The fields that the editor changes. An empty optional field is `null`. */
export interface NoteContent {
  type: NoteType
  title: string | null
  body: string
  mediaId: string | null
  sourceId: string | null
  speaker: string | null
  chapter: string | null
  pageReference: string | null
  specialtyIds: string[]
  scienceIds: string[]
  ocrUsed: boolean
}

/** A note as screens show it, with its media and source resolved. */
export interface Note extends NoteContent {
  id: string
  conflictOfId: string | null
  createdAt: string
  updatedAt: string
  syncState: SyncState
  /** `null` also while the referenced record has not been pulled. */
  media: Media | null
  source: Source | null
}

/** An editor session. It is stored, so it survives the end of the process. */
export interface Draft {
  noteId: string
  isNew: boolean
  /** The content that the editor first opened. */
  original: NoteContent
  content: NoteContent
}

/** Conditions are combined with AND. `null` selects the notes that have no value for the field. */
export interface NoteFilter {
  specialtyId?: string | null
  scienceId?: string
  sourceId?: string | null
  title?: null
  speaker?: string
  chapter?: string
  type?: NoteType
  /** Inclusive ISO 8601 bounds on `createdAt`. */
  createdFrom?: string
  createdTo?: string
}

export interface Page<Item> {
  items: Item[]
  /** Opaque keyset cursor; `null` on the last page. */
  nextCursor: string | null
}
