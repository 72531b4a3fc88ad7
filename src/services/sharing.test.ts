import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"

import { shareFile } from "./sharing"

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

function createFile(name: string) {
  const file = new File(Paths.document, name)
  file.create({ overwrite: true })
  file.write("content")
  return file
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0])
}

test("shares a file that has the requested name without copying it", async () => {
  const { uri } = createFile("backup.zip")

  await shareFile({ uri, mimeType: "application/zip", fileName: "backup.zip" })

  expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType: "application/zip" })
})

test("shares any other file as a copy with the requested name", async () => {
  const { uri } = createFile("snapshot-1.png")

  await shareFile({ uri, mimeType: "image/png", fileName: "card.png" })

  expect(getSharedFile().name).toBe("card.png")
  expect(await getSharedFile().text()).toBe("content")
})
