import { randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"

import { loadCredentials, saveCredentials } from "@/lib/auth/credentials"

import type { TestServer } from "./server"
import { TestDevice } from "./testDevice"

export function createEmail() {
  return `${randomUUID()}@example.com`
}

/** Signs in through the real flow, with the code from the real mail. */
export async function signIn(server: TestServer, testDevice: TestDevice, email: string) {
  await testDevice.device.requestCode(email)
  await testDevice.device.verifyCode(email, await server.readSignInCode(email))
}

/** A new device that is signed in to `email` and has not synced yet. */
export async function createSignedInDevice(server: TestServer, email = createEmail()) {
  const testDevice = new TestDevice(server.url)
  await testDevice.device.restoreSession()
  await signIn(server, testDevice, email)
  return testDevice
}

/** A new device that shares the session of `signedInDevice`, which is faster than a sign-in. */
export async function cloneSession(
  signedInDevice: TestDevice,
  apiUrl = signedInDevice.services.apiUrl
) {
  const testDevice = new TestDevice(apiUrl)
  const credentials = await loadCredentials(signedInDevice.services.secureStore)
  await saveCredentials(testDevice.services.secureStore, credentials!)
  await testDevice.device.restoreSession()
  return testDevice
}

/** Two devices of a new account, each with its own session. */
export async function createDevicePair(server: TestServer) {
  const email = createEmail()
  const phone = await createSignedInDevice(server, email)
  const tablet = await createSignedInDevice(server, email)
  await syncInOrder(phone, tablet)
  return { phone, tablet }
}

/** Connects and syncs the devices one after another, and once more so that all have everything. */
export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of [...devices, ...devices]) {
    device.goOnline()
    await device.sync()
  }
}

/** Takes the devices offline and runs `edits` in order, each at a later time than the one before. */
export async function editOffline(devices: TestDevice[], ...edits: (() => Promise<unknown>)[]) {
  devices.forEach(device => device.goOffline())
  for (const edit of edits) {
    await sleep(3)
    await edit()
  }
}
