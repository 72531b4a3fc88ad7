import { createPageKey } from "@/lib/browse/pageKey"
import { createTitleKey } from "@/lib/browse/titleKey"
import type { SqlExecutor } from "@/lib/database/database"
import { JSON_LIST, upsertRows } from "@/lib/database/rows"
import type { NoteContent } from "@/lib/notes/types"
import {
  hasEqualSearchText,
  indexNotes,
  SEARCHABLE_FIELDS,
  unindexNotes,
  type SearchableFields,
} from "@/lib/search/searchIndex"
import type { RecordTable } from "@/lib/sync/records"
import { normalizeText } from "@/lib/text/normalize"

export interface NoteFields extends NoteContent {
  conflictOfId: string | null
  createdAt: string
  updatedAt: string
}

type NoteRecord = NoteFields & { id: string }

/** Omits the notes whose index entry is current, as it is when the server confirms a save. */
async function findNotesToIndex(
  transaction: SqlExecutor,
  notes: NoteRecord[]
): Promise<NoteRecord[]> {
  const storedNotes = await transaction.query<SearchableFields & { id: string }>(
    `SELECT id, ${SEARCHABLE_FIELDS.join(", ")} FROM notes WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(notes.map(note => note.id))]
  )
  const storedNotesById = new Map(storedNotes.map(note => [note.id, note]))
  return notes.filter(note => {
    const storedNote = storedNotesById.get(note.id)
    return !storedNote || !hasEqualSearchText(storedNote, note)
  })
}

export const notesTable: RecordTable<NoteFields> = {
  async write(transaction, notes) {
    const rows = notes.map(note => ({
      id: note.id,
      type: note.type,
      title: note.title,
      media_id: note.mediaId,
      source_id: note.sourceId,
      speaker: note.speaker,
      chapter: note.chapter,
      page_reference: note.pageReference,
      specialty_ids: note.specialtyIds,
      science_ids: note.scienceIds,
      ocr_used: note.ocrUsed,
      conflict_of_id: note.conflictOfId,
      created_at: note.createdAt,
      updated_at: note.updatedAt,
      title_key: note.title === null ? null : createTitleKey(note.title),
      chapter_key: normalizeText(note.chapter ?? ""),
      page_key: createPageKey(note.pageReference),
      body: note.body,
    }))
    const notesToIndex = await findNotesToIndex(transaction, notes)
    await upsertRows(transaction, "notes", ["id"], rows)

    const storedRows = await transaction.query<{ id: string; rowId: number }>(
      `SELECT id, row_id AS rowId FROM notes WHERE id IN ${JSON_LIST}`,
      [JSON.stringify(notesToIndex.map(note => note.id))]
    )
    const notesById = new Map(notesToIndex.map(note => [note.id, note]))
    await indexNotes(
      transaction,
      storedRows.map(({ id, rowId }) => ({ ...notesById.get(id)!, rowId }))
    )
  },

  async remove(transaction, ids) {
    const deletedRows = await transaction.query<{ rowId: number }>(
      `DELETE FROM notes WHERE id IN ${JSON_LIST} RETURNING row_id AS rowId`,
      [JSON.stringify(ids)]
    )
    await unindexNotes(
      transaction,
      deletedRows.map(row => row.rowId)
    )
  },
}
