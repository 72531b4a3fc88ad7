import type { Page } from "@/lib/notes/types"
import type { SqlValue } from "@/lib/services"

export const PAGE_SIZE = 30

/** One row more than a page, which shows whether another page follows. */
export const PAGE_LIMIT = `LIMIT ${PAGE_SIZE + 1}`

/** The sort key that `cursor` encodes, or `firstKey` for the first page. */
export function parseCursor<Key extends SqlValue[]>(cursor: string | null, firstKey: Key): Key {
  return cursor === null ? firstKey : JSON.parse(cursor)
}

/** The page of `rows`: up to `pageSize` + 1 of them, selected in the order of `getKey`. */
export function createPage<Row>(
  rows: Row[],
  getKey: (row: Row) => SqlValue[],
  pageSize = PAGE_SIZE
): Page<Row> {
  const items = rows.slice(0, pageSize)
  return {
    items,
    nextCursor: rows.length > pageSize ? JSON.stringify(getKey(items.at(-1)!)) : null,
  }
}
