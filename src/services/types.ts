import type { ComponentType } from "react"
import type { View } from "react-native"

import type { Recorder } from "@/lib/media/recorder"
import type { DeviceServices } from "@/lib/services"

export interface ScreenReader {
  announce(message: string): void
  focus(view: View): void
}

export interface PickedFile {
  /** Valid until another file is picked. */
  uri: string
  name: string
}

export interface SharedFile {
  uri: string
  mimeType: string
  /** The name that the receiving app sees, with its extension. */
  fileName: string
}

export interface DatePickerProps {
  label: string
  value: Date
  maximumDate: Date
  onChange(date: Date): void
  /** Called by a picker that is a dialog, when it closes. The owner then unmounts it. */
  onClose(): void
}

export interface BarcodeCameraProps {
  /** Called repeatedly with the digits of an EAN-13 barcode, for as long as it is in view. */
  onScan(digits: string): void
  /** The camera could not be started. */
  onError(): void
}

export interface BarcodeScanner {
  /** Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>
  /** Fills its parent with the camera's picture. Mount it only once permission is granted. */
  Camera: ComponentType<BarcodeCameraProps>
}

/** Every capability that differs outside a phone. `<App>` receives one implementation of each. */
export interface Services extends DeviceServices {
  screenReader: ScreenReader
  recorder: Recorder
  barcodeScanner: BarcodeScanner
  /** The system's date picker, shown for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>
  /** Throws `DiskFullError` when there is too little space to capture a photo or a recording. */
  assertFreeDiskSpace(): void
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>
  /** Opens the system file picker. Resolves with `null` when it is dismissed. */
  pickFile(): Promise<PickedFile | null>
  /** Opens the system share sheet. Resolves when it closes, whether or not the file was shared. */
  shareFile(file: SharedFile): Promise<void>
  /** Sends a crash report, where crash reporting is configured. */
  reportError(error: unknown): void
  /** Replaces the system font scale where there is none to read. */
  fontScale?: number
}
