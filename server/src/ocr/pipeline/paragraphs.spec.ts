import { listBlocks } from "./layout.js"
import { joinParagraphs, type PrintedLine } from "./paragraphs.js"
import { mergeVerseColumns } from "./verse.js"

const FULL_LINE = "كلمة كلمة كلمة كلمة كلمة كلمة كلمة كلمة"

function createLines(...lines: Partial<PrintedLine>[]): PrintedLine[] {
  const defaults = { text: FULL_LINE, left: 0, right: 1000, letterHeight: 30, isVerse: false }
  return lines.map((line, index) => ({ ...defaults, language: "ara", y: index * 60, ...line }))
}

test("wrapped lines are one paragraph, also after a full stop", () => {
  const lines = createLines({ text: `${FULL_LINE}.` }, {})

  expect(joinParagraphs(lines)).toEqual([`${FULL_LINE}. ${FULL_LINE}`])
})

test.each([
  ["a short Arabic line", createLines({}, { left: 600 }, {})],
  ["a short English line", createLines({}, { right: 400, language: "eng" }, {})],
  ["an indent after a full stop", createLines({}, { text: `${FULL_LINE}.` }, { right: 950 })],
  ["extra spacing", createLines({}, {}, {}, { y: 240 })],
  ["a line of verse", createLines({ isVerse: true }, {})],
])("%s separates two paragraphs", (_name, lines) => {
  expect(joinParagraphs(lines)).toHaveLength(2)
})

test("a hyphenated English word is rejoined", () => {
  const lines = createLines({ text: "remain igno-" }, { text: "rant of it" })

  expect(joinParagraphs(lines)).toEqual(["remain ignorant of it"])
})

describe("two columns of equal length", () => {
  function readColumns(rightTexts: string[], leftTexts: string[]) {
    const createBlock = (texts: string[]) => ({
      kind: "block" as const,
      block: createLines(...texts.map(text => ({ text }))),
    })
    const layout = mergeVerseColumns({
      kind: "columns",
      above: createBlock([]),
      right: createBlock(rightTexts),
      left: createBlock(leftTexts),
      below: createBlock([]),
    })
    return listBlocks(layout, true).flatMap(block => block.map(({ text }) => text))
  }

  test("are read across when the left one rhymes", () => {
    expect(readColumns(["أ", "ب"], ["النجوم", "عظيم."])).toEqual(["أ النجوم", "ب عظيم."])
  })

  test("are read one after the other without a rhyme", () => {
    expect(readColumns(["أ", "ب"], ["النجوم", "كتاب"])).toEqual(["أ", "ب", "النجوم", "كتاب"])
  })
})
