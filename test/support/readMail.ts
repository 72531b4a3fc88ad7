export interface Mail {
  to: { address: string }[]
  subject: string
  text: string
  html: string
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
