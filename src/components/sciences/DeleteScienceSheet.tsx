import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useAccountMutation } from "@/components/app/useAccountMutation"
import { useAccountQuery } from "@/components/app/useAccountQuery"
import { ConfirmSheet } from "@/components/ui/ConfirmSheet"
import { showToast } from "@/components/ui/toastStore"
import { getErrorMessage } from "@/i18n/errorMessage"
import { countNotes } from "@/lib/notes/queries"
import { deleteScience } from "@/lib/sciences/sciences"
import type { Science } from "@/lib/taxonomy/types"

import { useTaxonomy } from "./useTaxonomy"

interface DeleteScienceSheetProps {
  science: Science
  onDeleted(): void
  onClose(): void
}

export function DeleteScienceSheet({
  science,
  onDeleted,
  onClose,
}: DeleteScienceSheetProps): ReactNode {
  const { t } = useTranslation()
  const { getName } = useTaxonomy()
  const { data: noteCount, error } = useAccountQuery(["scienceNoteCount", science.id], account =>
    countNotes(account, { scienceId: science.id })
  )
  const deleting = useAccountMutation(deleteScience, {
    onSuccess: () => {
      onDeleted()
      onClose()
      showToast({ message: t("sciences.deleted") })
    },
  })

  function getMessage(): string {
    if (noteCount === undefined) return error ? getErrorMessage(error) : t("common.loading")
    if (noteCount === 0) return t("sciences.deleteUnused")
    return t("sciences.deleteUsed", { count: noteCount })
  }

  return (
    <ConfirmSheet
      title={t("sciences.deleteTitle", { name: getName(science) })}
      message={getMessage()}
      confirm={{
        label: t("sciences.delete"),
        hue: "red",
        disabled: noteCount === undefined,
        isBusy: deleting.isPending,
        onPress: () => deleting.mutate(science.id),
      }}
      onClose={onClose}
    />
  )
}
