import type { Layout } from "./layout.js"
import type { TextLine } from "./lines.js"
import type { PrintedLine } from "./paragraphs.js"

/** In letter heights. */
const MIN_HEMISTICH_GAP = 2
/** Below 1, because some rhymes are misread. */
const MIN_RHYME_RATIO = 0.6
/** The last letter of a line, apart from a final long vowel. */
const RHYME_LETTER = /(\p{L})\p{M}*[اوىي]?\P{L}*$/u

/** Arabic verse is printed as two hemistichs with a wide gap near the middle of the line. */
export function hasHemistichGap({ components, left, right, letterHeight }: TextLine): boolean {
  let inkEnd = left
  for (const component of components.toSorted((a, b) => a.left - b.left)) {
    const position = ((inkEnd + component.left) / 2 - left) / (right - left)
    const isWide = component.left - inkEnd > MIN_HEMISTICH_GAP * letterHeight
    if (isWide && position > 0.4 && position < 0.6) return true
    inkEnd = Math.max(inkEnd, component.right)
  }
  return false
}

/** A long poem looks like two columns, but is read across them. Its rhyme tells them apart. */
export function mergeVerseColumns(layout: Layout<PrintedLine[]>): Layout<PrintedLine[]> {
  if (layout.kind === "block") return layout
  const { left, right } = layout
  const above = mergeVerseColumns(layout.above)
  const below = mergeVerseColumns(layout.below)
  if (left.kind === "block" && right.kind === "block" && isPoem(right.block, left.block)) {
    const verses = right.block.map((first, index) => ({
      ...first,
      text: `${first.text} ${left.block[index].text}`,
      isVerse: true,
    }))
    return {
      ...layout,
      above,
      right: { ...right, block: verses },
      left: { ...left, block: [] },
      below,
    }
  }
  return { ...layout, above, right: mergeVerseColumns(right), left: mergeVerseColumns(left), below }
}

function isPoem(firstHalves: PrintedLine[], secondHalves: PrintedLine[]): boolean {
  if (firstHalves.length !== secondHalves.length) return false
  const rhymes = secondHalves
    .filter(({ language }) => language === "ara")
    .flatMap(({ text }) => RHYME_LETTER.exec(text)?.[1] ?? [])
  const minCount = MIN_RHYME_RATIO * secondHalves.length
  return rhymes.some(rhyme => rhymes.filter(other => other === rhyme).length >= minCount)
}
