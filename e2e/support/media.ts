import { expect } from "@playwright/test"

import type { PreviewDevice } from "./previewDevice"

/** Presses the control that opens the camera or the library, and answers with `file`. */
export async function providePhoto(
  device: PreviewDevice,
  controlName: string,
  file: string | Buffer
): Promise<void> {
  const chooser = device.page.waitForEvent("filechooser")
  await device.press(controlName)
  await (
    await chooser
  ).setFiles(
    typeof file === "string" ? file : { name: "photo.jpg", mimeType: "image/jpeg", buffer: file }
  )
}

export function allowMicrophone(device: PreviewDevice): Promise<void> {
  return device.page.context().grantPermissions(["microphone"])
}

/** Waits until the recorder's timer, in either language, shows at least `seconds` (1 to 9). */
export async function waitUntilRecorded(device: PreviewDevice, seconds: number): Promise<void> {
  const laterDigits = "0123456789".slice(seconds) + "٠١٢٣٤٥٦٧٨٩".slice(seconds)
  await expect(device.page.getByRole("timer")).toHaveText(new RegExp(`[${laterDigits}]$`))
}
