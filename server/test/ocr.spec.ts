import { readdir } from "node:fs/promises"
import sharp from "sharp"
import { onTestFinished } from "vitest"
import { TextRecognizer } from "../src/ocr/text-recognizer.js"
import { renderText } from "./support/page-images.js"
import { startServerProcess } from "./support/server-process.js"
import { setUpTestApp } from "./support/test-app.js"
import type { TestDevice } from "./support/test-device.js"

const TEXT = "العلم صيد والكتابة قيده"

const app = setUpTestApp()
const page = await renderText(TEXT)
let device: TestDevice

beforeEach(async () => {
  device = await app.signIn()
})

function postImage(file: Buffer, client = device) {
  return client.http.post("/ocr").attach("file", file, "page.jpg")
}

function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .png()
    .toBuffer()
}

function spyOnRecognizer() {
  const spy = vi.spyOn(app.nest.get(TextRecognizer), "recognizeText")
  onTestFinished(() => spy.mockRestore())
  return spy
}

describe("the built server", () => {
  test("returns the text of a page, and writes no file", async () => {
    const server = await startServerProcess(app.environment.variables)
    const initialNames = await readdir(".")

    await postImage(page, device.connectTo(server.url)).expect(200, { text: TEXT })

    expect(await readdir(".")).toEqual(initialNames)
    expect(await app.listFiles()).toEqual([])
  })

  test("returns empty text for an image without text", async () => {
    const server = await startServerProcess(app.environment.variables)

    await postImage(await createBlankImage(800, 600), device.connectTo(server.url)).expect(200, {
      text: "",
    })
  })
})

test("recognition needs a token", async () => {
  await app.http.post("/ocr").attach("file", page, "page.png").expect(401)
})

test("a request without a file names the field", async () => {
  const { body } = await device.http.post("/ocr").expect(400)

  expect(body).toMatchObject({ code: "validation_failed", message: "file: is required" })
})

test.each([
  ["text", Buffer.from("not an image")],
  ["an empty file", Buffer.alloc(0)],
  ["SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ["a truncated image", page.subarray(0, 300)],
])("%s is refused with 415", async (_name, file) => {
  const { body } = await postImage(file).expect(415)

  expect(body.code).toBe("unsupported_media_type")
})

test("a file over 10 MB is refused with 413", async () => {
  const { body } = await postImage(Buffer.alloc(10 * 1024 * 1024 + 1)).expect(413)

  expect(body.code).toBe("payload_too_large")
})

test("an image over 50 megapixels is refused with 413", async () => {
  const { body } = await postImage(await createBlankImage(8000, 6300)).expect(413)

  expect(body.message).toBe("file: exceeds 50 megapixels")
})

test("recognition is aborted when the client disconnects", async () => {
  const recognizeText = spyOnRecognizer().mockReturnValue(new Promise(() => {}))
  const request = postImage(page)
  request.end(() => {})
  await expect.poll(() => recognizeText).toHaveBeenCalled()
  const [, signal] = recognizeText.mock.calls[0]
  expect(signal.aborted).toBe(false)

  request.abort()

  await expect.poll(() => signal.aborted).toBe(true)
})

test("an account gets at most 20 recognitions a minute", async () => {
  spyOnRecognizer().mockResolvedValue(TEXT)
  for (let count = 0; count < 20; count++) await postImage(page).expect(200)

  await postImage(page).expect(429)
})
