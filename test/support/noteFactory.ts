import type { Account } from "@/lib/account/account"
import { EMPTY_CONTENT } from "@/lib/notes/content"
import { openDraft, saveDraft } from "@/lib/notes/drafts"
import { writeNotes, type NoteWrite } from "@/lib/notes/mutations"
import { listNotes } from "@/lib/notes/queries"
import type { NoteContent } from "@/lib/notes/types"

const WRITE_BATCH_SIZE = 1_000

/** Opens the editor on `noteId`, applies `changes` and presses Save. Returns the note's id. */
export async function editNote(
  account: Account,
  noteId: string | null,
  changes: Partial<NoteContent>
): Promise<string> {
  const draft = await openDraft(account, noteId)
  await saveDraft(account, draft.noteId, { ...draft.content, ...changes })
  return draft.noteId
}

/** Saves a new note through the editor's path. Returns its id. */
export function createNote(account: Account, content: Partial<NoteContent> = {}): Promise<string> {
  return editNote(account, null, { body: "فائدة", ...content })
}

/** Stores and queues many notes quickly, with any ids and dates given. Returns their ids. */
export async function createNotes(
  account: Account,
  notes: Partial<NoteWrite>[]
): Promise<string[]> {
  const timestamp = account.getTimestamp()
  const writes = notes.map(note => ({
    ...EMPTY_CONTENT,
    id: account.services.createId(),
    body: "فائدة",
    conflictOfId: null,
    createdAt: timestamp,
    updatedAt: note.createdAt ?? timestamp,
    ...note,
  }))
  await account.commit(async transaction => {
    for (let start = 0; start < writes.length; start += WRITE_BATCH_SIZE) {
      await writeNotes(account, transaction, writes.slice(start, start + WRITE_BATCH_SIZE))
    }
  })
  return writes.map(note => note.id)
}

/** The bodies of the newest 1,000 notes, sorted. */
export async function listBodies(account: Account): Promise<string[]> {
  const { items } = await listNotes(account, { limit: 1_000 })
  return items.map(note => note.body).sort()
}
