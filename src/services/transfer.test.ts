import { File, Paths, UploadType } from "expo-file-system"
import { Platform } from "react-native"

import { files } from "@/services/files"
import { transfer } from "@/services/transfer"

jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }))

const request = {
  url: "https://api.example.com/media",
  path: "media/a.m4a",
  headers: { Authorization: "Bearer token" },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
}

afterEach(async () => {
  jest.restoreAllMocks()
  await files.remove("media")
})

/** Writes three bytes to the destination, as Android does while streaming, then settles. */
function mockDownload(error?: Error) {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri)
    file.write(Uint8Array.of(1, 2, 3))
    if (error) throw error
    return file
  })
}

test("uploads the file as the multipart field `file`, with the form fields", async () => {
  const upload = jest.spyOn(File.prototype, "upload")
  upload.mockResolvedValue({ status: 413, body: "{}", headers: {} })

  const response = await transfer.upload({ ...request, mimeType: "audio/mp4", fields: { id: "a" } })

  expect(response).toMatchObject({ status: 413, body: "{}" })
  expect(upload.mock.calls[0]?.[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    parameters: { id: "a" },
    headers: request.headers,
  })
})

test("a complete download creates the file", async () => {
  mockDownload()
  expect(await transfer.download(request)).toEqual({ status: 200 })
  expect(await files.getSize(request.path)).toBe(3)
})

test("a download that is cut off leaves no file", async () => {
  mockDownload(new Error("unexpected end of stream"))
  await expect(transfer.download(request)).rejects.toThrow("unexpected end of stream")

  expect(await files.getSize(request.path)).toBeNull()
  expect(Paths.cache.list()).toEqual([])
})

test("a refused download resolves with its HTTP status", async () => {
  const reason = Platform.OS === "ios" ? "response has status 404" : "response has status: 404"
  mockDownload(new Error(`Unable to download a file: ${reason}`))
  expect(await transfer.download(request)).toEqual({ status: 404 })
})
