import type { Account } from "@/lib/account/account"
import type { SqlExecutor } from "@/lib/database/database"
import { MEDIA_JSON, parseMedia } from "@/lib/media/mediaRow"
import type { NoteFields } from "@/lib/notes/notesTable"
import type { Note, SyncState } from "@/lib/notes/types"
import type { SqlValue } from "@/lib/services"

/** A row of the table `notes`, with nothing resolved. */
export type StoredNote = NoteFields & { id: string }

type StoredRow = Omit<StoredNote, "specialtyIds" | "scienceIds" | "ocrUsed"> & {
  specialtyIds: string
  scienceIds: string
  ocrUsed: number
}

type ResolvedRow = StoredRow & { syncState: SyncState; media: string | null; source: string | null }

const STORED_COLUMNS = `
  notes.id, notes.type, notes.title, notes.body, notes.media_id AS mediaId,
  notes.source_id AS sourceId, notes.speaker, notes.chapter, notes.page_reference AS pageReference,
  notes.specialty_ids AS specialtyIds, notes.science_ids AS scienceIds, notes.ocr_used AS ocrUsed,
  notes.conflict_of_id AS conflictOfId, notes.created_at AS createdAt, notes.updated_at AS updatedAt`

const SYNC_STATE = `CASE
  WHEN EXISTS (SELECT 1 FROM mutations WHERE record_id = notes.id) THEN iif(
    EXISTS (SELECT 1 FROM mutations WHERE record_id IN (notes.id, notes.media_id) AND error_code IS NOT NULL),
    'failed', 'pending')
  WHEN notes.conflict_of_id IS NOT NULL THEN 'conflict'
  ELSE 'synced'
END`

const SOURCE_JSON = `iif(sources.id IS NULL, NULL, json_object(
  'id', sources.id, 'name', sources.name, 'kind', sources.kind, 'author', sources.author,
  'isbn', sources.isbn, 'createdAt', sources.created_at))`

function parseStoredRow(row: StoredRow): StoredNote {
  return {
    ...row,
    specialtyIds: JSON.parse(row.specialtyIds),
    scienceIds: JSON.parse(row.scienceIds),
    ocrUsed: row.ocrUsed === 1,
  }
}

/** `clauses` follows `FROM notes`: joins, WHERE, ORDER BY and LIMIT. */
export async function queryStoredNotes(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[]
): Promise<StoredNote[]> {
  const rows = await executor.query<StoredRow>(
    `SELECT ${STORED_COLUMNS} FROM notes ${clauses}`,
    parameters
  )
  return rows.map(parseStoredRow)
}

export async function getStoredNote(executor: SqlExecutor, id: string): Promise<StoredNote | null> {
  const [note] = await queryStoredNotes(executor, "WHERE id = ?", [id])
  return note ?? null
}

/** The notes whose `column` is in `values`, in that order, with their media and source. */
export async function getNotesByColumn(
  account: Account,
  column: "id" | "row_id",
  values: SqlValue[]
): Promise<Note[]> {
  const rows = await account.database.query<ResolvedRow>(
    `SELECT ${STORED_COLUMNS}, ${SYNC_STATE} AS syncState, ${MEDIA_JSON} AS media, ${SOURCE_JSON} AS source
     FROM json_each(?) AS requested
     JOIN notes ON notes.${column} = requested.value
     LEFT JOIN media ON media.id = notes.media_id
     LEFT JOIN sources ON sources.id = notes.source_id
     ORDER BY requested.key`,
    [JSON.stringify(values)]
  )
  return rows.map(row => ({
    ...parseStoredRow(row),
    syncState: row.syncState,
    media: row.media === null ? null : parseMedia(account, row.media),
    source: row.source === null ? null : JSON.parse(row.source),
  }))
}
