import { randomUUID } from "node:crypto"
import { mkdirSync } from "node:fs"
import { join } from "node:path"

import { createBufferedResponse } from "@/lib/api/bufferedResponse"
import type { DeviceServices, FileStore, FileTransfer, SecureStore } from "@/lib/services"

import { createNodeFiles } from "./nodeFiles"
import { createNodeSqlite } from "./nodeSqlite"
import { createNodeTransfer, exchangeText } from "./nodeTransfer"
import type { TestNetwork } from "./testNetwork"

export interface NodeServicesOptions {
  apiUrl: string
  documentDirectory: string
  cacheDirectory: string
  network: TestNetwork
  secureStore: SecureStore
  now(): number
}

export function createMemorySecureStore(): SecureStore {
  const values = new Map<string, string>()
  return {
    get: async key => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async key => void values.delete(key),
  }
}

function createFetch(network: TestNetwork): typeof fetch {
  return async (input, init) => {
    const request = input instanceof Request ? input : new Request(input, init)
    const signal = init?.signal ?? request.signal
    const { status, body } = await network.exchange(request.method, request.url, signal, () =>
      exchangeText(request, signal)
    )
    return createBufferedResponse(status, body)
  }
}

function createTransfer(
  network: TestNetwork,
  files: FileStore,
  cacheDirectory: string
): FileTransfer {
  const transfer = createNodeTransfer(files, cacheDirectory)
  return {
    upload: request =>
      network.exchange("POST", request.url, request.signal, () => transfer.upload(request)),

    async download(request) {
      const { status, body } = await network.exchange(
        "GET",
        request.url,
        request.signal,
        async () => ({
          ...(await transfer.download(request)),
          body: "",
        })
      )
      // An interceptor's own 200 is saved as the file, as on a phone.
      if (status === 200 && body !== "") {
        const writer = await files.openWriter(request.path)
        await writer.write(Buffer.from(body))
        await writer.close()
      }
      return { status }
    },
  }
}

export function createNodeServices(options: NodeServicesOptions): DeviceServices {
  const { apiUrl, documentDirectory, cacheDirectory, network, secureStore, now } = options
  const files = createNodeFiles(documentDirectory)
  mkdirSync(cacheDirectory, { recursive: true })
  return {
    apiUrl,
    fetch: createFetch(network),
    sqlite: createNodeSqlite(join(documentDirectory, "SQLite")),
    secureStore,
    network,
    files,
    transfer: createTransfer(network, files, cacheDirectory),
    createId: randomUUID,
    now,
  }
}
