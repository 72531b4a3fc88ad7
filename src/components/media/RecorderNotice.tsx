import type { TFunction } from "i18next"
import type { ComponentProps, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"

import { Banner } from "@/components/ui/Banner"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { getErrorMessage } from "@/i18n/errorMessage"
import { RECORDING_WARNING_MS } from "@/lib/media/captureLimits"
import type { RecordingSession, RecordingState } from "@/lib/media/recordingSession"

type Notice = ComponentProps<typeof Banner>

/** The most urgent thing to tell the user, if any. */
function getNotice(state: RecordingState, finishError: Error | null, t: TFunction): Notice | null {
  if (finishError)
    return { icon: "circle-alert", hue: "red", message: getErrorMessage(finishError) }
  if (state.failure === "diskFull") {
    return { icon: "circle-alert", hue: "red", message: t("errors.disk_full") }
  }
  if (state.failure) {
    return { icon: "mic-off", hue: "red", message: t("media.recorder.microphoneUnavailable") }
  }
  if (state.phase === "interrupted") {
    return { icon: "phone", hue: "amber", message: t("media.recorder.interrupted") }
  }
  if (state.isMuted) return { icon: "phone", hue: "amber", message: t("media.recorder.muted") }
  if (state.durationMs >= RECORDING_WARNING_MS) {
    return { icon: "timer", hue: "amber", message: t("media.recorder.warning") }
  }
  if (!state.continuesInBackground) {
    return { icon: "bell-off", hue: "amber", message: t("media.recorder.foregroundOnly") }
  }
  return null
}

interface RecorderNoticeProps {
  session: RecordingSession
  finishError: Error | null
}

export function RecorderNotice({ session, finishError }: RecorderNoticeProps): ReactNode {
  const { t } = useTranslation()
  const notice = useStore(
    session.store,
    useShallow(state => getNotice(state, finishError, t))
  )
  useAnnouncement(notice?.message)
  if (notice) return <Banner {...notice} />
  return (
    <Text variant="caption" color="muted" align="center" className="py-2">
      {t("media.recorder.hint")}
    </Text>
  )
}
