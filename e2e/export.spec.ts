import type { ExportDocument } from "@/lib/export/format"
import { countNotes } from "@/lib/notes/queries"

import { createNotes } from "../test/support/noteFactory"
import { chooseImportFile, downloadExport, openSettingsRow, startExport } from "./support/backup"
import { expect, test } from "./support/fixtures"

test("Acceptance 10: Export", async ({ account, openDevice }) => {
  const classification = { specialtyIds: ["hadith"], scienceIds: ["hadith.commentary"] }
  await createNotes(account, Array(50).fill(classification))
  await account.sync.syncNow()
  const phone = await openDevice()

  await openSettingsRow(phone, "Export all")
  await startExport(phone, "json")
  const { name, buffer } = await downloadExport(phone)

  const { notes }: ExportDocument = JSON.parse(buffer.toString())
  expect(name).toMatch(/^shawarid-[\d-]+\.json$/)
  expect(notes.map(note => note.sciences[0]?.name)).toEqual(Array(50).fill("Hadith commentary"))
})

test("a full backup moves every note to another account", async ({
  account,
  demoDevice: phone,
  launchDevice,
  email,
}) => {
  await openSettingsRow(phone, "Export all")
  await startExport(phone, "zip")
  const backup = await downloadExport(phone)
  const otherPhone = await launchDevice()
  await otherPhone.signIn(`other-${email}`)

  await openSettingsRow(otherPhone, "Import")
  await chooseImportFile(otherPhone, backup)
  await otherPhone.press("Import")

  const noteCount = await countNotes(account)
  await expect(otherPhone.getText("Import complete")).toBeVisible()
  await expect(otherPhone.getText("New notes").locator("../..")).toContainText(String(noteCount))
  await otherPhone.press("View notes")
  await expect(otherPhone.getCard("النية أصل العمل")).toBeVisible()
  await expect(otherPhone.getControl("Synced")).toBeVisible()
})
