import { writeFile } from "node:fs/promises"
import { NestFactory } from "@nestjs/core"
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger"
import { AppModule } from "../app.module.js"
import { errorResponseSchema } from "../common/api-error.js"

const description = new DocumentBuilder()
  .setTitle("Shawarid API")
  .setDescription("Accounts, sync, media, text recognition and the book catalogue.")
  .setVersion("1.0.0")
  .addBearerAuth({ type: "http", scheme: "bearer", bearerFormat: "opaque" })
  .addGlobalResponse({
    status: "default",
    description: "An error.",
    standardSchema: errorResponseSchema,
  })
  .build()

// Preview mode instantiates no provider, so it needs no configuration and no database.
const app = await NestFactory.create(AppModule, { preview: true, logger: ["error"] })
const document = SwaggerModule.createDocument(app, description, {
  operationIdFactory: (_controllerKey, methodKey) => methodKey,
})
await writeFile("openapi.json", `${JSON.stringify(document, null, 2)}\n`)
