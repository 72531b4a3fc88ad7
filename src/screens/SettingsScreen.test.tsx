import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { getPreferences } from "@/lib/account/preferences"

import { fill, findUnlabelledControls, press, renderApp } from "../../test/phone/renderApp"
import { createNotes } from "../../test/support/noteFactory"
import { createOfflineDevice, type TestDevice } from "../../test/support/testDevice"
import { respondWith } from "../../test/support/testNetwork"

async function openSettings(device: TestDevice) {
  await renderApp(device)
  await press("Settings", "tab")
  await screen.findByText("Appearance")
}

test("stores the chosen theme in the account", async () => {
  const device = await createOfflineDevice()
  await openSettings(device)

  await press("Dark", "radio")

  await waitFor(async () => expect((await getPreferences(device.account)).theme).toBe("dark"))
})

test("a screen reader swipe enlarges the sample text", async () => {
  await openSettings(await createOfflineDevice())

  await fireEvent(screen.getByRole("adjustable", { name: "Text size" }), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  })

  await waitFor(() => expect(screen.getByText(/العِلْمُ صَيْدٌ/)).toHaveStyle({ fontSize: 21 }))
})

test("switches the interface to Arabic", async () => {
  await openSettings(await createOfflineDevice())
  await press(/^Language/)

  await press("العربية", "radio")

  expect(await screen.findByText("المظهر")).toBeOnTheScreen()
})

test("states the pending count before signing out", async () => {
  const device = await createOfflineDevice()
  await createNotes(device.account, [{}, {}])
  await openSettings(device)

  await press("Sign out")

  expect(await screen.findByText(/^2 changes have not been uploaded/)).toBeOnTheScreen()
})

test("deleting the account is disabled until the word is typed", async () => {
  const device = await createOfflineDevice()
  device.goOnline()
  await openSettings(device)
  await press("Delete account")

  await fill("Type “delete” to confirm", "delet")
  expect(screen.getByRole("button", { name: "Delete for good" })).toBeDisabled()

  await fill("Type “delete” to confirm", "Delete ")
  expect(screen.getByRole("button", { name: "Delete for good" })).toBeEnabled()
})

test("deleting the account returns to Sign-in", async () => {
  const device = await createOfflineDevice()
  device.network.intercept("DELETE /account", respondWith(204, ""))
  device.goOnline()
  await openSettings(device)
  await press("Delete account")
  await fill("Type “delete” to confirm", "delete")

  await press("Delete for good")

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen()
})

test("shows a bundled font's licence", async () => {
  await openSettings(await createOfflineDevice())
  await press("Version and licences")

  await press(/^amiri/)

  expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen()
})

test("labels every control of Settings and About", async () => {
  await openSettings(await createOfflineDevice())
  await press("Version and licences")
  await screen.findByText("Fonts and open-source libraries")

  expect(findUnlabelledControls()).toEqual([])
})
