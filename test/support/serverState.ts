import { existsSync } from "node:fs"
import { readdir } from "node:fs/promises"
import { join } from "node:path"

import { Client } from "pg"

import type { TestServer } from "./server"

export async function queryServer(server: TestServer, sql: string, parameters: unknown[]) {
  const client = new Client(server.databaseUrl)
  await client.connect()
  const { rows } = await client.query(sql, parameters).finally(() => client.end())
  return rows
}

export async function countServerFiles(server: TestServer, userId: string) {
  const directory = join(server.mediaDirectory, userId)
  return existsSync(directory) ? (await readdir(directory)).length : 0
}

/** Inserts one text note for each of `bodies`, much faster than pushing them. */
export async function insertServerNotes(server: TestServer, userId: string, bodies: string[]) {
  await queryServer(
    server,
    `WITH account AS (
       UPDATE users SET last_change_timestamp = last_change_timestamp + cardinality($2::text[])
       WHERE id = $1 RETURNING last_change_timestamp)
     INSERT INTO notes (owner_id, id, change_timestamp, version, created_at, updated_at, type, body,
                        specialty_ids, science_ids, ocr_used)
     SELECT $1, gen_random_uuid(), last_change_timestamp - position + 1, 1,
            now() - position * interval '1 hour', now(), 'text', body, '{fiqh}', '{fiqh.worship}', false
     FROM account, unnest($2::text[]) WITH ORDINALITY AS bodies (body, position)`,
    [userId, bodies]
  )
}
