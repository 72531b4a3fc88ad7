import { screen, waitFor } from "@testing-library/react-native"
import * as Clipboard from "expo-clipboard"

import { fill, findUnlabelledControls, press, renderApp } from "../../test/phone/renderApp"
import { TestDevice } from "../../test/support/testDevice"
import { loseRequest, respondWith, respondWithError } from "../../test/support/testNetwork"

const WRONG_CODE = "That code is not right. Check it and try again."

function createSignedOutDevice() {
  const device = new TestDevice("http://127.0.0.1")
  device.network.intercept("", loseRequest)
  device.network.intercept("POST /auth/start", respondWith(204, ""))
  return device
}

async function requestCode(email = "reader@example.com") {
  await press("Sign in")
  await fill("Email address", email)
  await press("Send code")
}

test("says that the first sign-in needs a connection", async () => {
  const device = createSignedOutDevice()
  device.goOffline()

  await renderApp(device)

  expect(await screen.findByText(/A connection is needed for the first sign-in/)).toBeOnTheScreen()
})

test("stays on Sign-in when the user cancels", async () => {
  await renderApp(createSignedOutDevice())
  await press("Sign in")

  await press("Back")

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen()
})

test("names a malformed address without a request", async () => {
  const device = createSignedOutDevice()
  await renderApp(device)

  await requestCode("reader@example")

  expect(await screen.findByText(/Enter an address such as/)).toBeOnTheScreen()
  expect(device.network.countRequests("POST /auth/start")).toBe(0)
})

test("cleans an address that was pasted with direction marks and spaces", async () => {
  await renderApp(createSignedOutDevice())

  await requestCode("\u200f Reader@Example.com\u200e ")

  expect(await screen.findByText(/ reader@example\.com$/)).toBeOnTheScreen()
})

test("announces a wrong code", async () => {
  const device = createSignedOutDevice()
  device.network.intercept("POST /auth/verify", respondWithError(400, "invalid_code"))
  const { screenReader } = await renderApp(device)
  await requestCode()

  await fill("Sign-in code", "123456")

  await waitFor(() => expect(screenReader.announce).toHaveBeenCalledWith(WRONG_CODE))
})

test("says that a code has expired", async () => {
  const device = createSignedOutDevice()
  device.network.intercept("POST /auth/verify", respondWithError(400, "code_expired"))
  await renderApp(device)
  await requestCode()

  await fill("Sign-in code", "123456")

  expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen()
})

test("keeps a code that never reached the server", async () => {
  const device = createSignedOutDevice()
  device.network.intercept("POST /auth/verify", loseRequest)
  await renderApp(device)
  await requestCode()

  await fill("Sign-in code", "123456")

  await screen.findByText(/The server could not be reached/)
  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("123456")
})

test("takes the code from a pasted sentence in Arabic digits", async () => {
  const device = createSignedOutDevice()
  const verifyCode = jest.spyOn(device.device, "verifyCode").mockResolvedValue()
  jest.spyOn(Clipboard, "getStringAsync").mockResolvedValue("صالح ١٠ دقائق: ٤٨٢٩١٣")
  await renderApp(device)
  await requestCode()

  await press("Paste")

  await waitFor(() => expect(verifyCode).toHaveBeenCalledWith("reader@example.com", "482913"))
})

test("labels every control of the three steps", async () => {
  await renderApp(createSignedOutDevice())
  await requestCode()
  await screen.findByLabelText("Sign-in code")

  expect(findUnlabelledControls()).toEqual([])
})
