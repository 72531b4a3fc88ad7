import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { useAccountQuery } from "@/components/app/useAccountQuery"
import { Icon } from "@/components/ui/Icon"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Slider } from "@/components/ui/Slider"
import { Text } from "@/components/ui/Text"
import { useFormat } from "@/i18n/useFormat"
import { DEFAULT_PREFERENCES, getPreferences, savePreferences } from "@/lib/account/preferences"
import { NoteTextScaleContext } from "@/theme/typography"

const THEMES = [
  { value: "system", icon: "smartphone" },
  { value: "light", icon: "sun" },
  { value: "dark", icon: "moon" },
] as const
const PERCENT_RANGE = { minimumValue: 80, maximumValue: 160, step: 10, accessibilityStep: 10 }
const SAMPLE_TEXT = "العِلْمُ صَيْدٌ وَالكِتَابَةُ قَيْدُهُ"

interface TextSizeControlProps {
  textScale: number
  onChange(textScale: number): void
}

function TextSizeControl({ textScale, onChange }: TextSizeControlProps): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormat()
  // The sample follows the thumb until the stored value changes.
  const [drag, setDrag] = useState<{ from: number; scale: number } | null>(null)
  if (drag && drag.from !== textScale) setDrag(null)
  const sampleScale = drag?.scale ?? textScale
  return (
    <>
      <View className="flex-row items-center gap-2.5">
        <Icon name="a-large-small" />
        <Slider
          {...PERCENT_RANGE}
          label={t("settings.textSize")}
          value={Math.round(textScale * 100)}
          valueText={formatPercent(sampleScale)}
          onValueChange={percent => setDrag({ from: textScale, scale: percent / 100 })}
          onCommit={percent => onChange(Math.round(percent) / 100)}
        />
        <Text aria-hidden variant="label" align="center" className="min-w-11">
          {formatPercent(sampleScale)}
        </Text>
      </View>
      <NoteTextScaleContext value={sampleScale}>
        <Text variant="reading" align="center" direction="rtl">
          {SAMPLE_TEXT}
        </Text>
      </NoteTextScaleContext>
    </>
  )
}

/** The theme and the text size, which follow the account to its other devices. */
export function AppearanceCard(): ReactNode {
  const { t } = useTranslation()
  const preferences = useAccountQuery(["preferences"], getPreferences).data ?? DEFAULT_PREFERENCES
  const saving = useAccountMutation(savePreferences)
  return (
    <View className="gap-1.5 rounded-card bg-card px-4 pt-4 pb-3">
      <SegmentedControl
        label={t("settings.theme")}
        segments={THEMES.map(theme => ({ ...theme, label: t(`settings.themes.${theme.value}`) }))}
        value={preferences.theme}
        onChange={theme => saving.mutate({ ...preferences, theme })}
      />
      <TextSizeControl
        textScale={preferences.textScale}
        onChange={textScale => saving.mutate({ ...preferences, textScale })}
      />
    </View>
  )
}
