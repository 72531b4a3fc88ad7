import type { Account } from "@/lib/account/account"
import { createSeries, getStoredSeries } from "@/lib/series/series"

import { createNotes } from "../test/support/noteFactory"
import { expect, test } from "./support/fixtures"
import type { PreviewDevice } from "./support/previewDevice"
import { holdSeriesRow, pressInInfoPanel } from "./support/series"

async function createLessons(account: Account, noteCount: number) {
  const notes = Array.from({ length: noteCount }, (_, index) => ({ title: `Lesson ${index + 1}` }))
  const noteIds = await createNotes(account, notes)
  const seriesId = await createSeries(account, { name: "Lessons", noteIds })
  await account.sync.syncNow()
  return { seriesId, noteIds }
}

async function openSeries(phone: PreviewDevice, name: string) {
  await phone.press("Series", "tab")
  await phone.getCard(name).click()
}

test("Acceptance 7: Series order", async ({ account, openDevice }) => {
  await createNotes(account, [{ title: "First" }, { title: "Second" }, { title: "Third" }])
  await account.sync.syncNow()
  const phone = await openDevice()

  await phone.press("Series", "tab")
  await phone.press("New series")
  await phone.fill("Series name", "Purity")
  await phone.press("Create")
  await phone.press("Add notes")
  for (const name of [/^First/, /^Second/, /^Third/]) await phone.press(name, "checkbox")
  await phone.press("Add 3 notes")
  await phone.press("Move up: Third")
  await expect(phone.getControl("2. Third")).toBeVisible()
  await phone.press("Move up: Third")
  await expect(phone.announcements).toContainText("Third is now 1 of 3")

  await phone.restart()
  await openSeries(phone, "Purity, 3 notes")

  await expect(phone.getControl(/^\d\. /)).toHaveText(["Third", "First", "Second"])
  await phone.press("1. Third")
  await expect(phone.getControl("Previous in Purity")).toBeDisabled()
  await pressInInfoPanel(phone, "Next in Purity")
  await expect(phone.getControl("First", "heading")).toBeVisible()
  await pressInInfoPanel(phone, "Next in Purity")
  await expect(phone.getControl("Second", "heading")).toBeVisible()
  await expect(phone.getControl("Next in Purity")).toBeDisabled()
  await pressInInfoPanel(phone, "Previous in Purity")
  await expect(phone.getControl("Purity, 2 of 3")).toBeVisible()
})

test.describe("a series of 200 notes", () => {
  test("saves a drag that scrolls past the visible rows", async ({ account, openDevice }) => {
    const { seriesId, noteIds } = await createLessons(account, 200)
    const phone = await openDevice()
    const { mouse } = phone.page
    await openSeries(phone, "Lessons")

    await expect(phone.getControl("30. Lesson 30")).toBeAttached()
    const { x } = await holdSeriesRow(phone, phone.getControl("1. Lesson 1"))
    await mouse.move(x, 770, { steps: 10 })
    await expect(phone.getControl("18. Lesson 18")).toBeInViewport()
    await mouse.up()

    await expect(phone.announcements).toContainText(/Lesson 1 is now \d\d of 200/)
    await expect
      .poll(async () => {
        await account.sync.syncNow()
        return (await getStoredSeries(account.database, seriesId))?.noteIds.indexOf(noteIds[0]!)
      })
      .toBeGreaterThanOrEqual(14)
  })

  test("shows more rows as it scrolls", async ({ account, openDevice }) => {
    await createLessons(account, 200)
    const phone = await openDevice()
    await openSeries(phone, "Lessons")
    await phone.getControl("1. Lesson 1").hover()

    await expect(async () => {
      await phone.page.mouse.wheel(0, 1000)
      expect(await phone.getControl("50. Lesson 50").count()).toBe(1)
    }).toPass()
  })
})

test.describe("the info panel", () => {
  test.beforeEach(async ({ account }) => {
    const body = `${"سطر من فائدة طويلة\n".repeat(40)}The last line`
    const noteIds = await createNotes(account, [{ title: "Long", body, speaker: "Bacon" }])
    await createSeries(account, { name: "Essays", noteIds })
    await account.sync.syncNow()
  })

  test("leaves the end of the note uncovered", async ({ openDevice }) => {
    const phone = await openDevice()
    await phone.getCard("Long").click()
    await expect(phone.getControl("Essays, 1 of 1")).toBeInViewport({ ratio: 1 })

    await phone.getControl("Long", "heading").hover()
    await phone.page.mouse.wheel(0, 20_000)

    const panel = (await phone.getControl("Note info", "region").boundingBox())!
    await expect
      .poll(async () => {
        const line = (await phone.getText("The last line").boundingBox())!
        return line.y + line.height
      })
      .toBeLessThanOrEqual(panel.y)
  })

  test("expands to the whole note when it is dragged up", async ({ openDevice }) => {
    const phone = await openDevice()
    const { mouse } = phone.page
    await phone.getCard("Long").click()
    await expect(phone.getControl("Essays, 1 of 1")).toBeInViewport({ ratio: 1 })

    await phone.getControl("Note info", "region").hover({ position: { x: 180, y: 8 } })
    await mouse.down()
    await mouse.move(180, 60, { steps: 10 })
    await mouse.up()

    await expect(phone.getControl("Note info", "dialog")).toContainText("The last line")
  })
})
