import { join } from "node:path"
import { findFreePort, startNodeProcess } from "./childProcess"

export interface Mail {
  to: { address: string }[]
  subject: string
  text: string
  html: string
}

export interface MailInbox {
  url: string
  smtpUrl: string
  stop(): Promise<void>
}

/** The latest mail to `email` in the MailDev inbox at `inboxUrl`. */
export async function readLatestMail(inboxUrl: string, email: string): Promise<Mail> {
  const query = new URLSearchParams({ "to.address": email.trim().toLowerCase() })
  const response = await fetch(`${inboxUrl}/api/email?${query}`)
  const mail = ((await response.json()) as Mail[]).at(-1)
  if (!mail) throw new Error(`The inbox has no mail to ${email}`)
  return mail
}

export async function readSignInCode(inboxUrl: string, email: string): Promise<string> {
  const { text } = await readLatestMail(inboxUrl, email)
  const code = text.match(/\b\d{6}\b/)?.[0]
  if (!code) throw new Error(`The latest mail to ${email} has no sign-in code`)
  return code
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
