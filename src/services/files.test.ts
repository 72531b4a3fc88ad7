import { Directory, File, Paths } from "expo-file-system"

import { DiskFullError } from "@/lib/media/diskFullError"
import { files } from "@/services/files"

afterEach(() => jest.restoreAllMocks())

function createTemporaryFile(bytes: number[]) {
  const file = new File(Paths.cache, "capture.jpg")
  file.write(Uint8Array.from(bytes))
  return file.uri
}

test("moves a temporary file into a new directory", async () => {
  const uri = createTemporaryFile([1, 2, 3])
  await files.moveIn(uri, "moved/media/a.jpg")

  expect(await files.getSize("moved/media/a.jpg")).toBe(3)
  expect(new File(uri).exists).toBe(false)
})

test("a missing path has no size, and can be removed", async () => {
  await files.remove("missing")
  expect(await files.getSize("missing")).toBeNull()
})

test("removes a directory tree", async () => {
  await files.moveIn(createTemporaryFile([1]), "removed/nested/a.jpg")
  await files.remove("removed")
  expect(await files.getSize("removed/nested/a.jpg")).toBeNull()
})

test("reads a range of what a writer wrote", async () => {
  const writer = await files.openWriter("written/export.zip")
  await writer.write(Uint8Array.of(1, 2))
  await writer.write(Uint8Array.of(3, 4))
  await writer.close()

  const reader = await files.openReader(await files.getUri("written/export.zip"))
  expect(reader.size).toBe(4)
  expect([...(await reader.read(1, 2))]).toEqual([2, 3])
})

test("Media regression: a path resolves after the document directory's prefix changes", async () => {
  await files.moveIn(createTemporaryFile([1, 2]), "relocated/a.m4a")
  const newDocumentDirectory = new Directory("file:///mock/updated-container/")
  newDocumentDirectory.create({ intermediates: true })
  await new Directory(Paths.document, "relocated").move(newDocumentDirectory)
  jest.spyOn(Paths, "document", "get").mockReturnValue(newDocumentDirectory)

  expect(await files.getUri("relocated/a.m4a")).toBe(
    "file:///mock/updated-container/relocated/a.m4a"
  )
  expect(await files.getSize("relocated/a.m4a")).toBe(2)
})

test("a write that fails with no free space is a DiskFullError", async () => {
  jest.spyOn(File.prototype, "move").mockRejectedValue(new Error("لا توجد مساحة كافية"))
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0)
  await expect(files.moveIn(createTemporaryFile([1]), "full/a.jpg")).rejects.toThrow(DiskFullError)
})

test("a write that fails with free space keeps its own error", async () => {
  await expect(files.moveIn("file:///mock/cache/missing.jpg", "a.jpg")).rejects.toThrow("not exist")
})
