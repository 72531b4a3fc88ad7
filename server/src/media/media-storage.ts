import type { Readable } from "node:stream"

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number
  end: number
}

/** Stores files under keys of the form `<account id>/<random id>`. */
export abstract class MediaStorage {
  /** The local directory that uploads are streamed into before `saveFile`. */
  abstract readonly uploadDirectory: string

  /** Stores the file at `uploadPath`, and may move it. The file is durable when this resolves. */
  abstract saveFile(key: string, uploadPath: string): Promise<void>

  abstract openFile(key: string, range?: ByteRange): Promise<Readable>

  /** Removes the file `key`, or every file under the prefix `key`. There may be none. */
  abstract removeFiles(key: string): Promise<void>
}
