import type { Account } from "@/lib/account/account"
import { readFile, writeFile } from "@/lib/export/fileStreams"
import {
  createProgressReporter,
  type JobOptions,
  type ProgressReporter,
} from "@/lib/export/progress"
import { CorruptZipError } from "@/lib/export/zip"
import {
  planClassification,
  writeClassification,
  type ClassificationPlan,
} from "@/lib/import/classificationPlan"
import { openImportFile, type ChunkSource, type ImportFile } from "@/lib/import/importFile"
import {
  listNeededFiles,
  loadAccountState,
  planNote,
  type NoteAction,
  type NotePlan,
} from "@/lib/import/notePlan"
import { readDocument, type ImportedDocument } from "@/lib/import/readDocument"
import type { ImportedFile, ImportedNote } from "@/lib/import/recordSchemas"
import { getMediaPath, writeLocalMedia } from "@/lib/media/mediaRecords"
import { writeNotes } from "@/lib/notes/mutations"
import type { StoredNote } from "@/lib/notes/noteRows"

/** Notes by what happens to them, and the other records that are written. */
export interface ImportSummary extends Record<NoteAction, number> {
  /** The added, restored and updated notes that lack their photo or recording. */
  withoutFile: number
  files: number
  sources: number
  sciences: number
  series: number
}

/** A file that has passed validation, and what importing it would do now. */
export interface ImportPreview {
  uri: string
  document: ImportedDocument
  summary: ImportSummary
}

interface ImportRun {
  account: Account
  importFile: ImportFile
  summary: ImportSummary
}

/** Makes every read of `importFile` report progress, which is also where a cancellation rejects. */
function addProgress(importFile: ImportFile, reportProgress: ProgressReporter): ImportFile {
  let readBytes = 0

  function trackSource(source: ChunkSource): ChunkSource {
    return {
      read: write =>
        source.read(async chunk => {
          await write(chunk)
          readBytes += chunk.length
          await reportProgress({ stage: "notes", ratio: readBytes / importFile.totalBytes })
        }),
    }
  }

  return {
    ...importFile,
    document: trackSource(importFile.document),
    findMedia(file) {
      const source = importFile.findMedia(file)
      return source && trackSource(source)
    },
  }
}

function runImport<Result>(
  account: Account,
  uri: string,
  options: JobOptions,
  operation: (run: ImportRun) => Promise<Result>
): Promise<Result> {
  const noteCounts = { add: 0, restore: 0, update: 0, keep: 0, skip: 0, withoutFile: 0 }
  const summary = { ...noteCounts, files: 0, sources: 0, sciences: 0, series: 0 }
  return readFile(account.services.files, uri, async reader => {
    const importFile = addProgress(await openImportFile(reader), createProgressReporter(options))
    return operation({ account, importFile, summary })
  })
}

function countNotes(summary: ImportSummary, plans: NotePlan[]): void {
  for (const { action, isFileMissing } of plans) {
    summary[action]++
    if (isFileMissing) summary.withoutFile++
  }
}

function countClassification(summary: ImportSummary, plan: ClassificationPlan): void {
  summary.sources = plan.sources.length
  summary.sciences = plan.sciences.length
  summary.series = plan.series.length
}

/** Passes each of `files` that the archive holds to `consume`. Returns the ids of the intact ones. */
async function unpackFiles(
  { importFile, summary }: ImportRun,
  files: ImportedFile[],
  consume: (file: ImportedFile, source: ChunkSource) => Promise<void>
): Promise<string[]> {
  const intactIds: string[] = []
  for (const file of files) {
    const entry = importFile.findMedia(file)
    if (!entry) continue
    try {
      await consume(file, entry)
      intactIds.push(file.id)
      summary.files++
    } catch (error) {
      // One damaged photo must not keep the rest of a backup from being restored.
      if (!(error instanceof CorruptZipError)) throw error
    }
  }
  return intactIds
}

/** Reads all of the file at `uri` and changes nothing. Rejects with an `ImportError`. */
export function previewImport(
  account: Account,
  uri: string,
  options: JobOptions = {}
): Promise<ImportPreview> {
  return runImport(account, uri, options, async run => {
    const { importFile, summary } = run
    const intactIds = new Set<string | null>()
    const document = await readDocument(importFile.document, async notes => {
      const state = await loadAccountState(account.database, notes, account.getTimestamp())
      const files = listNeededFiles(notes, state).filter(file => !intactIds.has(file.id))
      const ids = await unpackFiles(run, files, (_, source) => source.read(() => Promise.resolve()))
      ids.forEach(id => intactIds.add(id))
      const plans = notes.map(note => planNote(note, state, intactIds.has(note.mediaId)))
      countNotes(summary, plans)
    })
    const plan = await planClassification(account.database, document, account.getTimestamp())
    countClassification(summary, plan)
    return { uri, document, summary }
  })
}

function resolveReferences(note: StoredNote, plan: ClassificationPlan): StoredNote {
  return {
    ...note,
    sourceId: (note.sourceId && plan.sourceIds.get(note.sourceId)) ?? null,
    scienceIds: [...new Set(note.scienceIds.map(id => plan.scienceIds.get(id) ?? id))],
  }
}

async function importNotes(
  run: ImportRun,
  notes: ImportedNote[],
  classification: ClassificationPlan
): Promise<void> {
  const { account, summary } = run
  const notesWithFile = notes.filter(note => note.file !== null)
  const fileState = await loadAccountState(account.database, notesWithFile, account.getTimestamp())
  await unpackFiles(run, listNeededFiles(notesWithFile, fileState), async (file, source) => {
    await writeFile(account.services.files, getMediaPath(account, file), source.read)
    await writeLocalMedia(account, account.database, [file])
  })

  // Planned inside the transaction, so an edit that sync has just delivered is not overwritten.
  await account.commit(async transaction => {
    const state = await loadAccountState(transaction, notes, account.getTimestamp())
    const plans = notes.map(note => planNote(note, state, false))
    const writes = plans.flatMap(({ note }) =>
      note ? resolveReferences(note, classification) : []
    )
    await writeNotes(account, transaction, writes)
    countNotes(summary, plans)
  })
}

/**
 * Stores and queues what `preview` described, a batch at a time. After a cancellation or a
 * failure the stored batches stay, and importing the file again adds the rest.
 */
export function applyImport(
  account: Account,
  { uri, document }: ImportPreview,
  options: JobOptions = {}
): Promise<ImportSummary> {
  return runImport(account, uri, options, async run => {
    const classification = await writeClassification(account, document)
    countClassification(run.summary, classification)
    await readDocument(run.importFile.document, notes => importNotes(run, notes, classification))
    return run.summary
  })
}

export function hasChanges({
  add,
  restore,
  update,
  sources,
  sciences,
  series,
}: ImportSummary): boolean {
  return add + restore + update + sources + sciences + series > 0
}
