import { createRequire } from "node:module"
import { availableParallelism } from "node:os"
import { dirname } from "node:path"
import { createScheduler, createWorker, OEM, PSM, type Scheduler, type Worker } from "tesseract.js"
import { encodePgm, type GrayImage } from "./image.js"

/** The lines of one page are read this many at a time. */
export const THREADS_PER_PAGE = Math.min(2, availableParallelism())

export type Language = "ara" | "eng"

export interface Word {
  text: string
  /** From 0 to 100. */
  confidence: number
  left: number
  right: number
}

/** Returns the words of one straight line in reading order. */
export type LineRecognizer = (line: GrayImage, language: Language) => Promise<Word[]>

export interface Tesseract {
  recognizeLine: LineRecognizer
  terminate(): Promise<void>
}

/** The languages have separate workers: `ara+eng` in a single call replaces Arabic words with Latin junk. */
export async function startTesseract(): Promise<Tesseract> {
  const [ara, eng] = await Promise.all([startScheduler("ara"), startScheduler("eng")])
  const schedulers = { ara, eng }
  return {
    async recognizeLine(line, language) {
      const { data } = await schedulers[language].addJob(
        "recognize",
        encodePgm(line),
        {},
        { blocks: true }
      )
      return (data.blocks ?? [])
        .flatMap(block => block.paragraphs)
        .flatMap(paragraph => paragraph.lines)
        .flatMap(({ words }) => words)
        .map(({ text, confidence, bbox }) => ({
          text: text.replace(/\p{Bidi_Control}/gu, "").trim(),
          confidence,
          left: bbox.x0,
          right: bbox.x1,
        }))
        .filter(({ text }) => text !== "")
    },
    async terminate() {
      await Promise.all([ara.terminate(), eng.terminate()])
    },
  }
}

async function startScheduler(language: Language): Promise<Scheduler> {
  const scheduler = createScheduler()
  const workers = Array.from({ length: THREADS_PER_PAGE }, () => startWorker(language))
  for (const worker of await Promise.all(workers)) scheduler.addWorker(worker)
  return scheduler
}

async function startWorker(language: Language): Promise<Worker> {
  const dataPath = createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`
  )
  // Without `langPath` the data is downloaded, and without `cacheMethod` it is copied into the
  // working directory.
  const worker = await createWorker(language, OEM.LSTM_ONLY, {
    langPath: dirname(dataPath),
    cacheMethod: "none",
  })
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    // The page is already dark on light; by default each doubtful line is read again inverted.
    tessedit_do_invert: "0",
    user_defined_dpi: "300",
  })
  return worker
}
