import { ConfigModule } from "@nestjs/config"
import { parseDatabaseUrl } from "../config/server-config.js"
import { migrateDatabase } from "../database/migrate.js"

await ConfigModule.forRoot()
await migrateDatabase(parseDatabaseUrl(process.env))
console.log("The database is up to date.")
