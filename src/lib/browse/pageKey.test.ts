import { createPageKey } from "@/lib/browse/pageKey"

test.each([
  ["١ / ٥٩", "1/59"],
  ["۲/۱۵", "2/15"],
  ["(٢/ ١٥)", "2/15"],
  ["ج2 ص 15", "2/15"],
  ["ج٢ص١٥", "2/15"],
  ["ص ١٥ ج ٢", "2/15"],
  ["جـ 2، 15", "2/15"],
  ["ج2/15", "2/15"],
  ["2/ص15", "2/15"],
  ["الجزء الثاني، صفحة ١٥", "2/15"],
  ["المجلد 2 الصفحة 15", "2/15"],
  ["vol. 2, p. 15", "2/15"],
  ["Vol. II pp. 15–17", "2/15"],
  ["2:15", "2/15"],
  ["2/15-17", "2/15"],
  ["ج ٣", "3/0"],
  ["p. 7", "1/7"],
  ["ص٧", "1/7"],
  ["12-14", "1/12"],
  ["حديث رقم 40 ص 12", "1/12"],
  ["1:02:30", "62/30"],
])("reads %s as volume and page %s", (reference, expected) => {
  expect(createPageKey(reference).split("/").map(Number).join("/")).toBe(expected)
})

test("orders pages by number, within their volume", () => {
  const references = ["p. 7", "12-14", "١ / ٥٩", "100", "ج2 ص 15", "10/3"]

  const keys = references.map(createPageKey)

  expect([...keys].sort()).toEqual(keys)
})

test.each([null, "المقدمة"])("orders the reference %s after every page", reference => {
  expect(createPageKey(reference) > createPageKey("99/9999")).toBe(true)
})
