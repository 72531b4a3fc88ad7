import { expect, type Locator, type Page } from "@playwright/test"
import type { TFunction } from "i18next"

import type { TestServer } from "../../test/support/server"

type Role = Parameters<Page["getByRole"]>[0]

/** The preview in one browser context, which has its own database, files and session. */
export class PreviewDevice {
  constructor(
    readonly page: Page,
    /** Translates to this device's interface language. */
    readonly t: TFunction,
    private readonly server: TestServer
  ) {}

  /** The control whose label is exactly `name`, or matches it. */
  getControl(name: string | RegExp, role: Role = "button"): Locator {
    return this.page.getByRole(role, { name, exact: true })
  }

  /** Text on the current screen. Covered screens and announcements do not count. */
  getText(text: string | RegExp): Locator {
    return this.page.locator("#root").getByText(text).filter({ visible: true })
  }

  /** The card whose label contains `text`. */
  getCard(text: string): Locator {
    return this.page.getByRole("button", { name: text })
  }

  /** Everything that the app has asked the screen reader to say. */
  get announcements(): Locator {
    return this.page.locator("#announcements")
  }

  async press(name: string | RegExp, role: Role = "button"): Promise<void> {
    await this.getControl(name, role).click()
  }

  async fill(name: string, text: string): Promise<void> {
    await this.getControl(name, "textbox").fill(text)
  }

  async setAirplaneMode(isEnabled: boolean): Promise<void> {
    const airplaneSwitch = this.page.locator("#airplane-mode")
    if ((await airplaneSwitch.isChecked()) !== isEnabled)
      await airplaneSwitch.dispatchEvent("click")
  }

  /** Ends the app without warning, and launches it again. */
  async restart(): Promise<void> {
    await this.page.reload()
  }

  async requestCode(email: string): Promise<string> {
    await this.press(this.t("auth.signIn"))
    await this.fill(this.t("auth.email"), email)
    await this.press(this.t("auth.sendCode"))
    await expect(this.getControl(this.t("auth.code"), "textbox")).toBeVisible()
    return this.server.readSignInCode(email)
  }

  /** Signs in with the mailed code, and waits for the first sync. */
  async signIn(email: string): Promise<void> {
    await this.fill(this.t("auth.code"), await this.requestCode(email))
    const { t } = this
    await expect(
      this.getControl(t("sync.badge.synced")).or(this.getControl(t("sync.badge.attention")))
    ).toBeVisible()
  }

  /** From Home, with or without notes. */
  async openNewNote(): Promise<void> {
    const { t } = this
    await this.getControl(t("notes.newNote"))
      .or(this.getControl(t("notes.types.text")))
      .click()
  }

  async saveTextNote(body: string): Promise<void> {
    await this.openNewNote()
    await this.fill(this.t("editor.body"), body)
    await this.press(this.t("common.save"))
  }

  /** From the list that shows the note. It ends in the Note view. */
  async editNoteBody(cardText: string, body: string): Promise<void> {
    await this.getCard(cardText).click()
    await this.press(this.t("common.edit"))
    await this.fill(this.t("editor.body"), body)
    await this.press(this.t("common.save"))
  }
}
