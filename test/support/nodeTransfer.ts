import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { createReadStream, createWriteStream } from "node:fs"
import { rm, stat } from "node:fs/promises"
import { request as createRequest, type IncomingMessage } from "node:http"
import { join } from "node:path"
import { text } from "node:stream/consumers"
import { pipeline } from "node:stream/promises"

import type { FileStore, FileTransfer, TransferRequest } from "@/lib/services"

function sendRequest(
  { url, headers, signal }: Pick<TransferRequest, "url" | "headers" | "signal">,
  method: string,
  extraHeaders: Record<string, string | number> = {}
) {
  const request = createRequest(url, { method, headers: { ...headers, ...extraHeaders } })
  const abort = () => request.destroy(new Error("The transfer was aborted"))
  signal.addEventListener("abort", abort)
  // An error after the response has started surfaces on the response stream.
  request.on("error", () => undefined)
  const response = once(request, "response").then(([message]) => message as IncomingMessage)
  if (signal.aborted) abort()
  return { request, response }
}

/** Sends an API request with node:http, which takes much less CPU time than Node's `fetch`. */
export async function exchangeText(input: Request, signal: AbortSignal) {
  const body = await input.text()
  const headers = Object.fromEntries(input.headers)
  const { request, response } = sendRequest({ url: input.url, headers, signal }, input.method)
  request.end(body)
  const message = await response
  return { status: message.statusCode!, body: await text(message) }
}

async function* reportProgress(
  chunks: AsyncIterable<Buffer>,
  totalBytes: number,
  onProgress: TransferRequest["onProgress"]
) {
  let transferredBytes = 0
  for await (const chunk of chunks) {
    yield chunk
    transferredBytes += chunk.length
    onProgress(transferredBytes, totalBytes)
  }
}

/** Streams files over real HTTP. Partial downloads are kept in `cacheDirectory`. */
export function createNodeTransfer(files: FileStore, cacheDirectory: string): FileTransfer {
  return {
    async upload(options) {
      const filePath = await files.getUri(options.path)
      const { size } = await stat(filePath)
      const boundary = randomUUID()
      const startPart = (name: string) =>
        `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`
      const head = [
        ...Object.entries(options.fields).map(
          ([name, value]) => `${startPart(name)}\r\n\r\n${value}\r\n`
        ),
        `${startPart("file")}; filename="upload"\r\nContent-Type: ${options.mimeType}\r\n\r\n`,
      ].join("")
      const tail = `\r\n--${boundary}--\r\n`

      const { request, response } = sendRequest(options, "POST", {
        "Content-Type": `multipart/form-data; boundary=${boundary}`,
        "Content-Length": Buffer.byteLength(head) + size + tail.length,
      })
      async function* generateBody() {
        yield head
        yield* reportProgress(createReadStream(filePath), size, options.onProgress)
        yield tail
      }
      // The server may refuse the file before it has read all of it.
      pipeline(generateBody, request).catch(() => undefined)
      const message = await response
      return { status: message.statusCode!, body: await text(message) }
    },

    async download(options) {
      const { request, response } = sendRequest(options, "GET")
      request.end()
      const message = await response
      if (message.statusCode !== 200) return { status: message.resume().statusCode! }

      const partialPath = join(cacheDirectory, randomUUID())
      const totalBytes = Number(message.headers["content-length"])
      try {
        await pipeline(
          reportProgress(message, totalBytes, options.onProgress),
          createWriteStream(partialPath)
        )
        await files.moveIn(partialPath, options.path)
        return { status: 200 }
      } finally {
        await rm(partialPath, { force: true })
      }
    },
  }
}
