import { findScienceGroups, hasScienceNamed } from "@/lib/sciences/scienceGroups"
import { SPECIALTIES } from "@/lib/taxonomy/builtIn"

const CUSTOM_SCIENCE = {
  id: "custom",
  specialtyId: "hadith",
  nameAr: "علم الأثبات",
  nameEn: "علم الأثبات",
  builtIn: false,
}

function findScienceIds(query: string) {
  return findScienceGroups([CUSTOM_SCIENCE], query).flatMap(group =>
    group.sciences.map(science => science.id)
  )
}

test("a blank query lists every specialty in display order", () => {
  expect(findScienceGroups([], "").map(group => group.specialty)).toEqual(SPECIALTIES)
})

test.each(["أَسْبَاب النزول", "occasions of REVELATION"])("%s finds the same science", query => {
  expect(findScienceIds(query)).toEqual(["quran.revelation-occasions"])
})

test("finds a custom science", () => {
  expect(findScienceIds("الاثبات")).toContain("custom")
})

test("a matching specialty keeps all of its sciences", () => {
  expect(findScienceIds("Hadith studies")).toEqual(
    expect.arrayContaining(["hadith.defects", "custom"])
  )
})

test("a query without a match has no groups", () => {
  expect(findScienceGroups([], "zzz")).toEqual([])
})

test.each([
  ["التَّفْسِير", true],
  ["التفس", false],
])("hasScienceNamed for %s is %s", (name, expected) => {
  expect(hasScienceNamed(findScienceGroups([], name), name)).toBe(expected)
})
