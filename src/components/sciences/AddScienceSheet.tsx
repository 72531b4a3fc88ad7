import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { useController, useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { z } from "zod"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { Button } from "@/components/ui/Button"
import { FormSheet } from "@/components/ui/FormSheet"
import { FormTextField } from "@/components/ui/FormTextField"
import { showToast } from "@/components/ui/toastStore"
import { getErrorMessage } from "@/i18n/errorMessage"
import { nameSchema } from "@/lib/notes/limits"
import { addScience, DuplicateScienceError } from "@/lib/sciences/sciences"
import type { Science } from "@/lib/taxonomy/types"

import { SpecialtyField } from "./SpecialtyField"
import { useTaxonomy } from "./useTaxonomy"

const newScienceSchema = z.object({ name: nameSchema, specialtyId: z.string().min(1) })

export type NewScience = z.infer<typeof newScienceSchema>

interface AddScienceSheetProps {
  initialValues: NewScience
  /** Called with the added science, or with the existing one that the user chose instead. */
  onSelect(science: Science): void
  onClose(): void
}

export function AddScienceSheet({
  initialValues,
  onSelect,
  onClose,
}: AddScienceSheetProps): ReactNode {
  const { t } = useTranslation()
  const { getName } = useTaxonomy()
  const { control, handleSubmit } = useForm<NewScience>({
    resolver: zodResolver(newScienceSchema),
    defaultValues: initialValues,
  })
  const name = useWatch({ control, name: "name" })
  const specialty = useController({ control, name: "specialtyId" })

  function selectAndClose(science: Science): void {
    onSelect(science)
    onClose()
  }

  const adding = useAccountMutation(
    (account, values: NewScience) => addScience(account, values.specialtyId, values.name),
    {
      onSuccess: science => {
        selectAndClose(science)
        showToast({ message: t("sciences.added") })
      },
      onError: error => {
        if (!(error instanceof DuplicateScienceError))
          showToast({ message: getErrorMessage(error) })
      },
    }
  )
  const duplicate = adding.error instanceof DuplicateScienceError && adding.error.existingScience

  function submitScience(): void {
    void handleSubmit(values => adding.mutate(values))()
  }

  return (
    <FormSheet
      title={t("sciences.add")}
      hasChanges={name.trim() !== initialValues.name}
      submit={{ label: t("sciences.confirmAdd"), isBusy: adding.isPending, onPress: submitScience }}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("sciences.name")}
        autoFocus={initialValues.name === ""}
        returnKeyType="done"
        error={duplicate ? t("sciences.duplicate", { name: getName(duplicate) }) : null}
        onChangeText={adding.reset}
        onSubmitEditing={submitScience}
      />
      <SpecialtyField
        specialtyId={specialty.field.value}
        error={specialty.fieldState.error ? t("sciences.specialtyRequired") : null}
        onChange={specialtyId => {
          specialty.field.onChange(specialtyId)
          adding.reset()
        }}
      />
      {duplicate && (
        <Button
          variant="tinted"
          icon="check"
          label={t("sciences.chooseExisting", { name: getName(duplicate) })}
          onPress={() => selectAndClose(duplicate)}
        />
      )}
    </FormSheet>
  )
}
