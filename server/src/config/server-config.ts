import { resolve } from "node:path"
import { Inject } from "@nestjs/common"
import { registerAs } from "@nestjs/config"
import { z } from "zod"

const countSchema = z.coerce.number().int().positive()

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// URL" }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string("must be a mail address").includes("@", "must be a mail address"),
  MEDIA_DIRECTORY: z
    .string("must be a directory path")
    .min(1, "must be a directory path")
    .transform(path => resolve(path)),
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
  DATABASE_POOL_SIZE: countSchema.default(10),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  ACCOUNT_REQUESTS_PER_10_SECONDS: countSchema.default(5000),
  IP_REQUESTS_PER_MINUTE: countSchema.default(120),
  SIGN_IN_CODES_PER_HOUR: countSchema.default(5),
})

export type ServerConfig = z.infer<typeof environmentSchema>

/** The message names the invalid variables and omits their values, which may hold passwords. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: unknown): Output {
  const result = schema.safeParse(environment)
  if (result.success) return result.data
  const problems = result.error.issues.map(issue => `${issue.path.join(".")}: ${issue.message}`)
  throw new Error(`Invalid configuration. ${problems.join("; ")}`)
}

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(environmentSchema, environment)
}

/** For commands that need only the database. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL
}

export const serverConfig = registerAs("server", () => parseServerConfig(process.env))

export function InjectConfig(): ParameterDecorator {
  return Inject(serverConfig.KEY)
}
