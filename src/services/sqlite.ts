import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite"

import type { SqliteService } from "@/lib/services"

export const sqlite: SqliteService = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName, {
      // The default also finalises FTS5's internal statements, which SQLite then frees again.
      finalizeUnusedStatementsBeforeClosing: false,
    })
    return {
      execute: sql => database.execAsync(sql),
      query: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    }
  },
  remove: fileName => deleteDatabaseAsync(fileName),
}
