import { type ReactNode, useId } from "react"
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg"

import type { Background } from "@/lib/share/backgrounds"
import { CARD_WIDTH } from "@/lib/share/ornaments"

interface CardArtworkProps {
  background: Background
  /** In points. The drawing is scaled so that the card's width fills `width`. */
  width: number
  height: number
}

export function CardArtwork({ background, width, height }: CardArtworkProps): ReactNode {
  const gradientId = `gradient${useId().replace(/\W/g, "")}`
  const cardHeight = (height * CARD_WIDTH) / width
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${CARD_WIDTH} ${cardHeight}`}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={background.colors[0]} />
          <Stop offset="1" stopColor={background.colors[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={CARD_WIDTH} height={cardHeight} fill={`url(#${gradientId})`} />
      {background.drawLayers(cardHeight).map((layer, index) => {
        const color = layer.color ?? background.accent
        const paint = layer.strokeWidth
          ? {
              fill: "none",
              stroke: color,
              strokeWidth: layer.strokeWidth,
              strokeOpacity: layer.opacity,
            }
          : { fill: color, fillOpacity: layer.opacity }
        return <Path key={index} d={layer.path} {...paint} />
      })}
    </Svg>
  )
}
