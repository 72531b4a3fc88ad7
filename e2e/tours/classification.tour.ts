import { expect, test } from "../support/fixtures"

test("classifying a note", async ({ demoDevice: phone, capture }) => {
  const { t } = phone
  await phone.openNewNote()
  await phone.fill(t("editor.title"), "النية أصل العمل")
  await phone.fill(t("editor.body"), "أحد الأحاديث التي يدور الدين عليها.")
  await phone.getCard(t("classification.reuse")).scrollIntoViewIfNeeded()
  await capture(phone, "classification-empty")

  await phone.press(t("classification.sciences"))
  await expect(phone.getText(t("classification.recent"))).toBeVisible()
  await capture(phone, "sciences")
  await phone.press(t("common.done"))

  await phone.getCard(t("classification.reuse")).click()
  await phone.fill(t("classification.pageReference"), "١ / ٥٩")
  await phone.fill(t("classification.chapter"), "ال")
  await phone.getCard(t("classification.suggestion", { text: "القدر" })).scrollIntoViewIfNeeded()
  await capture(phone, "classification-suggestions")

  await phone.getCard(`${t("classification.source")}, `).click()
  await expect(phone.getControl(t("sources.picker.clear"))).toBeVisible()
  await capture(phone, "source-picker")
  await phone.getControl(t("sources.picker.search"), "searchbox").fill("جامع")
  await capture(phone, "source-picker-typed")
  await phone.press(t("sources.picker.addTyped", { name: "جامع" }))

  await phone.fill(t("classification.speaker"), "ابن رجب ".repeat(20))
  await capture(phone, "classification-too-long")
})

test("adding and deleting a science", async ({ openDevice, capture }) => {
  const phone = await openDevice()
  const { t } = phone
  const name = "علم الأثبات"
  const search = phone.getControl(t("sciences.search"), "searchbox")
  await phone.openNewNote()
  await phone.press(t("classification.sciences"))
  await search.fill("الفقه")
  await expect(phone.getControl(t("sciences.addTyped", { name: "الفقه" }))).toBeVisible()
  await capture(phone, "sciences-search")
  await search.fill(name)
  await expect(phone.getText(t("sciences.noMatchTitle"))).toBeVisible()
  await capture(phone, "sciences-no-match")

  await phone.press(t("sciences.addTyped", { name }))
  await phone.press(t("sciences.confirmAdd"))
  await expect(phone.getText(t("sciences.specialtyRequired"))).toBeVisible()
  await capture(phone, "science-add")
  await phone.press(t("sciences.chooseSpecialty"))
  await capture(phone, "science-specialty")
  await phone.press(/^(الحديث وعلومه|Hadith studies)$/, "radio")
  await phone.press(t("sciences.confirmAdd"))
  await expect(phone.getControl(name, "checkbox")).toBeChecked()

  await search.fill("")
  await phone.getCard(t("sciences.addTo", { name: "" })).scrollIntoViewIfNeeded()
  await capture(phone, "sciences-expanded")
  await phone.getCard(t("sciences.addTo", { name: "" })).click()
  await phone.fill(t("sciences.name"), "عِلْمُ الأَثْبَات")
  await phone.press(t("sciences.confirmAdd"))
  await expect(phone.getText(t("sciences.duplicate", { name }))).toBeVisible()
  await capture(phone, "science-duplicate")
  await phone.press(t("sciences.chooseExisting", { name }))

  await phone.press(t("sciences.deleteLabel", { name }))
  await capture(phone, "science-delete")
  await phone.press(t("sciences.delete"))
  await phone.press(t("common.done"))
  await phone.press(t("classification.source"))
  await expect(phone.getText(t("sources.picker.hint"))).toBeVisible()
  await capture(phone, "source-picker-empty")
})

test("adding a source by its barcode", async ({ openDevice, capture }) => {
  const phone = await openDevice()
  const { t } = phone
  await phone.press(t("common.tabs.Browse"), "tab")
  await phone.press(t("browse.manageSources"))
  await capture(phone, "sources-empty")

  await phone.press(t("sources.new"))
  await phone.fill(t("sources.isbn"), "978-977-09-2829-4")
  await phone.press(t("sources.catalogue.lookUp"))
  await expect(phone.getText(t("errors.invalid_isbn_check_digit"))).toBeVisible()
  await phone.press(t("common.save"))
  await capture(phone, "source-form-errors")

  await phone.press(t("sources.catalogue.scan"))
  await capture(phone, "source-scanner")
  await phone.press("Other product")
  await capture(phone, "source-scanner-not-isbn")
  await phone.press("Unknown book")
  await expect(phone.getText(t("sources.catalogue.miss"))).toBeVisible()
  await capture(phone, "source-form-miss")

  await phone.fill(t("sources.name"), "رواية رضوى")
  await phone.press(t("sources.catalogue.scan"))
  await phone.press("Catalogued book")
  await phone.getControl(t("sources.catalogue.replace")).scrollIntoViewIfNeeded()
  await capture(phone, "source-form-offer")
  await phone.press(t("sources.catalogue.replace"))
  await capture(phone, "source-form-filled")

  await phone.setAirplaneMode(true)
  await phone.fill(t("sources.isbn"), "0486437914")
  await capture(phone, "source-form-offline")
  await phone.press(t("common.close"))
  await capture(phone, "source-form-leaving")
})

test("managing sources", async ({ demoDevice: phone, capture }) => {
  const { t } = phone
  const search = phone.getControl(t("sources.search"), "searchbox")
  await phone.press(t("common.tabs.Browse"), "tab")
  await phone.press(t("browse.manageSources"))
  await expect(search).toBeVisible()
  await capture(phone, "sources")
  await search.fill("المغني")
  await capture(phone, "sources-no-match")

  await search.fill("جامع")
  await phone.getCard("جامع العلوم والحكم").click()
  await capture(phone, "source-form")
  await phone.press(t("sources.deletion.action"))
  await capture(phone, "source-delete")
  await phone.press(t("sources.deletion.reassign"), "radio")
  await phone.getControl(t("sources.picker.search"), "searchbox").fill("تعليم")
  await phone.press(/^تعليم المتعلم/, "radio")
  await capture(phone, "source-delete-reassign")
})
