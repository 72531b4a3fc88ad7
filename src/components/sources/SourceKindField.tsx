import type { ReactNode } from "react"
import { type Control, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ChipButton } from "@/components/ui/ChipButton"
import { playSelectionHaptic } from "@/components/ui/haptics"
import { Text } from "@/components/ui/Text"
import { SOURCE_KINDS, type SourceContent } from "@/lib/sources/types"

import { getSourceHue, getSourceIcon } from "./sourceIcons"

/** Pressing the selected kind clears it. */
export function SourceKindField({ control }: { control: Control<SourceContent> }): ReactNode {
  const { t } = useTranslation()
  const { value, onChange } = useController({ control, name: "kind" }).field
  return (
    <View className="gap-0.5">
      <Text variant="caption" weight="medium" color="muted" className="px-1">
        {t("sources.kind")}
      </Text>
      <View role="radiogroup" aria-label={t("sources.kind")} className="flex-row flex-wrap gap-x-2">
        {SOURCE_KINDS.map(kind => {
          const isSelected = kind === value
          return (
            <ChipButton
              key={kind}
              role="radio"
              aria-checked={isSelected}
              label={t(`sources.kinds.${kind}`)}
              icon={isSelected ? "check" : getSourceIcon(kind)}
              hue={isSelected ? getSourceHue(kind) : undefined}
              onPress={() => {
                playSelectionHaptic()
                onChange(isSelected ? null : kind)
              }}
            />
          )
        })}
      </View>
    </View>
  )
}
