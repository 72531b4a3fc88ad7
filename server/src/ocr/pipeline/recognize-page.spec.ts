import {
  ARABIC_PARAGRAPH,
  bendPage,
  joinImages,
  mapPixels,
  renderPage,
  renderText,
} from "../../../test/support/page-images.js"
import { decodeImage } from "../decode-image.js"
import { countCharacterErrors } from "../evaluation/character-error-rate.js"
import { invertImage } from "./illumination.js"
import { createImage, rotateImage, type GrayImage } from "./image.js"
import { startTesseract } from "./line-recognizer.js"
import { recognizePage } from "./recognize-page.js"

const MAX_ERROR_RATE = 0.05

const tesseract = await startTesseract()
const page = await renderPage(ARABIC_PARAGRAPH)

afterAll(() => tesseract.terminate())

function recognize(image: GrayImage) {
  return recognizePage(image, tesseract.recognizeLine)
}

async function measureErrorRate(image: GrayImage, expected: string) {
  const { editCount, expectedLength } = countCharacterErrors(expected, await recognize(image))
  return editCount / expectedLength
}

test.each([
  ["clean", () => page],
  ["skewed", () => rotateImage(page, 6)],
  ["sideways", () => rotateImage(page, 90)],
  ["upside down", () => rotateImage(page, 180)],
  ["white on black", () => invertImage(page)],
  ["in shadow", () => mapPixels(page, (x, _y, value) => value * (0.4 + (0.6 * x) / page.width))],
  ["curved", () => bendPage(page, 45)],
])("an Arabic page that is %s is read", async (_condition, createPhoto) => {
  expect(await measureErrorRate(createPhoto(), ARABIC_PARAGRAPH)).toBeLessThan(MAX_ERROR_RATE)
})

test("two columns are read from the right", async () => {
  const rightText = `${ARABIC_PARAGRAPH} ${ARABIC_PARAGRAPH}`
  const leftText = rightText.split(" ").reverse().join(" ")
  const file = await joinImages([await renderText(leftText, 600), await renderText(rightText, 600)])

  const errorRate = await measureErrorRate(await decodeImage(file), `${rightText} ${leftText}`)

  expect(errorRate).toBeLessThan(MAX_ERROR_RATE)
})

test.each([
  ["two words", "العلم نور"],
  ["an English sentence", "Knowledge is the lost property of the believer."],
  ["an English name in an Arabic sentence", "قرأت كتاب Computer Networks في الشهر الماضي"],
])("%s is read exactly", async (_name, text) => {
  expect(await recognize(await renderPage(text))).toBe(text)
})

test("one line between two corners of the desk is read", async () => {
  const text = "العلم صيد والكتابة قيده"
  const line = await renderPage(text)
  const photo = mapPixels(line, (x, y, value) => {
    const isDesk = Math.min(y, line.height - 1 - y) < 30 - x / 25
    return isDesk ? 40 : value
  })

  expect(await recognize(photo)).toBe(text)
})

test("each paragraph becomes one line of text", async () => {
  const text = await recognize(await renderPage(`باب طلب العلم\n${ARABIC_PARAGRAPH}`))

  expect(text.split("\n")).toEqual(["باب طلب العلم", expect.stringContaining("الفوائد")])
})

test.each([
  ["a blank page", () => 240],
  [
    "a pattern",
    (x: number, y: number) => 128 + 120 * Math.sin(x / 7 + Math.sin(y / 9)) * Math.sin(y / 11),
  ],
])("%s has no text", async (_name, getValue) => {
  expect(await recognize(mapPixels(createImage(600, 400), getValue))).toBe("")
})
