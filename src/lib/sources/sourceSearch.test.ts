import { EMPTY_SOURCE } from "@/lib/sources/sources"
import { filterSources, hasSourceNamed, orderRecentFirst } from "@/lib/sources/sourceSearch"

function createSource(name: string, author: string | null = null) {
  return { ...EMPTY_SOURCE, id: name, name, author, createdAt: "2026-01-01T00:00:00.000Z" }
}

const ALFIYYAH = createSource("الألفية", "ابن مالك")
const JAMI = createSource("جامع العلوم", "ابن رجب")
const LESSON = createSource("Lesson")
const SOURCES = [ALFIYYAH, JAMI, LESSON]

test("a query can combine the name and the author", () => {
  expect(filterSources(SOURCES, "رجب جامع")).toEqual([JAMI])
})

test("a name is taken in any spelling", () => {
  expect(hasSourceNamed(SOURCES, "الالفيه")).toBe(true)
})

test("part of a name is not taken", () => {
  expect(hasSourceNamed(SOURCES, "جامع")).toBe(false)
})

test("recent sources come first, without a deleted one", () => {
  expect(orderRecentFirst(SOURCES, [LESSON.id, "deleted", JAMI.id])).toEqual([
    LESSON,
    JAMI,
    ALFIYYAH,
  ])
})
