import {
  ARABIC_PARAGRAPH,
  bendPage,
  createComponent,
  drawBoxes,
  renderPage,
} from "../../../test/support/page-images.js"
import { splitColumns } from "./columns.js"
import { labelComponents } from "./components.js"
import type { GrayImage } from "./image.js"
import { listBlocks } from "./layout.js"
import { cropLine } from "./line-image.js"
import { analyzeLayout } from "./orientation.js"
import { hasHemistichGap } from "./verse.js"

const LETTER_HEIGHT = 30

/** Rows of ten words, 500 px wide, with gaps that align from row to row. */
function createRows(left: number, top: number, rowCount: number) {
  return Array.from({ length: rowCount * 10 }, (_, index) =>
    createComponent(left + (index % 10) * 51, top + Math.floor(index / 10) * 60, 41, LETTER_HEIGHT)
  )
}

function findPageLines(page: GrayImage) {
  return listBlocks(analyzeLayout(labelComponents(page, 128)), true).flat()
}

describe("columns", () => {
  const left = createRows(0, 100, 10)
  const right = createRows(560, 100, 10)

  function splitBlocks(components: typeof left, isRightToLeft = true) {
    const layout = splitColumns(components, LETTER_HEIGHT)
    return listBlocks(layout, isRightToLeft).filter(block => block.length > 0)
  }

  test("an Arabic page is read from the right column", () => {
    expect(splitBlocks([...left, ...right])).toEqual([right, left])
  })

  test("an English page is read from the left column", () => {
    expect(splitBlocks([...left, ...right], false)).toEqual([left, right])
  })

  test("a heading and a footnote that span the gutter stay whole", () => {
    const heading = createRows(280, 30, 1)
    const footnote = createRows(280, 710, 1)

    const blocks = splitBlocks([...heading, ...left, ...right, ...footnote])

    expect(blocks).toEqual([heading, right, left, footnote])
  })

  test("the numbers of a list are not a column", () => {
    const numbers = left
      .filter(word => word.left === 0)
      .map(word => ({ ...word, left: 560, right: 590 }))

    expect(splitBlocks([...left, ...numbers])).toHaveLength(1)
  })
})

describe("lines", () => {
  test("lines that bend by more than their spacing stay apart", async () => {
    const page = await renderPage(`${ARABIC_PARAGRAPH} ${ARABIC_PARAGRAPH}`)

    expect(findPageLines(bendPage(page, 80))).toHaveLength(findPageLines(page).length)
  })

  test("vowel marks form no line of their own", async () => {
    const page = await renderPage("إِنَّمَا الْأَعْمَالُ بِالنِّيَّاتِ وَإِنَّمَا لِكُلِّ امْرِئٍ مَا نَوَى\n".repeat(3))

    expect(findPageLines(page)).toHaveLength(3)
  })

  test("a line just below a large heading is not taken for its vowel marks", () => {
    const heading = [0, 1, 2].map(index => createComponent(100 + index * 110, 20, 90, 70))
    const page = drawBoxes(600, 300, [...heading, ...createRows(10, 115, 3)])

    expect(findPageLines(page)).toHaveLength(4)
  })

  test("a wide gap in the middle marks one line of verse", () => {
    const page = drawBoxes(1200, 100, [...createRows(10, 30, 1), ...createRows(650, 30, 1)])

    expect(findPageLines(page).map(hasHemistichGap)).toEqual([true])
  })

  test("a cropped line omits a letter of the next line that reaches into it", () => {
    const rows = createRows(10, 30, 2)
    const crop = (boxes: typeof rows) => {
      const page = drawBoxes(600, 200, boxes)
      return cropLine(labelComponents(page, 128), findPageLines(page)[0]).pixels
    }

    const withAscender = crop([...rows, createComponent(80, 65, 2, 30)])

    const countInk = (pixels: Uint8Array) => pixels.filter(value => value < 128).length
    expect(countInk(withAscender)).toBe(countInk(crop(rows)))
  })
})
