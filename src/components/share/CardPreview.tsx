import { type ReactNode, useState } from "react"
import { View } from "react-native"

import type { CardText } from "@/lib/share/cardText"
import { CARD_WIDTH } from "@/lib/share/ornaments"

import type { CardDesign } from "./cardDesign"
import { ShareCard } from "./ShareCard"

/** The whole card, scaled to fit its parent, so the controls stay still while the card grows. */
export function CardPreview({ text, design }: { text: CardText; design: CardDesign }): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const [cardHeight, setCardHeight] = useState<number | null>(null)
  const scale = cardHeight ? Math.min(frame.width / CARD_WIDTH, frame.height / cardHeight) : 0
  return (
    <View
      accessible
      role="img"
      aria-label={text.body}
      className="flex-1 items-center overflow-hidden"
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      <View
        className="absolute overflow-hidden rounded-card"
        style={{
          top: (frame.height - (cardHeight ?? 0)) / 2,
          opacity: scale > 0 ? 1 : 0,
          transform: [{ scale: scale || 1 }],
        }}
      >
        <ShareCard
          text={text}
          design={design}
          width={CARD_WIDTH}
          height={cardHeight}
          onHeightChange={setCardHeight}
        />
      </View>
    </View>
  )
}
