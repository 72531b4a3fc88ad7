import { getCardText } from "./cardText"

const NOTE = { body: "فائدة", speaker: null, source: null, pageReference: null }
const SOURCE = { id: "1", name: "الديوان", kind: null, author: null, isbn: null, createdAt: "" }

test("keeps a body of exactly 600 characters whole", () => {
  const body = "ب".repeat(600)

  expect(getCardText({ ...NOTE, body })).toMatchObject({ body, isTruncated: false })
})

test("cuts a longer body before a letter whose marks would not fit", () => {
  const text = getCardText({ ...NOTE, body: `${"ب".repeat(599)}بُّ` })

  expect(text).toMatchObject({ body: `${"ب".repeat(599)}…`, isTruncated: true })
})

test("reduces a run of blank lines to one", () => {
  expect(getCardText({ ...NOTE, body: "\nأ\n\n \n\nب\n" }).body).toBe("أ\n\nب")
})

test("joins the speaker, the source and the page with the comma of their script", () => {
  const note = { ...NOTE, speaker: "الشافعي", source: SOURCE, pageReference: "٨٣" }

  expect(getCardText(note).sourceLine).toBe("الشافعي، الديوان، ٨٣")
})
