import { Image } from "expo-image"
import { type ReactNode, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit"

import { IconButton } from "@/components/ui/IconButton"
import { useBottomInset } from "@/components/ui/useBottomInset"
import { useFormat } from "@/i18n/useFormat"
import { fitSize, type Size } from "@/lib/media/photoGeometry"
import { useServices } from "@/services/context"

const MAX_SCALE = 4

/** Fills its parent. The buttons do what pinch and double-tap do. */
export function ZoomablePhoto({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormat()
  const { screenReader } = useServices()
  const bottomInset = useBottomInset()
  const zoomRef = useRef<ResumableZoomRefType>(null)
  const [areaSize, setAreaSize] = useState<Size>({ width: 1, height: 1 })
  const [photoSize, setPhotoSize] = useState<Size | null>(null)

  function zoomBy(step: number): void {
    const currentScale = zoomRef.current?.getState().scale ?? 1
    const scale = Math.min(Math.max(Math.round(currentScale) + step, 1), MAX_SCALE)
    zoomRef.current?.zoom(scale)
    screenReader.announce(t("media.viewer.zoomLevel", { percent: formatPercent(scale) }))
  }

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={event => setAreaSize(event.nativeEvent.layout)}
    >
      <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} extendGestures>
        <Image
          accessible
          source={uri}
          accessibilityLabel={t("media.photo.label")}
          contentFit="contain"
          // Zooming needs every pixel, not a bitmap scaled to the view.
          allowDownscaling={false}
          style={fitSize(photoSize ?? areaSize, areaSize)}
          onLoad={({ source: { width, height } }) => setPhotoSize({ width, height })}
        />
      </ResumableZoom>
      <View
        className="absolute flex-row gap-1 self-center rounded-card border border-white/20 bg-black/85 p-1"
        style={{ bottom: bottomInset + 12 }}
      >
        <IconButton
          icon="zoom-out"
          color="white"
          label={t("media.viewer.zoomOut")}
          onPress={() => zoomBy(-1)}
        />
        <IconButton
          icon="scan"
          color="white"
          label={t("media.viewer.fit")}
          onPress={() => zoomBy(-MAX_SCALE)}
        />
        <IconButton
          icon="zoom-in"
          color="white"
          label={t("media.viewer.zoomIn")}
          onPress={() => zoomBy(1)}
        />
      </View>
    </View>
  )
}
