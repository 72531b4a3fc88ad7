import { type ReactNode, useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { IconTile } from "@/components/ui/IconTile"
import { SearchField } from "@/components/ui/SearchField"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { findScienceGroups, hasScienceNamed } from "@/lib/sciences/scienceGroups"
import {
  deselectScience,
  type ScienceSelection,
  selectScience,
  toggleSpecialtyAlone,
} from "@/lib/sciences/selection"
import type { Science } from "@/lib/taxonomy/types"

import type { NewScience } from "./AddScienceSheet"
import { RecentSciences } from "./RecentSciences"
import { SpecialtyCard } from "./SpecialtyCard"
import { useTaxonomy } from "./useTaxonomy"

interface ScienceListProps {
  selection: ScienceSelection
  onChange(selection: ScienceSelection): void
  onAdd(initialValues: NewScience): void
  onDelete(science: Science): void
}

/** The science picker's search box and specialties. */
export function ScienceList({ selection, onChange, onAdd, onDelete }: ScienceListProps): ReactNode {
  const { t } = useTranslation()
  const { customSciences, getScience } = useTaxonomy()
  const [typedText, setTypedText] = useState("")
  const query = useDeferredValue(typedText).trim()
  const isSearching = query !== ""
  const groups = findScienceGroups(customSciences, query)
  useAnnouncement(groups.length === 0 ? t("sciences.noMatchTitle") : null)

  function toggleScience(science: Science): void {
    onChange(
      selection.scienceIds.includes(science.id)
        ? deselectScience(selection, science, getScience)
        : selectScience(selection, science)
    )
  }

  const addTypedButton = (
    <Button
      variant="tinted"
      icon="plus"
      label={t("sciences.addTyped", { name: query })}
      onPress={() => onAdd({ name: query, specialtyId: "" })}
    />
  )
  return (
    <>
      <SearchField label={t("sciences.search")} value={typedText} onChangeText={setTypedText} />
      {groups.length === 0 ? (
        <EmptyState
          illustration={<IconTile icon="search-x" hue="teal" size="large" />}
          title={t("sciences.noMatchTitle")}
          message={t("sciences.noMatchMessage")}
        >
          {addTypedButton}
        </EmptyState>
      ) : (
        <ScrollView
          // Starting or ending a search resets the scroll position and the expanded specialties.
          key={String(isSearching)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerClassName="gap-2.5 pb-4"
        >
          {!isSearching && (
            <RecentSciences selectedIds={selection.scienceIds} onToggle={toggleScience} />
          )}
          {groups.map(group => {
            const specialtyId = group.specialty.id
            return (
              <SpecialtyCard
                key={specialtyId}
                group={group}
                selection={selection}
                isInitiallyExpanded={isSearching || selection.specialtyIds.includes(specialtyId)}
                onToggleScience={toggleScience}
                onToggleAlone={() =>
                  onChange(toggleSpecialtyAlone(selection, specialtyId, getScience))
                }
                onAdd={() => onAdd({ name: "", specialtyId })}
                onDelete={onDelete}
              />
            )
          })}
          {isSearching && !hasScienceNamed(groups, query) && addTypedButton}
        </ScrollView>
      )}
    </>
  )
}
