import { normalizeText } from "@/lib/text/normalize"

interface PagePosition {
  volume: number
  page: number
}

/** Sorts after the key of every page. */
const NO_PAGE_KEY = "~"
const NUMBER_WIDTH = 6

/** The words for volumes 1 to 10, in normalised form. */
const VOLUME_WORDS = [
  ["i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x"],
  "الاول الثاني الثالث الرابع الخامس السادس السابع الثامن التاسع العاشر".split(" "),
]

const VOLUME_LABEL = "(?:ال)?(?:جزء|مجلد)|مج|ج|م|vol(?:ume)?|v|part"
const VOLUME_VALUE = `\\d+|(?:${VOLUME_WORDS.flat().join("|")})(?!\\p{L})`
const LABELLED_VOLUME = new RegExp(`(?:^|\\P{L})(?:${VOLUME_LABEL})[ .:]*(${VOLUME_VALUE})`, "u")
const LABELLED_PAGE = /(?:^|\P{L})(?:(?:ال)?صفح(?:ه|ات)|ص|pages?|pp?|pg)[ .:]*(\d+)/u
const VOLUME_AND_PAGE = /(\d+) ?[/\\:] ?(?:(?:ص|pp?)[ .]*)?(\d+)/
const TIME_WITH_HOURS = /(\d+):(\d\d):(\d\d)/

function parseVolume(value: string): number {
  const words = VOLUME_WORDS.find(list => list.includes(value))
  return words ? words.indexOf(value) + 1 : Number(value)
}

function findPage(text: string): number | null {
  const digits = LABELLED_PAGE.exec(text)?.[1] ?? /\d+/.exec(text)?.[0]
  return digits === undefined ? null : Number(digits)
}

/** A time in a lesson is read as minutes and seconds in place of volume and page. */
function parsePageReference(reference: string): PagePosition | null {
  const text = normalizeText(reference)

  const labelledVolume = LABELLED_VOLUME.exec(text)
  if (labelledVolume) {
    const page = findPage(text.replace(LABELLED_VOLUME, " "))
    return { volume: parseVolume(labelledVolume[1]!), page: page ?? 0 }
  }

  const time = TIME_WITH_HOURS.exec(text)
  if (time) return { volume: Number(time[1]) * 60 + Number(time[2]), page: Number(time[3]) }

  const pair = VOLUME_AND_PAGE.exec(text)
  if (pair) return { volume: Number(pair[1]), page: Number(pair[2]) }

  const page = findPage(text)
  return page === null ? null : { volume: 1, page }
}

/**
 * The key that orders free-text references such as «١ / ٥٩», «ج2 ص 15», "p. 7" and "12-14" by
 * volume and first page. A reference without a number sorts last.
 *
 * It is stored with each note, so a change needs a migration.
 */
export function createPageKey(reference: string | null): string {
  const position = reference === null ? null : parsePageReference(reference)
  if (position === null) return NO_PAGE_KEY
  return [position.volume, position.page]
    .map(value => String(value).padStart(NUMBER_WIDTH, "0"))
    .join("/")
}
