import { expect, test } from "./support/fixtures"

test("the theme follows the account to another device", async ({ openDevice }) => {
  const phone = await openDevice()
  const tablet = await openDevice()
  await phone.press("Settings", "tab")

  await phone.press("Dark", "radio")

  await expect(tablet.page.locator("html")).toHaveClass(/dark/)
})

test("the chosen language survives a restart", async ({ openDevice }) => {
  const phone = await openDevice()
  await phone.press("Settings", "tab")
  await phone.press(/^Language/)
  await phone.press("العربية", "radio")
  await expect(phone.getControl("الإعدادات", "heading")).toBeVisible()

  await phone.restart()

  await expect(phone.getText("أضف فائدتك الأولى")).toBeVisible()
})

test("a note that was pending at sign-out uploads after the next sign-in", async ({
  openDevice,
  email,
}) => {
  const phone = await openDevice()
  await phone.setAirplaneMode(true)
  await phone.saveTextNote("Still waiting")
  await phone.press("Settings", "tab")
  await phone.press("Sign out")
  await phone.press("Sign out")
  await phone.setAirplaneMode(false)

  await phone.signIn(email)

  await expect((await openDevice()).getCard("Still waiting")).toBeVisible()
})

test("deleting the account signs its other devices out", async ({ openDevice }) => {
  const phone = await openDevice()
  const tablet = await openDevice()
  await phone.press("Settings", "tab")
  await phone.press("Delete account")
  await phone.fill("Type “delete” to confirm", "Delete")

  await phone.press("Delete for good")

  await expect(phone.getControl("Sign in")).toBeVisible()
  await expect(tablet.getControl("Sign in")).toBeVisible()
})
