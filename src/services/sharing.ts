import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"

import { detectDiskFull } from "./files"
import type { SharedFile } from "./types"

/** Replaces the previous copy. The receiving app may read the file after `shareAsync` resolves. */
async function copyToCache(source: File, fileName: string): Promise<File> {
  const directory = new Directory(Paths.cache, "shared")
  if (directory.exists) directory.delete()
  directory.create()
  const copy = new File(directory, fileName)
  await detectDiskFull(() => source.copy(copy))
  return copy
}

export async function shareFile({ uri, mimeType, fileName }: SharedFile): Promise<void> {
  const source = new File(uri)
  // The share sheet has no option for a name: it uses the name on disk.
  const file = source.name === fileName ? source : await copyToCache(source, fileName)
  await shareAsync(file.uri, { mimeType })
}
