import { expect, test } from "../support/fixtures"

test("a first note", async ({ openDevice, capture }) => {
  const phone = await openDevice()
  const { t } = phone
  await capture(phone, "home-empty")

  await phone.setAirplaneMode(true)
  await phone.openNewNote()
  await phone.press(t("common.save"))
  await capture(phone, "editor-empty")

  await phone.fill(t("editor.title"), "النية أصل العمل")
  await phone.fill(
    t("editor.body"),
    "حديث «إِنَّمَا الأَعْمَالُ بِالنِّيَّاتِ» أحد الأحاديث التي يدور الدين عليها."
  )
  await capture(phone, "editor")

  await phone.press(t("common.close"))
  await capture(phone, "editor-leaving")

  await phone.restart()
  await expect(phone.getControl(t("notes.resumeDraft"))).toBeVisible()
  await capture(phone, "home-draft")

  await phone.press(t("notes.resumeDraft"))
  await phone.press(t("common.save"))
  await expect(phone.getCard("النية أصل العمل")).toBeVisible()
  await capture(phone, "home-offline")
})

test("reading and deleting a note", async ({ demoDevice: phone, capture }) => {
  const { t } = phone
  await expect(phone.page.getByRole("progressbar")).toHaveCount(0)
  await capture(phone, "home")

  await phone.getCard("النية أصل العمل").click()
  await expect(phone.getControl(t("common.edit"))).toBeVisible()
  await capture(phone, "note")

  await phone.press(t("common.more"))
  await capture(phone, "note-menu")

  await phone.press(t("common.delete"))
  await expect(phone.getControl(t("common.undo"))).toBeVisible()
  await capture(phone, "home-undo")
})
