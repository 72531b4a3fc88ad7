import { Injectable } from "@nestjs/common"
import { ApiError } from "../common/api-error.js"
import { Database } from "../database/database.js"
import { findBook } from "./catalogue.repository.js"
import type { Book } from "./catalogue.schemas.js"
import { parseIsbn } from "./isbn.js"

const ERROR_MESSAGES = {
  invalid_isbn: "isbn: is not an ISBN-10 or ISBN-13",
  invalid_isbn_check_digit: "isbn: the check digit does not match the other digits",
}

@Injectable()
export class CatalogueService {
  constructor(private readonly database: Database) {}

  async getBook(text: string): Promise<Book> {
    const isbn = parseIsbn(text)
    if ("error" in isbn) throw new ApiError(isbn.error, ERROR_MESSAGES[isbn.error])
    const book = await findBook(this.database.orm, isbn.isbn13)
    if (!book) throw new ApiError("not_found", `The catalogue has no book with ISBN ${isbn.isbn13}`)
    return book
  }
}
