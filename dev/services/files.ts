import { DiskFullError } from "@/lib/media/diskFullError"
import type { FileStore } from "@/lib/services"

/** The origin private file system's directory that stands in for the phone's document directory. */
const ROOT_DIRECTORY = "documents"

const objectUrlsByPath = new Map<string, string>()

function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name
}

async function detectDiskFull<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write()
  } catch (error) {
    throw hasErrorName(error, "QuotaExceededError") ? new DiskFullError({ cause: error }) : error
  }
}

function ignoreNotFound(error: unknown): null {
  if (hasErrorName(error, "NotFoundError")) return null
  throw error
}

async function getDirectory(path: string, create: boolean): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory()
  for (const name of [ROOT_DIRECTORY, ...path.split("/").filter(Boolean)]) {
    directory = await directory.getDirectoryHandle(name, { create })
  }
  return directory
}

function splitPath(path: string): { parentPath: string; name: string } {
  const nameIndex = path.lastIndexOf("/") + 1
  return { parentPath: path.slice(0, nameIndex), name: path.slice(nameIndex) }
}

async function getFileHandle(path: string, create: boolean): Promise<FileSystemFileHandle> {
  const { parentPath, name } = splitPath(path)
  const directory = await getDirectory(parentPath, create)
  return directory.getFileHandle(name, { create })
}

function revokeObjectUrls(path: string): void {
  for (const [filePath, url] of objectUrlsByPath) {
    if (filePath !== path && !filePath.startsWith(`${path}/`)) continue
    URL.revokeObjectURL(url)
    objectUrlsByPath.delete(filePath)
  }
}

async function createWritable(path: string): Promise<FileSystemWritableFileStream> {
  revokeObjectUrls(path)
  const handle = await getFileHandle(path, true)
  return handle.createWritable()
}

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri)
  return response.blob()
}

export async function readFile(path: string): Promise<File> {
  const handle = await getFileHandle(path, false)
  return handle.getFile()
}

/** Writes all of `content` to `path`, or leaves no file there. */
export async function writeFile(path: string, content: Blob): Promise<void> {
  try {
    await detectDiskFull(async () => content.stream().pipeTo(await createWritable(path)))
  } catch (error) {
    await files.remove(path)
    throw error
  }
}

export const files: FileStore = {
  async getUri(path) {
    const file = await readFile(path)
    const url = objectUrlsByPath.get(path) ?? URL.createObjectURL(file)
    objectUrlsByPath.set(path, url)
    return url
  },

  async getSize(path) {
    const file = await readFile(path).catch(ignoreNotFound)
    return file?.size ?? null
  },

  async moveIn(uri, path) {
    await writeFile(path, await fetchBlob(uri))
  },

  async remove(path) {
    revokeObjectUrls(path)
    const { parentPath, name } = splitPath(path)
    await getDirectory(parentPath, false)
      .then(directory => directory.removeEntry(name, { recursive: true }))
      .catch(ignoreNotFound)
  },

  async openWriter(path) {
    const writable = await detectDiskFull(() => createWritable(path))
    let isErrored = false
    return {
      async write(chunk) {
        // A failed write errors the stream, which then rejects `close`.
        isErrored = true
        await detectDiskFull(() => writable.write(new Uint8Array(chunk)))
        isErrored = false
      },
      async close() {
        if (!isErrored) await detectDiskFull(() => writable.close())
      },
    }
  },

  async openReader(uri) {
    const blob = await fetchBlob(uri)
    return {
      size: blob.size,
      async read(offset, length) {
        return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())
      },
      async close() {},
    }
  },
}
