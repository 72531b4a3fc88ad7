import { FlashList } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { usePagedQuery } from "@/components/app/useAccountQuery"
import { NOTE_TYPE_APPEARANCE } from "@/components/notes/noteAppearance"
import { getExcerpt, getNoteTitle, hasDefaultTitle } from "@/components/notes/noteTitle"
import { SearchMessage } from "@/components/search/SearchMessage"
import { useDebouncedValue } from "@/components/search/useDebouncedValue"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { QueryView } from "@/components/ui/QueryView"
import { SearchField } from "@/components/ui/SearchField"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { useFormat } from "@/i18n/useFormat"
import type { Note } from "@/lib/notes/types"
import { searchNotes } from "@/lib/search/searchNotes"
import { truncateText } from "@/lib/text/truncate"

const SEARCH_DELAY_MS = 150
const SUBTITLE_LENGTH = 36

interface NoteChoicesProps {
  /** The notes that the series already has. */
  memberIds: Set<string>
  selectedIds: string[]
  onToggle(noteId: string): void
}

/** A search field over every note, each with a checkbox. */
export function NoteChoices({ memberIds, selectedIds, onToggle }: NoteChoicesProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const [text, setText] = useState("")
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS)
  const notes = usePagedQuery(
    ["noteChoices", query],
    (account, cursor) => searchNotes(account, { query, filter: {} }, cursor),
    { keepsPreviousData: true }
  )
  const emptyReason = query === "" ? "empty" : "noMatch"
  useAnnouncement(notes.data?.length === 0 ? t(`series.picker.${emptyReason}Title`) : null)

  function getSubtitle(note: Note): string | null {
    if (hasDefaultTitle(note)) return formatDate(note.createdAt, "dateTime")
    const excerpt = note.title && truncateText(getExcerpt(note.body), SUBTITLE_LENGTH)
    return note.source?.name ?? excerpt
  }

  function renderChoice({ item: note }: { item: Note }): ReactElement {
    const isMember = memberIds.has(note.id)
    return (
      <ChoiceRow
        role="checkbox"
        title={getNoteTitle(note, t)}
        subtitle={isMember ? t("series.picker.alreadyAdded") : getSubtitle(note)}
        {...NOTE_TYPE_APPEARANCE[note.type]}
        isChecked={isMember || selectedIds.includes(note.id)}
        disabled={isMember}
        className="mb-2 rounded-card bg-card"
        onPress={() => onToggle(note.id)}
      />
    )
  }

  return (
    <>
      <SearchField label={t("series.picker.search")} value={text} onChangeText={setText} />
      <View className="flex-1">
        <QueryView query={notes}>
          {items =>
            items.length > 0 ? (
              <FlashList
                key={query}
                data={items}
                renderItem={renderChoice}
                keyExtractor={note => note.id}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                onEndReachedThreshold={2}
                onEndReached={() => notes.hasNextPage && notes.fetchNextPage()}
              />
            ) : (
              <SearchMessage
                icon="search"
                title={t(`series.picker.${emptyReason}Title`)}
                message={t(`series.picker.${emptyReason}Message`)}
              />
            )
          }
        </QueryView>
      </View>
    </>
  )
}
