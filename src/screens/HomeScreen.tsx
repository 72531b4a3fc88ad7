import { useScrollToTop } from "@react-navigation/native"
import { type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"

import { usePagedQuery } from "@/components/app/useAccountQuery"
import { DraftBanner } from "@/components/editor/DraftBanner"
import { CaptureRecoverySheet } from "@/components/media/CaptureRecoverySheet"
import { useCaptureRecovery } from "@/components/media/useCaptureRecovery"
import { NewNoteAction } from "@/components/notes/NewNoteAction"
import { NewNoteChoices } from "@/components/notes/NewNoteChoices"
import { NoteList } from "@/components/notes/NoteList"
import { InitialSyncProgress } from "@/components/sync/InitialSyncProgress"
import { SyncBadge } from "@/components/sync/SyncBadge"
import { useSyncSummary } from "@/components/sync/useSyncSummary"
import type { CardListRef } from "@/components/ui/CardList"
import { EmptyState } from "@/components/ui/EmptyState"
import { TabHeader } from "@/components/ui/Header"
import { QueryView } from "@/components/ui/QueryView"
import { Screen } from "@/components/ui/Screen"
import { Skeleton } from "@/components/ui/Skeleton"
import { listNotes } from "@/lib/notes/queries"
import type { Note } from "@/lib/notes/types"

export function HomeScreen(): ReactNode {
  const { t } = useTranslation()
  const notes = usePagedQuery(["notes"], (account, cursor) => listNotes(account, { cursor }))
  const isReceiving = useSyncSummary().state === "receiving"
  const { isRecovering, recovery, dismissRecovery } = useCaptureRecovery()
  const listRef = useRef<CardListRef<Note>>(null)
  useScrollToTop(listRef)
  const isAccountEmpty = notes.data?.length === 0 && !isReceiving

  return (
    <Screen>
      <TabHeader title={t("common.tabs.Home")}>
        <SyncBadge />
      </TabHeader>
      <InitialSyncProgress className="mx-4 mb-1.5" />
      {!isRecovering && <DraftBanner />}
      {recovery && <CaptureRecoverySheet recovery={recovery} onClose={dismissRecovery} />}
      {isAccountEmpty ? (
        <EmptyState title={t("notes.emptyTitle")} message={t("notes.emptyMessage")}>
          <NewNoteChoices />
        </EmptyState>
      ) : (
        <>
          <QueryView query={notes}>
            {items =>
              items.length > 0 ? (
                <NoteList ref={listRef} items={items} pages={notes} />
              ) : (
                <Skeleton />
              )
            }
          </QueryView>
          <NewNoteAction />
        </>
      )}
    </Screen>
  )
}
