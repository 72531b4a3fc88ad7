import pg from "pg"

const UNKNOWN_DATABASE_CODE = "3D000"

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 })
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, "select 1")
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error
    const url = new URL(databaseUrl)
    const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)))
    url.pathname = "postgres"
    await runStatement(url.href, `create database ${name} encoding 'UTF8' template template0`)
  }
}
