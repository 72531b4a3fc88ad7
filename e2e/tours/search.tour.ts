import { expect, test } from "../support/fixtures"
import type { PreviewDevice } from "../support/previewDevice"

async function openFilter(
  phone: PreviewDevice,
  field: "scienceId" | "sourceId" | "type" | "dateRange"
): Promise<void> {
  const name = phone.t(`search.fields.${field}`)
  await phone.press(phone.t("search.openFilter", { name }))
  await expect(phone.getControl(phone.t("common.close"))).toBeInViewport()
}

test("searching", async ({ demoDevice: phone, capture }) => {
  const { t } = phone
  const field = phone.getControl(t("search.query"), "searchbox")
  await phone.press(t("common.tabs.Search"), "tab")
  await expect(phone.getText(t("search.startTitle"))).toBeVisible()
  await capture(phone, "search-start")

  await field.fill("انما الاعمال")
  await field.press("Enter")
  await expect(phone.getText(t("search.resultCount", { count: 2 }))).toBeVisible()
  await capture(phone, "search-results")

  await field.fill("طهار")
  await field.press("Enter")
  await expect(phone.getCard("معنى الطهارة")).toBeVisible()
  await capture(phone, "search-inside-words")

  await openFilter(phone, "sourceId")
  await phone.press(/^جامع العلوم/)
  await expect(phone.getText(t("search.emptyTitle"))).toBeVisible()
  await capture(phone, "search-no-match")

  await field.clear()
  await expect(phone.getCard("النية أصل العمل")).toBeVisible()
  await capture(phone, "search-filtered")

  await phone.press(t("search.clearFilters"))
  await expect(phone.getText(t("search.recent"))).toBeVisible()
  await capture(phone, "search-recent")
})

test("choosing filters", async ({ demoDevice: phone, capture }) => {
  const { t } = phone
  await phone.press(t("common.tabs.Search"), "tab")

  await openFilter(phone, "type")
  await capture(phone, "search-filter-type")
  await phone.press(t("common.close"))

  await openFilter(phone, "scienceId")
  await capture(phone, "search-filter-science")
  await phone.press(t("common.close"))

  await openFilter(phone, "dateRange")
  await capture(phone, "search-filter-date")
  await phone.press(t("search.dates.custom"))
  await expect(phone.getControl(t("search.dates.apply"))).toBeInViewport()
  await capture(phone, "search-filter-date-custom")
  await phone.press(new RegExp(`^${t("search.dates.from")}, `))
  await capture(phone, "search-filter-date-picker")
  await phone.press(t("search.dates.apply"))
  await expect(phone.getControl(t("search.clearFilters"))).toBeVisible()
  await capture(phone, "search-date-range")
})

test("a filter with nothing to choose", async ({ openDevice, capture }) => {
  const phone = await openDevice()
  await phone.press(phone.t("common.tabs.Search"), "tab")
  await openFilter(phone, "sourceId")
  await capture(phone, "search-filter-empty")
})
