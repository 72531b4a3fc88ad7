import { Injectable } from "@nestjs/common"
import { eq, sql } from "drizzle-orm"
import { ApiError } from "../common/api-error.js"
import {
  batchQueries,
  Database,
  type Connection,
  type TransactionConnection,
} from "../database/database.js"
import { prepareQuery } from "../database/prepare-query.js"
import { users } from "../database/schema.js"
import { CHANGE_CHANNEL } from "./change-channel.js"

const lockAccount = prepareQuery(connection =>
  connection
    .select({ lastChangeTimestamp: users.lastChangeTimestamp })
    .from(users)
    .where(eq(users.id, sql.placeholder("ownerId")))
    .for("no key update")
)

const publishChanges = prepareQuery(connection =>
  connection
    .update(users)
    .set({ lastChangeTimestamp: sql`${sql.placeholder("lastChangeTimestamp")}` })
    .where(eq(users.id, sql.placeholder("ownerId")))
    .returning({ notification: sql`pg_notify(${CHANGE_CHANNEL}, ${users.id}::text)` })
)

interface PreparedWrite {
  query: (connection: Connection) => { execute(values: Record<string, unknown>): Promise<unknown> }
  values: object
}

/** What a query of one account's rows needs. */
export interface AccountScope {
  connection: Connection
  ownerId: string
}

/** A transaction that holds the lock on an account's row. */
export class AccountTransaction {
  private readonly deferredWrites: PreparedWrite[] = []
  private lastChangeTimestamp: number

  constructor(
    readonly connection: TransactionConnection,
    readonly ownerId: string,
    private readonly initialChangeTimestamp: number
  ) {
    this.lastChangeTimestamp = initialChangeTimestamp
  }

  /** Returns a timestamp for one changed row. It increases even if the clock goes back. */
  takeChangeTimestamp(): number {
    this.lastChangeTimestamp = Math.max(Date.now() * 1000, this.lastChangeTimestamp + 1)
    return this.lastChangeTimestamp
  }

  /**
   * Runs `query` with `values` and `ownerId` just before the commit, so the transaction's reads do
   * not see it. Deferred writes share one round trip, which shortens the time the lock is held.
   */
  deferWrite(query: PreparedWrite["query"], values: object): void {
    this.deferredWrites.push({ query, values })
  }

  async flushWrites(): Promise<void> {
    const { connection, ownerId, lastChangeTimestamp } = this
    if (lastChangeTimestamp > this.initialChangeTimestamp) {
      this.deferWrite(publishChanges, { lastChangeTimestamp })
    }
    const results = await Promise.allSettled(
      batchQueries(connection, () =>
        this.deferredWrites.map(({ query, values }) =>
          query(connection).execute({ ...values, ownerId })
        )
      )
    )
    // The failures after the first only say that the transaction is aborted.
    const failure = results.find(result => result.status === "rejected")
    if (failure) throw failure.reason
  }
}

/**
 * The only way to change synced rows. The lock makes an account's changes commit in
 * `changeTimestamp` order, so a cursor never passes a change that is not yet visible.
 */
@Injectable()
export class AccountWriter {
  constructor(private readonly database: Database) {}

  runTransaction<Result>(
    ownerId: string,
    work: (transaction: AccountTransaction) => Promise<Result>
  ): Promise<Result> {
    return this.runTransactionWithRead(ownerId, async () => {}, work)
  }

  /**
   * Like `runTransaction`, and passes the result of `read` to `work`. The queries of `read` are sent
   * behind the lock's, so they run under the lock without another round trip.
   */
  runTransactionWithRead<Rows, Result>(
    ownerId: string,
    read: (scope: AccountScope) => Promise<Rows>,
    work: (transaction: AccountTransaction, rows: Rows) => Promise<Result>
  ): Promise<Result> {
    return this.database.runTransaction(async connection => {
      const [[account], rows] = await batchQueries(connection, () =>
        Promise.all([lockAccount(connection).execute({ ownerId }), read({ connection, ownerId })])
      )
      if (!account) throw new ApiError("unauthorized", "The account was deleted")

      const transaction = new AccountTransaction(connection, ownerId, account.lastChangeTimestamp)
      const result = await work(transaction, rows)
      await transaction.flushWrites()
      return result
    })
  }
}
