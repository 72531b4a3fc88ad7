import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { Slider } from "@/components/ui/Slider"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useDirection } from "@/i18n/language"
import { useFormat } from "@/i18n/useFormat"

import { usePlayback } from "./usePlayback"

const SKIP_SEC = 10

interface RecordingPlayerProps {
  uri: string
  durationSec: number
  /** Shown on the lock screen. */
  title: string
  /** "tinted" on a screen that has a raised button of its own. */
  playButtonVariant: "raised" | "tinted"
}

export function RecordingPlayer({
  uri,
  durationSec,
  title,
  playButtonVariant,
}: RecordingPlayerProps): ReactNode {
  const { t } = useTranslation()
  const { formatDuration } = useFormat()
  const isRtl = useDirection() === "rtl"
  const playback = usePlayback(uri, durationSec, title)
  const [draggedSec, setDraggedSec] = useState<number | null>(null)
  const { isPlaying, positionSec, rate } = playback
  const position = formatDuration(draggedSec ?? positionSec)
  const duration = formatDuration(durationSec)

  if (playback.hasFailed) {
    return <Banner icon="circle-alert" hue="red" message={t("media.player.failed")} />
  }
  return (
    <View>
      <Slider
        hue="orange"
        label={t("media.player.position")}
        valueText={t("media.player.positionValue", { position, duration })}
        value={draggedSec ?? positionSec}
        minimumValue={0}
        maximumValue={durationSec}
        accessibilityStep={SKIP_SEC}
        onSlidingStart={setDraggedSec}
        // Android also reports a value that playback changed, so only a drag updates the label.
        onValueChange={value => setDraggedSec(current => (current === null ? null : value))}
        onCommit={value => void playback.seekTo(value).finally(() => setDraggedSec(null))}
      />
      <View aria-hidden className="-mt-2 flex-row justify-between px-1">
        <Text variant="caption" color="muted">
          {position}
        </Text>
        <Text variant="caption" color="muted">
          {duration}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1" />
        <IconButton
          icon={isRtl ? "rotate-cw" : "rotate-ccw"}
          label={t("media.player.back")}
          onPress={() => void playback.seekTo(positionSec - SKIP_SEC)}
        />
        <Button
          isIconOnly
          variant={playButtonVariant}
          hue="orange"
          icon={isPlaying ? "pause" : "play"}
          label={t(isPlaying ? "media.player.pause" : "media.player.play")}
          onPress={() => void playback.togglePlaying()}
        />
        <IconButton
          icon={isRtl ? "rotate-ccw" : "rotate-cw"}
          label={t("media.player.forward")}
          onPress={() => void playback.seekTo(positionSec + SKIP_SEC)}
        />
        <View className="flex-1 items-end">
          <Touchable
            label={t("media.player.rateLabel", { rate })}
            className="items-center justify-center rounded-tile bg-orange-tint px-2"
            onPress={playback.cycleRate}
          >
            <Text variant="tab" weight="bold" color="orange-text" numberOfLines={1}>
              {t("media.player.rate", { rate })}
            </Text>
          </Touchable>
        </View>
      </View>
    </View>
  )
}
