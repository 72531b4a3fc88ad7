import { createNotes } from "../test/support/noteFactory"
import { expect, test } from "./support/fixtures"

test("Acceptance 2: Diacritic-insensitive search", async ({ openDevice }) => {
  const phone = await openDevice()
  await phone.saveTextNote("قال: إِنَّمَا الأَعْمَالُ بِالنِّيَّاتِ")
  await phone.press("Search", "tab")

  await phone.getControl("Search your notes", "searchbox").fill("انما الاعمال")

  await expect(phone.getText("1 result")).toBeVisible()
  const highlights = phone.getCard("بِالنِّيَّاتِ").getByTestId("highlight")
  await expect(highlights).toHaveText(["إِنَّمَا", "الأَعْمَالُ"])
  await expect(highlights.first()).toHaveCSS("background-color", "rgb(255, 233, 163)")
})

test("notes from another device are searchable offline", async ({ account, openDevice }) => {
  await createNotes(account, [{ body: "وبالكتاب والحج" }, { body: "وبالكتاب والصيام" }])
  await account.sync.syncNow()
  const phone = await openDevice()
  await phone.setAirplaneMode(true)
  await phone.press("Search", "tab")

  await phone.getControl("Search your notes", "searchbox").fill("كتاب حج")

  await expect(phone.getText("1 result")).toBeVisible()
  await expect(phone.getCard("والحج")).toBeVisible()
})

test("a recent search survives a restart", async ({ openDevice }) => {
  const phone = await openDevice()
  await phone.press("Search", "tab")
  const field = phone.getControl("Search your notes", "searchbox")
  await field.fill("الإخلاص")
  await field.press("Enter")
  await field.clear()
  await expect(phone.getControl("الإخلاص")).toBeVisible()

  await phone.restart()
  await phone.press("Search", "tab")

  await expect(phone.getControl("الإخلاص")).toBeVisible()
})

test("the results keep their scroll offset while a note is open", async ({
  account,
  openDevice,
}) => {
  const notes = Array.from({ length: 20 }, (_, index) => ({
    title: `Lesson ${index}`,
    createdAt: new Date(2020, 0, index + 1).toISOString(),
  }))
  await createNotes(account, notes)
  await account.sync.syncNow()
  const phone = await openDevice()
  await phone.press("Search", "tab")
  await phone.getControl("Search your notes", "searchbox").fill("Lesson")
  await phone.getText("20 results").hover()
  await phone.page.mouse.wheel(0, 600)
  await expect(phone.getText("20 results")).not.toBeInViewport()
  const card = phone.getCard("Lesson 5")

  await card.click()
  await phone.press("Back")

  await expect(card).toBeInViewport()
})
