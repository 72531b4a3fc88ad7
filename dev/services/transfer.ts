import type { FileTransfer, TransferRequest } from "@/lib/services"

import { readFile, writeFile } from "./files"

/** Sends a GET, or a POST of `form`. XMLHttpRequest is the browser API that reports upload progress. */
function sendRequest(
  { url, headers, signal, onProgress }: TransferRequest,
  form?: FormData
): Promise<{ status: number; content: Blob }> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted()
    const request = new XMLHttpRequest()
    request.open(form ? "POST" : "GET", url)
    request.responseType = "blob"
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)

    const progressTarget = form ? request.upload : request
    progressTarget.onprogress = event => onProgress(event.loaded, event.total)
    request.onload = () => resolve({ status: request.status, content: request.response })
    request.onerror = () => reject(new Error(`Network error in the request to ${url}`))
    request.onabort = () => reject(signal.reason)
    signal.addEventListener("abort", () => request.abort(), { once: true })
    request.send(form)
  })
}

export const transfer: FileTransfer = {
  async upload(request) {
    const file = await readFile(request.path)
    const form = new FormData()
    for (const [name, value] of Object.entries(request.fields)) form.append(name, value)
    form.append("file", file.slice(0, file.size, request.mimeType), file.name)
    const { status, content } = await sendRequest(request, form)
    return { status, body: await content.text() }
  },

  async download(request) {
    const { status, content } = await sendRequest(request)
    if (status === 200) await writeFile(request.path, content)
    return { status }
  },
}
