import { CHUNK_BYTES, type ChunkWriter } from "@/lib/export/fileStreams"
import { DOCUMENT_ENTRY_NAME } from "@/lib/export/format"
import { CorruptZipError, listZipEntries, type ZipEntry } from "@/lib/export/zip"
import { ImportError } from "@/lib/import/importError"
import type { ImportedFile } from "@/lib/import/recordSchemas"
import type { FileReader } from "@/lib/services"

const MEGABYTE = 1024 * 1024
/** The largest upload that the server accepts. */
const MAX_MEDIA_BYTES = 50 * MEGABYTE
/** An archive may unpack to this multiple of its size, or to `ALWAYS_ALLOWED_BYTES`. */
const MAX_COMPRESSION_RATIO = 100
const ALWAYS_ALLOWED_BYTES = 100 * MEGABYTE

const ZIP_SIGNATURE = [0x50, 0x4b]

export type ChunkSource = Pick<ZipEntry, "read">

/** A JSON export or a full backup. */
export interface ImportFile {
  /** The unpacked size of everything in the file. */
  totalBytes: number
  document: ChunkSource
  /** The archive's entry for `file`, if it has one of the stated size. */
  findMedia(file: ImportedFile): ChunkSource | undefined
}

/** Only the last part of a name counts, so the directories that re-zipping adds do not matter. */
function getBaseName(entry: ZipEntry): string {
  return entry.name.split(/[/\\]/).pop()!.toLowerCase()
}

/** `notes.json`, or else the archive's only JSON file, as when a JSON export has been zipped. */
function findDocument(entries: ZipEntry[]): ZipEntry {
  // macOS adds a "._" file beside each file.
  const jsonEntries = entries.filter(entry => /^[^.].*\.json$/.test(getBaseName(entry)))
  const namedEntries = jsonEntries.filter(entry => getBaseName(entry) === DOCUMENT_ENTRY_NAME)
  const [entry, otherEntry] = namedEntries.length > 0 ? namedEntries : jsonEntries
  if (!entry || (otherEntry && namedEntries.length === 0)) {
    throw new ImportError({ code: "not_export" })
  }
  if (otherEntry) throw new ImportError({ code: "several_exports" })
  return entry
}

function reportCorruption(code: "truncated" | "damaged"): (error: unknown) => never {
  return error => {
    throw error instanceof CorruptZipError ? new ImportError({ code }, error) : error
  }
}

async function openArchive(reader: FileReader): Promise<ImportFile> {
  // The central directory is at the end, so it is what an interrupted copy loses.
  const entries = await listZipEntries(reader).catch(reportCorruption("truncated"))
  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.size, 0)
  if (unpackedBytes > Math.max(reader.size * MAX_COMPRESSION_RATIO, ALWAYS_ALLOWED_BYTES)) {
    throw new ImportError({ code: "too_large" })
  }
  const documentEntry = findDocument(entries)
  if (documentEntry.isEncrypted) throw new ImportError({ code: "encrypted" })

  const entriesByName = new Map(entries.map(entry => [getBaseName(entry), entry]))
  return {
    totalBytes: unpackedBytes,
    document: {
      read: write => documentEntry.read(write).catch(reportCorruption("damaged")),
    },
    findMedia({ name, bytes }) {
      const entry = entriesByName.get(name.toLowerCase())
      return entry?.size === bytes && bytes <= MAX_MEDIA_BYTES ? entry : undefined
    },
  }
}

async function readChunks(reader: FileReader, write: ChunkWriter): Promise<void> {
  for (let offset = 0; offset < reader.size; offset += CHUNK_BYTES) {
    await write(await reader.read(offset, Math.min(CHUNK_BYTES, reader.size - offset)))
  }
}

/** Tells the two kinds apart by content: mail and chat apps rename files. */
export async function openImportFile(reader: FileReader): Promise<ImportFile> {
  if (reader.size < ZIP_SIGNATURE.length) throw new ImportError({ code: "truncated" })
  const prefix = await reader.read(0, ZIP_SIGNATURE.length)
  if (ZIP_SIGNATURE.every((byte, index) => prefix[index] === byte)) return openArchive(reader)
  return {
    totalBytes: reader.size,
    document: { read: write => readChunks(reader, write) },
    findMedia: () => undefined,
  }
}
