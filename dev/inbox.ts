import type { Device } from "@/lib/auth/device"

import { readSignInCode } from "../test/support/readMail"

/** Signs `device` in by the real flow, reading the code from the MailDev inbox at `inboxUrl`. */
export async function signInThroughInbox(
  device: Device,
  email: string,
  inboxUrl: string
): Promise<void> {
  await device.requestCode(email)
  await device.verifyCode(email, await readSignInCode(inboxUrl, email))
}
