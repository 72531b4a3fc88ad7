import { countCharacterErrors } from "./character-error-rate.js"
import { summarizeByCondition } from "./evaluate-directory.js"

test("insertions, deletions and substitutions each count as one error", () => {
  expect(countCharacterErrors("kitten", "sitting")).toEqual({ editCount: 3, expectedLength: 6 })
})

test("vowel marks, tatweel, direction marks, digit forms and spacing are not errors", () => {
  expect(countCharacterErrors("\u200fكِتَـاب\n ١٢", "كتاب 12").editCount).toBe(0)
})

test("a condition's rate is its errors divided by its characters", () => {
  const summaries = summarizeByCondition([
    { name: "clean_1", editCount: 1, expectedLength: 10, durationMs: 1000 },
    { name: "clean_2", editCount: 1, expectedLength: 90, durationMs: 1000 },
    { name: "notext_3", editCount: 3, expectedLength: 0, durationMs: 1000 },
  ])

  expect(summaries).toMatchObject({
    clean: { "CER %": 2 },
    notext: { "CER %": null, errors: 3 },
    all: { "CER %": 5 },
  })
})
