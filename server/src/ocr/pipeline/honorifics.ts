import type { Word } from "./line-recognizer.js"

const MAX_CONFIDENCE = 60
const PRECEDING_TITLE = /(?:رسول الله|النبي)[ء»؛.,، ]*$/
/** The letters that the model sees in the ligature, then any punctuation. */
const MISREAD_LIGATURE = /^[كويب][كليةقهئ]{1,3}(?=[»؛.,،:]*$)/

/** The model's alphabet lacks «ﷺ», and it reads the ligature as a short, doubtful word. */
export function restoreHonorifics(words: Word[]): Word[] {
  const plainTexts = words.map(({ text }) => text.replace(/\p{M}/gu, ""))
  return words.map((word, index) => {
    const isHonorific =
      word.confidence < MAX_CONFIDENCE &&
      MISREAD_LIGATURE.test(plainTexts[index]) &&
      PRECEDING_TITLE.test(plainTexts.slice(0, index).join(" "))
    return isHonorific ? { ...word, text: plainTexts[index].replace(MISREAD_LIGATURE, "ﷺ") } : word
  })
}
