import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Text as NativeText } from "react-native"

import { Text } from "@/components/ui/Text"
import { getTextDirection } from "@/lib/text/direction"
import { markDifferences } from "@/lib/text/wordDiff"
import type { TextVariant } from "@/theme/typography"

interface DiffTextProps {
  text: string
  otherText: string
  variant: TextVariant
}

/** `text`, with the words that `otherText` lacks highlighted and read out after it. */
export function DiffText({ text, otherText, variant }: DiffTextProps): ReactNode {
  const { t } = useTranslation()
  if (text === "") return null
  const segments = markDifferences(text, otherText)
  const words = segments.flatMap(segment => (segment.isDifferent && segment.text.trim()) || [])
  return (
    <Text
      variant={variant}
      direction={getTextDirection(text)}
      accessibilityHint={
        words.length > 0 ? t("conflicts.differences", { words: words.join(", ") }) : undefined
      }
    >
      {segments.map((segment, index) =>
        segment.isDifferent ? (
          <NativeText key={index} testID="difference" className="bg-highlight">
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        )
      )}
    </Text>
  )
}
