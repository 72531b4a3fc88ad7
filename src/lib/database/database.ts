import { createSemaphore } from "@/lib/concurrency/semaphore"
import { MIGRATIONS } from "@/lib/database/migrations"
import { DiskFullError } from "@/lib/media/diskFullError"
import type { SqlConnection, SqliteService, SqlValue } from "@/lib/services"

/** The query helpers that a `Database` and its transactions share. */
export interface SqlExecutor {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>
  /** The first row, or `null` when there is none. */
  queryOne<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>
}

/**
 * Runs queries and transactions one at a time, so a reader never sees uncommitted rows. A write
 * to a full disk rejects with a `DiskFullError`.
 */
export interface Database extends SqlExecutor {
  /** `operation` must query through its argument: a call on the `Database` would deadlock. */
  transaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>
  /** Waits for earlier calls. Later calls reject. */
  close(): Promise<void>
}

function createExecutor(query: SqlConnection["query"]): SqlExecutor {
  return {
    query: (sql, parameters = []) => query(sql, parameters),
    async queryOne<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = await query<Row>(sql, parameters)
      return rows[0] ?? null
    },
  }
}

/** expo-sqlite gives SQLITE_FULL only as the text of its message. */
function convertDiskFullError(error: unknown): never {
  const isDiskFull = error instanceof Error && error.message.includes("database or disk is full")
  throw isDiskFull ? new DiskFullError({ cause: error }) : error
}

async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>
): Promise<Result> {
  await connection.execute("BEGIN")
  try {
    const result = await operation()
    await connection.execute("COMMIT")
    return result
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK fails.
    await connection.execute("ROLLBACK").catch(() => undefined)
    throw error
  }
}

/** Every commit reaches the disk. The cache of 32 MB holds the indexes that search and Browse scan. */
const CONNECTION_SETTINGS = `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
  PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY`

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>("PRAGMA user_version", [])
  const currentVersion = row?.user_version ?? 0
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue
    await runTransaction(connection, () =>
      connection.execute(`${migration}; PRAGMA user_version = ${index + 1}`)
    )
  }
}

/** Opens or creates `fileName` and migrates it to the current schema. */
export async function openDatabase(sqlite: SqliteService, fileName: string): Promise<Database> {
  const connection = await sqlite.open(fileName)
  try {
    await connection.execute(CONNECTION_SETTINGS)
    await applyMigrations(connection)
  } catch (error) {
    await connection.close()
    throw error
  }

  const runExclusive = createSemaphore(1)
  const transaction = createExecutor((sql, parameters) => connection.query(sql, parameters))
  let isClosed = false

  function runWhileOpen<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new Error(`Database ${fileName} is closed`))
    return runExclusive(operation).catch(convertDiskFullError)
  }

  return {
    ...createExecutor((sql, parameters) => runWhileOpen(() => connection.query(sql, parameters))),
    transaction: operation =>
      runWhileOpen(() => runTransaction(connection, () => operation(transaction))),
    close() {
      const closing = runWhileOpen(() => connection.close())
      isClosed = true
      return closing
    },
  }
}
