import { createSnippet } from "@/lib/search/snippet"
import { parseQuery } from "@/lib/search/terms"

const FILLER = "كلام طويل لا صلة له بالبحث. ".repeat(40)

function getHighlights(text: string, query: string) {
  const snippet = createSnippet(text, parseQuery(query))
  return snippet.ranges.map(({ start, end }) => snippet.text.slice(start, end))
}

describe("createSnippet", () => {
  it("highlights exactly the original word, with its last mark", () => {
    expect(getHighlights("إِنَّمَا الأَعْمَالُ بِالنِّيَّاتِ", "بالنيات")).toEqual(["بِالنِّيَّاتِ"])
  })

  it("highlights only the matching letters of a word", () => {
    expect(getHighlights("وبالكتاب والحج", "كتاب حج")).toEqual(["كتاب", "حج"])
  })

  it("highlights every occurrence", () => {
    expect(getHighlights("Note, notes, NOTED", "note")).toEqual(["Note", "note", "NOTE"])
  })

  it("merges overlapping matches", () => {
    expect(getHighlights("وبالكتاب", "بالكت كتاب")).toEqual(["بالكتاب"])
  })

  it("highlights the word that matches with another hamza seat", () => {
    expect(getHighlights("كلكم مَسْؤُولٌ عن رعيته", "مسئول")).toEqual(["مَسْؤُولٌ"])
  })

  it("keeps offsets after characters that normalisation expands or removes", () => {
    expect(getHighlights("\u200F قال ﷺ 😀 \u200Fالدِّينُ", "الدين")).toEqual(["الدِّينُ"])
  })

  it("shows a short text whole, as one paragraph", () => {
    expect(createSnippet("العلم\n\nنور", parseQuery("نور")).text).toBe("العلم نور")
  })

  it("cuts a long text at a word shortly before the match", () => {
    const { text } = createSnippet(`${FILLER}الإخلاص ${FILLER}`, parseQuery("اخلاص"))
    expect(text).toMatch(/^… طويل لا صلة له بالبحث\. الإخلاص .+…$/)
  })

  it("prefers the passage that has all the terms", () => {
    expect(getHighlights(`طلب ${FILLER}طلب العلم`, "طلب العلم")).toEqual(["طلب", "العلم"])
  })

  it("reaches a match deep inside a text with no spaces", () => {
    const snippet = createSnippet(`${"x".repeat(5000)}needle`, parseQuery("needle"))
    expect(snippet.text).toBe(`… ${"x".repeat(28)}needle`)
  })

  it("shows the beginning of a text with no match", () => {
    expect(createSnippet("العلم نور", parseQuery("عنوان"))).toEqual({
      text: "العلم نور",
      ranges: [],
    })
  })
})
