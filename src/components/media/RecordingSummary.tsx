import type { ReactNode } from "react"
import { View } from "react-native"

import { NOTE_TYPE_APPEARANCE } from "@/components/notes/noteAppearance"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { useFormat } from "@/i18n/useFormat"
import type { Media } from "@/lib/media/types"
import { getBarHeights } from "@/lib/media/waveform"

import { Waveform } from "./Waveform"

const BAR_COUNT = 32

/** A recording's waveform and duration. It needs the record only, not the file. */
export function RecordingSummary({ media }: { media: Media | null }): ReactNode {
  const { formatDuration } = useFormat()
  return (
    <View className="flex-row items-center justify-between gap-2.5 py-1">
      <View className="flex-1 flex-row items-center gap-2.5">
        <IconTile {...NOTE_TYPE_APPEARANCE.audio} />
        <View className="max-w-60 flex-1">
          <Waveform barHeights={getBarHeights(media?.waveform ?? [], BAR_COUNT)} height={28} />
        </View>
      </View>
      {media?.durationSec ? (
        <Text variant="caption" color="muted">
          {formatDuration(media.durationSec)}
        </Text>
      ) : null}
    </View>
  )
}
