import { getSpelledWords, getSpellings } from "@/lib/search/spellings"

describe("getSpelledWords", () => {
  test.each([
    "مسؤول عن القرآن",
    "أقيموا ٱلصَّلَوٰةَ\nوَءَاتُوا۟ ٱلزَّكَوٰةَ",
    "قال ﷺ  شيئًا\tلمن يسأل",
    "Plain text, plain words",
  ])("returns the words of every spelling of %j", text => {
    const expectedWords = new Set(getSpellings(text).join(" ").split(" "))

    expect(new Set(getSpelledWords(text))).toEqual(expectedWords)
  })
})
