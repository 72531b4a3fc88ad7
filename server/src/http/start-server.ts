import type { NestExpressApplication } from "@nestjs/platform-express"
import type { NextFunction, Request, Response } from "express"
import { Logger } from "nestjs-pino"
import { serverConfig, type ServerConfig } from "../config/server-config.js"

/** For `NestFactory.create`. `startServer` installs the logger and the only body parser. */
export const APPLICATION_OPTIONS = { bufferLogs: true, bodyParser: false }

function setDefaultHeaders(_request: Request, response: Response, next: NextFunction): void {
  response.set({ "Cache-Control": "no-store", "X-Content-Type-Options": "nosniff" })
  next()
}

export async function startServer(app: NestExpressApplication): Promise<void> {
  const config = app.get<ServerConfig>(serverConfig.KEY)
  app.useLogger(app.get(Logger))
  app.set("trust proxy", config.TRUSTED_PROXY_COUNT).disable("x-powered-by").disable("etag")
  app.use(setDefaultHeaders)
  app.useBodyParser("json", { limit: "1mb" })

  const server = app.getHttpServer()
  // A recording on a slow link takes longer than Node's default of 5 minutes.
  server.requestTimeout = 2 * 60 * 60_000
  server.timeout = 2 * 60_000
  // Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first.
  server.keepAliveTimeout = 65_000

  await app.listen(config.PORT, config.HOST)
}
