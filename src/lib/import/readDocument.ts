import { FORMAT_NAME, FORMAT_VERSION } from "@/lib/export/format"
import { ImportError, type Collection } from "@/lib/import/importError"
import type { ChunkSource } from "@/lib/import/importFile"
import { createJsonStream, type JsonValue } from "@/lib/import/jsonStream"
import {
  dateSchema,
  RECORD_SCHEMAS,
  type ImportedNote,
  type ImportedRecords,
} from "@/lib/import/recordSchemas"

const NOTE_BATCH_SIZE = 250

/** An export without its notes. */
export interface ImportedDocument {
  exportedAt: string | null
  sources: ImportedRecords["sources"][]
  sciences: ImportedRecords["sciences"][]
  series: ImportedRecords["series"][]
}

type Header = Record<string, unknown>

function assertSupportedHeader({ format, version }: Header): void {
  if (format !== FORMAT_NAME) throw new ImportError({ code: "not_export" })
  if (typeof version === "number" && version > FORMAT_VERSION) {
    throw new ImportError({ code: "newer_version", version })
  }
  if (version !== FORMAT_VERSION) throw new ImportError({ code: "damaged" })
}

function isCollection(member: string): member is Collection {
  return Object.keys(RECORD_SCHEMAS).includes(member)
}

/**
 * Validates the whole JSON document and calls `onNotes` with one batch of notes at a time.
 * Members come in any order, so `onNotes` may run before an `ImportError` is found.
 */
export async function readDocument(
  source: ChunkSource,
  onNotes: (notes: ImportedNote[]) => Promise<void>
): Promise<ImportedDocument> {
  const header: Header = {}
  const records: { [Name in Collection]: ImportedRecords[Name][] } = {
    notes: [],
    sources: [],
    sciences: [],
    series: [],
  }
  const seenIds = new Set<string>()
  // Reported after the header, since a newer version explains any invalid record.
  let recordError: ImportError | undefined

  function addRecord<Name extends Collection>(collection: Name, index: number, value: unknown) {
    const { data: record, error } = RECORD_SCHEMAS[collection].safeParse(value)
    const location = { code: "invalid_record", collection, position: index + 1 } as const
    if (error) {
      const { path, message } = error.issues[0]!
      const reason = message === "too_long" ? "too_long" : "invalid"
      recordError = new ImportError({ ...location, field: path.join(".") || "id", reason }, error)
    } else if (seenIds.has(record.id)) {
      recordError = new ImportError({ ...location, field: "id", reason: "duplicate" })
    } else {
      seenIds.add(record.id)
      records[collection].push(record)
    }
  }

  function addValue({ member, index, value }: JsonValue): void {
    if (index === undefined) header[member] = value
    else if (isCollection(member) && !recordError) addRecord(member, index, value)
  }

  const stream = createJsonStream(["format", "version", "exportedAt"], addValue)

  /** A file with a syntax error and no sign of being an export is not a damaged one. */
  function parseChunk(chunk: Uint8Array): void {
    try {
      stream.write(chunk)
    } catch (error) {
      const isDamaged = error instanceof ImportError && error.problem.code === "damaged"
      const isExport =
        header.format === FORMAT_NAME ||
        seenIds.size > 0 ||
        new TextDecoder().decode(chunk).includes(FORMAT_NAME)
      throw isDamaged && !isExport ? new ImportError({ code: "not_export" }, error) : error
    }
  }

  await source.read(async chunk => {
    parseChunk(chunk)
    if ("format" in header && "version" in header) {
      assertSupportedHeader(header)
      if (recordError) throw recordError
    }
    if (records.notes.length >= NOTE_BATCH_SIZE) await onNotes(records.notes.splice(0))
  })
  stream.end()
  assertSupportedHeader(header)

  const { notes, ...otherRecords } = records
  if (notes.length > 0) await onNotes(notes)
  return { ...otherRecords, exportedAt: dateSchema.safeParse(header.exportedAt).data ?? null }
}
