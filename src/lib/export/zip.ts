// The build without WebAssembly. Keep its version pinned: later ones contain an `import()`
// expression, which the Hermes compiler rejects.
import { configure, Reader, ZipReader, ZipWriter } from "@zip.js/zip.js/index-native.cjs"

import { DeflateStream, InflateStream } from "@/lib/export/deflateStreams"
import { CHUNK_BYTES, type ChunkWriter } from "@/lib/export/fileStreams"
import type { FileReader } from "@/lib/services"

configure({
  useWebWorkers: false,
  useCompressionStream: false,
  // zip.js's own JavaScript inflater returns wrong bytes for some valid entries.
  CompressionStreamZlib: DeflateStream,
  DecompressionStreamZlib: InflateStream,
  chunkSize: CHUNK_BYTES,
  // An import reads a media entry while it is reading the notes' entry.
  maxWorkers: 4,
})

export class CorruptZipError extends Error {
  constructor(cause: unknown) {
    super("The ZIP data cannot be decoded", { cause })
    this.name = "CorruptZipError"
  }
}

export type RandomAccessFile = Pick<FileReader, "size" | "read">

export interface ZipEntry {
  name: string
  /** The unpacked size. `read` fails rather than exceed it. */
  size: number
  isEncrypted: boolean
  /** Rejects with a `CorruptZipError`, for a wrong CRC-32 too, or with the error of `write`. */
  read(write: ChunkWriter): Promise<void>
}

export type ZipEntryWriter = (
  name: string,
  file: RandomAccessFile,
  compression: "deflate" | "store"
) => Promise<void>

class RandomAccessReader extends Reader<RandomAccessFile> {
  constructor(private readonly file: RandomAccessFile) {
    super(file)
    this.size = file.size
  }

  async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const availableLength = Math.min(length, this.size - offset)
    return availableLength > 0 ? this.file.read(offset, availableLength) : new Uint8Array()
  }
}

/** Runs `operation` on a stream into `write`. zip.js would replace the error of `write` with its own. */
async function runWithSink<Result>(
  write: ChunkWriter,
  operation: (sink: WritableStream<Uint8Array>) => Promise<Result>
): Promise<Result> {
  const writeErrors: unknown[] = []
  const sink = new WritableStream<Uint8Array>({
    write: chunk =>
      write(chunk).catch(error => {
        writeErrors.push(error)
        throw error
      }),
  })
  return operation(sink).catch(error => {
    throw writeErrors[0] ?? error
  })
}

function throwCorruptZipError(cause: unknown): never {
  throw new CorruptZipError(cause)
}

/** Reads the central directory of `file`, or rejects with a `CorruptZipError`. */
export async function listZipEntries(file: RandomAccessFile): Promise<ZipEntry[]> {
  const zipReader = new ZipReader(new RandomAccessReader(file), { checkSignature: true })
  const entries = await zipReader.getEntries().catch(throwCorruptZipError)
  return entries
    .filter(entry => !entry.directory)
    .map(entry => ({
      name: entry.filename,
      size: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
      read: write =>
        runWithSink(write, async sink => {
          await entry.getData(sink).catch(throwCorruptZipError)
        }),
    }))
}

/** Streams the entries that `produce` adds to `write`. Past 4 GB or 65,535 entries it is ZIP64. */
export function writeZip<Result>(
  write: ChunkWriter,
  produce: (addEntry: ZipEntryWriter) => Promise<Result>
): Promise<Result> {
  return runWithSink(write, async sink => {
    const zipWriter = new ZipWriter(sink)
    const result = await produce(async (name, file, compression) => {
      const level = compression === "deflate" ? 1 : 0
      await zipWriter.add(name, new RandomAccessReader(file), { level })
    })
    await zipWriter.close()
    return result
  })
}
