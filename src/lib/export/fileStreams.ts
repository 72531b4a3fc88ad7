import type { FileReader, FileStore } from "@/lib/services"

export type ChunkWriter = (chunk: Uint8Array) => Promise<void>
export type TextWriter = (text: string) => Promise<void>

export const CHUNK_BYTES = 256 * 1024

/** Opens `uri` for the duration of `read`. */
export async function readFile<Result>(
  files: FileStore,
  uri: string,
  read: (reader: FileReader) => Promise<Result>
): Promise<Result> {
  const reader = await files.openReader(uri)
  try {
    return await read(reader)
  } finally {
    await reader.close()
  }
}

/** Creates `path` from the chunks that `produce` writes. A failure leaves no file. */
export async function writeFile<Result>(
  files: FileStore,
  path: string,
  produce: (write: ChunkWriter) => Promise<Result>
): Promise<Result> {
  const writer = await files.openWriter(path)
  try {
    return await produce(chunk => writer.write(chunk)).finally(() => writer.close())
  } catch (error) {
    await files.remove(path)
    throw error
  }
}

/** `writeFile` for UTF-8 text. */
export function writeTextFile<Result>(
  files: FileStore,
  path: string,
  produce: (write: TextWriter) => Promise<Result>
): Promise<Result> {
  const encoder = new TextEncoder()
  return writeFile(files, path, write => produce(text => write(encoder.encode(text))))
}
