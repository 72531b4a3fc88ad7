import { randomUUID } from "expo-crypto"
import { openSettings } from "expo-linking"

import { barcodeScanner } from "./barcodeScanner"
import { DatePicker } from "./DatePicker"
import { reportError } from "./crashReporting"
import { pickFile } from "./documentPicker"
import { assertFreeDiskSpace, files } from "./files"
import { network } from "./network"
import { recorder } from "./recorder"
import { screenReader } from "./screenReader"
import { secureStore } from "./secureStore"
import { shareFile } from "./sharing"
import { sqlite } from "./sqlite"
import { transfer } from "./transfer"
import type { Services } from "./types"

export function createPhoneServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled")
  return {
    apiUrl,
    fetch,
    sqlite,
    secureStore,
    network,
    files,
    transfer,
    screenReader,
    recorder,
    barcodeScanner,
    DatePicker,
    assertFreeDiskSpace,
    openSettings,
    pickFile,
    shareFile,
    reportError,
    createId: randomUUID,
    now: Date.now,
  }
}
