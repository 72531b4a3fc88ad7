import { execFile } from "node:child_process"
import { randomBytes } from "node:crypto"
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { promisify } from "node:util"
import { Client } from "pg"
import { findFreePort, startNodeProcess } from "./childProcess"
import { startMailInbox } from "./mailInbox"
import { readLatestMail, readSignInCode, type Mail } from "./readMail"

const SERVER_DIRECTORY = join(__dirname, "../../server")
const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/shawarid"
const ENTRY_POINTS = { production: "dist/main.js", development: "dev/dist/dev/main.js" }

type Environment = Record<string, string>

export interface ServerOptions {
  /** `development` adds CORS, WebM recordings and the stand-ins. The default is `production`. */
  entryPoint?: keyof typeof ENTRY_POINTS
  /** The PostgreSQL server on which the temporary database is created. */
  databaseUrl?: string
  /** Overrides the server's variables. */
  environment?: Environment
}

export interface ServerProcess {
  url: string
  readonly pid: number
  readLogs(): string
  /** The default signal is SIGKILL. SIGTERM shuts the server down gracefully. */
  kill(signal?: NodeJS.Signals): Promise<void>
  /** Kills the process if it is running, and starts another on the same port. */
  restart(environment?: Environment): Promise<void>
}

export interface TestServer extends ServerProcess {
  databaseUrl: string
  mediaDirectory: string
  inboxUrl: string
  readLatestMail(email: string): Promise<Mail>
  /** The latest code mailed to `email`. It is there once `POST /auth/start` has answered. */
  readSignInCode(email: string): Promise<string>
  /** Signs in through the real flow, and returns the bearer token. */
  signIn(email: string): Promise<string>
  /** Starts one more process on the same database and media directory. */
  startProcess(): Promise<ServerProcess>
  /** Ends every process, and deletes the database and the files. */
  stop(): Promise<void>
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href
}

async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client(replaceDatabaseName(databaseUrl, "postgres"))
  await client.connect().catch((cause: unknown) => {
    throw new Error("PostgreSQL is unreachable: start it, or set DATABASE_URL", { cause })
  })
  await client.query(statement).finally(() => client.end())
}

async function migrateDatabase(databaseUrl: string): Promise<void> {
  await promisify(execFile)(process.execPath, ["dist/commands/migrate.js"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  })
}

async function startServerProcess(script: string, defaults: Environment): Promise<ServerProcess> {
  const port = defaults.PORT ?? String(await findFreePort())
  const url = `http://127.0.0.1:${port}`
  const start = (overrides?: Environment): ReturnType<typeof startNodeProcess> =>
    startNodeProcess({
      arguments: [script],
      directory: SERVER_DIRECTORY,
      environment: { ...defaults, ...overrides, HOST: "127.0.0.1", PORT: port },
      healthUrl: `${url}/health`,
    })

  let child = await start()
  return {
    url,
    get pid() {
      return child.pid
    },
    readLogs: () => child.readOutput(),
    kill: signal => child.kill(signal),
    async restart(overrides) {
      await child.kill()
      child = await start(overrides)
    },
  }
}

async function postJson(url: string, body: object): Promise<Response> {
  const headers = { "Content-Type": "application/json" }
  const response = await fetch(url, { method: "POST", headers, body: JSON.stringify(body) })
  if (!response.ok) throw new Error(`POST ${url}: ${await response.text()}`)
  return response
}

/**
 * Starts the built server, with a temporary database, media directory and mail inbox. Build it
 * first with `npm run build` in server/, and `npm run build:dev` for the development entry point.
 */
export async function startTestServer(options: ServerOptions = {}): Promise<TestServer> {
  const adminUrl = options.databaseUrl ?? process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL
  const databaseName = `shawarid_test_${randomBytes(6).toString("hex")}`
  const databaseUrl = replaceDatabaseName(adminUrl, databaseName)
  const cleanUpSteps: (() => Promise<void>)[] = []

  async function stop(): Promise<void> {
    for (const cleanUp of cleanUpSteps.splice(0).reverse()) await cleanUp()
  }

  try {
    await runAdminStatement(adminUrl, `create database ${databaseName}`)
    cleanUpSteps.push(() => runAdminStatement(adminUrl, `drop database ${databaseName} (force)`))
    const directory = await mkdtemp(join(tmpdir(), "shawarid-test-"))
    cleanUpSteps.push(() => rm(directory, { recursive: true }))
    const inbox = await startMailInbox(directory)
    cleanUpSteps.push(inbox.stop)
    await migrateDatabase(databaseUrl)

    const mediaDirectory = join(directory, "media")
    const startProcess = async (): Promise<ServerProcess> => {
      const server = await startServerProcess(ENTRY_POINTS[options.entryPoint ?? "production"], {
        DATABASE_URL: databaseUrl,
        SMTP_URL: inbox.smtpUrl,
        MAIL_FROM: "Shawarid <sign-in@shawarid.example>",
        MEDIA_DIRECTORY: mediaDirectory,
        TMPDIR: directory,
        // A test signs many devices in, all from one IP address.
        IP_REQUESTS_PER_MINUTE: "100000",
        SIGN_IN_CODES_PER_HOUR: "100000",
        ...options.environment,
      })
      cleanUpSteps.push(server.kill)
      return server
    }
    const server = await startProcess()

    return Object.assign(server, {
      databaseUrl,
      mediaDirectory,
      inboxUrl: inbox.url,
      readLatestMail: (email: string) => readLatestMail(inbox.url, email),
      readSignInCode: (email: string) => readSignInCode(inbox.url, email),
      async signIn(email: string) {
        await postJson(`${server.url}/auth/start`, { email })
        const code = await readSignInCode(inbox.url, email)
        const response = await postJson(`${server.url}/auth/verify`, { email, code })
        return ((await response.json()) as { token: string }).token
      },
      startProcess,
      stop,
    })
  } catch (error) {
    await stop()
    throw error
  }
}
