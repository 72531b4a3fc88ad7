import { LinkifyIt } from "linkify-it"

export interface Link {
  url: string
  /** UTF-16 offsets into the text; `end` is exclusive. */
  start: number
  end: number
}

const linkify = new LinkifyIt({ fuzzyEmail: false })
  .add("ftp:", null)
  .add("//", null)
  .add("mailto:", null)

/** Pasted Arabic text surrounds links with direction marks, which linkify-it reads as letters. */
const DIRECTION_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g

/** The conjunction «و» and the prepositions «بـ» and «لـ» are written with no space after them. */
const ARABIC_PREFIX = /[\u0621-\u0652](?=https?:\/\/)/gi

/** The http and https links of `text`, in order. */
export function findLinks(text: string): Link[] {
  // Each replacement keeps the length, so the offsets apply to `text`.
  const separatedText = text.replace(DIRECTION_MARKS, " ").replace(ARABIC_PREFIX, " ")
  const matches = linkify.match(separatedText) ?? []
  return matches.map(({ index, lastIndex }) => ({
    url: text.slice(index, lastIndex),
    start: index,
    end: lastIndex,
  }))
}
