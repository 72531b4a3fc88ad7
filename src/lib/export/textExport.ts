import type { Language } from "@/lib/api/client"
import type { TextWriter } from "@/lib/export/fileStreams"
import type { ExportedNote, NamedReference } from "@/lib/export/format"
import type { RecordReader } from "@/lib/export/records"

type FieldName = "specialties" | "sciences" | "source" | "speaker" | "chapter" | "pageReference"

export type ExportLabel = FieldName | "image" | "audio" | "date" | "series" | "missingFiles"

/** The interface language, for the parts of an export that people read. */
export interface ExportLocale {
  language: Language
  /** The first line of a plain text export. */
  heading: string
  labels: Record<ExportLabel, string>
  getNoteTitle(note: Pick<ExportedNote, "title" | "body" | "type">): string
  formatDate(date: string): string
  formatNumber(value: number): string
}

/** Without it, some text viewers decode Arabic as Latin-1. */
const BYTE_ORDER_MARK = "\uFEFF"
const SEPARATOR = `\n${"─".repeat(32)}\n\n`

function joinNames(references: NamedReference[], language: Language): string {
  return references.flatMap(({ name }) => name ?? []).join(language === "ar" ? "، " : ", ")
}

function formatNote(note: ExportedNote, locale: ExportLocale): string {
  const fields: [ExportLabel, string | null | undefined][] = [
    [note.type === "audio" ? "audio" : "image", note.media?.url],
    ["specialties", joinNames(note.specialties, locale.language)],
    ["sciences", joinNames(note.sciences, locale.language)],
    ["source", note.source?.name],
    ["speaker", note.speaker],
    ["chapter", note.chapter],
    ["pageReference", note.pageReference],
    ["date", locale.formatDate(note.createdAt)],
  ]
  const details = fields
    .flatMap(([label, value]) => (value ? `${locale.labels[label]}: ${value}\n` : []))
    .join("")
  return SEPARATOR + [note.title, note.body, details].filter(Boolean).join("\n\n")
}

/** Identifies `note` in a list. The date tells equal titles apart. */
function formatReference(note: ExportedNote, locale: ExportLocale): string {
  return `${locale.getNoteTitle(note)} (${locale.formatDate(note.createdAt)})`
}

/** Writes every note, then every series as a numbered list. Returns the number of notes. */
export async function writeTextExport(
  write: TextWriter,
  records: RecordReader,
  exportedAt: string,
  locale: ExportLocale
): Promise<number> {
  await write(`${BYTE_ORDER_MARK}${locale.heading}\n${locale.formatDate(exportedAt)}\n`)
  const noteCount = await records.readNotes(notes =>
    write(notes.map(note => formatNote(note, locale)).join(""))
  )
  for (const series of await records.listSeries()) {
    let position = 0
    await write(`${SEPARATOR}${locale.labels.series}: ${series.name}\n\n`)
    await records.readNotesById(series.noteIds, notes => {
      const lines = notes.map(
        note => `${locale.formatNumber(++position)}. ${formatReference(note, locale)}\n`
      )
      return write(lines.join(""))
    })
  }
  return noteCount
}

/** Lists the notes of `noteIds`, each with the link to its photo or recording. */
export async function writeMissingFileList(
  write: TextWriter,
  records: RecordReader,
  noteIds: string[],
  locale: ExportLocale
): Promise<void> {
  await write(`${BYTE_ORDER_MARK}${locale.labels.missingFiles}\n`)
  await records.readNotesById(noteIds, notes => {
    const lines = notes.map(
      note => `\n${formatReference(note, locale)}\n${note.media?.url ?? ""}\n`
    )
    return write(lines.join(""))
  })
}
