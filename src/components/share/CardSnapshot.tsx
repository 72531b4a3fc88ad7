import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react"
import { PixelRatio, View } from "react-native"
import { captureRef } from "react-native-view-shot"

import type { CardText } from "@/lib/share/cardText"

import type { CardDesign } from "./cardDesign"
import { ShareCard } from "./ShareCard"

const IMAGE_WIDTH_PX = 1080
/** Lets the native views of the artwork mount after the render that adds them. */
const DRAW_DELAY_MS = 100

interface CardSnapshotProps {
  text: CardText
  design: CardDesign
  /** Receives the pending URI of the PNG, once. */
  onCapture(uri: Promise<string>): void
}

/** Lays the card out at its size in pixels, out of sight, and captures it without rescaling. */
export function CardSnapshot({ text, design, onCapture }: CardSnapshotProps): ReactNode {
  const cardRef = useRef<View>(null)
  const [height, setHeight] = useState<number | null>(null)
  const isLaidOut = height !== null

  const capture = useEffectEvent(() => {
    // iOS's default strategy draws nothing for a view that is larger than the screen.
    const uri = captureRef(cardRef, { format: "png", useRenderInContext: true })
    // iOS returns a bare path.
    onCapture(uri.then(location => (location.startsWith("/") ? `file://${location}` : location)))
  })

  useEffect(() => {
    if (!isLaidOut) return
    const timer = setTimeout(capture, DRAW_DELAY_MS)
    return () => clearTimeout(timer)
  }, [isLaidOut])

  return (
    <View
      aria-hidden
      className="absolute size-px overflow-hidden"
      style={{ pointerEvents: "none" }}
    >
      <View testID="card-snapshot" className="absolute top-px">
        <ShareCard
          ref={cardRef}
          text={text}
          design={design}
          width={Math.ceil(IMAGE_WIDTH_PX / PixelRatio.get())}
          height={height}
          onHeightChange={setHeight}
        />
      </View>
    </View>
  )
}
