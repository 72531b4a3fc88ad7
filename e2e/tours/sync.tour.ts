import { createNote, editNote } from "../../test/support/noteFactory"
import { expect, test } from "../support/fixtures"

test("the queue", async ({ openDevice, capture }) => {
  const phone = await openDevice()
  const { t, page } = phone
  await phone.press(t("sync.badge.synced"))
  await capture(phone, "sync-synced")
  await phone.press(t("common.back"))

  const refusal = { statusCode: 413, code: "payload_too_large", message: "body is too large" }
  await page.route("**/notes/*", route =>
    route.fulfill({ status: 413, json: refusal, headers: { "Access-Control-Allow-Origin": "*" } })
  )
  await phone.saveTextNote("من كتب شيئًا قرّ")
  await expect(phone.getControl(t("sync.badge.attention"))).toBeVisible()
  await phone.setAirplaneMode(true)
  await phone.saveTextNote("النية أصل العمل")
  await expect(phone.getCard("النية أصل العمل")).toBeVisible()
  await capture(phone, "home-failed")

  await phone.press(t("sync.badge.attention"))
  await expect(phone.getControl(t("common.retry"))).toBeVisible()
  await capture(phone, "sync-queue")
})

test("a conflict", async ({ account, openDevice, capture }) => {
  const body = "فروض الوضوء ستة: غسل الوجه واليدين، ومسح الرأس، وغسل الرجلين، والترتيب، والموالاة."
  const noteId = await createNote(account, { title: "فروض الوضوء", body })
  await account.sync.syncNow()
  const phone = await openDevice()
  const { t } = phone
  await phone.setAirplaneMode(true)
  await editNote(account, noteId, { body: body.replace("الرأس", "الرأس كله"), chapter: "الوضوء" })
  await account.sync.syncNow()
  await phone.editNoteBody("فروض الوضوء", body.replace("الرجلين", "القدمين إلى الكعبين"))
  await phone.press(t("common.back"))
  await phone.setAirplaneMode(false)

  await phone.press(t("sync.badge.attention"))
  await capture(phone, "sync-conflict")

  await phone.getCard(t("conflicts.bothEdited")).click()
  await expect(phone.getControl(t("conflicts.keepBoth"))).toBeAttached()
  await capture(phone, "conflict-review")
})

test("a first sync", async ({ launchDevice, email, capture }) => {
  const phone = await launchDevice()
  const { t, page } = phone
  // The first page says that more follow, and the next one never arrives.
  await page.route("**/sync?since=0*", async route => {
    const response = await route.fetch()
    await page.route("**/sync?*", () => undefined)
    const json = { ...(await response.json()), hasMore: true, remainingNoteCount: 2400 }
    await route.fulfill({ response, json })
  })

  await phone.fill(t("auth.code"), await phone.requestCode(email))

  await expect(phone.getText(t("sync.initialTitle"))).toBeVisible()
  await capture(phone, "home-first-sync")
})
