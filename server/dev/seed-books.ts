import type { Connection } from "../src/database/database.js"
import { books } from "../src/database/schema.js"

const SAMPLE_BOOKS = [
  { isbn13: "9789770928295", title: "الطنطورية", author: "رضوى عاشور" },
  { isbn13: "9789770931332", title: "تراب الماس", author: "أحمد مراد" },
  { isbn13: "9780486437910", title: "The Brothers Karamazov", author: "Fyodor Dostoyevsky" },
  { isbn13: "9780300186338", title: "Passions", author: "Giacomo Leopardi" },
  { isbn13: "9781598535198", title: "Later Essays", author: "Susan Sontag" },
]

export async function seedBooks(connection: Connection): Promise<void> {
  await connection.insert(books).values(SAMPLE_BOOKS).onConflictDoNothing()
}
