import type { Account } from "@/lib/account/account"
import { getExportDirectory } from "@/lib/export/exportDirectory"
import { readFile, writeFile, writeTextFile } from "@/lib/export/fileStreams"
import { DOCUMENT_ENTRY_NAME } from "@/lib/export/format"
import { writeJsonExport } from "@/lib/export/jsonExport"
import { readMediaFiles } from "@/lib/export/mediaFiles"
import type { ProgressReporter } from "@/lib/export/progress"
import type { RecordReader } from "@/lib/export/records"
import { writeMissingFileList, type ExportLocale } from "@/lib/export/textExport"
import { writeZip, type ZipEntryWriter } from "@/lib/export/zip"

const MISSING_FILES_ENTRY_NAME = "missing-files.txt"

export interface ExportContext {
  account: Account
  records: RecordReader
  locale: ExportLocale
  exportedAt: string
  signal: AbortSignal | undefined
  reportProgress: ProgressReporter
}

export interface ExportContent {
  noteCount: number
  /** One note for each photo or recording that a full backup lacks. */
  missingFileNoteIds: string[]
}

async function addEntries(
  { account, records, locale, exportedAt, signal, reportProgress }: ExportContext,
  addEntry: ZipEntryWriter,
  temporaryPath: string
): Promise<ExportContent> {
  const { files } = account.services

  async function addFile(name: string, path: string, compression: "deflate" | "store") {
    await readFile(files, await files.getUri(path), file => addEntry(name, file, compression))
  }

  // Text goes through a file, because an entry of unknown size needs ZIP64, which some tools lack.
  const noteCount = await writeTextFile(files, temporaryPath, write =>
    writeJsonExport(write, records, exportedAt)
  )
  await addFile(DOCUMENT_ENTRY_NAME, temporaryPath, "deflate")

  const missingFileNoteIds = await readMediaFiles(account, {
    downloadPath: temporaryPath,
    signal,
    reportProgress,
    onFile: (fileName, path) => addFile(`media/${fileName}`, path, "store"),
  })
  if (missingFileNoteIds.length > 0) {
    await writeTextFile(files, temporaryPath, write =>
      writeMissingFileList(write, records, missingFileNoteIds, locale)
    )
    await addFile(MISSING_FILES_ENTRY_NAME, temporaryPath, "deflate")
  }
  return { noteCount, missingFileNoteIds }
}

/** Writes the ZIP of the JSON export and every photo and recording to `path`. */
export async function writeBackup(context: ExportContext, path: string): Promise<ExportContent> {
  const { files } = context.account.services
  const temporaryPath = `${getExportDirectory(context.account)}/entry.tmp`
  const content = await writeFile(files, path, write =>
    writeZip(
      async chunk => {
        await write(chunk)
        await context.reportProgress()
      },
      addEntry => addEntries(context, addEntry, temporaryPath)
    )
  )
  await files.remove(temporaryPath)
  return content
}
