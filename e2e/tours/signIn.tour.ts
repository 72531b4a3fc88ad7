import { expect, test } from "../support/fixtures"

test("sign-in", async ({ launchDevice, email, capture }) => {
  const phone = await launchDevice()
  const { t } = phone
  await expect(phone.getControl(t("auth.signIn"))).toBeVisible()
  await capture(phone, "sign-in")

  await phone.setAirplaneMode(true)
  await capture(phone, "sign-in-offline")
  await phone.setAirplaneMode(false)

  await phone.press(t("auth.signIn"))
  await phone.fill(t("auth.email"), "reader@example")
  await phone.press(t("auth.sendCode"))
  await capture(phone, "sign-in-email-invalid")
  await phone.press(t("common.back"))

  const code = await phone.requestCode(email)
  await phone.fill(t("auth.code"), code.slice(0, 4))
  await capture(phone, "sign-in-code")

  await phone.fill(t("auth.code"), code === "000000" ? "111111" : "000000")
  await expect(phone.getText(t("errors.invalid_code"))).toBeVisible()
  await capture(phone, "sign-in-code-wrong")
})
