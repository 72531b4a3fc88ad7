import { truncateText } from "@/lib/text/truncate"

describe("truncateText", () => {
  it("returns text at the limit unchanged", () => {
    expect(truncateText("علم", 3)).toBe("علم")
  })

  it("ends longer text with an ellipsis and no trailing space", () => {
    expect(truncateText("طلب العلم", 4)).toBe("طلب…")
  })

  it("counts a surrogate pair as one character", () => {
    expect(truncateText("😀😀😀", 2)).toBe("😀😀…")
  })

  it("keeps a letter with its marks", () => {
    expect(truncateText("إِنَّمَا", 4)).toBe("إِ…")
  })

  it.each([
    ["joined", "👨‍👩‍👧"],
    ["skin tone", "👍🏽"],
    ["flag", "🇸🇦"],
    ["keycap", "1️⃣"],
  ])("does not split a %s emoji", (_name, emoji) => {
    expect(truncateText(`a${emoji}`, 2)).toBe("a…")
  })
})
