import dayjs from "dayjs"

import type { Account } from "@/lib/account/account"
import { createSemaphore } from "@/lib/concurrency/semaphore"
import { writeBackup, type ExportContent, type ExportContext } from "@/lib/export/backup"
import { getExportDirectory, removeExports } from "@/lib/export/exportDirectory"
import { writeTextFile } from "@/lib/export/fileStreams"
import { writeJsonExport } from "@/lib/export/jsonExport"
import { createProgressReporter, type JobOptions } from "@/lib/export/progress"
import { createRecordReader } from "@/lib/export/records"
import { writeTextExport, type ExportLocale } from "@/lib/export/textExport"

/** Each is also the file's extension. */
export const EXPORT_FORMATS = ["zip", "json", "txt"] as const
export type ExportFormat = (typeof EXPORT_FORMATS)[number]

export interface ExportRequest {
  format: ExportFormat
  locale: ExportLocale
}

export interface ExportResult extends ExportContent {
  format: ExportFormat
  uri: string
  fileName: string
  mimeType: string
  bytes: number
}

const MIME_TYPES: Record<ExportFormat, string> = {
  zip: "application/zip",
  json: "application/json",
  txt: "text/plain",
}

/** A cancelled export cleans up before the next one uses the directory. */
const runExclusive = createSemaphore(1)

async function writeExport(
  context: ExportContext,
  format: ExportFormat,
  path: string
): Promise<ExportContent> {
  if (format === "zip") return writeBackup(context, path)
  const { account, records, exportedAt, locale } = context
  const noteCount = await writeTextFile(account.services.files, path, write =>
    format === "json"
      ? writeJsonExport(write, records, exportedAt)
      : writeTextExport(write, records, exportedAt, locale)
  )
  return { noteCount, missingFileNoteIds: [] }
}

/** Writes every note on the device to one file, which replaces the previous export. */
export function exportAccount(
  account: Account,
  { format, locale }: ExportRequest,
  options: JobOptions = {}
): Promise<ExportResult> {
  const { signal } = options
  const { files } = account.services
  return runExclusive(async () => {
    const reportProgress = createProgressReporter(options)
    const records = await createRecordReader(account, locale.language, reportProgress)
    const exportedAt = account.getTimestamp()
    const fileName = `shawarid-${dayjs(exportedAt).format("YYYY-MM-DD")}.${format}`
    const path = `${getExportDirectory(account)}/${fileName}`

    await removeExports(account)
    try {
      const context = { account, records, locale, exportedAt, signal, reportProgress }
      const content = await writeExport(context, format, path)
      const [uri, bytes] = await Promise.all([files.getUri(path), files.getSize(path)])
      return { ...content, format, uri, fileName, mimeType: MIME_TYPES[format], bytes: bytes! }
    } catch (error) {
      await removeExports(account)
      throw error
    }
  })
}

export interface ExportOverview {
  noteCount: number
  fileCount: number
  fileBytes: number
  /** The photos and recordings that a full backup has to download. */
  remoteFileCount: number
}

export async function getExportOverview(account: Account): Promise<ExportOverview> {
  const overview = await account.database.queryOne<ExportOverview>(
    `SELECT (SELECT count(*) FROM notes) AS noteCount, count(*) AS fileCount,
            total(bytes) AS fileBytes, count(*) - count(local_path) AS remoteFileCount
     FROM (SELECT DISTINCT media_id FROM notes WHERE media_id IS NOT NULL)
     LEFT JOIN media ON media.id = media_id`
  )
  return overview!
}
