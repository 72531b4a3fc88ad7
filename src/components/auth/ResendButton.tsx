import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { useFormat } from "@/i18n/useFormat"

const RESEND_DELAY_SECONDS = 30

/** Disabled for a while after each code, because an address gets only a few codes an hour. */
export function ResendButton({ onResend }: { onResend(): void }): ReactNode {
  const { t } = useTranslation()
  const { formatDuration } = useFormat()
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS)
  const isWaiting = remainingSeconds > 0

  useEffect(() => {
    if (!isWaiting) return
    const timer = setInterval(() => setRemainingSeconds(seconds => seconds - 1), 1000)
    return () => clearInterval(timer)
  }, [isWaiting])

  return (
    <Button
      variant="plain"
      size="compact"
      disabled={isWaiting}
      label={
        isWaiting
          ? t("auth.resendIn", { time: formatDuration(remainingSeconds) })
          : t("auth.resend")
      }
      onPress={() => {
        setRemainingSeconds(RESEND_DELAY_SECONDS)
        onResend()
      }}
    />
  )
}
