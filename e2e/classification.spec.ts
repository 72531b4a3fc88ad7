import { EMPTY_SOURCE, saveSource } from "@/lib/sources/sources"

import { createNote } from "../test/support/noteFactory"
import { expect, test } from "./support/fixtures"
import type { PreviewDevice } from "./support/previewDevice"

async function addHadithScience(phone: PreviewDevice, name: string) {
  await phone.press("Add science to Hadith studies")
  await phone.fill("Science name", name)
  await phone.press("Add")
}

async function openSourceForm(phone: PreviewDevice) {
  await phone.openNewNote()
  await phone.press("Source")
  await phone.press(/^New source/)
}

test("Acceptance 3: Multiple sciences and browsing", async ({ openDevice }) => {
  const phone = await openDevice()
  await phone.openNewNote()
  await phone.fill("Note text", "A point in two fields")

  await phone.press("Sciences")
  await phone.press("Quranic studies")
  await phone.press("Abrogation", "checkbox")
  await phone.press("Hadith studies")
  await phone.press("Hadith commentary", "checkbox")
  await phone.press("Done (2)")
  await phone.press("Save")

  const card = phone.getCard("A point in two fields")
  await expect(card.getByText("Abrogation")).toBeVisible()
  await expect(card.getByText("Hadith commentary")).toBeVisible()
  await phone.press("Browse", "tab")
  await phone.press("Science", "radio")
  for (const science of ["Abrogation", "Hadith commentary"]) {
    await phone.press(`${science}, 1 note`)
    await expect(card).toBeVisible()
    await phone.press("Back")
  }
})

test("Acceptance 4: Custom science", async ({ openDevice }) => {
  const phone = await openDevice()
  await phone.openNewNote()
  await phone.press("Sciences")
  await phone.press("Hadith studies")

  await addHadithScience(phone, "علم الأثبات")
  await expect(phone.getControl("علم الأثبات", "checkbox")).toBeChecked()
  await addHadithScience(phone, "عِلْمُ الأَثْبَاتِ")

  await expect(phone.getText("'علم الأثبات' already exists in this specialty.")).toBeVisible()
  await phone.press("Close")
  await phone.press("Discard changes")
  await expect(phone.getControl(/^Delete /)).toHaveCount(1)
})

test("Acceptance 6: Chapter suggestions", async ({ account, openDevice }) => {
  const sourceId = await saveSource(account, null, { ...EMPTY_SOURCE, name: "S" })
  await createNote(account, { sourceId, chapter: "Purification" })
  await account.sync.syncNow()
  const phone = await openDevice()

  await phone.openNewNote()
  await phone.press("Source")
  await phone.press("S", "radio")
  await phone.fill("Chapter", "Pur")
  await phone.press("Suggestion: Purification")

  await expect(phone.getControl("Chapter", "textbox")).toHaveValue("Purification")
})

test("a scanned book becomes the note's source", async ({ openDevice }) => {
  const phone = await openDevice()
  await openSourceForm(phone)

  await phone.press("Scan barcode")
  await phone.press("Catalogued book")
  await expect(phone.getControl("Author (optional)", "textbox")).toHaveValue("رضوى عاشور")
  await phone.press("Save")

  await expect(phone.getControl("Source, الطنطورية")).toBeVisible()
})

test("an ISBN-10 in Arabic-Indic digits finds its book", async ({ openDevice }) => {
  const phone = await openDevice()
  await openSourceForm(phone)

  await phone.fill("ISBN (optional)", "٠-٤٨٦-٤٣٧٩١-٤")
  await phone.press("Look up")

  await expect(phone.getControl("Name", "textbox")).toHaveValue("The Brothers Karamazov")
})
