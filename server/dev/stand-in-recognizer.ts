import { TextRecognizer } from "../src/ocr/text-recognizer.js"

/** Answers every image with the same text. */
export class StandInRecognizer extends TextRecognizer {
  constructor(private readonly text: string) {
    super()
  }

  async recognizeText(): Promise<string> {
    return this.text
  }
}
