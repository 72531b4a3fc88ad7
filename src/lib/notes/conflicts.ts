import type { Account } from "@/lib/account/account"
import { countCharacters, MAX_TITLE_LENGTH } from "@/lib/notes/limits"
import { removeNote, writeNotes } from "@/lib/notes/mutations"
import { getStoredNote, type StoredNote } from "@/lib/notes/noteRows"
import { getNote, getNotes } from "@/lib/notes/queries"
import type { Note } from "@/lib/notes/types"

export interface Conflict {
  /** `null` when the note was deleted. */
  original: Note | null
  copy: Note
}

/** The version to keep. */
export type ConflictResolution = "original" | "copy" | "both"

const MAX_LISTED_CONFLICTS = 100

/** What the server appends to the title of a conflict copy. */
const COPY_SUFFIX = / ?\((conflict copy|نسخة متعارضة)\)$/

/** The newest conflicts; the status store has the full count. */
export async function listConflicts(account: Account): Promise<Conflict[]> {
  const rows = await account.database.query<{ id: string; originalId: string }>(
    `SELECT id, conflict_of_id AS originalId FROM notes WHERE conflict_of_id IS NOT NULL
     ORDER BY updated_at DESC LIMIT ?`,
    [MAX_LISTED_CONFLICTS]
  )
  const notes = await getNotes(
    account,
    rows.flatMap(row => [row.id, row.originalId])
  )
  const notesById = new Map(notes.map(note => [note.id, note]))
  return rows.flatMap(({ id, originalId }) => {
    const copy = notesById.get(id)
    return copy ? [{ original: notesById.get(originalId) ?? null, copy }] : []
  })
}

/** `null` when the conflict is already resolved, on this device or another. */
export async function getConflict(account: Account, copyId: string): Promise<Conflict | null> {
  const copy = await getNote(account, copyId)
  if (!copy?.conflictOfId) return null
  return { original: await getNote(account, copy.conflictOfId), copy }
}

/** The title that the user gave `copy`, before the server shortened it and added the suffix. */
export function getTitleWithoutSuffix(
  copy: StoredNote,
  original: StoredNote | null
): string | null {
  if (copy.title === null) return null
  const title = copy.title.replace(COPY_SUFFIX, "")
  // A shortened title fills the limit, less a trailing space that the server trimmed.
  const wasShortened = countCharacters(copy.title) >= MAX_TITLE_LENGTH - 1
  return wasShortened && original?.title?.startsWith(title) ? original.title : title || null
}

export function resolveConflict(
  account: Account,
  copyId: string,
  resolution: ConflictResolution
): Promise<void> {
  return account.commit(async transaction => {
    const copy = await getStoredNote(transaction, copyId)
    if (!copy?.conflictOfId) return
    if (resolution === "original") return removeNote(account, transaction, copy)

    const original = await getStoredNote(transaction, copy.conflictOfId)
    const title = getTitleWithoutSuffix(copy, original)
    const keptNote = { ...copy, title, conflictOfId: null, updatedAt: account.getTimestamp() }
    if (resolution === "both" || !original) return writeNotes(account, transaction, [keptNote])

    // The content moves to the original's id, which series refer to.
    const { id, createdAt, conflictOfId } = original
    await writeNotes(account, transaction, [{ ...keptNote, id, createdAt, conflictOfId }])
    await removeNote(account, transaction, copy, [id])
  })
}
