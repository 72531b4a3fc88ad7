import { join } from "node:path"
import { findFreePort, startNodeProcess } from "./childProcess"

export interface MailInbox {
  url: string
  smtpUrl: string
  stop(): Promise<void>
}

/** Starts MailDev on free loopback ports. It keeps its files in `temporaryDirectory`. */
export async function startMailInbox(temporaryDirectory: string): Promise<MailInbox> {
  const [smtpPort, webPort] = await Promise.all([findFreePort(), findFreePort()])
  const url = `http://127.0.0.1:${webPort}`
  const inbox = await startNodeProcess({
    arguments: ["node_modules/maildev/dist/bin/maildev.js"],
    directory: join(__dirname, "../.."),
    environment: {
      MAILDEV_IP: "127.0.0.1",
      MAILDEV_SMTP_PORT: String(smtpPort),
      MAILDEV_WEB_IP: "127.0.0.1",
      MAILDEV_WEB_PORT: String(webPort),
      TMPDIR: temporaryDirectory,
    },
    healthUrl: `${url}/api/healthz`,
  })
  return { url, smtpUrl: `smtp://127.0.0.1:${smtpPort}`, stop: () => inbox.kill() }
}
