import { createMatcher } from "@/lib/suggestions/matching"
import { normalizeText } from "@/lib/text/normalize"

test.each([
  ["pur", "Purification"],
  ["الاخ", "الإِخْلَاص"],
  ["الطلب اخلاص", "الإخلاص في الطلب"],
  ["الفقه", "فقه العبادات"],
  ["12", "الدرس ١٢"],
  ["  ", "Anything"],
])("%j matches %j", (query, text) => {
  expect(createMatcher(query)(normalizeText(text))).toBe(true)
})

test.each([
  ["water prayer", "Water"],
  ["الإخ", "تاريخ"],
  [".*", "Purification"],
])("%j does not match %j", (query, text) => {
  expect(createMatcher(query)(normalizeText(text))).toBe(false)
})
