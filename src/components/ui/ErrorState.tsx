import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "./Button"
import { EmptyState } from "./EmptyState"
import { IconTile } from "./IconTile"
import { useAnnouncement } from "./useAnnouncement"

interface ErrorStateProps {
  title?: string
  message?: string
  retryLabel?: string
  onRetry(): void
}

export function ErrorState({ title, message, retryLabel, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation()
  const heading = title ?? t("common.loadFailedTitle")
  useAnnouncement(heading)
  return (
    <EmptyState
      illustration={<IconTile icon="circle-alert" hue="red" size="large" />}
      title={heading}
      message={message ?? t("common.loadFailedMessage")}
    >
      <Button
        icon="refresh-cw"
        label={retryLabel ?? t("common.retry")}
        onPress={onRetry}
        className="self-center"
      />
    </EmptyState>
  )
}
