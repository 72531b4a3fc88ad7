import { existsSync } from "node:fs"
import { mkdir, open, rename, rm, stat } from "node:fs/promises"
import { dirname, join } from "node:path"

import type { FileStore } from "@/lib/services"

/** Real files under `documentDirectory`. A URI is an absolute path. */
export function createNodeFiles(documentDirectory: string): FileStore {
  const resolvePath = (path: string) => join(documentDirectory, path)

  async function createParent(path: string) {
    await mkdir(dirname(resolvePath(path)), { recursive: true })
    return resolvePath(path)
  }

  return {
    getUri: async path => resolvePath(path),
    getSize: async path =>
      existsSync(resolvePath(path)) ? (await stat(resolvePath(path))).size : null,
    moveIn: async (uri, path) => rename(uri, await createParent(path)),
    remove: path => rm(resolvePath(path), { recursive: true, force: true }),

    async openWriter(path) {
      const file = await open(await createParent(path), "w")
      return { write: chunk => file.appendFile(chunk), close: () => file.close() }
    },

    async openReader(uri) {
      const file = await open(uri, "r")
      return {
        size: (await file.stat()).size,
        async read(offset, length) {
          const buffer = new Uint8Array(length)
          const { bytesRead } = await file.read(buffer, 0, length, offset)
          return buffer.subarray(0, bytesRead)
        },
        close: () => file.close(),
      }
    },
  }
}
