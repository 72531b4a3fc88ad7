import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import type { SeriesPosition } from "@/lib/series/queries"

interface SeriesPagerProps {
  position: SeriesPosition
  /** Shows the previous or the next note in place of the current one. */
  onShowNote(noteId: string, seriesId: string): void
}

/** A note's position in one series, between its previous and next buttons. */
export function SeriesPager({ position, onShowNote }: SeriesPagerProps): ReactNode {
  const { seriesId, name, previousNoteId, nextNoteId } = position
  const { t } = useTranslation()
  const navigation = useNavigation()
  const positionText = t("series.position", {
    position: position.position,
    total: position.noteCount,
  })

  function renderStep(step: "previous" | "next", noteId: string | null): ReactNode {
    return (
      <IconButton
        icon={step === "previous" ? "chevron-left" : "chevron-right"}
        color="violet-text"
        label={t(`series.${step}`, { name })}
        disabled={noteId === null}
        className="bg-violet-tint"
        onPress={() => noteId && onShowNote(noteId, seriesId)}
      />
    )
  }

  return (
    <View className="flex-row items-center gap-2.5">
      {renderStep("previous", previousNoteId)}
      <Touchable
        label={`${name}, ${positionText}`}
        className="flex-1 justify-center"
        onPress={() => navigation.navigate("SeriesDetail", { seriesId })}
      >
        <Text variant="label" align="center" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {positionText}
        </Text>
      </Touchable>
      {renderStep("next", nextNoteId)}
    </View>
  )
}
