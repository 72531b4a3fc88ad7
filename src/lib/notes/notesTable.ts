import { createPageKey } from "@/lib/browse/pageKey"
import { createTitleKey } from "@/lib/browse/titleKey"
import { JSON_LIST, upsertRows } from "@/lib/database/rows"
import type { NoteContent } from "@/lib/notes/types"
import { indexNotes, unindexNotes } from "@/lib/search/searchIndex"
import type { RecordTable } from "@/lib/sync/records"
import { normalizeText } from "@/lib/text/normalize"

export interface NoteFields extends NoteContent {
  conflictOfId: string | null
  createdAt: string
  updatedAt: string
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
    await upsertRows(transaction, "notes", ["id"], rows)

    const storedRows = await transaction.query<{ id: string; rowId: number }>(
      `SELECT id, row_id AS rowId FROM notes WHERE id IN ${JSON_LIST}`,
      [JSON.stringify(notes.map(note => note.id))]
    )
    const notesById = new Map(notes.map(note => [note.id, note]))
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
