import { randomUUID } from "node:crypto"
import openApi from "../openapi.json" with { type: "json" }
import {
  createDeleteQuery,
  createNoteRequest,
  createScienceRequest,
  createSeriesRequest,
  createSourceRequest,
} from "./support/factories.js"
import { setUpTestApp } from "./support/test-app.js"
import type { TestDevice } from "./support/test-device.js"

type Method = "get" | "post" | "put" | "delete"

const app = setUpTestApp()
const id = randomUUID()
const routes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map(method => ({ method: method as Method, path }))
)
let device: TestDevice

beforeAll(async () => {
  device = await app.signIn()
})

function createUrl(path: string) {
  return path.replace(/{\w+}/, id)
}

function expectInvalidField(body: unknown, field: string) {
  const message = expect.stringMatching(new RegExp(`^${field}\\b`))
  expect(body).toEqual({ statusCode: 400, code: "validation_failed", message })
}

const publicPaths = ["/auth/start", "/auth/verify", "/health"]

describe.each(routes.filter(({ path }) => !publicPaths.includes(path)))(
  "$method $path",
  ({ method, path }) => {
    test.each([
      ["no token", ""],
      ["an unknown token", `Bearer ${randomUUID()}`],
    ])("refuses %s", async (_name, authorization) => {
      const { body } = await app.http[method](createUrl(path)).set({ authorization })

      expect(body).toMatchObject({ statusCode: 401, code: "unauthorized" })
    })
  }
)

const routesWithBody = routes.filter(
  ({ method, path }) => (method === "post" || method === "put") && path !== "/auth/sign-out"
)

describe.each(routesWithBody)("$method $path", ({ method, path }) => {
  test.each([
    ["no body", "application/json", "", "validation_failed"],
    ["an array", "application/json", "[]", "validation_failed"],
    ["truncated JSON", "application/json", '{"body":', "malformed_request"],
    ["a body over 1 MB", "application/json", `["${"a".repeat(2 ** 20)}"]`, "payload_too_large"],
    ["an unknown charset", "application/json; charset=x", "{}", "unsupported_media_type"],
    ["a form", "application/x-www-form-urlencoded", "email=a@example.com", "validation_failed"],
  ])("refuses %s", async (_name, type, content, code) => {
    const { body } = await device.http[method](createUrl(path)).type(type).send(content)

    expect(body.code).toBe(code)
  })
})

describe.each(routes.filter(({ path }) => path.includes("{id}")))(
  "$method $path",
  ({ method, path }) => {
    test.each(["1", "%00", "..%2F..%2Fetc", "%E0%A4%A"])("refuses the id %s", async invalidId => {
      await device.http[method](path.replace("{id}", invalidId))
        .query(createDeleteQuery())
        .expect(400)
    })
  }
)

describe("an invalid field is named", () => {
  const validBodies: Record<string, object> = {
    "/notes/{id}": createNoteRequest(),
    "/sources/{id}": createSourceRequest(),
    "/sciences/{id}": createScienceRequest(),
    "/series/{id}": createSeriesRequest(),
    "/account": {},
  }

  test.each([
    ["/notes/{id}", "body", "too long", "ش".repeat(20_001)],
    ["/notes/{id}", "body", "blank", " \n\0"],
    ["/notes/{id}", "title", "too long", "a".repeat(151)],
    ["/notes/{id}", "speaker", "too long", "a".repeat(151)],
    ["/notes/{id}", "chapter", "a number", 1],
    ["/notes/{id}", "pageReference", "missing", undefined],
    ["/notes/{id}", "type", "unknown", "video"],
    ["/notes/{id}", "mediaId", "not a UUID", "1"],
    ["/notes/{id}", "scienceIds", "nested", [["fiqh"]]],
    ["/notes/{id}", "mutationId", "null", null],
    ["/notes/{id}", "baseVersion", "negative", -1],
    ["/notes/{id}", "baseVersion", "beyond 32 bits", 2 ** 31],
    ["/notes/{id}", "createdAt", "year 0", "0000-01-01T00:00:00Z"],
    ["/notes/{id}", "updatedAt", "30 February", "2024-02-30T00:00:00Z"],
    ["/notes/{id}", "updatedAt", "year 275760", "+275760-09-13T00:00:00Z"],
    ["/notes/{id}", "updatedAt", "without a zone", "2024-05-01T10:00:00"],
    ["/sources/{id}", "name", "blank", " "],
    ["/sources/{id}", "kind", "unknown", "scroll"],
    ["/sciences/{id}", "name", "too long", "a".repeat(151)],
    ["/sciences/{id}", "specialtyId", "empty", ""],
    ["/series/{id}", "noteIds", "not UUIDs", ["1"]],
    ["/series/{id}", "noteIds", "too many", Array.from({ length: 20_001 }, () => randomUUID())],
    ["/account", "theme", "unknown", "sepia"],
    ["/account", "textScale", "too large", 1e308],
  ])("put %s with %s %s", async (path, field, _name, value) => {
    const request = { ...validBodies[path], [field]: value }

    expectInvalidField((await device.http.put(createUrl(path)).send(request)).body, field)
  })

  test.each([
    ["mutationId", "1"],
    ["baseVersion", "1.5"],
    ["deletedAt", "yesterday"],
  ])("delete with %s=%s", async (field, value) => {
    const query = { ...createDeleteQuery(), [field]: value }

    expectInvalidField((await device.http.delete(`/notes/${id}`).query(query)).body, field)
  })

  test.each([
    ["", "since"],
    ["since=-1", "since"],
    ["since=1e30", "since"],
    ["since=1&since=2", "since"],
    ["since=0&timeoutSeconds=6", "timeoutSeconds"],
  ])("get /sync?%s", async (query, field) => {
    expectInvalidField((await device.http.get(`/sync?${query}`)).body, field)
  })

  test.each([
    "reader",
    "a@example.com, b@example.com",
    "a@example.com\r\nBcc: b@example.com",
    "a\0@example.com",
    `${"a".repeat(300)}@example.com`,
  ])("post /auth/start with the email %j", async email => {
    expectInvalidField((await app.http.post("/auth/start").send({ email })).body, "email")
  })
})

describe("text", () => {
  test("limits count code points", async () => {
    const fields = { title: "😀".repeat(150), body: "😀".repeat(20_000) }

    expect((await device.putNote(randomUUID(), fields)).note).toMatchObject(fields)
  })

  test("U+0000 is removed, and a lone surrogate becomes U+FFFD", async () => {
    const text = "a\0b\ud83d"

    const { note } = await device.putNote(id, { body: text, chapter: text, scienceIds: [text] })

    expect(note).toMatchObject({ body: "ab\ufffd", chapter: "ab\ufffd", scienceIds: ["ab\ufffd"] })
  })
})

test("an unknown route is not found", async () => {
  expect((await device.http.get("/notes")).body).toMatchObject({ code: "not_found" })
})
