import sharp from "sharp"
import { decodeImage } from "./decode-image.js"

function createImage(width: number, height: number, background = "gray") {
  return sharp({ create: { width, height, channels: 4, background } })
}

test("a large photo is turned by its EXIF orientation and reduced to 2,048 px", async () => {
  const file = await createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer()

  expect(await decodeImage(file)).toMatchObject({ width: 1536, height: 2048 })
})

test("a small image is enlarged", async () => {
  const file = await createImage(320, 160).png().toBuffer()

  expect(await decodeImage(file)).toMatchObject({ width: 1280, height: 640 })
})

test("transparency becomes white paper, with one byte a pixel", async () => {
  const { pixels } = await decodeImage(await createImage(1280, 2, "transparent").png().toBuffer())

  expect(pixels).toEqual(new Uint8Array(2560).fill(255))
})
