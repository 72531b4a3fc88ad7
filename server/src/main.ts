import { NestFactory } from "@nestjs/core"
import type { NestExpressApplication } from "@nestjs/platform-express"
import { AppModule } from "./app.module.js"
import { APPLICATION_OPTIONS, startServer } from "./http/start-server.js"

const app = await NestFactory.create<NestExpressApplication>(AppModule, APPLICATION_OPTIONS)
app.enableShutdownHooks(["SIGINT", "SIGTERM"])
await startServer(app)
