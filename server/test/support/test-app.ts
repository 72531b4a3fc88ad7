import { randomUUID } from "node:crypto"
import { readdir } from "node:fs/promises"
import type { NestExpressApplication } from "@nestjs/platform-express"
import { Test, type TestingModuleBuilder } from "@nestjs/testing"
import request, { type Agent } from "supertest"
import { StandInStorage } from "../../dev/stand-in-storage.js"
import { AppModule } from "../../src/app.module.js"
import { parseServerConfig, serverConfig } from "../../src/config/server-config.js"
import { APPLICATION_OPTIONS, startServer } from "../../src/http/start-server.js"
import { Mailer, type MailContent } from "../../src/mail/mailer.js"
import { MediaStorage } from "../../src/media/media-storage.js"
import { TestDevice } from "./test-device.js"
import { createTestEnvironment, type TestEnvironment } from "./test-environment.js"

export interface TestAppOptions {
  variables?: Record<string, string>
  overrideProviders?(builder: TestingModuleBuilder): void
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`
}

/** The server in the test's process, on a temporary database, with its mail kept in memory. */
export class TestApp {
  nest!: NestExpressApplication
  environment!: TestEnvironment
  storage!: StandInStorage
  url!: string
  readonly latestMails = new Map<string, MailContent>()

  /** A client without a token. */
  get http(): Agent {
    return request.agent(this.url)
  }

  async start(options: TestAppOptions): Promise<void> {
    this.environment = await createTestEnvironment()
    const config = parseServerConfig({ ...this.environment.variables, ...options.variables })
    this.storage = new StandInStorage({ failureRate: 0, delayMs: 0 }, config.MEDIA_DIRECTORY)
    const mailer: Pick<Mailer, "sendMail"> = {
      sendMail: async (address, content) => void this.latestMails.set(address, content),
    }

    const builder = Test.createTestingModule({ imports: [AppModule] })
    builder.overrideProvider(serverConfig.KEY).useValue({ ...config, PORT: 0 })
    builder.overrideProvider(Mailer).useValue(mailer)
    builder.overrideProvider(MediaStorage).useValue(this.storage)
    options.overrideProviders?.(builder)

    this.nest = (await builder.compile()).createNestApplication(APPLICATION_OPTIONS)
    await startServer(this.nest)
    this.url = await this.nest.getUrl()
  }

  async stop(): Promise<void> {
    await this.nest.close()
    await this.environment.remove()
  }

  async requestCode(email: string): Promise<string> {
    await this.http.post("/auth/start").send({ email }).expect(204)
    return this.latestMails.get(email)!.text.match(/\d{6}/)![0]
  }

  /** Signs a new device in, by default to a new account. */
  async signIn(email = createEmail()): Promise<TestDevice> {
    const code = await this.requestCode(email)
    const { body } = await this.http.post("/auth/verify").send({ email, code }).expect(200)
    return new TestDevice(this.url, body.token, body.user)
  }

  /** The names of all files in the media directory, unfinished uploads included. */
  async listFiles(): Promise<string[]> {
    const directory = this.environment.variables.MEDIA_DIRECTORY
    const entries = await readdir(directory, { recursive: true, withFileTypes: true })
    return entries.filter(entry => entry.isFile()).map(entry => entry.name)
  }
}

/** Returns an app that runs during the tests of the enclosing file or `describe` block. */
export function setUpTestApp(options: TestAppOptions = {}): TestApp {
  const app = new TestApp()
  beforeAll(() => app.start(options))
  afterAll(() => app.stop())
  return app
}
