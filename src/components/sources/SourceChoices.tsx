import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { useRecentClassifications } from "@/components/classification/useRecentClassifications"
import { CardList } from "@/components/ui/CardList"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { FieldError } from "@/components/ui/FieldError"
import { Group } from "@/components/ui/Group"
import { ListRow } from "@/components/ui/ListRow"
import { SearchField } from "@/components/ui/SearchField"
import { Text } from "@/components/ui/Text"
import { countCharacters, MAX_NAME_LENGTH } from "@/lib/notes/limits"
import { EMPTY_SOURCE, saveSource } from "@/lib/sources/sources"
import { filterSources, hasSourceNamed, orderRecentFirst } from "@/lib/sources/sourceSearch"
import type { Source } from "@/lib/sources/types"

import { getSourceRowProps } from "./sourceRow"

interface SourceChoicesProps {
  sources: Source[]
  selectedId: string | null
  onSelect(id: string): void
  onClear?(): void
  onOpenForm(name: string): void
}

/** The source picker's search box and list. The typed text becomes a new source in one tap. */
export function SourceChoices({
  sources,
  selectedId,
  onSelect,
  onClear,
  onOpenForm,
}: SourceChoicesProps): ReactNode {
  const { t } = useTranslation()
  const recentIds = useRecentClassifications().data?.sourceIds ?? []
  const [typedText, setTypedText] = useState("")
  const name = typedText.trim()
  const isTooLong = countCharacters(name) > MAX_NAME_LENGTH
  const adding = useAccountMutation(
    account => saveSource(account, null, { ...EMPTY_SOURCE, name }),
    { onSuccess: onSelect }
  )

  function getSectionTitle(source: Source): string {
    return t(recentIds.includes(source.id) ? "classification.recent" : "sources.picker.others")
  }

  const header = (
    <View className="gap-2.5 px-4 pb-2.5">
      <Group>
        {name !== "" && !isTooLong && !hasSourceNamed(sources, name) && (
          <ListRow
            icon="plus"
            hue="teal"
            title={t("sources.picker.addTyped", { name })}
            titleColor="teal-text"
            trailing={null}
            disabled={adding.isPending}
            onPress={() => adding.mutate()}
          />
        )}
        <ListRow
          icon="book-plus"
          title={t("sources.new")}
          subtitle={t("sources.picker.addWithDetails")}
          onPress={() => onOpenForm(name)}
        />
        {onClear && name === "" && (
          <ListRow icon="x" title={t("sources.picker.clear")} trailing={null} onPress={onClear} />
        )}
      </Group>
      {sources.length === 0 && name === "" && (
        <Text color="muted" align="center" className="p-4">
          {t("sources.picker.hint")}
        </Text>
      )}
    </View>
  )
  return (
    <>
      <SearchField
        label={t("sources.picker.search")}
        autoFocus={sources.length === 0}
        autoCapitalize="sentences"
        value={typedText}
        onChangeText={setTypedText}
      />
      <FieldError message={isTooLong ? t("common.tooLong", { limit: MAX_NAME_LENGTH }) : null} />
      <View className="-mx-4 flex-1">
        <CardList
          // Typing returns to the top, where the text can be added.
          key={String(name === "")}
          columnCount={1}
          header={header}
          items={orderRecentFirst(filterSources(sources, name), recentIds)}
          getKey={source => source.id}
          getSectionTitle={name === "" ? getSectionTitle : undefined}
          renderItem={source => (
            <ChoiceRow
              {...getSourceRowProps(source, t)}
              role="radio"
              isChecked={source.id === selectedId}
              onPress={() => onSelect(source.id)}
            />
          )}
        />
      </View>
    </>
  )
}
