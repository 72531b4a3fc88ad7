import sharp from "sharp"

import { expect, test } from "./support/fixtures"
import { providePhoto } from "./support/media"

const SENTENCE = "وينبغي لطالب العلم أن يكون مستفيدا في كل وقت حتى يحصل له الفضل"
const PAPER = "#efe3c4"
const FONT_PATH =
  require.resolve("@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf")

/** The sentence on two lines, on warm paper that is photographed at an angle. */
async function renderPage() {
  const font = { font: "Noto Naskh Arabic 48", fontfile: FONT_PATH }
  const text = await sharp({ text: { text: SENTENCE, width: 900, rgba: true, ...font } })
    .extend({ top: 120, bottom: 120, left: 80, right: 80, background: "transparent" })
    .png()
    .toBuffer()
  return sharp(text)
    .flatten({ background: PAPER })
    .rotate(3, { background: PAPER })
    .jpeg()
    .toBuffer()
}

test("Acceptance 5: Text extraction", async ({ openDevice }) => {
  const phone = await openDevice()
  await providePhoto(phone, "Photo", await renderPage())

  await phone.press("Extract text")
  await phone.press("Use as text")

  const body = phone.getControl("Note text", "textbox")
  await expect(body).toHaveValue(SENTENCE)
  await body.fill(`${SENTENCE}. (الزرنوجي)`)
  await phone.press("Save")
  await expect(phone.getCard("وينبغي لطالب العلم")).toContainText("(الزرنوجي)")
})
