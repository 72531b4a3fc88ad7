/** The engine behind `POST /ocr`, and its injection token. */
export abstract class TextRecognizer {
  /** Returns one paragraph per line, or "" for an image without text. `signal` stops the work. */
  abstract recognizeText(file: Buffer, signal: AbortSignal): Promise<string>
}
