import { Injectable, Logger, type OnApplicationShutdown } from "@nestjs/common"
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres"
import type { PgTransactionConfig } from "drizzle-orm/pg-core"
import pg from "pg"
import { InjectConfig, type ServerConfig } from "../config/server-config.js"

/** Drizzle on the pool, or on the one connection of a transaction. */
export type Connection = NodePgDatabase

const ORM_OPTIONS = { casing: "snake_case" } as const

export function createConnection(client: pg.Pool | pg.PoolClient | pg.Client): Connection {
  return drizzle({ ...ORM_OPTIONS, client })
}

/** The one connection of a transaction. */
export type TransactionConnection = Connection & { $client: pg.PoolClient }

/** Sends the queries that `startQueries` starts in one write to the socket, not one write each. */
export function batchQueries<Result>(
  { $client }: TransactionConnection,
  startQueries: () => Result
): Result {
  const { stream } = $client.connection
  stream.cork()
  try {
    return startQueries()
  } finally {
    stream.uncork()
  }
}

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly orm: Connection
  private readonly logger = new Logger(Database.name)
  private readonly pool: pg.Pool
  /** One instance per pooled client, so that its prepared queries outlive a transaction. */
  private readonly connections = new WeakMap<pg.PoolClient, TransactionConnection>()

  constructor(@InjectConfig() config: ServerConfig) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      // Queries that are started together share one round trip.
      pipeline: true,
      // Releases an account's lock if the process that holds it hangs.
      idle_in_transaction_session_timeout: 30_000,
    })
    // An unhandled "error" event ends the process. The pool discards the broken client, and
    // repeats the event of an idle one.
    this.pool.on("connect", client => {
      client.on("error", error => this.logger.warn({ err: error }, "Database connection lost"))
    })
    this.pool.on("error", () => {})
    this.orm = createConnection(this.pool)
  }

  async runTransaction<Result>(
    work: (connection: TransactionConnection) => Promise<Result>,
    config?: PgTransactionConfig
  ): Promise<Result> {
    const client = await this.pool.connect()
    const connection = this.connections.get(client) ?? drizzle({ ...ORM_OPTIONS, client })
    this.connections.set(client, connection)
    try {
      return await connection.transaction(() => work(connection), config)
    } finally {
      client.release()
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end()
  }
}
