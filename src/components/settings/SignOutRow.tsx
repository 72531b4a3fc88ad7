import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { useDevice } from "@/components/app/accountContext"
import { useAccountMutation } from "@/components/app/useAccountMutation"
import { useSyncStatus } from "@/components/sync/useSyncStatus"
import { ConfirmSheet } from "@/components/ui/ConfirmSheet"
import { ListRow } from "@/components/ui/ListRow"

export function SignOutRow(): ReactNode {
  const { t } = useTranslation()
  const device = useDevice()
  const pendingCount = useSyncStatus(status => status.pendingCount)
  const [isOpen, setIsOpen] = useState(false)
  const signingOut = useAccountMutation(() => device.signOut())
  return (
    <>
      <ListRow
        icon="log-out"
        title={t("settings.signOut")}
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          title={t("settings.signOutTitle")}
          message={
            pendingCount > 0
              ? t("settings.signOutPending", { count: pendingCount })
              : t("settings.signOutMessage")
          }
          confirm={{
            label: t("settings.signOut"),
            isBusy: signingOut.isPending,
            onPress: () => signingOut.mutate(),
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
