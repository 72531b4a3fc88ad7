import { getTextDirection } from "@/lib/text/direction"

export interface TextBlock {
  text: string
  direction: "rtl" | "ltr" | null
}

/**
 * Splits `text` where the direction of its paragraphs changes. Paragraphs of one direction stay
 * together, so a selection can span them. One without letters joins its neighbours.
 */
export function splitByDirection(text: string): TextBlock[] {
  const blocks: TextBlock[] = []
  for (const paragraph of text.split(/\r?\n/)) {
    const direction = getTextDirection(paragraph)
    const block = blocks.at(-1)
    if (!block || (direction && block.direction && direction !== block.direction)) {
      blocks.push({ text: paragraph, direction })
    } else {
      block.text += `\n${paragraph}`
      block.direction ??= direction
    }
  }
  return blocks
}
