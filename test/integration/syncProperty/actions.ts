import { resolveConflict, type ConflictResolution } from "@/lib/notes/conflicts"
import { openDraft, saveDraft, updateDraft } from "@/lib/notes/drafts"
import { deleteNote, restoreNote } from "@/lib/notes/mutations"
import { getNote } from "@/lib/notes/queries"
import { addScience, createScienceId, deleteScience } from "@/lib/sciences/sciences"
import { createSeries, deleteSeries, restoreSeries, updateSeries } from "@/lib/series/series"
import { deleteSource, saveSource } from "@/lib/sources/sources"

import { addPhoto } from "../../support/mediaFactory"
import type { History } from "./history"
import type { Fault, SimulatedDevice } from "./simulatedDevice"

export interface ActionContext {
  device: SimulatedDevice
  history: History
  /** Selects a record or a variant. */
  choice: number
  faults: Fault[]
}

const SCIENCE_NAMES = ["Aviation", "Beekeeping"]
const CLOCK_SKEWS_MS = [0, -3_600_000, 3_600_000, -400 * 86_400_000, 90 * 86_400_000]
const RESOLUTIONS: ConflictResolution[] = ["original", "copy", "both"]

function pickItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length]
}

/** Picks among the oldest rows, so that the devices often work on the same record. */
async function pickId({ device, choice }: ActionContext, rows: string) {
  const candidates = await device.account.database.query<{ id: string }>(
    `SELECT id FROM ${rows} ORDER BY rowid LIMIT 3`
  )
  return pickItem(candidates, choice)?.id ?? null
}

async function pickNote(context: ActionContext, rows = "notes") {
  const id = await pickId(context, rows)
  return id === null ? null : getNote(context.device.account, id)
}

/** Opens the editor, or continues in the open one, and changes the content. */
async function typeInEditor(context: ActionContext, noteId: string | null) {
  const { device, history, choice } = context
  const draft = device.openDraft ?? (await openDraft(device.account, noteId))
  const content = { ...draft.content, body: `${draft.content.body} ${history.createWord()}`.trim() }
  if (choice % 4 === 0) {
    const { mediaId, hash } = await addPhoto(device.testDevice)
    history.mediaHashes.set(mediaId, hash)
    Object.assign(content, { type: "image", mediaId })
  }
  if (choice % 5 < 3) content.sourceId = await pickId(context, "sources")
  const scienceId = choice % 7 < 4 ? await pickId(context, "sciences") : null
  if (scienceId !== null) content.scienceIds = [...content.scienceIds, scienceId]
  await updateDraft(device.account, draft.noteId, content)
  device.openDraft = { ...draft, content }
}

async function saveOpenDraft({ device, history }: ActionContext) {
  if (!device.openDraft) return
  const { noteId, content } = device.openDraft
  device.openDraft = null
  await saveDraft(device.account, noteId, content)
  history.recordSave(content)
}

async function typeAndSave(context: ActionContext, noteId: string | null) {
  await typeInEditor(context, noteId)
  await saveOpenDraft(context)
}

export const ACTIONS = {
  createNote: context => typeAndSave(context, null),
  editNote: async context => typeAndSave(context, await pickId(context, "notes")),
  typeInEditor: async context => typeInEditor(context, await pickId(context, "notes")),
  saveOpenDraft,

  async deleteNote(context) {
    const note = await pickNote(context)
    if (!note) return
    await deleteNote(context.device.account, note.id)
    context.history.recordDeletion(note.body)
    context.device.deletedNote = note
  },

  async undoDeleteNote({ device, history }) {
    const note = device.deletedNote
    device.deletedNote = null
    if (!note || (await getNote(device.account, note.id))) return
    await restoreNote(device.account, note.id)
    history.recordDeletion(note.body, -1)
  },

  async resolveConflict(context) {
    const { device, history, choice } = context
    const copy = await pickNote(context, "notes WHERE conflict_of_id IS NOT NULL")
    if (!copy) return
    const original = await getNote(device.account, copy.conflictOfId!)
    const resolution = pickItem(RESOLUTIONS, choice >> 2)!
    await resolveConflict(device.account, copy.id, resolution)
    device.deletedNote = null
    if (resolution === "original") history.recordDeletion(copy.body)
    if (resolution === "copy" && original) history.recordDeletion(original.body)
  },

  async saveSource(context) {
    const id = context.choice % 2 === 0 ? await pickId(context, "sources") : null
    const source = { name: context.history.createWord(), kind: null, author: null, isbn: null }
    await saveSource(context.device.account, id, source)
  },

  async deleteSource(context) {
    const id = await pickId(context, "sources")
    const otherId = await pickId({ ...context, choice: context.choice >> 2 }, "sources")
    if (id !== null) await deleteSource(context.device.account, id, otherId === id ? null : otherId)
  },

  async toggleScience({ device: { account }, choice }) {
    const name = pickItem(SCIENCE_NAMES, choice)!
    const id = createScienceId("fiqh", name)
    const exists = await account.database.queryOne("SELECT 1 FROM sciences WHERE id = ?", [id])
    await (exists ? deleteScience(account, id) : addScience(account, "fiqh", name))
  },

  async toggleSeriesNote(context) {
    const { device, history } = context
    const noteId = await pickId({ ...context, choice: context.choice >> 2 }, "notes")
    if (noteId === null) return
    const name = history.createWord()
    const seriesId =
      (await pickId(context, "series")) ??
      (await createSeries(device.account, { name, noteIds: [] }))
    await updateSeries(device.account, seriesId, ({ noteIds }) => {
      if (noteIds.includes(noteId)) {
        history.recordSeriesRemoval(seriesId, noteId)
        return { name, noteIds: noteIds.filter(id => id !== noteId) }
      }
      history.recordSeriesAddition(seriesId, noteId)
      return { name, noteIds: [noteId, ...noteIds] }
    })
  },

  async deleteSeriesOrUndo(context) {
    const { device, history } = context
    const undoneId = device.deletedSeriesId
    device.deletedSeriesId = undoneId === null ? await pickId(context, "series") : null
    if (undoneId !== null) return restoreSeries(device.account, undoneId)
    if (device.deletedSeriesId === null) return
    await deleteSeries(device.account, device.deletedSeriesId)
    history.recordSeriesRemoval(device.deletedSeriesId)
  },

  // Not awaited, because a delayed response keeps it running during the next actions.
  sync: ({ device }) => void device.testDevice.sync(),

  /** Unlike `sync`, it pulls while a push is waiting for its response. */
  async pollOnce({ device }) {
    device.account.sync.setForeground(true)
    await device.waitUntilIdle()
    device.account.sync.setForeground(false)
  },

  goOffline: ({ device }) => device.testDevice.goOffline(),
  goOnline: ({ device }) => device.testDevice.goOnline(),
  injectFaults: ({ device, faults }) => void device.faults.push(...faults),
  deliverDelayedMessages: ({ device }) => device.deliverDelayedMessages(),
  skewClock: ({ device, choice }) =>
    void (device.testDevice.clockSkewMs = pickItem(CLOCK_SKEWS_MS, choice)!),

  async restart({ device }) {
    await device.testDevice.restart()
    device.deletedNote = null
    device.openDraft &&= await openDraft(device.account, device.openDraft.noteId)
  },
} satisfies Record<string, (context: ActionContext) => unknown>

export type ActionName = keyof typeof ACTIONS
