import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useAccountQuery } from "@/components/app/useAccountQuery"
import { ConflictSection } from "@/components/conflicts/ConflictSection"
import { InitialSyncProgress } from "@/components/sync/InitialSyncProgress"
import { QueueSection } from "@/components/sync/QueueSection"
import { SyncSummaryCard } from "@/components/sync/SyncSummaryCard"
import { StackHeader } from "@/components/ui/Header"
import { QueryView } from "@/components/ui/QueryView"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { listConflicts } from "@/lib/notes/conflicts"
import { listQueueItems } from "@/lib/sync/queueItems"

export function SyncScreen(): ReactNode {
  const { t } = useTranslation()
  const query = useAccountQuery(["syncItems"], async account => ({
    queueItems: await listQueueItems(account),
    conflicts: await listConflicts(account),
  }))
  return (
    <Screen>
      <StackHeader title={t("sync.title")} />
      <QueryView query={query}>
        {({ queueItems, conflicts }) => (
          <ScrollContent>
            <SyncSummaryCard />
            <InitialSyncProgress />
            <ConflictSection conflicts={conflicts} />
            <QueueSection items={queueItems} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}
