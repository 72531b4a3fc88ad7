import { getDemoMediaPath } from "../../dev/demo/media"
import { expect, test } from "../support/fixtures"
import { providePhoto } from "../support/media"

const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" }
const TEXT =
  "فصل في الاستفادة\nوينبغي أن يكون طالب العلم مستفيدا في كل وقت، حتى يحصل له الفضل. وطريق الاستفادة أن يكون معه في كل وقت محبرة، حتى يكتب ما يسمع من الفوائد العلمية. قيل: من حفظ فر، ومن كتب شيئا قر."

test("text extraction", async ({ openDevice, capture }) => {
  const phone = await openDevice()
  const { t, page } = phone
  await providePhoto(phone, t("notes.types.image"), getDemoMediaPath("book-page.jpg"))
  await expect(phone.getControl(t("ocr.extract"))).toBeVisible()
  await phone.fill(t("editor.body"), "من تعليم المتعلم")
  await capture(phone, "ocr-editor")

  await page.route("**/ocr", () => undefined)
  await phone.press(t("ocr.extract"))
  await expect(phone.getText(t("ocr.progressMessage"))).toBeVisible()
  await capture(phone, "ocr-progress")
  await phone.setAirplaneMode(true)
  await expect(phone.getText(t("ocr.offlineMessage"))).toBeVisible()
  await capture(phone, "ocr-offline")
  await phone.press(t("common.cancel"))
  await expect(phone.getControl(t("ocr.needsInternet"))).toBeDisabled()
  await capture(phone, "ocr-editor-offline")
  await phone.setAirplaneMode(false)

  const json = { statusCode: 503, code: "ocr_busy", message: "" }
  await page.route("**/ocr", route => route.fulfill({ status: 503, headers: CORS_HEADERS, json }))
  await phone.press(t("ocr.extract"))
  await expect(phone.getText(t("errors.ocr_busy"))).toBeVisible()
  await capture(phone, "ocr-failed")

  await page.route("**/ocr", route => route.fulfill({ headers: CORS_HEADERS, json: { text: "" } }))
  await phone.press(t("common.retry"))
  await expect(phone.getText(t("ocr.emptyTitle"))).toBeVisible()
  await capture(phone, "ocr-empty")
  await phone.press(t("ocr.backToNote"))

  await page.route("**/ocr", route =>
    route.fulfill({ headers: CORS_HEADERS, json: { text: TEXT } })
  )
  await phone.press(t("ocr.extract"))
  const result = phone.getControl(t("ocr.review"), "textbox")
  await result.click()
  await capture(phone, "ocr-result")

  await result.press("Backspace")
  await phone.press(t("common.back"))
  await expect(phone.getText(t("ocr.leaveTitle"))).toBeVisible()
  await capture(phone, "ocr-leave")
  await phone.press(t("editor.keepEditing"))

  await phone.press(t("ocr.useAsText"))
  await expect(phone.getText(t("ocr.existingTitle"))).toBeVisible()
  await capture(phone, "ocr-existing-text")
  await phone.press(t("ocr.append"))
  await expect(phone.getControl(t("editor.body"), "textbox")).toHaveValue(/^من تعليم المتعلم\n\n./)
})
