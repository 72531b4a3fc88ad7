import type { Account } from "@/lib/account/account"
import type { SqlExecutor } from "@/lib/database/database"
import { EMPTY_CONTENT, isSameContent, serializeContent } from "@/lib/notes/content"
import { noteSchema } from "@/lib/notes/limits"
import { writeNotes } from "@/lib/notes/mutations"
import { getStoredNote } from "@/lib/notes/noteRows"
import type { Draft, NoteContent } from "@/lib/notes/types"
import type { Classification } from "@/lib/suggestions/recentClassifications"
import { getBaseVersion } from "@/lib/sync/queue"

export class NoteNotFoundError extends Error {
  constructor(noteId: string) {
    super(`Note ${noteId} does not exist`)
    this.name = "NoteNotFoundError"
  }
}

interface DraftRow {
  noteId: string
  baseVersion: number
  createdAt: string | null
  conflictOfId: string | null
  original: string
  content: string
}

const DRAFT_COLUMNS = `note_id AS noteId, base_version AS baseVersion, created_at AS createdAt,
  conflict_of_id AS conflictOfId, original, content`

function parseDraft({ noteId, createdAt, original, content }: DraftRow): Draft {
  return {
    noteId,
    isNew: createdAt === null,
    original: JSON.parse(original),
    content: JSON.parse(content),
  }
}

function getDraftRow(transaction: SqlExecutor, noteId: string): Promise<DraftRow | null> {
  return transaction.queryOne(`SELECT ${DRAFT_COLUMNS} FROM drafts WHERE note_id = ?`, [noteId])
}

/**
 * Starts editing `noteId`, or for `null` a new note that has `classification`.
 * A stored draft with changes is resumed.
 * Call it once for each editor: the draft's base version is that of the content it returns.
 */
export function openDraft(
  account: Account,
  noteId: string | null,
  classification: Partial<Classification> = {}
): Promise<Draft> {
  return account.database.transaction(async transaction => {
    const id = noteId ?? account.services.createId()
    const storedRow = await getDraftRow(transaction, id)
    if (storedRow && (storedRow.content !== storedRow.original || storedRow.createdAt === null)) {
      return parseDraft(storedRow)
    }

    const note = await getStoredNote(transaction, id)
    if (noteId !== null && !note) throw new NoteNotFoundError(noteId)
    const content = serializeContent(note ?? { ...EMPTY_CONTENT, ...classification })
    const row = await transaction.queryOne<DraftRow>(
      `INSERT OR REPLACE INTO drafts (note_id, base_version, created_at, conflict_of_id, original, content)
       VALUES (?, ?, ?, ?, ?, ?) RETURNING ${DRAFT_COLUMNS}`,
      [
        id,
        await getBaseVersion(transaction, "note", id),
        note?.createdAt ?? null,
        note?.conflictOfId ?? null,
        content,
        content,
      ]
    )
    return parseDraft(row!)
  })
}

/** Stores unvalidated `content`. It does nothing once the draft is saved or discarded. */
export async function updateDraft(
  account: Account,
  noteId: string,
  content: NoteContent
): Promise<void> {
  await account.database.query("UPDATE drafts SET content = ? WHERE note_id = ?", [
    serializeContent(content),
    noteId,
  ])
}

export function discardDraft(account: Account, noteId: string): Promise<void> {
  return account.commit(async transaction => {
    await transaction.query("DELETE FROM drafts WHERE note_id = ?", [noteId])
  })
}

/** Saves `content` as the note and closes the draft. Invalid content rejects with a `ZodError`. */
export async function saveDraft(
  account: Account,
  noteId: string,
  content: NoteContent
): Promise<void> {
  const validContent = noteSchema.parse(content)
  await account.commit(async transaction => {
    const draft = await getDraftRow(transaction, noteId)
    const note = await getStoredNote(transaction, noteId)
    if (!draft) {
      // A second press of Save finds the note that the first one wrote.
      if (note && isSameContent(note, validContent)) return
      throw new Error(`Note ${noteId} has no open draft`)
    }

    await transaction.query("DELETE FROM drafts WHERE note_id = ?", [noteId])
    if (serializeContent(validContent) === draft.original) return
    const updatedAt = account.getTimestamp()
    await writeNotes(account, transaction, [
      {
        ...validContent,
        id: noteId,
        baseVersion: draft.baseVersion,
        conflictOfId: note ? note.conflictOfId : draft.conflictOfId,
        createdAt: draft.createdAt ?? updatedAt,
        updatedAt,
      },
    ])
  })
}

/** The drafts that differ from what the editor opened, most recently opened first. */
export async function listUnsavedDrafts(account: Account): Promise<Draft[]> {
  const rows = await account.database.query<DraftRow>(
    `SELECT ${DRAFT_COLUMNS} FROM drafts WHERE content <> original ORDER BY rowid DESC`
  )
  return rows.map(parseDraft)
}

/** Call it only while no editor is open. */
export async function clearUnchangedDrafts(database: SqlExecutor): Promise<void> {
  await database.query("DELETE FROM drafts WHERE content = original")
}
