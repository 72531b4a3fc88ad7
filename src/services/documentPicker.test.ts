import { getDocumentAsync } from "expo-document-picker"
import { File, Paths } from "expo-file-system"

import { pickFile } from "./documentPicker"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))

async function pickCopy(name: string) {
  const copy = new File(Paths.cache, "DocumentPicker", name)
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    copy.create({ intermediates: true })
    return { canceled: false, assets: [{ uri: copy.uri, name, lastModified: 0 }] }
  })
  await pickFile()
  return copy
}

test("keeps only the copy of the latest file", async () => {
  const firstCopy = await pickCopy("first.zip")

  const secondCopy = await pickCopy("second.zip")

  expect([firstCopy.exists, secondCopy.exists]).toEqual([false, true])
})

test("keeps the previous copy when the picker is dismissed", async () => {
  const copy = await pickCopy("third.zip")
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null })

  expect(await pickFile()).toBeNull()
  expect(copy.exists).toBe(true)
})
