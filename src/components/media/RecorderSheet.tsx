import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStore } from "zustand"

import { Button } from "@/components/ui/Button"
import { ConfirmSheet } from "@/components/ui/ConfirmSheet"
import { IconButton } from "@/components/ui/IconButton"
import { Sheet } from "@/components/ui/Sheet"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { useFormat } from "@/i18n/useFormat"
import { useServices } from "@/services/context"

import { PermissionSheet } from "./PermissionSheet"
import { RecorderMeter } from "./RecorderMeter"
import { RecorderNotice } from "./RecorderNotice"
import { type RecordingOptions, useRecording } from "./useRecording"

const SIDE_BUTTON_CLASS = "size-14 rounded-card bg-fill"

/** Records as soon as it opens. The back button finishes the recording, so it never loses one. */
export function RecorderSheet(props: RecordingOptions): ReactNode {
  const { t } = useTranslation()
  const { formatDuration } = useFormat()
  const { screenReader } = useServices()
  const { session, isFinishing, finishError, finish, discard } = useRecording(props)
  const phase = useStore(session.store, state => state.phase)
  /** The formatted duration, while the user is asked whether to discard it. */
  const [durationToDiscard, setDurationToDiscard] = useState<string | null>(null)
  const isRecording = phase === "recording"

  useAnnouncement(isRecording ? t("media.recorder.started") : null)

  async function pauseRecording(): Promise<void> {
    await session.pause()
    screenReader.announce(t("media.recorder.paused"))
  }

  function requestDiscard(): void {
    const { durationMs } = session.store.getState()
    if (durationMs === 0) discard()
    else setDurationToDiscard(formatDuration(durationMs / 1000))
  }

  if (phase === "denied") return <PermissionSheet device="microphone" onClose={props.onClose} />
  return (
    <>
      <Sheet title={t("media.recorder.title")} isTitleHidden isDismissible={false} onClose={finish}>
        <RecorderMeter session={session} />
        <RecorderNotice session={session} finishError={finishError} />
        <View className="flex-row items-center justify-center gap-4 pt-1.5">
          <IconButton
            icon="trash-2"
            label={t("media.recorder.discard")}
            className={SIDE_BUTTON_CLASS}
            disabled={isFinishing}
            onPress={requestDiscard}
          />
          <Button
            hue="orange"
            icon="square"
            label={t("media.recorder.finish")}
            className="min-w-36 shrink"
            isBusy={isFinishing}
            onPress={finish}
          />
          <IconButton
            icon={isRecording ? "pause" : "mic"}
            color={isRecording ? "foreground" : "orange-text"}
            label={t(isRecording ? "media.recorder.pause" : "media.recorder.resume")}
            className={SIDE_BUTTON_CLASS}
            disabled={isFinishing || phase === "limitReached"}
            onPress={() => void (isRecording ? pauseRecording() : session.record())}
          />
        </View>
      </Sheet>
      {durationToDiscard !== null && (
        <ConfirmSheet
          title={t("media.recorder.discardTitle")}
          message={t("media.recorder.discardMessage", { duration: durationToDiscard })}
          confirm={{ label: t("media.recorder.discard"), hue: "red", onPress: discard }}
          cancelLabel={t("media.recorder.keep")}
          onClose={() => setDurationToDiscard(null)}
        />
      )}
    </>
  )
}
