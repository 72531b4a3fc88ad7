import type { ReactNode } from "react"

import type { BarcodeCameraProps, BarcodeScanner } from "@/services/types"

const SAMPLE_BARCODES = {
  "Catalogued book": "9789770928295",
  "Unknown book": "9780306406157",
  "Other product": "4006381333931",
}

function SampleBarcodeCamera({ onScan, onError }: BarcodeCameraProps): ReactNode {
  return (
    <div style={{ flex: 1, display: "grid", placeContent: "center", gap: 4 }}>
      {Object.entries(SAMPLE_BARCODES).map(([name, digits]) => (
        <button key={name} style={{ color: "white" }} onClick={() => onScan(digits)}>
          {name}
        </button>
      ))}
      <button style={{ color: "white" }} onClick={onError}>
        Camera failure
      </button>
    </div>
  )
}

/** expo-camera's web build downloads its decoder from a CDN, so the preview offers samples. */
export const barcodeScanner: BarcodeScanner = {
  requestPermission: async () => true,
  Camera: SampleBarcodeCamera,
}
