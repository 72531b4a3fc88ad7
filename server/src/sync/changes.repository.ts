import { and, count, eq, getTableColumns, gt, lte, sql, type SQL } from "drizzle-orm"
import type { PgTable } from "drizzle-orm/pg-core"
import type { ZodObject } from "zod"
import type { Connection } from "../database/database.js"
import { prepareQuery } from "../database/prepare-query.js"
import * as tables from "../database/schema.js"
import { syncPageSchema, type Changes } from "./sync.schemas.js"

type Collection = keyof Changes
type SyncedTable = PgTable & tables.SyncedColumns

/** A changed record, without its content. */
export interface ChangeKey {
  collection: Collection
  changeTimestamp: number
  /** An estimate of the record's size as JSON, in bytes. */
  size: number
}

const COLLECTIONS: Collection[] = [
  "notes",
  "media",
  "sources",
  "sciences",
  "series",
  "chapterSuggestions",
]

/** The size in bytes of the fields that can be large. `octet_length` does not read the value. */
const CONTENT_SIZES: Partial<Record<Collection, SQL>> = {
  notes: sql`octet_length(${tables.notes.body})`,
  series: sql`39 * cardinality(${tables.series.noteIds})`,
}
const FIXED_RECORD_SIZE = 500

function matchChangesSince(table: SyncedTable): SQL | undefined {
  return and(
    eq(table.ownerId, sql.placeholder("ownerId")),
    gt(table.changeTimestamp, sql.placeholder("since")),
    tables.matchChangeIndex(table)
  )
}

function selectTableKeys(collection: Collection): SQL {
  const table = tables[collection]
  return sql`(
    select ${collection}::text, ${table.changeTimestamp}, ${CONTENT_SIZES[collection] ?? sql`0`}
    from ${table} where ${matchChangesSince(table)}
    order by ${table.changeTimestamp} limit ${sql.placeholder("limit")}
  )`
}

const selectKeys = prepareQuery(connection =>
  connection
    .select({
      collection: sql<Collection>`collection`,
      changeTimestamp: sql`change_timestamp`.mapWith(Number),
      size: sql<number>`content_size + ${FIXED_RECORD_SIZE}`,
    })
    .from(
      sql`(${sql.join(COLLECTIONS.map(selectTableKeys), sql` union all `)})
        changes (collection, change_timestamp, content_size)`
    )
    .orderBy(sql`change_timestamp`)
    .limit(sql.placeholder("limit"))
)

/** Each query selects exactly the fields that the API's schema gives the collection's records. */
const recordQueries = COLLECTIONS.map(collection => {
  const table: SyncedTable = tables[collection]
  const { shape }: ZodObject = syncPageSchema.shape[collection].element
  const columns = Object.entries(getTableColumns(table)).filter(([field]) => field in shape)
  const query = prepareQuery(connection =>
    connection
      .select(Object.fromEntries(columns))
      .from(table)
      .where(and(matchChangesSince(table), lte(table.changeTimestamp, sql.placeholder("until"))))
      .orderBy(table.changeTimestamp)
  )
  return { collection, query }
})

const selectNoteCount = prepareQuery(connection =>
  connection.select({ count: count() }).from(tables.notes).where(matchChangesSince(tables.notes))
)

export function createEmptyChanges(): Changes {
  return { notes: [], media: [], sources: [], sciences: [], series: [], chapterSuggestions: [] }
}

/** The first `limit` changes after `since`, in `changeTimestamp` order across all tables. */
export function listChangeKeys(
  connection: Connection,
  ownerId: string,
  since: number,
  limit: number
): Promise<ChangeKey[]> {
  return selectKeys(connection).execute({ ownerId, since, limit })
}

/** Reads the records of `keys`, which are a prefix of the changes after `since`. */
export async function readChanges(
  connection: Connection,
  ownerId: string,
  since: number,
  keys: ChangeKey[]
): Promise<Changes> {
  const until = keys.at(-1)?.changeTimestamp
  const changes: Record<Collection, unknown[]> = createEmptyChanges()
  await Promise.all(
    recordQueries
      .filter(({ collection }) => keys.some(key => key.collection === collection))
      .map(async ({ collection, query }) => {
        changes[collection] = await query(connection).execute({ ownerId, since, until })
      })
  )
  return changes as Changes
}

export async function countChangedNotes(
  connection: Connection,
  ownerId: string,
  since: number
): Promise<number> {
  const [row] = await selectNoteCount(connection).execute({ ownerId, since })
  return row.count
}
