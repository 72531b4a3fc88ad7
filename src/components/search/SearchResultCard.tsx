import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { NoteCard } from "@/components/notes/NoteCard"
import { getBodyAfterTitle, getNoteTitle } from "@/components/notes/noteTitle"
import { Icon } from "@/components/ui/Icon"
import type { Note } from "@/lib/notes/types"
import { findMatchRanges } from "@/lib/search/matches"
import { createSnippet } from "@/lib/search/snippet"
import type { SearchTerm } from "@/lib/search/terms"
import { useViewport } from "@/theme/viewport"

import { FILTER_ICONS } from "./filterIcons"
import { HighlightedText } from "./HighlightedText"

interface SearchResultCardProps {
  note: Note
  terms: SearchTerm[]
  onOpen(): void
}

/** A note card that shows where `terms` occur: in the title, the body, the speaker or the chapter. */
export function SearchResultCard({ note, terms, onOpen }: SearchResultCardProps): ReactNode {
  const { t } = useTranslation()
  const { hasLargeText } = useViewport()
  const title = getNoteTitle(note, t)
  const snippet = createSnippet(getBodyAfterTitle(note), terms)
  const snippetText = snippet.text === title ? "" : snippet.text
  const matchingFields = (["speaker", "chapter"] as const)
    .map(field => ({ field, text: note[field] ?? "" }))
    .map(entry => ({ ...entry, ranges: findMatchRanges(entry.text, terms) }))
    .filter(entry => entry.ranges.length > 0)
  const spokenParts = [
    snippetText,
    ...matchingFields.map(({ field, text }) => `${t(`search.fields.${field}`)}: ${text}`),
  ]

  const titleElement = (
    <HighlightedText
      variant="heading"
      numberOfLines={2}
      text={title}
      ranges={findMatchRanges(title, terms)}
    />
  )
  const excerptElement = (
    <>
      {snippetText !== "" && (
        <HighlightedText variant="excerpt" numberOfLines={hasLargeText ? 4 : 2} {...snippet} />
      )}
      {matchingFields.map(({ field, text, ranges }) => (
        <View key={field} className="flex-row items-center gap-1.5 pt-1">
          <Icon name={FILTER_ICONS[field]} size={15} color="muted" />
          <HighlightedText variant="caption" className="shrink" text={text} ranges={ranges} />
        </View>
      ))}
    </>
  )

  return (
    <NoteCard
      note={note}
      titleElement={titleElement}
      excerpt={{ text: spokenParts.filter(Boolean).join(". "), element: excerptElement }}
      onOpen={onOpen}
    />
  )
}
