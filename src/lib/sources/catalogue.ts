import type { Account } from "@/lib/account/account"
import { getData } from "@/lib/api/client"
import { ApiError } from "@/lib/api/errors"
import type { SourceContent } from "@/lib/sources/types"
import { normalizeText } from "@/lib/text/normalize"

export interface Book {
  title: string
  author: string | null
}

/** Everything but the number: a label such as "ISBN-13:" or "ردمك", spaces and hyphens. */
const ISBN_DECORATION = /isbn-1[03]|[^\dx]/g
const ISBN_10_PATTERN = /^\d{9}[\dX]$/
const ISBN_13_PATTERN = /^97[89]\d{10}$/

/** Whether the digits of an EAN-13 barcode are an ISBN and not another product's number. */
export function isIsbnBarcode(digits: string): boolean {
  return ISBN_13_PATTERN.test(digits)
}

/**
 * Finds `typedIsbn` in the server's catalogue. Rejects with an `ApiError`, whose code is
 * `not_found` for a miss, and `invalid_isbn` or `invalid_isbn_check_digit` for a wrong number.
 */
export async function findBook(account: Account, typedIsbn: string): Promise<Book> {
  const isbn = normalizeText(typedIsbn).replace(ISBN_DECORATION, "").toUpperCase()
  if (!ISBN_10_PATTERN.test(isbn) && !ISBN_13_PATTERN.test(isbn)) throw new ApiError("invalid_isbn")
  return getData(account.api.GET("/isbn/{isbn}", { params: { path: { isbn } } }))
}

/** `source` with the details of `book`. It keeps its kind, and an author that `book` lacks. */
export function applyBook(source: SourceContent, book: Book): SourceContent {
  return {
    ...source,
    name: book.title,
    author: book.author ?? source.author,
    kind: source.kind ?? "book",
  }
}

/** Whether `applyBook` would replace text that `source` already has. */
export function wouldOverwriteText(source: SourceContent, book: Book): boolean {
  const result = applyBook(source, book)
  return (["name", "author"] as const).some(field => {
    const typedText = source[field]?.trim()
    return Boolean(typedText) && typedText !== result[field]?.trim()
  })
}
