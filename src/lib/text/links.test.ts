import { findLinks } from "@/lib/text/links"

const findUrls = (text: string) => findLinks(text).map(link => link.url)

describe("findLinks", () => {
  it("excludes Arabic punctuation and keeps balanced parentheses", () => {
    expect(findUrls("انظر https://example.com/a، ثم (https://example.com/b_(c)).")).toEqual([
      "https://example.com/a",
      "https://example.com/b_(c)",
    ])
  })

  it("returns the offsets of each link", () => {
    expect(findLinks("😀 http://example.com.")).toEqual([
      { url: "http://example.com", start: 3, end: 21 },
    ])
  })

  it("ignores every scheme but http and https", () => {
    const text = "ftp://example.com mailto:a@example.com b@example.com //example.com javascript:a()"
    expect(findUrls(text)).toEqual([])
  })

  it("excludes the direction marks of pasted text", () => {
    expect(findUrls("\u200Ehttps://example.com/a\u200F")).toEqual(["https://example.com/a"])
  })

  it("finds a link after an attached conjunction", () => {
    expect(findUrls("هنا وhttps://example.com")).toEqual(["https://example.com"])
  })

  it("keeps an Arabic path", () => {
    expect(findUrls("«https://example.com/wiki/علم_الحديث»؟")).toEqual([
      "https://example.com/wiki/علم_الحديث",
    ])
  })
})
