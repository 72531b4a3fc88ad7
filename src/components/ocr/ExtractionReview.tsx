import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { Group } from "@/components/ui/Group"
import { Text } from "@/components/ui/Text"
import { TextField } from "@/components/ui/TextField"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { useViewport } from "@/theme/viewport"

/** The field scrolls on its own, so that the choice below it stays in view. */
const MIN_FIELD_HEIGHT = 120

interface ExtractionReviewProps {
  text: string
  keepsPhoto: boolean
  onChangeText(text: string): void
  onChangeKeepsPhoto(keepsPhoto: boolean): void
}

export function ExtractionReview(props: ExtractionReviewProps): ReactNode {
  const { t } = useTranslation()
  const { height } = useViewport()
  useAnnouncement(t("ocr.ready"))
  return (
    <>
      <TextField
        multiline
        variant="excerpt"
        label={t("ocr.review")}
        value={props.text}
        style={{ height: Math.max(MIN_FIELD_HEIGHT, height * 0.28) }}
        onChangeText={props.onChangeText}
      />
      <Text variant="caption" color="muted" className="px-1">
        {t("ocr.reviewHint")}
      </Text>
      <Group>
        <ChoiceRow
          role="checkbox"
          icon="image"
          hue="violet"
          title={t("ocr.keepPhoto")}
          isChecked={props.keepsPhoto}
          onPress={() => props.onChangeKeepsPhoto(!props.keepsPhoto)}
        />
      </Group>
    </>
  )
}
