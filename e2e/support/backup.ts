import { readFile } from "node:fs/promises"

import type { ExportFormat } from "@/lib/export/exportAccount"

import type { PreviewDevice } from "./previewDevice"

export async function openSettingsRow(device: PreviewDevice, title: string): Promise<void> {
  await device.press(device.t("common.tabs.Settings"), "tab")
  await device.press(title)
}

/** From the Export screen's list of formats. */
export async function startExport(device: PreviewDevice, format: ExportFormat): Promise<void> {
  await device.press(new RegExp(`^${device.t(`exporting.formats.${format}.name`)}`), "radio")
  await device.press(device.t("exporting.start"))
}

/** Shares the finished export, which the preview downloads. */
export async function downloadExport(
  device: PreviewDevice
): Promise<{ name: string; buffer: Buffer }> {
  const downloading = device.page.waitForEvent("download")
  await device.press(device.t("exporting.share"))
  const download = await downloading
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) }
}

/** From any state of the Import screen that offers to choose a file. */
export async function chooseImportFile(
  device: PreviewDevice,
  file: { name: string; buffer: Buffer }
): Promise<void> {
  const { t } = device
  const choosing = device.page.waitForEvent("filechooser")
  await device
    .getControl(t("importing.choose"))
    .or(device.getControl(t("importing.chooseAnother")))
    .click()
  await (await choosing).setFiles({ ...file, mimeType: "application/octet-stream" })
}
