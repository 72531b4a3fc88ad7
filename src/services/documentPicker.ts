import { getDocumentAsync } from "expo-document-picker"
import { Directory, Paths } from "expo-file-system"

import type { PickedFile } from "./types"

/** Where expo-document-picker copies the chosen file, on both platforms. */
const COPY_DIRECTORY = "DocumentPicker"

export async function pickFile(): Promise<PickedFile | null> {
  const directory = new Directory(Paths.cache, COPY_DIRECTORY)
  const previousCopies = directory.exists ? directory.list() : []
  // Any type is offered: providers label a ZIP or a JSON file inconsistently.
  // The copy is needed because a provider's own stream may not be seekable.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true })
  const asset = assets?.[0]
  if (!asset) return null
  previousCopies.forEach(copy => copy.delete())
  return { uri: asset.uri, name: asset.name }
}
