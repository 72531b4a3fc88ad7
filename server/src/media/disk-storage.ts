import { mkdir, open, rename, rm } from "node:fs/promises"
import { dirname, join } from "node:path"
import type { Readable } from "node:stream"
import { MediaStorage, type ByteRange } from "./media-storage.js"

export class DiskStorage extends MediaStorage {
  /** Inside `directory`, because a rename is atomic only within one file system. */
  readonly uploadDirectory: string

  constructor(private readonly directory: string) {
    super()
    this.uploadDirectory = join(directory, "uploads")
  }

  async saveFile(key: string, uploadPath: string): Promise<void> {
    const path = join(this.directory, key)
    await flushToDisk(uploadPath)
    await mkdir(dirname(path), { recursive: true, mode: 0o700 })
    await rename(uploadPath, path)
    await Promise.all([flushToDisk(dirname(path)), flushToDisk(this.directory)])
  }

  async openFile(key: string, range?: ByteRange): Promise<Readable> {
    const file = await open(join(this.directory, key))
    return file.createReadStream(range)
  }

  async removeFiles(key: string): Promise<void> {
    await rm(join(this.directory, key), { recursive: true, force: true })
  }
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path)
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}
