import { randomUUID } from "node:crypto"

import AxeBuilder from "@axe-core/playwright"
import { test as base, type BrowserContext, expect } from "@playwright/test"

import { i18n } from "@/i18n"
import type { Language } from "@/i18n/language"
import type { Account } from "@/lib/account/account"

import { seedDemoAccount } from "../../dev/demo/seed"
import { signInThroughInbox } from "../../dev/inbox"
import { startTestServer, type TestServer } from "../../test/support/server"
import { TestDevice } from "../../test/support/testDevice"
import { PreviewDevice } from "./previewDevice"

/** Longer than the animation of a sheet or a toast. */
const ANIMATION_MS = 450

export interface PreviewOptions {
  language: Language
  fontScale: number
  /** Where `capture` saves. Without it, `capture` runs axe. */
  screenshotDirectory: string | null
}

interface Fixtures {
  /** The address of this test's own account. */
  email: string
  /** That account on a device without an interface, for arranging data. Call `sync.syncNow()` to send it. */
  account: Account
  /** Opens the preview in a new browser context, signed out. */
  launchDevice(): Promise<PreviewDevice>
  /** `launchDevice`, then signs in as `email`. */
  openDevice(): Promise<PreviewDevice>
  /** A signed-in device whose account holds the demo data. */
  demoDevice: PreviewDevice
  /** Marks a state of a screen in a tour. */
  capture(device: PreviewDevice, name: string): Promise<void>
}

export const test = base.extend<PreviewOptions & Fixtures, { server: TestServer }>({
  language: ["en", { option: true }],
  fontScale: [1, { option: true }],
  screenshotDirectory: [null, { option: true }],

  server: [
    async ({}, use) => {
      const server = await startTestServer({ entryPoint: "development" })
      await use(server)
      await server.stop()
    },
    { scope: "worker" },
  ],

  email: ({}, use) => use(`reader-${randomUUID().slice(0, 6)}@example.com`),

  async account({ server, email, language }, use) {
    const testDevice = new TestDevice(server.url)
    testDevice.language = language
    await signInThroughInbox(testDevice.device, email, server.inboxUrl)
    await use(testDevice.account)
    await testDevice.dispose()
  },

  async launchDevice({ browser, server, language, fontScale }, use) {
    const contexts: BrowserContext[] = []
    const pageErrors: Error[] = []
    await use(async () => {
      const context = await browser.newContext({ locale: language })
      contexts.push(context)
      // A development preview would otherwise reload whenever a source file is saved.
      await context.routeWebSocket(/\/(hot|message)/, () => undefined)
      const page = await context.newPage()
      page.on("pageerror", error => pageErrors.push(error))
      const query = new URLSearchParams({ api: server.url, fontScale: String(fontScale) })
      await page.goto(`/?${query}&toolbar=off`)
      return new PreviewDevice(page, i18n.getFixedT(language), server)
    })
    await Promise.all(contexts.map(context => context.close()))
    expect(pageErrors).toEqual([])
  },

  openDevice: ({ launchDevice, email }, use) =>
    use(async () => {
      const device = await launchDevice()
      await device.signIn(email)
      return device
    }),

  async demoDevice({ account, openDevice }, use) {
    await seedDemoAccount(account)
    await use(await openDevice())
  },

  capture: ({ screenshotDirectory }, use) =>
    use(async ({ page }, name) => {
      await page.waitForTimeout(ANIMATION_MS)
      if (screenshotDirectory) {
        await page.screenshot({ path: `${screenshotDirectory}/${name}.png` })
        return
      }
      const { violations } = await new AxeBuilder({ page }).include("#root").analyze()
      const seriousViolations = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 240)}`))
      expect.soft(seriousViolations, name).toEqual([])
    }),
})

export { expect }
