import { useEffect, useState } from "react"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { showToast } from "@/components/ui/toastStore"
import { type CaptureRecovery, recoverCaptures } from "@/lib/media/pendingCaptures"
import { useServices } from "@/services/context"

import { getCaptureErrorMessage, takePendingPhoto } from "./photoCapture"

interface CaptureRecoveryState {
  /** An editor that opens a draft meanwhile would overwrite what is recovered into it. */
  isRecovering: boolean
  /** The latest one, until it is dismissed. Any earlier ones are drafts too, which Home offers. */
  recovery: CaptureRecovery | undefined
  dismissRecovery(): void
}

/** On mount, recovers what the last process was capturing. */
export function useCaptureRecovery(): CaptureRecoveryState {
  const { recorder } = useServices()
  const [recovery, setRecovery] = useState<CaptureRecovery>()
  const { mutate, isIdle, isPending } = useAccountMutation(
    account => recoverCaptures(account, recorder, takePendingPhoto),
    {
      onSuccess: recoveries => setRecovery(recoveries.at(-1)),
      onError: error => showToast({ message: getCaptureErrorMessage(error) }),
    }
  )
  useEffect(() => mutate(), [mutate])
  return {
    isRecovering: isIdle || isPending,
    recovery,
    dismissRecovery: () => setRecovery(undefined),
  }
}
