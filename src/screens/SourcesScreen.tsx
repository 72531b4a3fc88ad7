import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { DeleteSourceSheet } from "@/components/sources/DeleteSourceSheet"
import { SourceFormSheet } from "@/components/sources/SourceFormSheet"
import { SourceList } from "@/components/sources/SourceList"
import { useSources } from "@/components/sources/useSources"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { FloatingAction } from "@/components/ui/FloatingAction"
import { StackHeader } from "@/components/ui/Header"
import { QueryView } from "@/components/ui/QueryView"
import { Screen } from "@/components/ui/Screen"
import type { SourceWithCount } from "@/lib/sources/sources"

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation()
  const sources = useSources()
  const [isAdding, setIsAdding] = useState(false)
  const [editedSource, setEditedSource] = useState<SourceWithCount | null>(null)
  const [isDeleting, setIsDeleting] = useState(false)
  const addAction = {
    icon: "plus",
    label: t("sources.new"),
    onPress: () => setIsAdding(true),
  } as const

  return (
    <Screen>
      <StackHeader title={t("sources.title")} />
      <QueryView query={sources}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="book-open"
              title={t("sources.emptyTitle")}
              message={t("sources.emptyMessage")}
            >
              <Button {...addAction} className="self-center" />
            </EmptyState>
          ) : (
            <>
              <SourceList sources={items} onPress={setEditedSource} />
              <FloatingAction {...addAction} />
            </>
          )
        }
      </QueryView>
      {isAdding && <SourceFormSheet onClose={() => setIsAdding(false)} />}
      {editedSource && (
        <SourceFormSheet
          source={editedSource}
          onDelete={() => setIsDeleting(true)}
          onClose={() => setEditedSource(null)}
        />
      )}
      {editedSource && isDeleting && (
        <DeleteSourceSheet
          // A sync may have changed its note count since the form opened.
          source={sources.data?.find(source => source.id === editedSource.id) ?? editedSource}
          onDeleted={() => {
            setIsDeleting(false)
            setEditedSource(null)
          }}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  )
}
