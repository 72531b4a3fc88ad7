import type { GrayImage } from "./pipeline/image.js"
import { startTesseract } from "./pipeline/line-recognizer.js"
import { recognizePage } from "./pipeline/recognize-page.js"

// Tesseract's threads are children of this thread, so they end when the pool terminates it.
const tesseract = await startTesseract()

export function recognizeImage(image: GrayImage): Promise<string> {
  return recognizePage(image, tesseract.recognizeLine)
}
