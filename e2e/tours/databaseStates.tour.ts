import type { Page } from "@playwright/test"

import { expect, test } from "../support/fixtures"

const TABS = ["Browse", "Series"] as const

/** From now on every statement fails, or never answers. */
function breakDatabase(page: Page, fault: "error" | "silence"): Promise<void> {
  return page.evaluate(selectedFault => {
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = function (message) {
      if (selectedFault === "error") postMessage.call(this, { ...message, operation: "unknown" })
    }
  }, fault)
}

test("lists that are loading", async ({ openDevice, capture }) => {
  const phone = await openDevice()
  const { t } = phone
  await breakDatabase(phone.page, "silence")

  for (const tab of TABS) {
    await phone.press(t(`common.tabs.${tab}`), "tab")
    await expect(phone.getControl(t("common.loading"), "progressbar")).toBeVisible()
    await capture(phone, `${tab.toLowerCase()}-loading`)
  }
})

test("lists that cannot be read", async ({ openDevice, capture }) => {
  const phone = await openDevice()
  const { t } = phone
  await breakDatabase(phone.page, "error")

  for (const tab of TABS) {
    await phone.press(t(`common.tabs.${tab}`), "tab")
    await expect(phone.getControl(t("common.retry"))).toBeVisible()
    await capture(phone, `${tab.toLowerCase()}-error`)
  }

  await phone.press(t("common.tabs.Search"), "tab")
  await phone.page.getByRole("searchbox").fill("علم")
  await expect(phone.getControl(t("common.retry"))).toBeVisible()
  await capture(phone, "search-error")
})
