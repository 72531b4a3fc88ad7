import {
  BUILT_IN_SCIENCES,
  getBuiltInScience,
  getSpecialty,
  SPECIALTIES,
} from "@/lib/taxonomy/builtIn"
import { normalizeText } from "@/lib/text/normalize"

describe("the built-in taxonomy", () => {
  it("has at least 20 specialties and 180 sciences", () => {
    expect(SPECIALTIES.length).toBeGreaterThanOrEqual(20)
    expect(BUILT_IN_SCIENCES.length).toBeGreaterThanOrEqual(180)
  })

  it("has unique ids", () => {
    const ids = [...SPECIALTIES, ...BUILT_IN_SCIENCES].map(entry => entry.id)
    expect(new Set(ids).size).toBe(ids.length)
  })

  it.each(["nameAr", "nameEn"] as const)("has no two sciences with one %s", field => {
    const names = BUILT_IN_SCIENCES.map(science => normalizeText(science[field]))
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([])
  })

  it("finds a science and its specialty by id", () => {
    expect(getBuiltInScience("hadith.commentary")).toMatchObject({ specialtyId: "hadith" })
    expect(getSpecialty("hadith")).toMatchObject({ nameAr: "الحديث وعلومه", hue: "teal" })
  })
})
