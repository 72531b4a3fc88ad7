import type { SqlExecutor } from "@/lib/database/database"
import type { SqlValue } from "@/lib/services"

/** The right side of `IN` for a list bound as one JSON parameter, which has no length limit. */
export const JSON_LIST = "(SELECT value FROM json_each(?))"

/** A boolean is stored as 0 or 1, and an array as JSON text. */
type ColumnValue = SqlValue | boolean | string[] | number[]

/**
 * Inserts or updates `rows` in one statement, since each statement is a native call on a phone.
 * All rows have the same columns, and `key` lists those of a unique index.
 */
export async function upsertRows(
  transaction: SqlExecutor,
  table: string,
  key: string[],
  rows: Record<string, ColumnValue>[]
): Promise<void> {
  if (!rows[0]) return
  const columns = Object.keys(rows[0])
  const assignments = columns
    .filter(column => !key.includes(column))
    .map(column => `${column} = excluded.${column}`)
  // OFFSET keeps the subquery from being flattened, so each row is parsed once for all its columns.
  // Without WHERE, SQLite parses the ON of ON CONFLICT as a join constraint.
  await transaction.query(
    `INSERT INTO ${table} (${columns.join(", ")})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(", ")}
     FROM (SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true
     ON CONFLICT (${key.join(", ")}) DO UPDATE SET ${assignments.join(", ")}`,
    [JSON.stringify(rows.map(row => columns.map(column => row[column])))]
  )
}

export async function deleteRows(
  transaction: SqlExecutor,
  table: string,
  ids: string[]
): Promise<void> {
  await transaction.query(`DELETE FROM ${table} WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)])
}
