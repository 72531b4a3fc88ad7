import { getTextDirection } from "@/lib/text/direction"

describe("getTextDirection", () => {
  it.each([
    ["PDF نسخة الكتاب المعتمدة", "rtl"],
    ["Read chapter 2.", "ltr"],
    ["1- فائدة", "rtl"],
    ["نية means intention", "ltr"],
  ])("follows most letters of «%s»", (text, expected) => {
    expect(getTextDirection(text)).toBe(expected)
  })

  it("does not count the letters of a URL", () => {
    expect(getTextDirection("انظر https://example.com/lessons/3")).toBe("rtl")
  })

  it("does not count vowel marks", () => {
    expect(getTextDirection("word نِيَّةٌ")).toBe("ltr")
  })

  it("returns null for text with no letters", () => {
    expect(getTextDirection("١٢٣ - 4، 😀")).toBeNull()
  })
})
