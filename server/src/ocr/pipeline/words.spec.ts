import { createComponent, drawBoxes } from "../../../test/support/page-images.js"
import { cleanText } from "./cleanup.js"
import { restoreCommas } from "./commas.js"
import { restoreHonorifics } from "./honorifics.js"
import { createImage } from "./image.js"
import { getLegibility, readLine, rereadForeignWords } from "./language.js"
import type { Language, Word } from "./line-recognizer.js"

const line = createImage(300, 60)

function createWords(text: string, confidence = 95): Word[] {
  return text.split(" ").map(word => ({ text: word, confidence, left: 100, right: 200 }))
}

function joinWords(words: Word[]) {
  return words.map(({ text }) => text).join(" ")
}

function createRecognizer(readings: Partial<Record<Language, Word[]>>) {
  return vi.fn(async (_image: unknown, language: Language) => readings[language] ?? [])
}

describe("language", () => {
  test("a legible line is read once", async () => {
    const recognize = createRecognizer({ ara: createWords("طلب العلم فريضة") })

    await readLine(line, "ara", recognize)

    expect(recognize).toHaveBeenCalledTimes(1)
  })

  test("an illegible line is read in the other language", async () => {
    const recognize = createRecognizer({
      ara: createWords("0107 م"),
      eng: createWords("Read more"),
    })

    expect(await readLine(line, "ara", recognize)).toMatchObject({ language: "eng" })
  })

  test("confident digits and symbols are not legible text", () => {
    expect(getLegibility(createWords("000-0002 © ب"), line)).toBe(0)
  })

  test.each([
    [95, "لغة Python سهلة"],
    [60, "لغة 070100 سهلة"],
  ])("a doubtful word that reads as English with confidence %i gives %s", async (score, text) => {
    const words = [...createWords("لغة"), ...createWords("070100", 50), ...createWords("سهلة")]
    const recognize = createRecognizer({ eng: createWords("Python", score) })

    const reading = { language: "ara" as const, words, legibility: 60 }

    expect(joinWords((await rereadForeignWords(line, reading, recognize)).words)).toBe(text)
  })
})

describe("commas", () => {
  const comma = createComponent(100, 28, 8, 14)

  test.each([
    ["a comma", [comma], "منهاء", "منها،"],
    ["a hamza", [createComponent(100, 28, 14, 14)], "سماء", "سماء"],
    ["a full stop", [createComponent(100, 36, 6, 6)], "منها.", "منها."],
    ["a semicolon", [comma, createComponent(101, 45, 6, 6)], "منها؛", "منها؛"],
  ])("a word before %s", (_name, shapes, reading, expected) => {
    expect(joinWords(restoreCommas(drawBoxes(300, 60, shapes), createWords(reading)))).toBe(
      expected
    )
  })
})

test.each([
  ["قال رسول الله", "كِيةٍ،", 20, "ﷺ،"],
  ["قال رسول الله", "كل", 90, "كل"],
  ["قال عبد الله", "كل", 20, "كل"],
])("after «%s», «%s» with confidence %i becomes «%s»", (title, text, confidence, expected) => {
  const words = restoreHonorifics([...createWords(title), ...createWords(text, confidence)])

  expect(words.at(-1)?.text).toBe(expected)
})

test.each([
  ["short vowels are dropped", "تحدَّثَ شيئاً", "تحدّث شيئاً"],
  ["an unpaired guillemet is a comma", "قال «نعم» ثم سكت» وقام", "قال «نعم» ثم سكت، وقام"],
  ["a comma follows the script of its word", "نعم, yes, لا ،", "نعم، yes, لا،"],
  ["the bar between hemistichs is dropped", "شرف مروم | فلا تقنع", "شرف مروم فلا تقنع"],
  ["a list number precedes its dash", "-١ قال", "١- قال"],
])("%s", (_name, text, expected) => {
  expect(cleanText(text)).toBe(expected)
})
