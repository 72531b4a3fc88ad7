import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { useDevice } from "@/components/app/accountContext"
import { useAccountMutation } from "@/components/app/useAccountMutation"
import { useIsConnected } from "@/components/app/useIsConnected"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { ListRow } from "@/components/ui/ListRow"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { TextField } from "@/components/ui/TextField"
import { getErrorMessage } from "@/i18n/errorMessage"
import { normalizeText } from "@/lib/text/normalize"

function DeleteAccountForm(): ReactNode {
  const { t } = useTranslation()
  const device = useDevice()
  const isConnected = useIsConnected()
  const [typedText, setTypedText] = useState("")
  // The error is shown beside the field, not as a toast.
  const deletion = useAccountMutation(() => device.deleteAccount(), { onError: undefined })
  const word = t("settings.deleteWord")
  return (
    <>
      <Text color="muted">{t("settings.deleteMessage")}</Text>
      {!isConnected && <Banner icon="wifi-off" hue="amber" message={t("settings.deleteOffline")} />}
      <TextField
        label={t("settings.deletePrompt", { word })}
        value={typedText}
        error={deletion.error && getErrorMessage(deletion.error)}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setTypedText}
      />
      <Button
        hue="red"
        label={t("settings.deleteForever")}
        disabled={!isConnected || normalizeText(typedText) !== normalizeText(word)}
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </>
  )
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        icon="trash-2"
        hue="red"
        title={t("settings.deleteAccount")}
        titleColor="red-text"
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("settings.deleteTitle")} onClose={() => setIsOpen(false)}>
          <DeleteAccountForm />
        </Sheet>
      )}
    </>
  )
}
