import isbn3 from "isbn3"

const ISBN_SHAPE = /^(?:\d{9}[\dX]|97[89]\d{10})$/
const SEPARATORS = /[\s\p{Dash}\p{Cf}\u0640]/gu
const CHECK_CHARACTERS = Array.from("0123456789X")

export type IsbnResult = { isbn13: string } | { error: "invalid_isbn" | "invalid_isbn_check_digit" }

/** Accepts ISBN-10 and ISBN-13 with hyphens, spaces, and Arabic-Indic or Persian digits. */
export function parseIsbn(text: string): IsbnResult {
  const compact = text
    .replace(SEPARATORS, "")
    // Both ranges of digits start at a multiple of 16.
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .toUpperCase()
  if (!ISBN_SHAPE.test(compact)) return { error: "invalid_isbn" }
  const isbn = isbn3.parse(compact)
  if (isbn) return { isbn13: isbn.isbn13 }
  // isbn3 refuses a wrong check digit and an unassigned range alike.
  const isRangeAssigned = CHECK_CHARACTERS.some(check => isbn3.parse(compact.slice(0, -1) + check))
  return { error: isRangeAssigned ? "invalid_isbn_check_digit" : "invalid_isbn" }
}
