import { Camera, CameraView } from "expo-camera"
import type { ReactNode } from "react"

import type { BarcodeCameraProps, BarcodeScanner } from "./types"

function BarcodeCamera({ onScan, onError }: BarcodeCameraProps): ReactNode {
  return (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ["ean13"] }}
      onBarcodeScanned={barcode => onScan(barcode.data)}
      onMountError={onError}
    />
  )
}

export const barcodeScanner: BarcodeScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Camera: BarcodeCamera,
}
