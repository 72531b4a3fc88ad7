import { readdir, readFile } from "node:fs/promises"
import { join, parse } from "node:path"
import { getMedian, getSum } from "../pipeline/statistics.js"
import type { TextRecognizer } from "../text-recognizer.js"
import { countCharacterErrors, type ErrorCount } from "./character-error-rate.js"

export interface ImageResult extends ErrorCount {
  name: string
  durationMs: number
}

export interface Summary {
  images: number
  characters: number
  errors: number
  /** `null` for images without text, where each error is a character of spurious output. */
  "CER %": number | null
  "median s": number
}

/** Recognises each image in `directory`, and compares it with the `.txt` file of the same name. */
export async function* evaluateDirectory(
  directory: string,
  recognizer: TextRecognizer
): AsyncGenerator<ImageResult> {
  const fileNames = (await readdir(directory)).filter(name => /\.(jpe?g|png|webp)$/i.test(name))
  if (fileNames.length === 0) throw new Error(`${directory} contains no JPEG, PNG or WebP image`)
  for (const fileName of fileNames) {
    const { name } = parse(fileName)
    const expected = await readFile(join(directory, `${name}.txt`), "utf8")
    const file = await readFile(join(directory, fileName))
    const startTime = performance.now()
    const actual = await recognizer.recognizeText(file, new AbortController().signal)
    const durationMs = performance.now() - startTime
    yield { name, durationMs, ...countCharacterErrors(expected, actual) }
  }
}

/** An image's condition is its name up to the first underscore. */
export function summarizeByCondition(results: ImageResult[]): Record<string, Summary> {
  const getCondition = ({ name }: ImageResult): string => name.split("_")[0]
  const rows = [...new Set(results.map(getCondition))].map(condition => [
    condition,
    summarizeResults(results.filter(result => getCondition(result) === condition)),
  ])
  return Object.fromEntries([...rows, ["all", summarizeResults(results)]])
}

function summarizeResults(results: ImageResult[]): Summary {
  const characters = getSum(results.map(result => result.expectedLength))
  const errors = getSum(results.map(result => result.editCount))
  return {
    images: results.length,
    characters,
    errors,
    "CER %": characters === 0 ? null : Number(((100 * errors) / characters).toFixed(1)),
    "median s": Number((getMedian(results.map(result => result.durationMs)) / 1000).toFixed(1)),
  }
}
