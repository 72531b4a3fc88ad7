import type { PickedFile } from "@/services/types"

export function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement("input")
    input.type = "file"
    input.addEventListener("cancel", () => resolve(null))
    input.addEventListener("change", () => {
      const file = input.files?.[0]
      resolve(file ? { uri: URL.createObjectURL(file), name: file.name } : null)
    })
    input.click()
  })
}
