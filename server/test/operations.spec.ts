import { randomUUID } from "node:crypto"
import request from "supertest"
import { parseServerConfig } from "../src/config/server-config.js"
import { createNoteRequest } from "./support/factories.js"
import { startServerProcess } from "./support/server-process.js"
import { createEmail, setUpTestApp, TestApp } from "./support/test-app.js"
import { startWaitingPoll } from "./support/waiting-poll.js"

describe("configuration", () => {
  test("every missing variable is named", () => {
    expect(() => parseServerConfig({})).toThrow(
      /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*MEDIA_DIRECTORY/
    )
  })

  test("an invalid value is not repeated", () => {
    expect(() => parseServerConfig({ DATABASE_URL: "mysql://user:secret@host" })).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining("secret") })
    )
  })
})

describe("rate limits", () => {
  const app = setUpTestApp({
    variables: { ACCOUNT_REQUESTS_PER_10_SECONDS: "2", IP_REQUESTS_PER_MINUTE: "3" },
  })

  test("one account's limit does not affect another on the same IP address", async () => {
    const [device, other] = [await app.signIn(), await app.signIn()]
    await Promise.all([device.pull(), device.pull()])

    const { body, headers } = await device.http.get("/sync?since=0")

    expect(body).toMatchObject({ statusCode: 429, code: "rate_limited" })
    expect(headers).toHaveProperty("retry-after")
    await other.http.get("/sync?since=0").expect(200)
  })

  test("an untrusted X-Forwarded-For does not raise the limit before sign-in", async () => {
    const requests = [1, 2, 3, 4].map(index =>
      app.http.post("/auth/start").set("X-Forwarded-For", `192.0.2.${index}`).send({})
    )

    expect((await Promise.all(requests)).map(response => response.status)).toContain(429)
  })
})

describe("behind a trusted proxy", () => {
  const app = setUpTestApp({ variables: { TRUSTED_PROXY_COUNT: "1", IP_REQUESTS_PER_MINUTE: "1" } })

  test("each forwarded IP address has its own limit", async () => {
    const startSignIn = (ipAddress: string) =>
      app.http.post("/auth/start").set("X-Forwarded-For", ipAddress).send({ email: createEmail() })

    await startSignIn("192.0.2.1").expect(204)
    await startSignIn("192.0.2.1").expect(429)
    await startSignIn("192.0.2.2").expect(204)
  })
})

describe("the production process", () => {
  const app = setUpTestApp()

  test("logs requests and failures without a token, code, address or note text", async () => {
    const server = await startServerProcess({ ...app.environment.variables, LOG_LEVEL: "info" })
    const device = (await app.signIn()).connectTo(server.url)
    const { email } = device.user
    const code = await app.requestCode(email)
    await app.environment.query("alter table notes add constraint fault check (title is null)")

    await device.http.post("/auth/verify").send({ email, code }).expect(200)
    await device.http.post("/auth/start").send({ email }).expect(503)
    await device.putNote(randomUUID(), { body: "private" })
    const failingNote = createNoteRequest({ title: "private", body: "private" })
    await device.http.put(`/notes/${randomUUID()}`).send(failingNote).expect(500)
    await device.http.put("/notes/private?private").type("json").send("private").expect(400)
    await server.stop("SIGTERM")

    const logs = server.readLogs()
    expect(logs).toContain('"route":"/notes/:id","statusCode":500')
    expect(logs).toContain("violates check constraint")
    expect(logs).not.toMatch(new RegExp(`${device.token}|\\b${code}\\b|${email}|private`))
  })

  test("a code that could not be mailed does not count towards the hourly limit", async () => {
    const server = await startServerProcess(app.environment.variables)
    const email = createEmail()
    for (let index = 0; index < 5; index++) {
      const { body } = await request(server.url).post("/auth/start").send({ email })
      expect(body.code).toBe("mail_unavailable")
    }

    await app.http.post("/auth/start").send({ email }).expect(204)
  })
})

describe("a stopping or failing server", () => {
  let app: TestApp

  beforeEach(async () => {
    app = new TestApp()
    await app.start({})
  })

  test("answers its waiting polls when it shuts down", async () => {
    const device = await app.signIn()
    // The poll's timer never fires, so only the shutdown can end the wait.
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] })
    const poll = await startWaitingPoll(app, device)
    vi.useRealTimers()

    await app.stop()

    expect((await poll.response).status).toBe(200)
  })

  test("reports an unreachable database on /health", async () => {
    await app.environment.remove()

    const { body } = await app.http.get("/health")
    await app.nest.close()

    expect(body).toMatchObject({ statusCode: 503, code: "service_unavailable" })
  })
})
