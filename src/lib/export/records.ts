import type { Account } from "@/lib/account/account"
import type { Language } from "@/lib/api/client"
import type {
  ExportedMedia,
  ExportedNote,
  ExportedScience,
  ExportedSeries,
  ExportedSource,
  NamedReference,
} from "@/lib/export/format"
import { getMediaFileName } from "@/lib/export/mediaFiles"
import type { ProgressReporter } from "@/lib/export/progress"
import type { Media } from "@/lib/media/types"
import { countNotes, getNotes, getNotesByRowIds } from "@/lib/notes/queries"
import type { Note } from "@/lib/notes/types"
import { listCustomSciences } from "@/lib/sciences/sciences"
import { listSources } from "@/lib/sources/sources"
import { BUILT_IN_SCIENCES, SPECIALTIES } from "@/lib/taxonomy/builtIn"

const PAGE_SIZE = 250

export type PageListener = (notes: ExportedNote[]) => Promise<void>

/** Reads the account in the export's terms. Notes are read a page at a time. */
export interface RecordReader {
  /** Calls `onPage` for every note, oldest first. Returns their number. */
  readNotes(onPage: PageListener): Promise<number>
  /** Calls `onPage` for the notes of `ids`, in that order. */
  readNotesById(ids: string[], onPage: PageListener): Promise<void>
  listSources(): Promise<ExportedSource[]>
  listSciences(): Promise<ExportedScience[]>
  listSeries(): Promise<ExportedSeries[]>
}

function toExportedMedia(account: Account, id: string, media: Media | null): ExportedMedia {
  return {
    id,
    url: `${account.services.apiUrl.replace(/\/$/, "")}/media/${id}`,
    file: media && {
      name: getMediaFileName(account, media),
      kind: media.kind,
      mimeType: media.mimeType,
      bytes: media.bytes,
      durationSec: media.durationSec,
      waveform: media.waveform,
    },
  }
}

async function listSeries(account: Account): Promise<ExportedSeries[]> {
  const rows = await account.database.query<Record<keyof ExportedSeries, string>>(
    `SELECT id, name,
            (SELECT json_group_array(note_id ORDER BY position) FROM series_notes
             JOIN notes ON notes.id = note_id WHERE series_id = series.id) AS noteIds,
            created_at AS createdAt, updated_at AS updatedAt
     FROM series ORDER BY created_at, id`
  )
  return rows.map(row => ({ ...row, noteIds: JSON.parse(row.noteIds) }))
}

/** Built-in specialties and sciences are named in `language`. */
export async function createRecordReader(
  account: Account,
  language: Language,
  reportProgress: ProgressReporter
): Promise<RecordReader> {
  const subjects = [...SPECIALTIES, ...BUILT_IN_SCIENCES, ...(await listCustomSciences(account))]
  const namesById = new Map(
    subjects.map(({ id, nameAr, nameEn }) => [id, language === "ar" ? nameAr : nameEn])
  )

  function toReference(id: string): NamedReference {
    return { id, name: namesById.get(id) ?? null }
  }

  function toExportedNote(note: Note): ExportedNote {
    return {
      id: note.id,
      type: note.type,
      title: note.title,
      body: note.body,
      specialties: note.specialtyIds.map(toReference),
      sciences: note.scienceIds.map(toReference),
      source: note.sourceId ? { id: note.sourceId, name: note.source?.name ?? null } : null,
      speaker: note.speaker,
      chapter: note.chapter,
      pageReference: note.pageReference,
      media: note.mediaId ? toExportedMedia(account, note.mediaId, note.media) : null,
      ocrUsed: note.ocrUsed,
      conflictOfId: note.conflictOfId,
      createdAt: note.createdAt,
      updatedAt: note.updatedAt,
    }
  }

  return {
    async readNotes(onPage) {
      const totalCount = await countNotes(account)
      let noteCount = 0
      let lastKey = { createdAt: "", rowId: 0 }
      while (true) {
        await reportProgress({ stage: "notes", ratio: noteCount / Math.max(totalCount, 1) })
        const keys = await account.database.query<typeof lastKey>(
          `SELECT created_at AS createdAt, row_id AS rowId FROM notes
           WHERE (created_at, row_id) > (?, ?) ORDER BY created_at, row_id LIMIT ?`,
          [lastKey.createdAt, lastKey.rowId, PAGE_SIZE]
        )
        if (keys.length === 0) return noteCount
        const rowIds = keys.map(key => key.rowId)
        const notes = await getNotesByRowIds(account, rowIds)
        await onPage(notes.map(toExportedNote))
        noteCount += notes.length
        lastKey = keys[keys.length - 1]!
      }
    },

    async readNotesById(ids, onPage) {
      for (let start = 0; start < ids.length; start += PAGE_SIZE) {
        const notes = await getNotes(account, ids.slice(start, start + PAGE_SIZE))
        await onPage(notes.map(toExportedNote))
      }
    },

    async listSources() {
      return (await listSources(account)).map(({ noteCount, ...source }) => source)
    },

    async listSciences() {
      return (await listCustomSciences(account)).map(({ id, nameAr, specialtyId }) => ({
        id,
        name: nameAr,
        specialty: toReference(specialtyId),
      }))
    },

    listSeries: () => listSeries(account),
  }
}
