import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { GoBackState } from "@/components/ui/GoBackState"

/** Shown in place of a note that was deleted while its screen was open. */
export function MissingNote(): ReactNode {
  const { t } = useTranslation()
  return (
    <GoBackState
      icon="trash-2"
      title={t("notes.missingTitle")}
      message={t("notes.missingMessage")}
    />
  )
}
