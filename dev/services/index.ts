import type { Services } from "@/services/types"

import { fetchUnlessOffline, network, transferUnlessOffline } from "./airplaneMode"
import { barcodeScanner } from "./barcodeScanner"
import { DatePicker } from "./DatePicker"
import { pickFile } from "./documentPicker"
import { files } from "./files"
import { recorder } from "./recorder"
import { screenReader } from "./screenReader"
import { secureStore } from "./secureStore"
import { shareFile } from "./sharing"
import { sqlite } from "./sqlite"
import { transfer } from "./transfer"

export function createPreviewServices(options: Pick<Services, "apiUrl" | "fontScale">): Services {
  return {
    ...options,
    fetch: fetchUnlessOffline,
    sqlite,
    secureStore,
    network,
    files,
    transfer: transferUnlessOffline(transfer),
    screenReader,
    recorder,
    barcodeScanner,
    DatePicker,
    // A browser reports a full disk only when a write fails.
    assertFreeDiskSpace: () => undefined,
    openSettings: async () => alert("A phone opens the app's system settings here."),
    pickFile,
    shareFile,
    reportError: error => globalThis.reportError(error),
    createId: () => crypto.randomUUID(),
    now: Date.now,
  }
}
