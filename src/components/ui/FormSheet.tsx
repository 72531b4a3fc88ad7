import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button, type ButtonProps } from "./Button"
import { ConfirmSheet } from "./ConfirmSheet"
import { IconButton } from "./IconButton"
import { ScrollContent } from "./ScrollContent"
import { Sheet } from "./Sheet"

interface FormSheetProps {
  title: string
  /** Closing then asks before the changes are discarded. */
  hasChanges: boolean
  submit: ButtonProps
  /** "full" keeps `submit` in the heading and scrolls the focused field above the keyboard. */
  size?: "content" | "full"
  onClose(): void
  children: ReactNode
}

export function FormSheet({
  title,
  hasChanges,
  submit,
  size = "content",
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation()
  const [isAsking, setIsAsking] = useState(false)

  function requestClose(): void {
    if (hasChanges) setIsAsking(true)
    else onClose()
  }

  const sheetProps = { title, size, isDismissible: !hasChanges, onClose: requestClose }
  return (
    <>
      {size === "full" ? (
        <Sheet
          {...sheetProps}
          action={
            <View className="flex-row items-center gap-1">
              <Button size="compact" {...submit} />
              <IconButton icon="x" color="muted" label={t("common.close")} onPress={requestClose} />
            </View>
          }
        >
          <ScrollContent className="gap-3.5 px-0">{children}</ScrollContent>
        </Sheet>
      ) : (
        <Sheet {...sheetProps}>
          {children}
          <Button {...submit} />
        </Sheet>
      )}
      {isAsking && (
        <ConfirmSheet
          title={t("editor.leaveTitle")}
          message={t("editor.leaveMessage")}
          confirm={{
            label: t("editor.saveAndClose"),
            onPress: () => {
              setIsAsking(false)
              submit.onPress()
            },
          }}
          alternative={{ label: t("editor.discard"), hue: "red", onPress: onClose }}
          cancelLabel={t("editor.keepEditing")}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  )
}
