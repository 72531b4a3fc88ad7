import { access } from "node:fs/promises"
import { ConfigModule } from "@nestjs/config"
import { importDumps } from "../catalogue/import-dumps.js"
import { parseDatabaseUrl } from "../config/server-config.js"

const paths = process.argv.slice(2)
if (paths.length === 0) {
  console.error("Usage: npm run catalogue:import -- <Open Library dump (.txt.gz or .txt)>...")
  process.exit(2)
}
// A mistyped path fails now, not after the other dumps have been read.
await Promise.all(paths.map(path => access(path)))

await ConfigModule.forRoot()
const result = await importDumps(parseDatabaseUrl(process.env), paths)
console.log(
  `Read ${result.lineCount} lines, skipped ${result.skippedLineCount}, ` +
    `and added or changed ${result.changedBookCount} ISBNs.`
)
