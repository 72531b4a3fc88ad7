import { deselectScience, selectScience, toggleSpecialtyAlone } from "@/lib/sciences/selection"
import { getBuiltInScience } from "@/lib/taxonomy/builtIn"

const COMMENTARY = getBuiltInScience("hadith.commentary")!
const RULINGS = getBuiltInScience("hadith.rulings")!
const EMPTY = { specialtyIds: [], scienceIds: [] }
const HADITH_ALONE = { specialtyIds: ["hadith"], scienceIds: [] }
const COMMENTARY_ONLY = { specialtyIds: ["hadith"], scienceIds: [COMMENTARY.id] }

test("selecting a science adds its specialty", () => {
  expect(selectScience(EMPTY, COMMENTARY)).toEqual(COMMENTARY_ONLY)
})

test("selecting a selected science changes nothing", () => {
  expect(selectScience(COMMENTARY_ONLY, COMMENTARY)).toEqual(COMMENTARY_ONLY)
})

test("a specialty is removed with its last science", () => {
  expect(deselectScience(COMMENTARY_ONLY, COMMENTARY, getBuiltInScience)).toEqual(EMPTY)
})

test("a specialty stays while another of its sciences is selected", () => {
  const selection = selectScience(COMMENTARY_ONLY, RULINGS)

  expect(deselectScience(selection, RULINGS, getBuiltInScience)).toEqual(COMMENTARY_ONLY)
})

test("deselecting an unselected science keeps a specialty that was selected alone", () => {
  expect(deselectScience(HADITH_ALONE, RULINGS, getBuiltInScience)).toEqual(HADITH_ALONE)
})

test("a specialty alone replaces its own sciences and no others", () => {
  const specialtyIds = ["hadith", "fiqh"]
  const selection = { specialtyIds, scienceIds: [COMMENTARY.id, "fiqh.worship", "unknown"] }

  expect(toggleSpecialtyAlone(selection, "hadith", getBuiltInScience)).toEqual({
    specialtyIds,
    scienceIds: ["fiqh.worship", "unknown"],
  })
})

test("toggling a specialty that is alone removes it", () => {
  expect(toggleSpecialtyAlone(HADITH_ALONE, "hadith", getBuiltInScience)).toEqual(EMPTY)
})
