import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { useAccountQuery } from "@/components/app/useAccountQuery"
import { formatFileSize } from "@/components/backup/fileSize"
import { Button } from "@/components/ui/Button"
import { Group } from "@/components/ui/Group"
import { ListRow } from "@/components/ui/ListRow"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { showToast } from "@/components/ui/toastStore"
import { evictUploadedMedia, getMediaStorageUsage } from "@/lib/media/mediaStorage"

export function StorageRow(): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const { data: usage } = useAccountQuery(["storageUsage"], getMediaStorageUsage, { staleTime: 0 })
  const eviction = useAccountMutation(evictUploadedMedia, {
    onSuccess: () => {
      setIsOpen(false)
      showToast({ message: t("settings.spaceFreed") })
    },
  })

  return (
    <>
      <ListRow
        icon="hard-drive"
        hue="orange"
        title={t("settings.storage")}
        value={usage && formatFileSize(usage.totalBytes, t)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && usage && (
        <Sheet title={t("settings.storage")} onClose={() => setIsOpen(false)}>
          <Group>
            <ListRow
              title={t("settings.storageUsed")}
              value={formatFileSize(usage.totalBytes, t)}
            />
            <ListRow
              title={t("settings.storageEvictable")}
              value={formatFileSize(usage.evictableBytes, t)}
            />
          </Group>
          <Text color="muted" className="px-1">
            {t("settings.storageMessage")}
          </Text>
          <Button
            label={t("settings.freeUpSpace")}
            disabled={usage.evictableBytes === 0}
            isBusy={eviction.isPending}
            onPress={() => eviction.mutate()}
          />
        </Sheet>
      )}
    </>
  )
}
