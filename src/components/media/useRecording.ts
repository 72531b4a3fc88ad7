import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { useAccount } from "@/components/app/accountContext"
import { useAccountMutation } from "@/components/app/useAccountMutation"
import { showToast } from "@/components/ui/toastStore"
import { addMedia } from "@/lib/media/mediaRecords"
import {
  createPendingCapture,
  joinRecording,
  removePendingCapture,
  savePendingCapture,
} from "@/lib/media/pendingCaptures"
import { RecordingSession } from "@/lib/media/recordingSession"
import type { Media } from "@/lib/media/types"
import { useServices } from "@/services/context"

import { stopPlayback } from "./usePlayback"

export interface RecordingOptions {
  noteId: string
  onRecorded(media: Media): void
  onClose(): void
}

export interface Recording {
  session: RecordingSession
  isFinishing: boolean
  /** Why `finish` failed. The segments are kept, so it can be called again. */
  finishError: Error | null
  finish(): void
  discard(): void
}

/** Records from mount. Unmounting without `finish` or `discard` leaves the recording to be recovered. */
export function useRecording({ noteId, onRecorded, onClose }: RecordingOptions): Recording {
  const { t } = useTranslation()
  const account = useAccount()
  const { recorder, screenReader } = useServices()
  const [capture] = useState(() => createPendingCapture(account, noteId, "audio"))
  const [session] = useState(
    () =>
      new RecordingSession(recorder, checkpoint =>
        savePendingCapture(account, { ...capture, checkpoint })
      )
  )

  useEffect(() => {
    stopPlayback()
    void session.record()
    return () => void session.close()
  }, [session])

  async function finishRecording(): Promise<void> {
    const checkpoint = await session.close()
    const captured = await joinRecording(recorder, checkpoint)
    if (captured) {
      onRecorded(await addMedia(account, captured))
      screenReader.announce(t("media.recorder.stopped"))
    } else if (checkpoint.segmentPaths.length > 0) {
      showToast({ message: t("media.recorder.empty") })
    }
    if (session.store.getState().phase === "limitReached") {
      showToast({ message: t("media.recorder.limitReached") })
    }
    await removePendingCapture(account, { ...capture, checkpoint })
  }

  async function discardRecording(): Promise<void> {
    await removePendingCapture(account, { ...capture, checkpoint: await session.close() })
    screenReader.announce(t("media.recorder.discarded"))
  }

  // The sheet shows `finishError` itself, in place of the default toast.
  const finishing = useAccountMutation(finishRecording, { onSuccess: onClose, onError: undefined })
  const discarding = useAccountMutation(discardRecording, { onSuccess: onClose })

  const isAtLimit = useStore(session.store, state => state.phase === "limitReached")
  const shouldFinish = isAtLimit && finishing.isIdle && discarding.isIdle
  const startFinishing = finishing.mutate
  useEffect(() => {
    if (shouldFinish) startFinishing()
  }, [shouldFinish, startFinishing])

  return {
    session,
    isFinishing: finishing.isPending,
    finishError: finishing.error,
    finish() {
      if (!finishing.isPending) finishing.mutate()
    },
    discard: () => discarding.mutate(),
  }
}
