import type { Account } from "@/lib/account/account"
import type { NoteContent } from "@/lib/notes/types"

/** The number of last saved notes that count as recent. */
const RECENT_NOTE_COUNT = 100
const MAX_RECENT_SCIENCE_COUNT = 6
const MAX_RECENT_SOURCE_COUNT = 5

/** The fields that consecutive notes tend to share. */
export type Classification = Pick<
  NoteContent,
  "sourceId" | "speaker" | "chapter" | "specialtyIds" | "scienceIds"
>

export interface RecentClassifications {
  /** That of the last saved note that has one. */
  previous: Classification | null
  /** Most recent first. */
  scienceIds: string[]
  /** Most recent first. */
  sourceIds: string[]
}

function isUnclassified(classification: Classification): boolean {
  const { sourceId, speaker, chapter, specialtyIds, scienceIds } = classification
  return !sourceId && !speaker && !chapter && specialtyIds.length + scienceIds.length === 0
}

/** Whether `superset` has every value that `subset` has. */
export function includesClassification(superset: Classification, subset: Classification): boolean {
  return (
    (!subset.sourceId || subset.sourceId === superset.sourceId) &&
    (!subset.speaker || subset.speaker === superset.speaker) &&
    (!subset.chapter || subset.chapter === superset.chapter) &&
    subset.specialtyIds.every(id => superset.specialtyIds.includes(id)) &&
    subset.scienceIds.every(id => superset.scienceIds.includes(id))
  )
}

function takeDistinct(ids: string[], count: number): string[] {
  return [...new Set(ids)].slice(0, count)
}

export async function getRecentClassifications(account: Account): Promise<RecentClassifications> {
  const rows = await account.database.query<{ json: string }>(
    `SELECT json_object('sourceId', source_id, 'speaker', speaker, 'chapter', chapter,
       'specialtyIds', json(specialty_ids), 'scienceIds', json(science_ids)) AS json
     FROM notes ORDER BY updated_at DESC, row_id DESC LIMIT ${RECENT_NOTE_COUNT}`
  )
  const classifications = rows.map((row): Classification => JSON.parse(row.json))
  return {
    previous: classifications.find(classification => !isUnclassified(classification)) ?? null,
    scienceIds: takeDistinct(
      classifications.flatMap(classification => classification.scienceIds),
      MAX_RECENT_SCIENCE_COUNT
    ),
    sourceIds: takeDistinct(
      classifications.flatMap(classification => classification.sourceId ?? []),
      MAX_RECENT_SOURCE_COUNT
    ),
  }
}
