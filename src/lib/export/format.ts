/** The JSON export, as docs/export-format.md defines it. Every later release must read it. */

import type { MediaKind } from "@/lib/media/types"
import type { NoteType } from "@/lib/notes/types"
import type { SourceKind } from "@/lib/sources/types"

export const FORMAT_NAME = "shawarid-export"
export const FORMAT_VERSION = 1

/** The name of the JSON export inside a full backup. */
export const DOCUMENT_ENTRY_NAME = "notes.json"

export interface NamedReference {
  id: string
  /** `null` for a record that the exporting device did not have. */
  name: string | null
}

export interface ExportedMedia {
  id: string
  url: string
  /** `null` when the exporting device had received the note but not yet its media record. */
  file: {
    name: string
    kind: MediaKind
    mimeType: string
    bytes: number
    durationSec: number | null
    waveform: number[] | null
  } | null
}

export interface ExportedNote {
  id: string
  type: NoteType
  title: string | null
  body: string
  specialties: NamedReference[]
  sciences: NamedReference[]
  source: NamedReference | null
  speaker: string | null
  chapter: string | null
  pageReference: string | null
  media: ExportedMedia | null
  ocrUsed: boolean
  conflictOfId: string | null
  createdAt: string
  updatedAt: string
}

export interface ExportedSource {
  id: string
  name: string
  kind: SourceKind | null
  author: string | null
  isbn: string | null
  createdAt: string
}

export interface ExportedScience {
  id: string
  name: string
  specialty: NamedReference
}

export interface ExportedSeries {
  id: string
  name: string
  noteIds: string[]
  createdAt: string
  updatedAt: string
}

export interface ExportDocument {
  format: typeof FORMAT_NAME
  version: typeof FORMAT_VERSION
  exportedAt: string
  notes: ExportedNote[]
  sources: ExportedSource[]
  sciences: ExportedScience[]
  series: ExportedSeries[]
}
