import { randomBytes } from "node:crypto"
import { once } from "node:events"
import { mkdtemp, rm } from "node:fs/promises"
import { createServer, type AddressInfo } from "node:net"
import { tmpdir } from "node:os"
import { join } from "node:path"
import pg from "pg"
import { migrateDatabase } from "../../src/database/migrate.js"

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/shawarid"

export interface TestEnvironment {
  variables: Record<string, string>
  /** Runs a statement on the temporary database, and returns its rows. */
  query(statement: string, values?: unknown[]): Promise<pg.QueryResultRow[]>
  remove(): Promise<void>
}

function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL)
  url.pathname = name
  return url.href
}

async function runQuery(
  databaseName: string,
  statement: string,
  values?: unknown[]
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(getDatabaseUrl(databaseName))
  await client.connect()
  return (await client.query(statement, values).finally(() => client.end())).rows
}

export async function findFreePort(): Promise<string> {
  const probe = createServer()
  await once(probe.listen(0, "127.0.0.1"), "listening")
  const address = probe.address() as AddressInfo
  await once(probe.close(), "close")
  return String(address.port)
}

/** A migrated temporary database and a media directory. Nothing listens at `SMTP_URL`. */
export async function createTestEnvironment(): Promise<TestEnvironment> {
  const name = `shawarid_test_${randomBytes(6).toString("hex")}`
  await runQuery("postgres", `create database ${name}`)
  await migrateDatabase(getDatabaseUrl(name))
  const mediaDirectory = await mkdtemp(join(tmpdir(), "shawarid-test-"))

  return {
    variables: {
      DATABASE_URL: getDatabaseUrl(name),
      SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
      MAIL_FROM: "sign-in@shawarid.example",
      MEDIA_DIRECTORY: mediaDirectory,
      HOST: "127.0.0.1",
      IP_REQUESTS_PER_MINUTE: "100000",
      LOG_LEVEL: "silent",
    },
    query: (statement, values) => runQuery(name, statement, values),
    async remove() {
      await runQuery("postgres", `drop database ${name} (force)`)
      await rm(mediaDirectory, { recursive: true })
    },
  }
}
