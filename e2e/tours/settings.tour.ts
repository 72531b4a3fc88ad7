import { test } from "../support/fixtures"

test("settings", async ({ demoDevice: phone, capture }) => {
  const { t } = phone
  await phone.press(t("common.tabs.Settings"), "tab")
  await capture(phone, "settings")

  await phone.press(new RegExp(`^${t("settings.language")}`))
  await capture(phone, "settings-language")
  await phone.press(t("common.close"))

  await phone.press(new RegExp(`^${t("settings.storage")}`))
  await capture(phone, "settings-storage")
  await phone.press(t("common.close"))

  await phone.press(t("settings.signOut"))
  await capture(phone, "settings-sign-out")
  await phone.press(t("common.cancel"))

  await phone.press(t("settings.deleteAccount"))
  await capture(phone, "settings-delete-account")
  await phone.press(t("common.close"))

  await phone.press(t("settings.about"))
  await capture(phone, "about")
  await phone.press(/^amiri/)
  await capture(phone, "about-licence")
})
