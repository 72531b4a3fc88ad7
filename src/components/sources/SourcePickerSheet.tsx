import { type ReactNode, useState } from "react"

import { QueryView } from "@/components/ui/QueryView"
import { Sheet } from "@/components/ui/Sheet"

import { SourceChoices } from "./SourceChoices"
import { SourceFormSheet } from "./SourceFormSheet"
import { useSources } from "./useSources"

interface SourcePickerSheetProps {
  title: string
  selectedId: string | null
  /** A source that is not offered. */
  excludedId?: string
  onSelect(id: string): void
  /** Offers "No source" while one is selected. */
  onClear?(): void
  /** Also called after `onSelect` and `onClear`. */
  onClose(): void
}

export function SourcePickerSheet({
  title,
  selectedId,
  excludedId,
  onSelect,
  onClear,
  onClose,
}: SourcePickerSheetProps): ReactNode {
  const sources = useSources()
  const [newSourceName, setNewSourceName] = useState<string | null>(null)

  function selectSource(id: string): void {
    onSelect(id)
    onClose()
  }

  function clearSource(): void {
    onClear?.()
    onClose()
  }

  return (
    <>
      <Sheet size="full" title={title} onClose={onClose}>
        <QueryView query={sources}>
          {items => (
            <SourceChoices
              sources={items.filter(source => source.id !== excludedId)}
              selectedId={selectedId}
              onSelect={selectSource}
              onClear={onClear && selectedId !== null ? clearSource : undefined}
              onOpenForm={setNewSourceName}
            />
          )}
        </QueryView>
      </Sheet>
      {newSourceName !== null && (
        <SourceFormSheet
          initialName={newSourceName}
          onSaved={selectSource}
          onClose={() => setNewSourceName(null)}
        />
      )}
    </>
  )
}
