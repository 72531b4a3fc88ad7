import { EMPTY_CONTENT } from "@/lib/notes/content"
import { countCharacters, noteSchema } from "@/lib/notes/limits"
import type { NoteContent } from "@/lib/notes/types"

function parseNote(changes: Partial<NoteContent>) {
  return noteSchema.safeParse({ ...EMPTY_CONTENT, body: "text", ...changes })
}

test("characters are counted as code points", () => {
  expect(countCharacters("😀بَ")).toBe(3)
})

test.each([
  ["body", 20_000],
  ["title", 150],
  ["speaker", 150],
  ["chapter", 150],
  ["pageReference", 150],
])("%s takes %i characters and no more", (field, limit) => {
  expect(parseNote({ [field]: "😀".repeat(limit) }).success).toBe(true)
  expect(parseNote({ [field]: "a".repeat(limit + 1) }).error?.issues).toMatchObject([
    { path: [field], message: "too_long" },
  ])
})

test("a note needs a body or media", () => {
  expect(parseNote({ body: " \n", title: "title" }).error?.issues).toMatchObject([
    { path: ["body"], message: "content_required" },
  ])
  expect(parseNote({ body: "", type: "image", mediaId: "id" }).success).toBe(true)
})

test("optional fields are trimmed, and blank ones become null", () => {
  expect(parseNote({ title: " title ", speaker: "  " }).data).toMatchObject({
    title: "title",
    speaker: null,
  })
})

test("a body loses only what a database cannot store", () => {
  expect(parseNote({ body: " a\0b\uD83D 😀\r\n" }).data?.body).toBe(" ab\uFFFD 😀\r\n")
})
