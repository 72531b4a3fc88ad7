import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { type KeyboardTypeOptions, View } from "react-native"

import type { NoteForm } from "@/components/editor/useNoteForm"
import { FieldError } from "@/components/ui/FieldError"
import type { IconName } from "@/components/ui/Icon"
import { Input } from "@/components/ui/Input"
import { useDirection } from "@/i18n/language"
import { countCharacters, MAX_NAME_LENGTH } from "@/lib/notes/limits"
import { type Candidate, selectSuggestions } from "@/lib/suggestions/suggestions"

import { FieldRow } from "./FieldRow"
import { SuggestionChips } from "./SuggestionChips"

export type InlineFieldName = "speaker" | "chapter" | "pageReference"

interface InlineTextFieldProps {
  form: NoteForm
  name: InlineFieldName
  icon: IconName
  /** The field that the return key focuses. */
  nextName?: InlineFieldName
  keyboardType?: KeyboardTypeOptions
  candidates?: Candidate[]
  /** Called with `name` on focus and on typing, and with `null` once a suggestion is chosen. */
  onActivate(name: InlineFieldName | null): void
}

export function InlineTextField({
  form,
  name,
  icon,
  nextName,
  keyboardType,
  candidates = [],
  onActivate,
}: InlineTextFieldProps): ReactNode {
  const { t } = useTranslation()
  const direction = useDirection()
  const { field } = useController({ control: form.control, name })
  const { ref, onChange } = field
  const text = field.value ?? ""
  const label = t(`classification.${name}`)
  const suggestions = selectSuggestions(candidates, text)
  return (
    <View>
      <FieldRow icon={icon} label={label}>
        <Input
          ref={ref}
          label={label}
          placeholder={t(`classification.placeholders.${name}`)}
          value={text}
          weight={text ? "medium" : "regular"}
          keyboardType={keyboardType}
          autoCorrect={false}
          returnKeyType={nextName ? "next" : "done"}
          submitBehavior={nextName ? "submit" : "blurAndSubmit"}
          className="flex-1"
          // A value in the other script stays beside its label.
          style={{ textAlign: direction === "rtl" ? "right" : "left" }}
          onFocus={() => onActivate(name)}
          onSubmitEditing={() => nextName && form.setFocus(nextName)}
          onChangeText={typedText => {
            onChange(typedText)
            onActivate(name)
          }}
        />
      </FieldRow>
      {countCharacters(text.trim()) > MAX_NAME_LENGTH && (
        <View className="px-3 pb-2">
          <FieldError message={t("common.tooLong", { limit: MAX_NAME_LENGTH })} />
        </View>
      )}
      {suggestions.length > 0 && (
        <SuggestionChips
          suggestions={suggestions}
          onSelect={suggestion => {
            onChange(suggestion)
            onActivate(null)
          }}
        />
      )}
    </View>
  )
}
