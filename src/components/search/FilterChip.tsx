import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ChipButton } from "@/components/ui/ChipButton"
import { truncateText } from "@/lib/text/truncate"
import type { Hue } from "@/theme/colors"

const MAX_VALUE_LENGTH = 36

interface FilterChipProps {
  name: string
  /** The text of the chosen value. */
  value: string | undefined
  hue?: Hue
  onOpen(): void
  onRemove(): void
}

/** Opens the filter's sheet, or removes the filter once it has a value. */
export function FilterChip({
  name,
  value,
  hue = "teal",
  onOpen,
  onRemove,
}: FilterChipProps): ReactNode {
  const { t } = useTranslation()
  if (value === undefined) {
    const label = t("search.openFilter", { name })
    return <ChipButton icon="chevron-down" label={label} text={name} onPress={onOpen} />
  }
  return (
    <ChipButton
      icon="x"
      hue={hue}
      label={t("search.removeFilter", { name, value })}
      text={truncateText(value, MAX_VALUE_LENGTH)}
      onPress={onRemove}
    />
  )
}
