import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { Button } from "@/components/ui/Button"
import { FormSheet } from "@/components/ui/FormSheet"
import { FormTextField } from "@/components/ui/FormTextField"
import { showToast } from "@/components/ui/toastStore"
import { EMPTY_SOURCE, isSameSource, saveSource, sourceSchema } from "@/lib/sources/sources"
import type { Source, SourceContent } from "@/lib/sources/types"

import { IsbnField } from "./IsbnField"
import { SourceKindField } from "./SourceKindField"

interface SourceFormSheetProps {
  /** The source to edit, as it was when the sheet opened. Without it the sheet adds one. */
  source?: Source
  initialName?: string
  onSaved?(id: string): void
  /** Shows the delete button. */
  onDelete?(): void
  /** Also called after `onSaved`. */
  onClose(): void
}

export function SourceFormSheet({
  source,
  initialName = "",
  onSaved,
  onDelete,
  onClose,
}: SourceFormSheetProps): ReactNode {
  const { t } = useTranslation()
  const initialContent: SourceContent = source ?? { ...EMPTY_SOURCE, name: initialName }
  const form = useForm<SourceContent>({
    resolver: zodResolver(sourceSchema),
    defaultValues: initialContent,
  })
  const { control } = form
  const hasChanges = useWatch({ control, compute: values => !isSameSource(values, initialContent) })
  const saving = useAccountMutation(
    (account, content: SourceContent) => saveSource(account, source?.id ?? null, content),
    {
      onSuccess: id => {
        onSaved?.(id)
        onClose()
        showToast({ message: t("sources.saved") })
      },
    }
  )

  function submitSource(): void {
    // Saving an unchanged form would undo an edit that arrived from another device meanwhile.
    if (source && !hasChanges) onClose()
    else void form.handleSubmit(content => saving.mutate(content))()
  }

  return (
    <FormSheet
      size="full"
      title={t(source ? "sources.edit" : "sources.new")}
      hasChanges={hasChanges}
      submit={{ label: t("common.save"), isBusy: saving.isPending, onPress: submitSource }}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("sources.name")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("author")}
      />
      <FormTextField
        control={control}
        name="author"
        label={t("sources.author")}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SourceKindField control={control} />
      <IsbnField form={form} />
      {onDelete && (
        <Button
          variant="plain"
          hue="red"
          icon="trash-2"
          label={t("sources.deletion.action")}
          className="mt-auto"
          onPress={onDelete}
        />
      )}
    </FormSheet>
  )
}
