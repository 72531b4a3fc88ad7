import { splitHighlights } from "@/lib/search/highlight"
import { findMatchRanges } from "@/lib/search/matches"
import { parseQuery } from "@/lib/search/terms"

/** Shows a highlight as brackets and a zero-width joiner as "+". */
function formatHighlights(text: string, query: string) {
  return splitHighlights(text, findMatchRanges(text, parseQuery(query)))
    .map(segment => (segment.isHighlighted ? `[${segment.text}]` : segment.text))
    .join("")
    .replaceAll("\u200D", "+")
}

describe("splitHighlights", () => {
  it("adds nothing around a whole word", () => {
    expect(formatHighlights("طلب العلم فريضة", "العلم")).toBe("طلب [العلم] فريضة")
  })

  it("adds joiners on both sides of a boundary between connected letters", () => {
    expect(formatHighlights("فَكَتَبَهُ", "كتب")).toBe("فَ+[+كَتَبَ+]+هُ")
  })

  it("adds no joiner after a letter that does not connect forwards", () => {
    expect(formatHighlights("وَإِنَّمَا", "انما")).toBe("وَ[إِنَّمَا]")
  })

  it("adds no joiner before a hamza on the line", () => {
    expect(formatHighlights("شيء", "شي")).toBe("[شي]ء")
  })

  it("keeps the lam-alef ligature in one segment", () => {
    expect(formatHighlights("الْأَعْمَالُ", "اعمال")).toBe("ا[لْأَعْمَالُ]")
  })

  it("adds no joiner to Latin text", () => {
    expect(formatHighlights("unread", "read")).toBe("un[read]")
  })
})
