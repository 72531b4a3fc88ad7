import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Group } from "@/components/ui/Group"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { Text } from "@/components/ui/Text"
import type { QueueItem } from "@/lib/sync/queueItems"

import { QueueRow } from "./QueueRow"
import { useSyncStatus } from "./useSyncStatus"

export function QueueSection({ items }: { items: QueueItem[] }): ReactNode {
  const { t } = useTranslation()
  const unlistedCount = useSyncStatus(status => status.pendingCount) - items.length
  if (items.length === 0) return null
  return (
    <>
      <SectionTitle>{t("sync.queue")}</SectionTitle>
      <Group>
        {items.map(item => (
          <QueueRow key={`${item.kind}:${item.id}`} item={item} />
        ))}
      </Group>
      {unlistedCount > 0 && (
        <Text variant="caption" color="muted" align="center">
          {t("sync.moreItems", { total: unlistedCount })}
        </Text>
      )}
    </>
  )
}
