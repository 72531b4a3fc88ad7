import { type ReactNode, type Ref } from "react"
import { StyleSheet, type TextStyle, View } from "react-native"

import { UserText } from "@/components/ui/UserText"
import { BACKGROUNDS } from "@/lib/share/backgrounds"
import type { CardText } from "@/lib/share/cardText"
import { CARD_WIDTH } from "@/lib/share/ornaments"
import { splitByDirection } from "@/lib/text/blocks"

import { CardArtwork } from "./CardArtwork"
import { type CardDesign, SHAPE_HEIGHTS } from "./cardDesign"
import { CARD_FONTS } from "./cardFonts"

const LATIN_LINE_HEIGHT_RATIO = 1.6

interface ShareCardProps {
  ref?: Ref<View>
  text: CardText
  design: CardDesign
  /** In points. Every other measure scales with it. */
  width: number
  /** `height` is `null` until the text is laid out. The artwork is drawn once it is known. */
  height: number | null
  onHeightChange(height: number): void
}

export function ShareCard({
  ref,
  text,
  design,
  width,
  height,
  onHeightChange,
}: ShareCardProps): ReactNode {
  const background = BACKGROUNDS[design.backgroundId]
  const { fontFamily, lineHeightRatio } = CARD_FONTS[design.fontId]
  const scale = width / CARD_WIDTH

  function getTextStyle(fontSize: number, color: string, ratio = lineHeightRatio): TextStyle {
    return {
      fontFamily,
      color,
      fontSize: fontSize * scale,
      lineHeight: fontSize * scale * ratio,
    }
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={{
        width,
        minHeight: SHAPE_HEIGHTS[design.shape] * scale,
        backgroundColor: background.colors[1],
      }}
    >
      <View className="overflow-hidden" style={StyleSheet.absoluteFill}>
        {height !== null && <CardArtwork background={background} width={width} height={height} />}
      </View>
      <View
        className="grow justify-center"
        style={{ paddingHorizontal: 42 * scale, paddingTop: 62 * scale, paddingBottom: 8 * scale }}
      >
        {splitByDirection(text.body).map((block, index) => (
          <UserText
            key={index}
            align="center"
            style={getTextStyle(
              design.fontSize,
              background.text,
              block.direction === "ltr" ? LATIN_LINE_HEIGHT_RATIO : lineHeightRatio
            )}
          >
            {block.text}
          </UserText>
        ))}
        {design.showsSource && text.sourceLine !== "" && (
          <UserText
            align="center"
            style={[getTextStyle(13, background.accent), { marginTop: 10 * scale }]}
          >
            {`— ${text.sourceLine}`}
          </UserText>
        )}
      </View>
      <UserText
        align="center"
        style={[
          getTextStyle(12, background.accent),
          { fontFamily: CARD_FONTS.ruqaa.fontFamily, marginBottom: 28 * scale },
        ]}
      >
        شوارد
      </UserText>
    </View>
  )
}
