import { expect, test } from "./support/fixtures"

test("Acceptance 1: Offline text note", async ({ openDevice }) => {
  const phone = await openDevice()
  await phone.setAirplaneMode(true)

  await phone.saveTextNote("العلم صيد والكتابة قيده")

  await expect(phone.getCard("العلم صيد")).toBeVisible()
  await expect(phone.getControl(/pending 1/)).toBeVisible()
  await phone.setAirplaneMode(false)
  await expect(phone.getControl("Synced")).toBeVisible()
})

test("Acceptance 9: Cross-device sync", async ({ openDevice }) => {
  const phone = await openDevice()
  const tablet = await openDevice()
  await phone.saveTextNote("First wording")
  await expect(tablet.getCard("First wording")).toBeVisible()

  await phone.editNoteBody("First wording", "Second wording")

  await expect(tablet.getCard("Second wording")).toBeVisible({ timeout: 10_000 })
  await expect(tablet.getCard("First wording")).toBeHidden()
})

test("a note saved offline survives a restart and then uploads", async ({ openDevice }) => {
  const phone = await openDevice()
  await phone.setAirplaneMode(true)
  await phone.saveTextNote("Written on the train")
  await expect(phone.getCard("Written on the train")).toBeVisible()

  await phone.restart()
  await expect(phone.getControl(/pending 1/)).toBeVisible()
  await phone.setAirplaneMode(false)

  const tablet = await openDevice()
  await expect(tablet.getCard("Written on the train")).toBeVisible()
})

test("a draft survives the app being killed", async ({ openDevice }) => {
  const phone = await openDevice()
  await phone.openNewNote()
  await phone.fill("Note text", "Half a thought")
  await expect(phone.getText("14 / 20,000")).toBeVisible()
  // The draft is written in the background, with nothing on screen to wait for.
  await phone.page.waitForTimeout(1000)

  await phone.restart()
  await phone.press("Continue")

  await expect(phone.getControl("Note text", "textbox")).toHaveValue("Half a thought")
})

test("each paragraph is laid out in its own direction", async ({ openDevice }) => {
  const phone = await openDevice()
  await phone.saveTextNote("PDF نسخة الكتاب المعتمدة\nRead chapter 2.\n1- فائدة")

  await phone.getCard("PDF").click()

  await expect(phone.getText("PDF نسخة الكتاب المعتمدة")).toHaveCSS("direction", "rtl")
  await expect(phone.getText("Read chapter 2.")).toHaveCSS("direction", "ltr")
  await expect(phone.getText("1- فائدة")).toHaveCSS("direction", "rtl")
})
