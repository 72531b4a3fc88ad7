import type { SharedFile } from "@/services/types"

/** A browser download stands in for the share sheet. */
export async function shareFile({ uri, fileName }: SharedFile): Promise<void> {
  const link = document.createElement("a")
  link.href = uri
  link.download = fileName
  link.click()
}
