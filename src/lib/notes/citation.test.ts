import { createCitation, formatPageReference } from "@/lib/notes/citation"

const note = { title: null, body: "النص\n", source: null, speaker: null, pageReference: null }

function createSource(name: string, author: string | null = null) {
  return { id: "id", name, author, kind: null, isbn: null, createdAt: "" }
}

test("cites the source, author and page with Arabic punctuation", () => {
  const source = createSource("جامع العلوم والحكم", "ابن رجب")

  expect(createCitation({ ...note, source, pageReference: "٥٩" })).toBe(
    "النص\n\n— جامع العلوم والحكم، ابن رجب، ص ٥٩"
  )
})

test("cites an English source with English punctuation", () => {
  const source = createSource("Essays", "Francis Bacon")

  expect(createCitation({ ...note, source, pageReference: "12-14" })).toBe(
    "النص\n\n— Essays, Francis Bacon, pp. 12-14"
  )
})

test("cites the speaker when there is no author", () => {
  expect(createCitation({ ...note, source: createSource("الديوان"), speaker: "الشافعي" })).toBe(
    "النص\n\n— الديوان، الشافعي"
  )
})

test("cites the title of a note without a body", () => {
  expect(createCitation({ ...note, body: "", title: "Title", speaker: "Bacon" })).toBe(
    "Title\n\n— Bacon"
  )
})

test("has no citation without a source or a speaker", () => {
  expect(createCitation({ ...note, pageReference: "7" })).toBeNull()
})

test.each(["١ / ٥٩", "ج2 ص 15", "p. 7"])("leaves the page reference %s as typed", reference => {
  expect(formatPageReference(reference, "rtl")).toBe(reference)
})
