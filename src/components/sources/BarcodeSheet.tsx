import { type ReactNode, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/Banner"
import { playImpactHaptic } from "@/components/ui/haptics"
import { Sheet } from "@/components/ui/Sheet"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { isIsbnBarcode } from "@/lib/sources/catalogue"
import { useServices } from "@/services/context"

const NOTICES = {
  scanHint: { icon: "scan-barcode", hue: "teal" },
  notIsbn: { icon: "circle-alert", hue: "amber" },
  cameraFailed: { icon: "camera-off", hue: "red" },
} as const

interface BarcodeSheetProps {
  /** Called once. */
  onScan(isbn: string): void
  onClose(): void
}

export function BarcodeSheet({ onScan, onClose }: BarcodeSheetProps): ReactNode {
  const { t } = useTranslation()
  const { Camera } = useServices().barcodeScanner
  const [notice, setNotice] = useState<keyof typeof NOTICES>("scanHint")
  const message = t(`sources.catalogue.${notice}`)
  useAnnouncement(message)
  // The camera keeps reporting barcodes while the sheet slides away.
  const isFinishedRef = useRef(false)

  function readBarcode(digits: string): void {
    if (isFinishedRef.current) return
    if (!isIsbnBarcode(digits)) return setNotice("notIsbn")
    isFinishedRef.current = true
    playImpactHaptic()
    onScan(digits)
  }

  function cancelScan(): void {
    isFinishedRef.current = true
    onClose()
  }

  return (
    <Sheet size="full" title={t("sources.catalogue.scan")} onClose={cancelScan}>
      <View className="flex-1 overflow-hidden rounded-card bg-black">
        <Camera onScan={readBarcode} onError={() => setNotice("cameraFailed")} />
        <View
          className="absolute inset-0 items-center justify-center p-4"
          style={{ pointerEvents: "none" }}
        >
          <View className="h-40 max-h-full w-68 max-w-full rounded-card border-3 border-white" />
        </View>
      </View>
      <View className="pb-4">
        <Banner {...NOTICES[notice]} message={message} />
      </View>
    </Sheet>
  )
}
