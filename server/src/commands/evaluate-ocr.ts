import {
  evaluateDirectory,
  summarizeByCondition,
  type ImageResult,
} from "../ocr/evaluation/evaluate-directory.js"
import { DEFAULT_POOL_OPTIONS, RecognitionPool } from "../ocr/recognition-pool.js"

/** A slow page belongs in the table, so the server's timeout does not apply. */
const TIMEOUT_MS = 10 * 60_000

const directory = process.argv.at(2)
if (!directory) {
  console.error("Usage: npm run ocr:evaluate -- <directory of images with .txt transcripts>")
  process.exit(2)
}

const pool = new RecognitionPool({ ...DEFAULT_POOL_OPTIONS, timeoutMs: TIMEOUT_MS })
const results: ImageResult[] = []
for await (const result of evaluateDirectory(directory, pool)) {
  const { name, editCount, expectedLength, durationMs } = result
  console.log(`${name}: ${editCount} errors in ${expectedLength}, ${Math.round(durationMs)} ms`)
  results.push(result)
}
await pool.onApplicationShutdown()
console.table(summarizeByCondition(results))
