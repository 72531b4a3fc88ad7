import { parseIsbn } from "./isbn.js"

test.each([
  "9780486437910",
  "0486437914",
  "978-0-486-43791-0",
  " 0 486 43791 4 ",
  "٩٧٨-٠-٤٨٦-٤٣٧٩١-٠",
  "۰۴۸۶۴۳۷۹۱۴",
  "\u200f978\u20130\u2011486\u00a043791\u20100",
])("%j is the same ISBN-13", text => {
  expect(parseIsbn(text)).toEqual({ isbn13: "9780486437910" })
})

test("the check digit X may be in lower case", () => {
  expect(parseIsbn("038920062x")).toEqual({ isbn13: "9780389200628" })
})

test.each(["9780486437911", "0486437915"])("%s has a wrong check digit", text => {
  expect(parseIsbn(text)).toEqual({ error: "invalid_isbn_check_digit" })
})

test.each([
  ["too few digits", "048643791"],
  ["letters", "karamazov1"],
  ["a barcode of another product", "4006381333931"],
  ["an unassigned range", "9790000000001"],
])("text with %s is not an ISBN", (_name, text) => {
  expect(parseIsbn(text)).toEqual({ error: "invalid_isbn" })
})
