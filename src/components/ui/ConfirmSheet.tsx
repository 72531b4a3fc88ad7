import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button, type ButtonProps } from "./Button"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

interface ConfirmSheetProps {
  title: string
  message: string
  /** The raised button. A destructive action sets `hue: "red"`. */
  confirm: ButtonProps
  /** A second choice, as a tinted button. */
  alternative?: ButtonProps
  cancelLabel?: string
  onClose(): void
  /** Shown between the message and the buttons. */
  children?: ReactNode
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  alternative,
  cancelLabel,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Sheet title={title} onClose={onClose} action={false}>
      <Text color="muted" className="pb-1">
        {message}
      </Text>
      {children}
      <Button {...confirm} />
      {alternative && <Button variant="tinted" {...alternative} />}
      <Button variant="neutral" label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
    </Sheet>
  )
}
