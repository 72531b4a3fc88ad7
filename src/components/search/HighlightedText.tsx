import type { ReactNode } from "react"
import { Text as NativeText } from "react-native"

import { Text, type TextProps } from "@/components/ui/Text"
import { splitHighlights } from "@/lib/search/highlight"
import type { TextRange } from "@/lib/search/matches"
import { getTextDirection } from "@/lib/text/direction"

interface HighlightedTextProps extends Omit<TextProps, "children"> {
  text: string
  ranges: TextRange[]
}

export function HighlightedText({ text, ranges, ...props }: HighlightedTextProps): ReactNode {
  return (
    <Text direction={getTextDirection(text)} {...props}>
      {splitHighlights(text, ranges).map((segment, index) =>
        segment.isHighlighted ? (
          // The span inherits the font: a change of font would also separate Arabic letters.
          <NativeText key={index} testID="highlight" className="bg-highlight">
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        )
      )}
    </Text>
  )
}
