import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FieldError } from "@/components/ui/FieldError"
import { Input } from "@/components/ui/Input"
import { countCharacters, MAX_BODY_LENGTH } from "@/lib/notes/limits"

import type { NoteForm } from "./useNoteForm"

interface BodyInputProps {
  form: NoteForm
  autoFocus: boolean
}

/** It has no `maxLength`: pasted text over the limit is kept, and blocks Save. */
export function BodyInput({ form, autoFocus }: BodyInputProps): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: "body" })
  const { ref, value, onChange } = field

  function getError(): string | null {
    if (countCharacters(value) > MAX_BODY_LENGTH) {
      return t("common.tooLong", { limit: MAX_BODY_LENGTH })
    }
    return fieldState.error?.message === "content_required" ? t("editor.contentRequired") : null
  }

  return (
    <View className="grow">
      <FieldError message={getError()} />
      <Input
        ref={ref}
        multiline
        scrollEnabled={false}
        autoFocus={autoFocus}
        variant="reading"
        label={t("editor.body")}
        placeholder={t("editor.bodyPlaceholder")}
        value={value}
        onChangeText={onChange}
        className="min-h-28 grow"
      />
    </View>
  )
}
