import { preferencesTable, type Preferences } from "@/lib/account/preferencesTable"
import type { SqlExecutor } from "@/lib/database/database"
import { mediaTable, type MediaFields } from "@/lib/media/mediaTable"
import { notesTable, type NoteFields } from "@/lib/notes/notesTable"
import { sciencesTable, type ScienceFields } from "@/lib/sciences/sciencesTable"
import { seriesTable, type SeriesFields } from "@/lib/series/seriesTable"
import { sourcesTable, type SourceFields } from "@/lib/sources/sourcesTable"

/** For each kind of record, what a PUT sends and a pull returns, without the sync metadata. */
export interface RecordFields {
  note: NoteFields
  media: MediaFields
  source: SourceFields
  science: ScienceFields
  series: SeriesFields
  preferences: Preferences
}

export type RecordKind = keyof RecordFields

/** A record's content; `fields` is `null` when it is deleted. */
export interface RecordState<Kind extends RecordKind> {
  id: string
  fields: RecordFields[Kind] | null
}

/** The displayed table of one kind of record. Neither method is called with an empty list. */
export interface RecordTable<Fields> {
  write(transaction: SqlExecutor, records: (Fields & { id: string })[]): Promise<void>
  remove(transaction: SqlExecutor, ids: string[]): Promise<void>
}

const TABLES: { [Kind in RecordKind]: RecordTable<RecordFields[Kind]> } = {
  note: notesTable,
  media: mediaTable,
  source: sourcesTable,
  science: sciencesTable,
  series: seriesTable,
  preferences: preferencesTable,
}

/** Makes `states` what screens display. */
export async function displayRecords<Kind extends RecordKind>(
  transaction: SqlExecutor,
  kind: Kind,
  states: RecordState<Kind>[]
): Promise<void> {
  const records = states.flatMap(({ id, fields }) => (fields ? [{ ...fields, id }] : []))
  const deletedIds = states.filter(state => !state.fields).map(state => state.id)
  if (records.length > 0) await TABLES[kind].write(transaction, records)
  if (deletedIds.length > 0) await TABLES[kind].remove(transaction, deletedIds)
}
