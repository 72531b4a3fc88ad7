import { createTitleKey } from "@/lib/browse/titleKey"

test.each([
  ["النية أصل العمل", "ن"],
  ["الْوُضُوءُ", "و"],
  ["«الصبر» ضياء", "ص"],
  ["الآنية", "ا"],
  ["إخلاص", "ا"],
  ["ألفية ابن مالك", "ا"],
  ["إلهام", "ا"],
  ["آلات العلم", "ا"],
  ["الله لطيف بعباده", "ا"],
  ["التزام المذهب", "ا"],
  ["التراث", "ت"],
  ["The Republic", "r"],
  ["A Study of History", "s"],
  ["Theory", "t"],
  ["The", "t"],
  ["Élan", "e"],
  ["٤٠ حديثًا", "#"],
  ["؟!", "#"],
])("files %s under %s", (title, expectedInitial) => {
  expect(createTitleKey(title)[0]).toBe(expectedInitial)
})

test.each([
  [
    "Arabic letters",
    ["أحكام", "الإخلاص", "آداب", "البلاغة", "كتاب", "النحو", "هدي", "الورع", "يقين"],
  ],
  ["English words", ["apple", "The Bank", "bank rates", "Banking", "Zeal"]],
  ["numbers", ["الدرس ٢", "الدرس 9", "الدرس ١٠", "الدرس الأخير"]],
])("orders %s as a reader expects", (_, titles) => {
  const keys = titles.map(createTitleKey)

  expect([...keys].sort()).toEqual(keys)
})
