import type { Page } from "@playwright/test"

import { seedDemoAccount } from "../../dev/demo/seed"
import { exportFile } from "../../test/support/exportFiles"
import { chooseImportFile, openSettingsRow, startExport } from "../support/backup"
import { expect, test } from "../support/fixtures"

/** Makes the next file that the preview writes fail as on a full disk. */
function failNextWrite(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { prototype } = FileSystemFileHandle
    const { createWritable } = prototype
    prototype.createWritable = () => {
      prototype.createWritable = createWritable
      return Promise.reject(new DOMException("", "QuotaExceededError"))
    }
  })
}

/** Holds the next file that the preview writes until the returned function is called. */
async function pauseNextWrite(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(() => {
    const { prototype } = FileSystemFileHandle
    const { createWritable } = prototype
    const resumed = new Promise(resolve => addEventListener("resume-write", resolve))
    prototype.createWritable = function () {
      prototype.createWritable = createWritable
      return resumed.then(() => this.createWritable())
    }
  })
  return () => page.evaluate(() => void dispatchEvent(new Event("resume-write")))
}

test("exporting", async ({ demoDevice: phone, capture }) => {
  const { t, page } = phone
  await openSettingsRow(phone, t("exporting.title"))
  await expect(phone.getControl(t("exporting.start"))).toBeVisible()
  await capture(phone, "export")

  const resumeWrite = await pauseNextWrite(page)
  await startExport(phone, "zip")
  await expect(phone.getText(t("exporting.running"))).toBeVisible()
  await capture(phone, "export-running")

  await phone.press(t("common.back"))
  await capture(phone, "export-leaving")

  await phone.press(t("exporting.stay"))
  await phone.press(t("common.cancel"))
  await resumeWrite()
  await phone.setAirplaneMode(true)
  await expect(phone.getControl(t("exporting.start"))).toBeVisible()
  await capture(phone, "export-offline")

  await failNextWrite(page)
  await startExport(phone, "zip")
  await expect(phone.getText(t("exporting.failedTitle"))).toBeVisible()
  await capture(phone, "export-failed")

  await phone.press(t("common.retry"))
  await expect(phone.getText(t("exporting.readyTitle"))).toBeVisible()
  await capture(phone, "export-missing-files")

  await phone.press(t("exporting.again"))
  await startExport(phone, "json")
  await expect(phone.getText(t("exporting.readyTitle"))).toBeVisible()
  await capture(phone, "export-ready")
})

test("importing", async ({ account, launchDevice, email, capture }) => {
  await seedDemoAccount(account)
  const { content: backup, fileName } = await exportFile(account, "zip")
  const { content: json } = await exportFile(account, "json")
  const phone = await launchDevice()
  await phone.signIn(`other-${email}`)
  const { t } = phone
  await openSettingsRow(phone, t("exporting.title"))
  await expect(phone.getText(t("exporting.emptyTitle"))).toBeVisible()
  await capture(phone, "export-empty")

  await phone.press(t("importing.title"))
  await capture(phone, "import")

  await chooseImportFile(phone, { name: fileName, buffer: backup.subarray(0, 1000) })
  await expect(phone.getText(t("importing.refusedTitle"))).toBeVisible()
  await capture(phone, "import-refused")

  await chooseImportFile(phone, { name: "فوائدي.json", buffer: json })
  await expect(phone.getText(t("importing.filesMissing"))).toBeVisible()
  await capture(phone, "import-without-files")

  await chooseImportFile(phone, { name: fileName, buffer: backup })
  await expect(phone.getText(t("importing.counts.files"))).toBeVisible()
  await expect(phone.getText(fileName)).toBeVisible()
  await capture(phone, "import-summary")

  await failNextWrite(phone.page)
  await phone.press(t("importing.start"))
  await expect(phone.getText(t("importing.failedTitle"))).toBeVisible()
  await capture(phone, "import-failed")

  const resumeWrite = await pauseNextWrite(phone.page)
  await phone.press(t("common.retry"))
  await expect(phone.getText(t("importing.running"))).toBeVisible()
  await capture(phone, "import-running")

  await phone.press(t("common.cancel"))
  await resumeWrite()
  await expect(phone.getText(t("importing.stoppedTitle"))).toBeVisible()
  await capture(phone, "import-stopped")

  await phone.press(t("importing.resume"))
  await expect(phone.getText(t("importing.doneTitle"))).toBeVisible()
  await capture(phone, "import-done")
})

test("importing what the account has", async ({ account, demoDevice: phone, capture }) => {
  const { fileName, content } = await exportFile(account, "json")
  await openSettingsRow(phone, phone.t("importing.title"))
  await chooseImportFile(phone, { name: fileName, buffer: content })
  await expect(phone.getText(phone.t("importing.nothingTitle"))).toBeVisible()
  await capture(phone, "import-nothing-new")
})
