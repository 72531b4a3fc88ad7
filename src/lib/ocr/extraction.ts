/** What the user accepted on the text extraction screen. */
export interface Extraction {
  text: string
  /** What happens to text that the note already has. */
  mode: "append" | "replace"
  keepsPhoto: boolean
}

export function mergeBody(body: string, { text, mode }: Extraction): string {
  return mode === "append" ? `${body.trimEnd()}\n\n${text.trim()}` : text.trim()
}
