import { createReadStream } from "node:fs"
import { PassThrough, pipeline } from "node:stream"

import { createGunzip } from "node:zlib"
import pg from "pg"
import { type DumpRecord, parseDumpLine } from "./dump-records.js"
import { createStagingTables, mergeStagedBooks, stageRecords } from "./staging.repository.js"

const BATCH_SIZE = 5000

export interface ImportResult {
  lineCount: number
  /** Lines that are malformed, of another type, or an edition without a title or a valid ISBN. */
  skippedLineCount: number
  /** ISBNs that were added or changed. */
  changedBookCount: number
}

/**
 * Imports Open Library dumps of editions, works and authors, in any order. Records are joined in
 * PostgreSQL, so memory use does not depend on their number. The catalogue changes in one
 * statement at the end, and an import that fails leaves it as it was.
 */
export async function importDumps(databaseUrl: string, paths: string[]): Promise<ImportResult> {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  try {
    await createStagingTables(client)
    let lineCount = 0
    let skippedLineCount = 0
    const batch: DumpRecord[] = []
    for (const path of paths) {
      for await (const line of readLines(path)) {
        const record = parseDumpLine(line)
        lineCount++
        if (record) batch.push(record)
        else skippedLineCount++
        if (batch.length === BATCH_SIZE) await stageRecords(client, batch.splice(0))
      }
    }
    await stageRecords(client, batch)
    return { lineCount, skippedLineCount, changedBookCount: await mergeStagedBooks(client) }
  } finally {
    await client.end()
  }
}

/** Not `readline`, whose iterator hangs when the input fails while it is paused. */
async function* readLines(path: string): AsyncGenerator<string> {
  const decompressor = path.endsWith(".gz") ? createGunzip() : new PassThrough()
  // An error destroys `decompressor`, so the loop below throws it.
  pipeline(createReadStream(path), decompressor, () => {})
  let remainder = ""
  for await (const chunk of decompressor.setEncoding("utf8")) {
    const lines = `${remainder}${chunk}`.split("\n")
    remainder = lines.pop() ?? ""
    yield* lines
  }
  if (remainder !== "") yield remainder
}
