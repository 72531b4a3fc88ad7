import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStore } from "zustand"

import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import { useFormat } from "@/i18n/useFormat"
import { RECENT_LEVEL_COUNT, type RecordingSession } from "@/lib/media/recordingSession"
import { useViewport } from "@/theme/viewport"

import { Waveform } from "./Waveform"

const PHASE_APPEARANCES = {
  starting: { icon: "mic" },
  recording: { icon: "circle-dot", hue: "orange" },
  paused: { icon: "pause" },
  interrupted: { icon: "phone", hue: "amber" },
  limitReached: { icon: "check", hue: "green" },
} as const

/** The phase, the timer and the live levels: the only part of the sheet that renders on every sample. */
export function RecorderMeter({ session }: { session: RecordingSession }): ReactNode {
  const { t } = useTranslation()
  const { formatDuration } = useFormat()
  const isShort = useViewport().height < 500
  const state = useStore(session.store)
  if (state.phase === "denied") return null

  const phase = state.isMuted ? "interrupted" : state.phase
  const duration = formatDuration(state.durationMs / 1000)
  const padding = Array<number>(RECENT_LEVEL_COUNT - state.recentLevels.length).fill(0)
  // Squaring separates speech from room noise, which lie close together in decibels.
  const barHeights = [...padding, ...state.recentLevels.map(level => (level / 100) ** 2)]
  return (
    <View className={`items-center ${isShort ? "flex-row gap-4" : "gap-1.5"}`}>
      <Chip label={t(`media.recorder.phases.${phase}`)} {...PHASE_APPEARANCES[phase]} />
      <Text
        role="timer"
        aria-label={t("media.recorder.elapsed", { duration })}
        variant="display"
        align="center"
      >
        {duration}
      </Text>
      <View className={isShort ? "flex-1" : "w-full max-w-100 px-4"}>
        <Waveform
          barHeights={barHeights}
          height={isShort ? 56 : 96}
          isDimmed={phase !== "recording"}
        />
      </View>
    </View>
  )
}
