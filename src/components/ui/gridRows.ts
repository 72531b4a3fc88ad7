export type GridRow<Item> =
  { kind: "section"; key: string; title: string } | { kind: "items"; key: string; items: Item[] }

interface GridOptions<Item> {
  columnCount: number
  getKey(item: Item): string
  getSectionTitle?(item: Item): string
}

/** Lays `items` out in rows. A section title starts a new row wherever it changes. */
export function buildGridRows<Item>(
  items: Item[],
  { columnCount, getKey, getSectionTitle }: GridOptions<Item>
): GridRow<Item>[] {
  const rows: GridRow<Item>[] = []
  let currentTitle: string | undefined
  for (const item of items) {
    const title = getSectionTitle?.(item)
    if (title !== undefined && title !== currentTitle) {
      rows.push({ kind: "section", key: `section:${title}:${rows.length}`, title })
      currentTitle = title
    }
    const lastRow = rows.at(-1)
    if (lastRow?.kind === "items" && lastRow.items.length < columnCount) lastRow.items.push(item)
    else rows.push({ kind: "items", key: getKey(item), items: [item] })
  }
  return rows
}
