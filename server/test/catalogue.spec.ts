import { randomUUID } from "node:crypto"
import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { gzipSync } from "node:zlib"
import { importDumps } from "../src/catalogue/import-dumps.js"
import { setUpTestApp } from "./support/test-app.js"
import type { TestDevice } from "./support/test-device.js"

const ISBN = "9780486437910"
const TITLE = "The Brothers Karamazov"
const AUTHOR_LINES = [
  createLine("author", { key: "/authors/OL1A", name: "Fyodor Dostoyevsky" }),
  createLine("author", { key: "/authors/OL2A", name: "Constance Garnett" }),
]

const app = setUpTestApp()
const directory = await mkdtemp(join(tmpdir(), "shawarid-dumps-"))
let device: TestDevice

beforeEach(async () => {
  await app.environment.query("truncate books")
  device = await app.signIn()
})

afterAll(() => rm(directory, { recursive: true }))

function createLine(type: string, record: object) {
  return `/type/${type}\t/key\t1\t2020-01-01T00:00:00\t${JSON.stringify(record)}\n`
}

function createEditionLine(fields?: object) {
  return createLine("edition", { title: TITLE, isbn_10: ["0486437914"], ...fields })
}

async function importFile(content: Buffer) {
  const path = join(directory, `${randomUUID()}.txt.gz`)
  await writeFile(path, content)
  return importDumps(app.environment.variables.DATABASE_URL, [path])
}

function importLines(...lines: string[]) {
  return importFile(gzipSync(lines.join("")))
}

function getBook(isbn = ISBN) {
  return device.http.get(`/isbn/${encodeURIComponent(isbn)}`)
}

describe("lookup", () => {
  test.each([ISBN, "0-486-43791-4", "٩٧٨ ٠٤٨٦٤٣٧٩١٠"])("%s finds the book", async isbn => {
    await importLines(createEditionLine())

    await getBook(isbn).expect(200, { title: TITLE, author: null })
  })

  test.each([
    ["an unknown ISBN", ISBN, 404, "not_found"],
    ["a wrong check digit", "9780486437911", 400, "invalid_isbn_check_digit"],
    ["other text", "' or 1=1\0", 400, "invalid_isbn"],
    ["oversized text", "9".repeat(1000), 400, "validation_failed"],
  ])("%s is refused", async (_name, isbn, statusCode, code) => {
    expect((await getBook(isbn)).body).toMatchObject({ statusCode, code })
  })

  test("a lookup needs a token", async () => {
    await app.http.get(`/isbn/${ISBN}`).expect(401)
  })

  test("another account's source does not answer a lookup", async () => {
    const otherAccount = await app.signIn()
    await otherAccount.putSource(randomUUID(), { isbn: ISBN })

    await getBook().expect(404)
  })
})

describe("import", () => {
  const workLine = createLine("work", {
    key: "/works/OL1W",
    authors: [{ author: { key: "/authors/OL1A" } }],
  })
  const works = [{ key: "/works/OL1W" }]

  test.each([
    [
      "the edition's authors in order",
      { authors: [{ key: "/authors/OL2A" }, { key: "/authors/OL1A" }], works },
      "Constance Garnett, Fyodor Dostoyevsky",
    ],
    ["else the work's", { works, by_statement: "by F. D." }, "Fyodor Dostoyevsky"],
    ["else the stated one", { authors: [{ key: "/authors/OL9A" }], by_statement: "Anon." }, "Anon"],
  ])("the author is %s", async (_name, fields, author) => {
    await importLines(createEditionLine(fields), workLine, ...AUTHOR_LINES)

    await getBook().expect(200, { title: TITLE, author })
  })

  test("of two editions with one ISBN, the one with an author wins", async () => {
    await importLines(createEditionLine(), createEditionLine({ by_statement: "Dostoyevsky" }))

    await getBook().expect(200, { title: TITLE, author: "Dostoyevsky" })
  })

  test("a title is cut to the length that a source accepts", async () => {
    await importLines(createEditionLine({ title: "ع".repeat(200) }))

    await getBook().expect(200, { title: "ع".repeat(150), author: null })
  })

  test("a dump of several batches is read to its end, past a malformed line", async () => {
    const result = await importLines(workLine.repeat(12_000), "malformed\n", createEditionLine())

    expect(result).toEqual({ lineCount: 12_002, skippedLineCount: 1, changedBookCount: 1 })
  })

  test("repeating an import changes nothing", async () => {
    await importLines(createEditionLine())

    expect(await importLines(createEditionLine())).toMatchObject({ changedBookCount: 0 })
  })

  test("a later import updates the title, and keeps an author that it lacks", async () => {
    await importLines(createEditionLine({ by_statement: "Dostoyevsky" }))

    await importLines(createEditionLine({ title: "Karamazov" }))

    await getBook().expect(200, { title: "Karamazov", author: "Dostoyevsky" })
  })

  test("a truncated dump fails, and imports nothing", async () => {
    const dump = gzipSync(createEditionLine().repeat(6000))

    await expect(importFile(dump.subarray(0, -20))).rejects.toThrow("unexpected end of file")
    await getBook().expect(404)
  })
})
