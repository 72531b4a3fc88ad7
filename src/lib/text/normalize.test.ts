import fc from "fast-check"

import { normalizeText } from "@/lib/text/normalize"

describe("normalizeText", () => {
  it.each([
    ["vowel marks", "إِنَّمَا الأَعْمَالُ", "انما الاعمال"],
    ["tatweel", "العـــلم", "العلم"],
    ["hamza and madda on alef", "أ إ آ", "ا ا ا"],
    ["hamza on waw and yeh", "مؤمن بئر", "مومن بير"],
    ["alef maksura and teh marbuta", "فتوى صلاة", "فتوي صلاه"],
    ["Quranic letters and marks", "ٱلرَّحْمَٰنِ لَهُۥ رَيْبَۛ", "الرحمن له ريب"],
    ["Persian letters", "\u06A9تاب عل\u06CC", "كتاب علي"],
    ["presentation forms", "\uFEDB\uFE98\uFE8E\uFE8F \uFEF7", "كتاب لا"],
    ["a ligature of several words", "ﷺ", "صلي الله عليه وسلم"],
    ["an isolated vowel form inside a word", "\uFEDB\uFE76\uFE98\uFE90", "كتب"],
    ["decomposed hamza", "سا\u0654ل", "سال"],
    ["direction and joining marks", "\u200Fكت\u200Dاب\u202C", "كتاب"],
    ["Arabic-Indic and Persian digits", "١٢٣ ۴۵۶", "123 456"],
    ["Latin case and accents", "Café İSTANBUL Ṣaḥīḥ", "cafe istanbul sahih"],
    ["typographic quotes", "Qur’an “x”", `qur'an "x"`],
    ["repeated and outer spaces", " فقه\u00A0\n \u200F العبادات ", "فقه العبادات"],
  ])("folds %s", (_name, text, expected) => {
    expect(normalizeText(text)).toBe(expected)
  })

  it("keeps the hamza on the line", () => {
    expect(normalizeText("ماء")).toBe("ماء")
  })

  it("is idempotent on Arabic and Latin text", () => {
    const character = fc
      .oneof(
        fc.integer({ min: 0, max: 0x24f }),
        fc.integer({ min: 0x600, max: 0x6ff }),
        fc.integer({ min: 0xfb50, max: 0xfeff })
      )
      .map(codePoint => String.fromCodePoint(codePoint))
    fc.assert(
      fc.property(fc.string({ unit: character }), text => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text))
      }),
      { seed: 1, numRuns: 1000 }
    )
  })
})
