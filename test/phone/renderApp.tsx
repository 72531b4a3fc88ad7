import { clearInterval, clearTimeout, setInterval, setTimeout } from "node:timers"

import { timeoutManager } from "@tanstack/react-query"
import { act, cleanup, configure, fireEvent, render, screen } from "@testing-library/react-native"

import { AppRoot } from "@/App"
import { type Language, useLanguageSetting } from "@/i18n/language"
import { barcodeScanner } from "@/services/barcodeScanner"
import { DatePicker } from "@/services/DatePicker"
import { assertFreeDiskSpace } from "@/services/files"
import { recorder } from "@/services/recorder"
import type { Services, SharedFile } from "@/services/types"

import { disposeDevices, type TestDevice } from "../support/testDevice"

configure({ asyncUtilTimeout: 15_000 })

// The query cache's eviction timers would keep Jest running for minutes.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
})

// The whole app updates on its own, from SQLite and timers, so tests wait for what they expect.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})

afterEach(async () => {
  await cleanup()
  await disposeDevices()
})

interface RenderOptions {
  language?: Language
  services?: Partial<Services>
}

/** Renders the whole app on `testDevice`. Returns its services, whose phone-only parts are spies. */
export async function renderApp(testDevice: TestDevice, options: RenderOptions = {}) {
  const services = {
    ...testDevice.services,
    screenReader: { announce: jest.fn(), focus: jest.fn() },
    recorder,
    barcodeScanner,
    DatePicker,
    assertFreeDiskSpace,
    openSettings: jest.fn(async () => undefined),
    pickFile: async () => null,
    shareFile: jest.fn<Promise<void>, [SharedFile]>(async () => undefined),
    reportError: jest.fn(),
    // React Native's Jest mock reports a font scale of 2.
    fontScale: 1,
    ...options.services,
  } satisfies Services
  useLanguageSetting.setState({ language: options.language ?? "en" })
  await render(<AppRoot services={services} device={testDevice.device} />)
  return services
}

/** Waits for the control named `name`, and presses it. */
export async function press(name: string | RegExp, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }))
}

/** Waits for the field labelled `label`, and replaces its text. */
export async function fill(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Runs `change`, such as a write or a lost connection, while the app is on screen. */
export async function changeWhileRendered(change: () => unknown) {
  await act(async () => void (await change()))
}

/** The controls on screen that a screen reader could not name or has no role for. */
export function findUnlabelledControls() {
  return screen.container
    .queryAll(
      element => element.type === "TextInput" || typeof element.props.onClick === "function"
    )
    .filter(element => !element.props["aria-hidden"] && !element.props.accessibilityElementsHidden)
    .filter(({ type, props }) => {
      const hasRole = type === "TextInput" || props.role || props.accessibilityRole
      return !hasRole || !(props.accessibilityLabel ?? props["aria-label"])
    })
    .map(element => element.toJSON())
}
