import { createSeries } from "@/lib/series/series"

import { createNotes } from "../../test/support/noteFactory"
import { expect, test } from "../support/fixtures"
import { holdSeriesRow, pressInInfoPanel } from "../support/series"

test("browsing", async ({ demoDevice: phone, capture }) => {
  const { t } = phone
  await phone.press(t("common.tabs.Browse"), "tab")
  await expect(phone.getCard("ألفية ابن مالك")).toBeVisible()
  await capture(phone, "browse-sources")

  await phone.getCard("جامع العلوم والحكم").click()
  await expect(phone.getCard("العبرة بالخاتمة")).toBeVisible()
  await capture(phone, "browse-source-index")

  await phone.press(t("common.back"))
  await phone.press(t("browse.segments.science"), "radio")
  await expect(phone.getControl(/^(Hadith|الحديث)/).first()).toBeAttached()
  await capture(phone, "browse-sciences")

  await phone
    .getControl(/^(Hadith|الحديث)/)
    .first()
    .click()
  await expect(phone.getCard("النية أصل العمل")).toBeVisible()
  await capture(phone, "browse-specialty-notes")

  await phone.press(t("common.back"))
  await phone.press(t("browse.segments.title"), "radio")
  const firstLetter = phone.getControl(/^(Letter|حرف)/).first()
  await expect(firstLetter).toBeVisible()
  await capture(phone, "browse-titles")

  await firstLetter.click()
  await expect(phone.getControl(/^(Letter|حرف)/, "heading")).toBeVisible()
  await capture(phone, "browse-letter-notes")
})

test("ordering and reading a series", async ({ demoDevice: phone, capture }) => {
  const { t, page } = phone
  await phone.press(t("common.tabs.Series"), "tab")
  await expect(phone.getCard("أحكام الطهارة")).toBeVisible()
  await capture(phone, "series-list")

  await phone.getCard("أحكام الطهارة").click()
  const firstRow = phone.getControl(t("series.entry", { position: 1, title: "معنى الطهارة" }))
  await expect(firstRow).toBeVisible()
  await capture(phone, "series-detail")

  const { x, y } = await holdSeriesRow(phone, firstRow)
  await page.mouse.move(x, y + 28, { steps: 4 })
  await capture(phone, "series-dragging")
  await page.mouse.move(x, y, { steps: 4 })
  await page.mouse.up()

  await phone.press(t("series.addNotes"))
  await phone.getControl(/^التكرار المتباعد/, "checkbox").click()
  await capture(phone, "series-picker")

  await phone.getControl(t("series.picker.search"), "searchbox").fill("zzz")
  await expect(phone.getText(t("series.picker.noMatchTitle"))).toBeVisible()
  await capture(phone, "series-picker-no-match")

  await phone.press(t("common.close"))
  await phone.press(t("series.entryActions", { title: "الآنية" }))
  await capture(phone, "series-entry-menu")

  await phone.press(t("series.remove"))
  await expect(phone.getControl(t("common.undo"))).toBeVisible()
  await capture(phone, "series-removed")

  await phone.press(t("common.undo"))
  await expect(phone.getControl(t("series.moveUp", { title: "الآنية" }))).toBeVisible()
  await phone.press(t("common.more"))
  await capture(phone, "series-menu")

  await phone.press(t("common.close"))
  await firstRow.click()
  await pressInInfoPanel(phone, t("series.next", { name: "أحكام الطهارة" }))
  await expect(phone.getControl("الآنية", "heading")).toBeVisible()
  await capture(phone, "note-in-series")

  await phone.press(new RegExp(t("noteInfo.expand")))
  await capture(phone, "note-info-expanded")

  await phone.press(new RegExp(t("noteInfo.collapse")))
  await phone.press(t("series.link"))
  await capture(phone, "note-link-to-series")
})

test("an account without notes or series", async ({ openDevice, capture }) => {
  const phone = await openDevice()
  const { t } = phone
  await phone.press(t("common.tabs.Browse"), "tab")
  await expect(phone.getText(t("browse.emptyTitle"))).toBeVisible()
  await capture(phone, "browse-empty")

  await phone.press(t("common.tabs.Series"), "tab")
  await expect(phone.getText(t("series.emptyTitle"))).toBeVisible()
  await capture(phone, "series-empty")

  await phone.press(t("series.create"))
  await phone.press(t("series.confirmCreate"))
  await capture(phone, "series-name-required")

  await phone.fill(t("series.name"), "مسائل الصيام")
  await phone.press(t("series.confirmCreate"))
  await expect(phone.getText(t("series.noNotesTitle"))).toBeVisible()
  await capture(phone, "series-detail-empty")
})

test("a long note in several series", async ({ account, openDevice, capture }) => {
  const paragraph =
    "العلم صيد والكتابة قيده، فقيّد صيودك بالحبال الواثقة، ولا تتركها بين الخلائق طالقة.\n"
  const noteIds = await createNotes(account, [
    { title: "مجلس طويل في تقييد العلم وآداب كتابته ومراجعته", body: `${paragraph.repeat(12)}تمّت` },
  ])
  for (const name of ["آداب الطلب", "مجالس رمضان في شرح كتاب تقييد العلم للخطيب البغدادي"]) {
    await createSeries(account, { name, noteIds })
  }
  await account.sync.syncNow()
  const phone = await openDevice()
  const { t, page } = phone

  await phone.getCard("مجلس طويل").click()
  await expect(phone.getControl(t("series.link"))).toBeVisible()
  await page.mouse.move(180, 120)
  await page.mouse.wheel(0, 20_000)
  await capture(phone, "note-long-end")

  await phone.press(new RegExp(t("noteInfo.expand")))
  await capture(phone, "note-long-expanded")
})
