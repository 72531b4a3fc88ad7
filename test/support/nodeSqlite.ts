import { mkdirSync } from "node:fs"
import { rm } from "node:fs/promises"
import { join } from "node:path"

import { Database } from "node-sqlite3-wasm"

import type { SqliteService, SqlValue } from "@/lib/services"

/** Real SQLite files in `directory`. */
export function createNodeSqlite(directory: string): SqliteService {
  return {
    async open(fileName) {
      mkdirSync(directory, { recursive: true })
      const database = new Database(join(directory, fileName))
      // The WebAssembly build has no shared memory, so its WAL needs exclusive locking.
      database.exec("PRAGMA locking_mode = EXCLUSIVE")
      return {
        execute: async sql => database.exec(sql),
        query: async <Row>(sql: string, parameters: SqlValue[]) =>
          database.all(sql, parameters) as Row[],
        close: async () => database.close(),
      }
    },
    remove: fileName => rm(join(directory, fileName), { force: true }),
  }
}
