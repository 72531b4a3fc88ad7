export type Side = "above" | "left" | "right" | "below"

/** A page as a tree: two columns, with whatever spans them above and below. */
export type Layout<Block> =
  | { kind: "block"; block: Block }
  | {
      kind: "columns"
      above: Layout<Block>
      left: Layout<Block>
      right: Layout<Block>
      below: Layout<Block>
    }

export function mapLayout<Block, Result>(
  layout: Layout<Block>,
  mapBlock: (block: Block) => Result
): Layout<Result> {
  if (layout.kind === "block") return { kind: "block", block: mapBlock(layout.block) }
  return {
    kind: "columns",
    above: mapLayout(layout.above, mapBlock),
    left: mapLayout(layout.left, mapBlock),
    right: mapLayout(layout.right, mapBlock),
    below: mapLayout(layout.below, mapBlock),
  }
}

/** The blocks in reading order. */
export function listBlocks<Block>(layout: Layout<Block>, isRightToLeft: boolean): Block[] {
  if (layout.kind === "block") return [layout.block]
  const columns = isRightToLeft ? [layout.right, layout.left] : [layout.left, layout.right]
  return [layout.above, ...columns, layout.below].flatMap(part => listBlocks(part, isRightToLeft))
}
