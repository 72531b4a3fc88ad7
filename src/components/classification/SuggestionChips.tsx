import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { ChipButton } from "@/components/ui/ChipButton"
import { useAnnouncement } from "@/components/ui/useAnnouncement"

interface SuggestionChipsProps {
  suggestions: string[]
  onSelect(text: string): void
}

/** One scrolling row, so that it fits between its field and the keyboard. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps): ReactNode {
  const { t } = useTranslation()
  useAnnouncement(t("classification.suggestionCount", { count: suggestions.length }))
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4 pb-1"
    >
      {suggestions.map(text => (
        <View key={text} className="max-w-68">
          <ChipButton
            icon="history"
            label={t("classification.suggestion", { text })}
            text={text}
            onPress={() => onSelect(text)}
          />
        </View>
      ))}
    </ScrollView>
  )
}
