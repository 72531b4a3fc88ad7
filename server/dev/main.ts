import type { NestExpressApplication } from "@nestjs/platform-express"
import { Test } from "@nestjs/testing"
import { AppModule } from "../src/app.module.js"
import { parseDatabaseUrl } from "../src/config/server-config.js"
import { Database } from "../src/database/database.js"
import { migrateDatabase } from "../src/database/migrate.js"
import { APPLICATION_OPTIONS, startServer } from "../src/http/start-server.js"
import {
  MEDIA_FORMATS,
  PHONE_MEDIA_FORMATS,
  type MediaFormats,
} from "../src/media/media-formats.js"
import { MediaStorage } from "../src/media/media-storage.js"
import { TextRecognizer } from "../src/ocr/text-recognizer.js"
import { createDatabaseIfMissing } from "./create-database.js"
import { loadDevEnvironment } from "./environment.js"
import { seedBooks } from "./seed-books.js"
import { StandInRecognizer } from "./stand-in-recognizer.js"
import { StandInStorage } from "./stand-in-storage.js"

/** Chromium records WebM, which `file-type` always reports as video. */
const PREVIEW_MEDIA_FORMATS: MediaFormats = {
  ...PHONE_MEDIA_FORMATS,
  "video/webm": { kind: "audio", mimeType: "audio/webm" },
}

const standIns = loadDevEnvironment()
const databaseUrl = parseDatabaseUrl(process.env)

await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
  const { host } = new URL(databaseUrl)
  console.error(`PostgreSQL at ${host} is not usable: ${error.message || error.code}`)
  console.error("Start it, or set DATABASE_URL to a running server.")
  process.exit(1)
})
await migrateDatabase(databaseUrl)

const builder = Test.createTestingModule({ imports: [AppModule] })
builder.overrideProvider(MEDIA_FORMATS).useValue(PREVIEW_MEDIA_FORMATS)
if (standIns.STAND_IN_MEDIA_STORE) {
  const failureRate = standIns.STAND_IN_MEDIA_FAILURE_RATE
  const delayMs = standIns.STAND_IN_MEDIA_DELAY_MS
  builder.overrideProvider(MediaStorage).useValue(new StandInStorage({ failureRate, delayMs }))
}
if (standIns.STAND_IN_OCR_TEXT !== undefined) {
  builder
    .overrideProvider(TextRecognizer)
    .useValue(new StandInRecognizer(standIns.STAND_IN_OCR_TEXT))
}

const module = await builder.compile()
await seedBooks(module.get(Database).orm)
const app = module.createNestApplication<NestExpressApplication>(APPLICATION_OPTIONS)
// The preview is a web page on another port.
app.enableCors({ maxAge: 7200, exposedHeaders: ["Content-Range", "Retry-After"] })
app.enableShutdownHooks(["SIGINT", "SIGTERM"])
await startServer(app)
