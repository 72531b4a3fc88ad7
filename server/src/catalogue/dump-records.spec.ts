import { parseDumpLine } from "./dump-records.js"

function parseEdition(fields: object) {
  const json = JSON.stringify({ title: "Passions", isbn_10: ["0300186339"], ...fields })
  return parseDumpLine(`/type/edition\t/books/OL1M\t1\t2020-01-01T00:00:00\t${json}`)
}

test("an edition keeps each valid ISBN once, as ISBN-13", () => {
  const edition = parseEdition({ isbn_13: ["978-0-300-18633-8", "9780300186339", null] })

  expect(edition).toMatchObject({ isbn13s: ["9780300186338"] })
})

test.each([
  [{ title_prefix: "The ", title: "idiot" }, "The idiot"],
  [{ title_prefix: "The ", title: "The idiot" }, "The idiot"],
  [{ title: " Cafe\u0301\u0000\n noir " }, "Café noir"],
])("the title of %j is %s", (fields, title) => {
  expect(parseEdition(fields)).toMatchObject({ title })
})

test.each([
  ["by Fyodor Dostoevsky ; translated by Constance Garnett.", "Fyodor Dostoevsky"],
  ["Paul Strathern.", "Paul Strathern"],
  ["Busch, R.L.", "Busch, R.L."],
  ["تأليف ابن رجب ؛ تحقيق شعيب الأرناؤوط.", "ابن رجب"],
])("the statement «%s» names %s", (by_statement, statedAuthor) => {
  expect(parseEdition({ by_statement })).toMatchObject({ statedAuthor })
})

test.each([{ title: "" }, { isbn_10: [] }])("an edition with %j is skipped", fields => {
  expect(parseEdition(fields)).toBeUndefined()
})

test.each([
  "",
  "/type/edition\t/books/OL1M\t1\t2020\t{",
  "/type/redirect\t/books/OL1M\t1\t2020\t{}",
])("the line %j is skipped", line => {
  expect(parseDumpLine(line)).toBeUndefined()
})
