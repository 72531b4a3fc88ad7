import sharp from "sharp"

import { expect, test } from "./support/fixtures"
import type { PreviewDevice } from "./support/previewDevice"

async function openDesigner(phone: PreviewDevice, body: string): Promise<void> {
  await phone.saveTextNote(body)
  await phone.getCard(body.slice(0, 10)).click()
  await phone.press("Design & share")
}

/** The preview's share sheet is a download. */
async function shareCard(phone: PreviewDevice) {
  const download = phone.page.waitForEvent("download")
  await phone.press("Share")
  const image = sharp(await (await download).path())
  await expect(phone.getControl("Share")).toHaveAttribute("aria-busy", "false")
  return { ...(await image.metadata()), pixels: await image.raw().toBuffer() }
}

test("Acceptance 8: Share a designed card", async ({ openDevice }) => {
  const phone = await openDevice()
  await openDesigner(phone, "العِلْمُ صَيْدٌ وَالكِتَابَةُ قَيْدُهُ")
  await phone.press("Parchment", "radio")

  await phone.press("Kufi", "radio")
  const kufiCard = await shareCard(phone)
  const repeatedKufiCard = await shareCard(phone)
  await phone.press("Ruqaa", "radio")
  const ruqaaCard = await shareCard(phone)

  expect(kufiCard).toMatchObject({ format: "png", width: 1080, height: 1080 })
  expect(repeatedKufiCard.pixels.equals(kufiCard.pixels)).toBe(true)
  expect(ruqaaCard.pixels.equals(kufiCard.pixels)).toBe(false)
})

test("a card grows when its text does not fit", async ({ openDevice }) => {
  const phone = await openDevice()
  await openDesigner(phone, "من حفظ فرّ ومن كتب شيئًا قرّ. ".repeat(20))

  const card = await shareCard(phone)

  expect(card.height).toBeGreaterThan(2 * card.width)
})

test("the last design is remembered after a restart", async ({ openDevice }) => {
  const phone = await openDevice()
  await openDesigner(phone, "A remembered design")
  await phone.press("Story", "radio")

  await phone.restart()
  await phone.getCard("A remembered").click()
  await phone.press("Design & share")

  await expect(phone.getControl("Story", "radio")).toBeChecked()
})
