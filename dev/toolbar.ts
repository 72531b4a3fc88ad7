import { createDevice } from "@/lib/auth/device"
import type { Services } from "@/services/types"

import { DEMO_EMAIL, INBOX_URL } from "./addresses"
import { signInThroughInbox } from "./inbox"
import { airplaneMode } from "./services/airplaneMode"

function getElement<Element extends HTMLElement>(id: string): Element {
  return document.getElementById(id) as Element
}

async function openDemoAccount(services: Services): Promise<void> {
  const status = getElement("toolbar-status")
  status.textContent = `Signing in as ${DEMO_EMAIL}…`
  try {
    await signInThroughInbox(
      createDevice(services, () => "en"),
      DEMO_EMAIL,
      INBOX_URL
    )
    // The app restores the session that was just stored.
    location.reload()
  } catch (error) {
    status.textContent = `Sign-in failed: ${String(error)}`
  }
}

/** Wires the controls that index.html places outside the app. */
export function connectToolbar(services: Services, { isHidden }: { isHidden: boolean }): void {
  getElement("toolbar").hidden = isHidden
  getElement<HTMLAnchorElement>("inbox").href = INBOX_URL
  getElement("demo-account").onclick = () => openDemoAccount(services)

  const airplaneSwitch = getElement<HTMLInputElement>("airplane-mode")
  airplaneSwitch.checked = airplaneMode.getState().isEnabled
  airplaneSwitch.onchange = () => airplaneMode.setState({ isEnabled: airplaneSwitch.checked })
}
