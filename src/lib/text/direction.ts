export type TextDirection = "rtl" | "ltr"

const URLS = /https?:\/\/\S+/gi
const NON_LETTERS = /\P{L}+/gu
/** The Hebrew and Arabic blocks, the scripts between them, and their presentation forms. */
const RTL_LETTERS = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]+/g

/** The direction of most letters of `text` outside URLs, "rtl" on a tie, and `null` with no letters. */
export function getTextDirection(text: string): TextDirection | null {
  const letters = text.replace(URLS, "").replace(NON_LETTERS, "")
  if (letters === "") return null
  const ltrCount = letters.replace(RTL_LETTERS, "").length
  return ltrCount > letters.length / 2 ? "ltr" : "rtl"
}
