import type { ReactNode } from "react"
import { View } from "react-native"

import type { Subject } from "@/components/sciences/useTaxonomy"
import { getSourceIcon } from "@/components/sources/sourceIcons"
import { Chip } from "@/components/ui/Chip"
import { Icon } from "@/components/ui/Icon"
import { UserText } from "@/components/ui/UserText"
import { useFormat } from "@/i18n/useFormat"
import type { Source } from "@/lib/sources/types"

const MAX_CHIP_COUNT = 3

interface NoteCardFooterProps {
  subjects: Subject[]
  source: Source | null
}

export function NoteCardFooter({ subjects, source }: NoteCardFooterProps): ReactNode {
  const { formatNumber } = useFormat()
  if (subjects.length === 0 && !source) return null
  const hiddenCount = subjects.length - MAX_CHIP_COUNT
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {subjects.slice(0, MAX_CHIP_COUNT).map(subject => (
        <Chip key={subject.id} label={subject.name} hue={subject.hue} />
      ))}
      {hiddenCount > 0 && <Chip label={`+${formatNumber(hiddenCount)}`} />}
      {source && (
        <View className="max-w-full grow flex-row items-center justify-end gap-1.5">
          <Icon name={getSourceIcon(source.kind)} size={15} color="muted" />
          <UserText variant="caption" color="muted" numberOfLines={1} className="shrink">
            {source.name}
          </UserText>
        </View>
      )}
    </View>
  )
}
