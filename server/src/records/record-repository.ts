import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm"
import { toSnakeCase } from "drizzle-orm/casing"
import type { PgTable } from "drizzle-orm/pg-core"
import type { AccountScope, AccountTransaction } from "../changes/account-writer.js"
import { prepareQuery } from "../database/prepare-query.js"
import type { SyncedColumns } from "../database/schema.js"
import type { VersionedRecord } from "./record.schemas.js"

/** A state of a record, without the fields that the server assigns. */
export type Revision<Stored> = Omit<Stored, "version" | "changeTimestamp"> &
  Pick<VersionedRecord, "id" | "updatedAt" | "deletedAt">

type SyncedTable = PgTable & SyncedColumns

/** Matches the row that a prepared query's `ownerId` and `id` parameters name. */
export function matchKey(table: Pick<SyncedColumns, "ownerId" | "id">): SQL | undefined {
  return and(eq(table.ownerId, sql.placeholder("ownerId")), eq(table.id, sql.placeholder("id")))
}

function mapKeys<Value>(keys: string[], getValue: (key: string) => Value): Record<string, Value> {
  return Object.fromEntries(keys.map(key => [key, getValue(key)]))
}

/** Reads and writes a table whose columns are `ownerId` and the fields of `Stored`. */
export class RecordRepository<Stored extends VersionedRecord> {
  private readonly selectRecord
  private readonly upsertRecord

  constructor(table: SyncedTable & { $inferSelect: Stored }) {
    const syncedTable: SyncedTable = table
    const { ownerId: _ownerId, ...columns } = getTableColumns(syncedTable)
    const fields = Object.keys(columns)

    this.selectRecord = prepareQuery(connection =>
      connection.select(columns).from(syncedTable).where(matchKey(table))
    )
    this.upsertRecord = prepareQuery(connection =>
      connection
        .insert(syncedTable)
        .values(mapKeys(["ownerId", ...fields], field => sql.placeholder(field)))
        .onConflictDoUpdate({
          target: [table.ownerId, table.id],
          set: mapKeys(fields, field => sql`excluded.${sql.identifier(toSnakeCase(field))}`),
        })
    )
  }

  async findRecord({ connection, ownerId }: AccountScope, id: string): Promise<Stored | undefined> {
    const [record] = await this.selectRecord(connection).execute({ ownerId, id })
    return record as Stored | undefined
  }

  saveRecord(transaction: AccountTransaction, revision: Revision<Stored>, version: number): Stored {
    const record = { ...revision, version, changeTimestamp: transaction.takeChangeTimestamp() }
    transaction.deferWrite(this.upsertRecord, record)
    return record as Stored
  }
}
