import { markDifferences } from "./wordDiff"

function listDifferences(text: string, otherText: string) {
  return markDifferences(text, otherText)
    .filter(segment => segment.isDifferent)
    .map(segment => segment.text.trim())
}

test("marks the words that only this text has", () => {
  expect(listDifferences("فروض الوضوء ستة", "فروض الوضوء أربعة")).toEqual(["ستة"])
})

test("marks a whole word when only a vowel mark differs", () => {
  expect(listDifferences("هو عِلْم نافع", "هو عَلَم نافع")).toEqual(["عِلْم"])
})

test("keeps every character of the text", () => {
  const text = " one\n\ntwo  three "

  const segments = markDifferences(text, "two four")

  expect(segments.map(segment => segment.text).join("")).toBe(text)
})

test("marks everything when long texts have nothing in common", () => {
  const text = "a ".repeat(2000)

  expect(markDifferences(text, "b ".repeat(2000))).toEqual([{ text, isDifferent: true }])
})
