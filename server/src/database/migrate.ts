import { migrate } from "drizzle-orm/node-postgres/migrator"
import pg from "pg"
import { createConnection } from "./database.js"

/** Applies the pending migrations of `migrations/` in the working directory. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  try {
    // Serialises hosts that are deployed at the same time.
    await client.query("select pg_advisory_lock(hashtext('migrations'))")
    await migrate(createConnection(client), { migrationsFolder: "migrations" })
  } finally {
    await client.end()
  }
}
