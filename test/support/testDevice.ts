import { randomUUID } from "node:crypto"
import { mkdtempSync } from "node:fs"
import { rename, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"

import type { Account } from "@/lib/account/account"
import type { Language } from "@/lib/api/client"
import { saveCredentials } from "@/lib/auth/credentials"
import { createDevice, type Device } from "@/lib/auth/device"
import type { DeviceServices } from "@/lib/services"

import { createMemorySecureStore, createNodeServices } from "./nodeServices"
import { loseRequest, TestNetwork } from "./testNetwork"

const openDevices = new Set<TestDevice>()

/** The real `src/lib` on real SQLite and files, with a network and a clock that a test controls. */
export class TestDevice {
  readonly network = new TestNetwork()
  readonly rootDirectory = mkdtempSync(join(tmpdir(), "shawarid-device-"))
  /** How far the device's clock is ahead. */
  clockSkewMs = 0
  language: Language = "en"
  services!: DeviceServices
  device!: Device
  private readonly secureStore = createMemorySecureStore()
  private readonly cacheDirectory = join(this.rootDirectory, "cache")
  private documentDirectory = join(this.rootDirectory, "documents")

  constructor(private readonly apiUrl: string) {
    this.createProcess()
    openDevices.add(this)
  }

  private createProcess() {
    const { apiUrl, documentDirectory, cacheDirectory, network, secureStore } = this
    const now = () => Date.now() + this.clockSkewMs
    const options = { apiUrl, documentDirectory, cacheDirectory, network, secureStore, now }
    this.services = createNodeServices(options)
    this.device = createDevice(this.services, () => this.language)
  }

  get session() {
    return this.device.session.getState()
  }

  get account(): Account {
    if (this.session.status === "signedIn") return this.session.account
    throw new Error(`The session's status is ${this.session.status}`)
  }

  get status() {
    return this.account.sync.status.getState()
  }

  goOffline() {
    this.network.setConnected(false)
  }

  goOnline() {
    this.network.setConnected(true)
  }

  /** Pushes and pulls once. A test device polls only after `account.sync.setForeground(true)`. */
  sync() {
    return this.account.sync.syncNow()
  }

  /** Ends the app's process and launches it again. */
  async restart() {
    await this.device.close()
    this.createProcess()
    await this.device.restoreSession()
  }

  /** Restarts with a new document directory prefix and an empty cache, as after an iOS update. */
  async restartAfterUpdate() {
    await this.device.close()
    const movedDirectory = join(this.rootDirectory, randomUUID())
    await rename(this.documentDirectory, movedDirectory)
    await rm(this.cacheDirectory, { recursive: true })
    this.documentDirectory = movedDirectory
    await this.restart()
  }

  /** Returns the URI of a new file in the cache, such as a camera produces. */
  async writeTemporaryFile(content: Uint8Array) {
    const uri = join(this.cacheDirectory, randomUUID())
    await writeFile(uri, content)
    return uri
  }

  async dispose() {
    openDevices.delete(this)
    await this.device.close()
    await rm(this.rootDirectory, { recursive: true, force: true })
  }
}

/** Disposes of every test device. Call it in `afterEach`. */
export async function disposeDevices() {
  await Promise.all([...openDevices].map(device => device.dispose()))
}

/**
 * A signed-in device in airplane mode, with no server. After `goOnline`, a request that the test
 * does not intercept is a network error.
 */
export async function createOfflineDevice(): Promise<TestDevice> {
  const testDevice = new TestDevice("http://127.0.0.1")
  testDevice.network.intercept("", loseRequest)
  testDevice.goOffline()
  const user = { id: randomUUID(), email: "reader@example.com" }
  await saveCredentials(testDevice.services.secureStore, { token: randomUUID(), user })
  await testDevice.device.restoreSession()
  return testDevice
}

export async function createOfflineAccount(): Promise<Account> {
  return (await createOfflineDevice()).account
}
