import { createNote } from "../../test/support/noteFactory"
import { expect, test } from "../support/fixtures"

test("designing a card", async ({ demoDevice: phone, capture }) => {
  const { t } = phone
  await phone.getCard("النية أصل العمل").click()
  await phone.press(t("share.title"))
  await expect(phone.getControl(t("share.share"))).toBeVisible()
  await capture(phone, "design")

  await phone.press(t("share.backgrounds.parchment"), "radio")
  await phone.press(t("share.shapes.story"), "radio")
  await capture(phone, "design-story")
})

test("a note that is too long for a card", async ({ account, openDevice, capture }) => {
  await createNote(account, { body: "من حفظ فرّ ومن كتب شيئًا قرّ. ".repeat(25) })
  await account.sync.syncNow()
  const phone = await openDevice()

  await phone.getCard("من حفظ").click()
  await phone.press(phone.t("share.title"))

  await expect(phone.getControl(phone.t("share.share"))).toBeVisible()
  await capture(phone, "design-truncated")
})
