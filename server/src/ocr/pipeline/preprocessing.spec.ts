import {
  ARABIC_PARAGRAPH,
  createComponent,
  drawBoxes,
  mapPixels,
  renderPage,
} from "../../../test/support/page-images.js"
import { estimateLetterHeight, findInkThreshold, isGraphic, labelComponents } from "./components.js"
import { invertImage, isLightOnDark, removeBackground } from "./illumination.js"
import { rotateImage } from "./image.js"
import { estimateLineAngle } from "./skew.js"

const page = await renderPage(ARABIC_PARAGRAPH)

describe("illumination", () => {
  test("light text on a dark page is detected", () => {
    expect(isLightOnDark(invertImage(page))).toBe(true)
  })

  test("dark text on a dim page is not taken for light text", () => {
    expect(isLightOnDark(mapPixels(page, (_x, _y, value) => value * 0.3))).toBe(false)
  })

  test("removing the background makes shadowed paper lighter than any ink threshold", () => {
    const shadowed = mapPixels(page, (x, _y, value) => value * (0.3 + (0.7 * x) / page.width))

    const { pixels } = removeBackground(shadowed)

    expect(pixels.every((value, index) => Math.abs(value - page.pixels[index]) < 20)).toBe(true)
  })
})

describe("components", () => {
  test("the ink threshold separates two levels", () => {
    const pixels = Uint8Array.of(40, 50, 180, 190, 200)

    const threshold = findInkThreshold({ width: 5, height: 1, pixels })

    expect(pixels.filter(value => value < threshold)).toEqual(Uint8Array.of(40, 50))
  })

  test("the threshold of a black-and-white scan is mid-grey", () => {
    expect(findInkThreshold({ width: 3, height: 1, pixels: Uint8Array.of(0, 255, 255) })).toBe(
      127.5
    )
  })

  test("areas that touch at a corner are one component", () => {
    const boxes = [createComponent(0, 0, 2, 2), createComponent(2, 2, 2, 2)]
    const image = drawBoxes(10, 10, [...boxes, createComponent(6, 6, 3, 3)])

    expect(labelComponents(image, 128).components).toMatchObject([
      { left: 0, top: 0, right: 4, bottom: 4, area: 8 },
      { left: 6, top: 6, right: 9, bottom: 9, area: 9 },
    ])
  })

  test("the letter height ignores many dots and one picture", () => {
    const letters = Array.from({ length: 20 }, () => createComponent(0, 0, 20, 30))
    const dots = Array.from({ length: 40 }, () => createComponent(0, 0, 4, 4))

    expect(estimateLetterHeight([...letters, ...dots, createComponent(0, 0, 500, 400)])).toBe(30)
  })

  test.each([
    ["a rule", 400, 3, true],
    ["a frame", 400, 600, true],
    ["a long word", 200, 35, false],
  ])("%s of %i by %i px is a graphic: %s", (_name, width, height, expected) => {
    expect(isGraphic(createComponent(0, 0, width, height), 30)).toBe(expected)
  })
})

test.each([0, 4, -12, 90, 96])("lines that are turned by %i° are measured", degrees => {
  const turned = labelComponents(rotateImage(page, -degrees), 128)

  expect(estimateLineAngle(turned)).toBeCloseTo(degrees, 0)
})
