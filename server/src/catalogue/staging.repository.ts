import type pg from "pg"
import { MAX_NAME_LENGTH } from "../common/field-schemas.js"
import type { DumpRecord } from "./dump-records.js"

const MAX_AUTHOR_COUNT = 3

/** The columns have the names of `DumpRecord`'s fields. The tables end with the connection. */
export async function createStagingTables(client: pg.Client): Promise<void> {
  await client.query(`
    create temporary table staged_author (key text, name text);
    create temporary table staged_work (key text, "authorKeys" text[]);
    create temporary table staged_edition (
      "isbn13s" text[], title text, "authorKeys" text[], "workKey" text, "statedAuthor" text
    )`)
}

export async function stageRecords(client: pg.Client, records: DumpRecord[]): Promise<void> {
  for (const type of new Set(records.map(record => record.type))) {
    await client.query(
      `insert into staged_${type} select * from json_populate_recordset(null::staged_${type}, $1)`,
      [JSON.stringify(records.filter(record => record.type === type))]
    )
  }
}

/**
 * Upserts a book for each staged ISBN, and returns the number of changed rows. Its author is the
 * edition's, else the work's, else the stated one, else the one that an earlier import found.
 * Both fields are cut to the length that a source accepts.
 */
export async function mergeStagedBooks(client: pg.Client): Promise<number> {
  await client.query(`
    create index on staged_author (key);
    create index on staged_work (key);
    analyze staged_author, staged_work, staged_edition`)
  const workAuthorKeys = `(select "authorKeys" from staged_work where key = "workKey" limit 1)`
  const { rowCount } = await client.query(
    `with editions as materialized (
      select "isbn13s", left(title, $1) as title, left(coalesce(
        ${selectAuthorNames(`"authorKeys"`)}, ${selectAuthorNames(workAuthorKeys)}, "statedAuthor"
      ), $1) as author
      from staged_edition
    )
    insert into books (isbn13, title, author)
    select distinct on (isbn13) isbn13, title, author
    from editions, unnest("isbn13s") as isbn13
    order by isbn13, author nulls last, title
    on conflict (isbn13) do update
    set title = excluded.title, author = coalesce(excluded.author, books.author)
    where (books.title, books.author)
      is distinct from (excluded.title, coalesce(excluded.author, books.author))`,
    [MAX_NAME_LENGTH]
  )
  return rowCount ?? 0
}

/** A subquery for the names of the authors in `keysExpression`, or null if none is known. */
function selectAuthorNames(keysExpression: string): string {
  return `(
    select string_agg((select name from staged_author where key = author_key limit 1), ', ' order by position)
    from unnest((${keysExpression})[1:${MAX_AUTHOR_COUNT}]) with ordinality as keys (author_key, position)
  )`
}
