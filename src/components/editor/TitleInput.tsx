import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FieldError } from "@/components/ui/FieldError"
import { Input } from "@/components/ui/Input"
import { countCharacters, MAX_TITLE_LENGTH } from "@/lib/notes/limits"

import type { NoteForm } from "./useNoteForm"

export function TitleInput({ form }: { form: NoteForm }): ReactNode {
  const { t } = useTranslation()
  const { field } = useController({ control: form.control, name: "title" })
  const { ref, onChange } = field
  const title = field.value ?? ""
  const isTooLong = countCharacters(title.trim()) > MAX_TITLE_LENGTH
  return (
    <View>
      <Input
        ref={ref}
        multiline
        scrollEnabled={false}
        variant="title"
        label={t("editor.title")}
        placeholder={t("editor.title")}
        value={title}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("body")}
        onChangeText={text => onChange(text.replace(/[\r\n]+/g, " "))}
      />
      <FieldError message={isTooLong ? t("common.tooLong", { limit: MAX_TITLE_LENGTH }) : null} />
    </View>
  )
}
