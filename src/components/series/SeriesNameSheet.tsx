import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { z } from "zod"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { FormSheet } from "@/components/ui/FormSheet"
import { FormTextField } from "@/components/ui/FormTextField"
import type { Account } from "@/lib/account/account"
import { nameSchema } from "@/lib/notes/limits"

const formSchema = z.object({ name: nameSchema })

interface SeriesNameSheetProps<Result> {
  /** The current name of a series that is being renamed. */
  initialName?: string
  save(account: Account, name: string): Promise<Result>
  onSaved?(result: Result, name: string): void
  /** Also called before `onSaved`. */
  onClose(): void
}

export function SeriesNameSheet<Result>({
  initialName = "",
  save,
  onSaved,
  onClose,
}: SeriesNameSheetProps<Result>): ReactNode {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  })
  const name = useWatch({ control, name: "name" })
  const saving = useAccountMutation(save, {
    onSuccess: (result, savedName) => {
      onClose()
      onSaved?.(result, savedName)
    },
  })
  const isNew = initialName === ""

  function submitName(): void {
    if (saving.isPending || saving.isSuccess) return
    void handleSubmit(values => saving.mutate(values.name))()
  }

  return (
    <FormSheet
      title={t(isNew ? "series.create" : "series.rename")}
      hasChanges={name.trim() !== initialName}
      submit={{
        label: t(isNew ? "series.confirmCreate" : "common.save"),
        isBusy: saving.isPending,
        onPress: submitName,
      }}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("series.name")}
        placeholder={t("series.namePlaceholder")}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </FormSheet>
  )
}
