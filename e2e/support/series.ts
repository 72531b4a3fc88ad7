import { expect, type Locator } from "@playwright/test"

import type { PreviewDevice } from "./previewDevice"

const HOLD_MS = 400
/** From the edge of a row's title to a point on its number, which is part of the drag handle. */
const HANDLE_OFFSET = 24

/** Presses and holds the drag handle beside `row`, the title of a note in a series. Returns the point. */
export async function holdSeriesRow(
  { page }: PreviewDevice,
  row: Locator
): Promise<{ x: number; y: number }> {
  await row.hover()
  const box = (await row.boundingBox())!
  const isRtl = await row.evaluate(element => getComputedStyle(element).direction === "rtl")
  const x = isRtl ? box.x + box.width + HANDLE_OFFSET : box.x - HANDLE_OFFSET
  const y = box.y + box.height / 2
  await page.mouse.move(x, y)
  await page.mouse.down()
  await page.waitForTimeout(HOLD_MS)
  return { x, y }
}

/** Waits for the panel to rise: Playwright would otherwise scroll its clipped container. */
export async function pressInInfoPanel(device: PreviewDevice, name: string): Promise<void> {
  await expect(device.getControl(name)).toBeInViewport({ ratio: 1 })
  await device.press(name)
}
