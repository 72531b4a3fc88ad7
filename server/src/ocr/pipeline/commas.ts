import { type Component, findInkThreshold, labelComponents } from "./components.js"
import { getCenterX, getCenterY, getHeight, getWidth, type GrayImage } from "./image.js"
import type { Word } from "./line-recognizer.js"
import { findMaximum } from "./statistics.js"

/** The Arabic model has no comma in its alphabet, and writes these in its place. */
const COMMA_SUBSTITUTES = /(?:[»؛.,©+:;4]{1,2}|ء[»؛.,]?)$/

/** Puts «،» at the end of each word where the image shows one and the model wrote a substitute. */
export function restoreCommas(line: GrayImage, words: Word[]): Word[] {
  const { components } = labelComponents(line, findInkThreshold(line))
  const commas = components.filter(component => isComma(component, components, line.height))
  const wordsWithComma = new Set(
    commas.map(comma => {
      const getDistance = (word: Word): number => Math.abs(word.left - comma.left)
      const candidates = words.filter(
        word => COMMA_SUBSTITUTES.test(word.text) && getDistance(word) < 0.35 * line.height
      )
      return findMaximum(candidates, word => -getDistance(word))
    })
  )
  return words.map(word =>
    wordsWithComma.has(word) ? { ...word, text: word.text.replace(COMMA_SUBSTITUTES, "،") } : word
  )
}

/**
 * A small upright shape near the baseline with nothing above or below it. A full stop and a hamza
 * are as wide as they are tall; a semicolon, a colon and a guillemet have a second part.
 */
function isComma(shape: Component, components: Component[], lineHeight: number): boolean {
  const height = getHeight(shape)
  const centerY = getCenterY(shape)
  const hasSecondPart = components.some(
    other =>
      other !== shape &&
      getWidth(other) < 2 * getWidth(shape) &&
      other.area > shape.area / 5 &&
      Math.abs(getCenterX(other) - getCenterX(shape)) < getWidth(shape)
  )
  return (
    height > 0.14 * lineHeight &&
    height < 0.38 * lineHeight &&
    height > 1.2 * getWidth(shape) &&
    centerY > 0.35 * lineHeight &&
    centerY < 0.8 * lineHeight &&
    !hasSecondPart
  )
}
