import { createRequire } from "node:module"
import sharp from "sharp"
import { decodeImage } from "../../src/ocr/decode-image.js"
import type { Component } from "../../src/ocr/pipeline/components.js"
import { createImage, samplePixel, type Box, type GrayImage } from "../../src/ocr/pipeline/image.js"

const FONT_FILE = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf"
)

export const ARABIC_PARAGRAPH =
  "وينبغي لطالب العلم أن يكون مستفيدا في كل وقت حتى يحصل له الفضل، وطريق الاستفادة أن يكون معه في كل وقت محبرة حتى يكتب ما يسمع من الفوائد العلمية."

/** Black text on white with a margin, wrapped at `width` pixels. */
export async function renderText(text: string, width = 1200): Promise<Buffer> {
  const options = { text, width, font: "Noto Naskh Arabic 40", fontfile: FONT_FILE, rgba: true }
  const glyphs = await sharp({ text: options }).flatten({ background: "white" }).png().toBuffer()
  return sharp(glyphs)
    .extend({ top: 60, bottom: 60, left: 60, right: 60, background: "white" })
    .png()
    .toBuffer()
}

export async function renderPage(text: string, width?: number): Promise<GrayImage> {
  return decodeImage(await renderText(text, width))
}

/** Places the images side by side, from left to right. */
export async function joinImages(files: Buffer[]): Promise<Buffer> {
  const join = { across: files.length, background: "white" }
  return sharp(files, { join }).png().toBuffer()
}

export function mapPixels(
  image: GrayImage,
  getValue: (x: number, y: number, value: number) => number
): GrayImage {
  const pixels = image.pixels.map((value, index) =>
    getValue(index % image.width, Math.floor(index / image.width), value)
  )
  return { ...image, pixels }
}

/** Lowers the left edge by `depth` pixels, as a page bends near the spine. */
export function bendPage(image: GrayImage, depth: number): GrayImage {
  return mapPixels(image, (x, y) => samplePixel(image, x, y - depth * (1 - x / image.width) ** 3))
}

export function drawBoxes(width: number, height: number, boxes: Box[]): GrayImage {
  const image = createImage(width, height)
  for (const { left, top, right, bottom } of boxes) {
    for (let y = top; y < bottom; y++) image.pixels.fill(0, y * width + left, y * width + right)
  }
  return image
}

export function createComponent(left: number, top: number, width: number, height: number) {
  const box = { left, top, right: left + width, bottom: top + height }
  return { ...box, label: 1, area: width * height } satisfies Component
}
