import { readFile } from "node:fs/promises"

import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  type ZipWriterConstructorOptions,
} from "@zip.js/zip.js/index-native.cjs"

import { createExportLocale } from "@/components/backup/exportLocale"
import type { Account } from "@/lib/account/account"
import { exportAccount, type ExportFormat } from "@/lib/export/exportAccount"
import type { ExportDocument } from "@/lib/export/format"
import { applyImport, previewImport } from "@/lib/import/importAccount"

import type { TestDevice } from "./testDevice"

export type ZipContent = Record<string, Uint8Array | string>

export async function exportFile(account: Account, format: ExportFormat) {
  const result = await exportAccount(account, { format, locale: createExportLocale("en") })
  return { ...result, content: await readFile(result.uri) }
}

export async function exportDocument(account: Account): Promise<ExportDocument> {
  return JSON.parse((await exportFile(account, "json")).content.toString())
}

/** Everything that an export says about `account`, for comparing two accounts. */
export async function exportRecords(account: Account) {
  const { notes, sources, sciences, series } = await exportDocument(account)
  return { notes, sources, sciences, series }
}

/** An object is saved as JSON. */
export function saveFile(device: TestDevice, content: Uint8Array | string | object) {
  const isRaw = typeof content === "string" || ArrayBuffer.isView(content)
  const data = isRaw ? (content as Uint8Array | string) : JSON.stringify(content)
  return device.writeTemporaryFile(Buffer.from(data))
}

/** Checks and imports `content`, as the Import screen does. */
export async function importFile(device: TestDevice, content: Uint8Array | string | object) {
  const preview = await previewImport(device.account, await saveFile(device, content))
  return applyImport(device.account, preview)
}

export async function unpackZip(archive: Uint8Array) {
  const content: Record<string, Buffer> = {}
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(archive)))
  for (const entry of await reader.getEntries()) {
    if (entry.directory) continue
    content[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()))
  }
  return content
}

export async function packZip(content: ZipContent, options?: ZipWriterConstructorOptions) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), options)
  for (const [name, data] of Object.entries(content)) {
    await writer.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(data))))
  }
  return Buffer.from(await writer.close())
}
