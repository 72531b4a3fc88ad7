import { z } from "zod"

import type { Account } from "@/lib/account/account"
import type { SqlExecutor } from "@/lib/database/database"
import { createOptionalTextSchema, MAX_NAME_LENGTH, nameSchema } from "@/lib/notes/limits"
import { writeNotes } from "@/lib/notes/mutations"
import { queryStoredNotes } from "@/lib/notes/noteRows"
import { SOURCE_KINDS, type Source, type SourceContent } from "@/lib/sources/types"
import { queueChanges } from "@/lib/sync/queue"

export interface SourceWithCount extends Source {
  noteCount: number
}

export const MAX_ISBN_LENGTH = 32
export const EMPTY_SOURCE: SourceContent = { name: "", kind: null, author: null, isbn: null }

const REASSIGNMENT_BATCH_SIZE = 500
const SOURCE_COLUMNS = "id, name, kind, author, isbn, created_at AS createdAt"

/** A valid source. Its output is the form in which a source is stored. */
export const sourceSchema = z.object({
  name: nameSchema,
  kind: z.enum(SOURCE_KINDS).nullable(),
  author: createOptionalTextSchema(MAX_NAME_LENGTH),
  isbn: createOptionalTextSchema(MAX_ISBN_LENGTH),
}) satisfies z.ZodType<SourceContent, SourceContent>

/** An empty text field equals `null`. */
export function isSameSource(first: SourceContent, second: SourceContent): boolean {
  return sourceSchema.keyof().options.every(field => (first[field] ?? "") === (second[field] ?? ""))
}

/** Ordered by name. */
export function listSources(account: Account): Promise<SourceWithCount[]> {
  return account.database.query(
    `SELECT ${SOURCE_COLUMNS}, (SELECT count(*) FROM notes WHERE source_id = sources.id) AS noteCount
     FROM sources ORDER BY name_key, id`
  )
}

function querySource(executor: SqlExecutor, id: string): Promise<Source | null> {
  return executor.queryOne(`SELECT ${SOURCE_COLUMNS} FROM sources WHERE id = ?`, [id])
}

export function getSource(account: Account, id: string): Promise<Source | null> {
  return querySource(account.database, id)
}

/** Creates a source when `id` is `null`, and returns its id. Invalid content rejects with a `ZodError`. */
export async function saveSource(
  account: Account,
  id: string | null,
  content: SourceContent
): Promise<string> {
  const validContent = sourceSchema.parse(content)
  const sourceId = id ?? account.services.createId()
  await account.commit(async transaction => {
    const source = await querySource(transaction, sourceId)
    if (source && isSameSource(source, validContent)) return
    const updatedAt = account.getTimestamp()
    const fields = { ...validContent, createdAt: source?.createdAt ?? updatedAt, updatedAt }
    await queueChanges(account, transaction, "source", [{ id: sourceId, fields }])
  })
  return sourceId
}

async function reassignNotes(
  account: Account,
  transaction: SqlExecutor,
  sourceId: string,
  replacementId: string | null
): Promise<void> {
  // The notes keep `updatedAt`, so that an edit of their text on another device wins a conflict.
  while (true) {
    const notes = await queryStoredNotes(transaction, "WHERE source_id = ? LIMIT ?", [
      sourceId,
      REASSIGNMENT_BATCH_SIZE,
    ])
    if (notes.length === 0) break
    const reassignedNotes = notes.map(note => ({ ...note, sourceId: replacementId }))
    await writeNotes(account, transaction, reassignedNotes)
  }
  for (const column of ["original", "content"]) {
    await transaction.query(
      `UPDATE drafts SET ${column} = json_set(${column}, '$.sourceId', ?) WHERE ${column} ->> 'sourceId' = ?`,
      [replacementId, sourceId]
    )
  }
}

/** Moves the source's notes to `replacementId`, or clears their source for `null`, and deletes it. */
export async function deleteSource(
  account: Account,
  id: string,
  replacementId: string | null
): Promise<void> {
  if (replacementId === id) throw new Error(`replacementId ${id} is the source being deleted`)
  await account.commit(async transaction => {
    await reassignNotes(account, transaction, id, replacementId)
    // The server keeps a source that a note refers to, so the queued notes go first.
    const queuedNotes = await transaction.query<{ id: string }>(
      "SELECT record_id AS id FROM mutations WHERE kind = 'note' AND error_code IS NULL"
    )
    await queueChanges(account, transaction, "source", [
      { id, fields: null, dependencyIds: queuedNotes.map(note => note.id) },
    ])
  })
}
