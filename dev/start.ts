// `npm run dev`: starts the server, the mail inbox, Metro and the preview, and fills the demo account.
import { existsSync } from "node:fs"
import { networkInterfaces } from "node:os"
import { setTimeout as sleep } from "node:timers/promises"

import concurrently from "concurrently"

import { TestDevice } from "../test/support/testDevice"
import { API_URL, DEMO_EMAIL, DEV_PORTS, INBOX_URL } from "./addresses"
import { seedDemoAccount } from "./demo/seed"
import { signInThroughInbox } from "./inbox"

const PREVIEW_URL = `http://localhost:${DEV_PORTS.preview}`

/** The server's address from a phone. It is on the local network only when HOST says so. */
function getPhoneApiUrl(): string {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === "IPv4" && !entry.internal)?.address
  const isOnLan = process.env.HOST === "0.0.0.0" && lanAddress
  return (
    process.env.EXPO_PUBLIC_API_URL ?? (isOnLan ? `http://${lanAddress}:${DEV_PORTS.api}` : API_URL)
  )
}

async function waitUntilServing(url: string): Promise<void> {
  while (
    !(await fetch(url).then(
      response => response.ok,
      () => false
    ))
  )
    await sleep(300)
}

async function prepareDemoAccount(): Promise<void> {
  const seedingDevice = new TestDevice(API_URL)
  await signInThroughInbox(seedingDevice.device, DEMO_EMAIL, INBOX_URL)
  await seedDemoAccount(seedingDevice.account)
  await seedingDevice.device.signOut()
  await seedingDevice.dispose()
}

async function announceWhenReady(): Promise<void> {
  await Promise.all([`${API_URL}/health`, INBOX_URL, PREVIEW_URL].map(waitUntilServing))
  await prepareDemoAccount()
  console.log(`
Shawarid is running. Ctrl-C stops everything.

  Preview        ${PREVIEW_URL}  (its toolbar opens the demo account, ${DEMO_EMAIL})
  Mail inbox     ${INBOX_URL}
  Server         ${API_URL}
  Metro (phone)  http://localhost:${DEV_PORTS.metro}, with the server at ${getPhoneApiUrl()}
`)
}

if (!existsSync("server/node_modules")) {
  console.error("The server's packages are missing. Run: npm ci --prefix server")
  process.exit(1)
}

const { result } = concurrently(
  [
    {
      name: "server",
      command: "npm run --silent start:dev --prefix server",
      env: { PORT: DEV_PORTS.api, LOG_LEVEL: process.env.LOG_LEVEL ?? "warn" },
    },
    {
      name: "inbox",
      command: `maildev --silent --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${DEV_PORTS.smtp} --web ${DEV_PORTS.inbox}`,
    },
    {
      name: "metro",
      command: `expo start --dev-client --offline --port ${DEV_PORTS.metro}`,
      env: { EXPO_PUBLIC_API_URL: getPhoneApiUrl() },
    },
    {
      name: "preview",
      command: `expo start dev --web --offline --port ${DEV_PORTS.preview}`,
      env: { BROWSER: "none" },
    },
  ],
  { killOthersOn: ["failure", "success"], prefix: "name", padPrefix: true }
)

result.then(
  () => process.exit(0),
  () => process.exit(1)
)
announceWhenReady().catch(error => console.error("The demo account could not be prepared:", error))
