import { Directory, File, FileMode, Paths } from "expo-file-system"

import { MIN_FREE_DISK_BYTES } from "@/lib/media/captureLimits"
import { DiskFullError } from "@/lib/media/diskFullError"
import type { FileStore } from "@/lib/services"

/** For writers that do not report a full disk, such as the recorder and Android's JPEG encoder. */
export function assertFreeDiskSpace(requiredBytes = MIN_FREE_DISK_BYTES): void {
  if (Paths.availableDiskSpace < requiredBytes) throw new DiskFullError()
}

/** iOS reports ENOSPC only as localised text, so the free space after a failure identifies it. */
export async function detectDiskFull<Result>(write: () => Result): Promise<Awaited<Result>> {
  try {
    return await write()
  } catch (error) {
    const isDiskFull = Paths.availableDiskSpace < MIN_FREE_DISK_BYTES
    throw isDiskFull ? new DiskFullError({ cause: error }) : error
  }
}

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path)
}

export const files: FileStore = {
  async getUri(path) {
    return getDocumentFile(path).uri
  },

  async getSize(path) {
    const file = getDocumentFile(path)
    return file.exists ? file.size : null
  },

  async moveIn(uri, path) {
    const destination = getDocumentFile(path)
    await detectDiskFull(() => {
      destination.parentDirectory.create({ intermediates: true, idempotent: true })
      return new File(uri).move(destination, { overwrite: true })
    })
  },

  async remove(path) {
    // `exists` is true only for the class that matches the entry's type.
    const entries = [getDocumentFile(path), new Directory(Paths.document, path)]
    entries.find(entry => entry.exists)?.delete()
  },

  async openWriter(path) {
    const file = getDocumentFile(path)
    const handle = await detectDiskFull(() => {
      file.create({ intermediates: true, overwrite: true })
      return file.open(FileMode.WriteOnly)
    })
    return {
      write: chunk => detectDiskFull(() => handle.writeBytes(chunk)),
      close: async () => handle.close(),
    }
  },

  async openReader(uri) {
    const file = new File(uri)
    const handle = file.open(FileMode.ReadOnly)
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset
        return handle.readBytes(length)
      },
      close: async () => handle.close(),
    }
  },
}
