import { eq } from "drizzle-orm"
import type { Connection } from "../database/database.js"
import { books } from "../database/schema.js"
import type { Book } from "./catalogue.schemas.js"

export async function findBook(connection: Connection, isbn13: string): Promise<Book | undefined> {
  const rows = await connection
    .select({ title: books.title, author: books.author })
    .from(books)
    .where(eq(books.isbn13, isbn13))
  return rows.at(0)
}
