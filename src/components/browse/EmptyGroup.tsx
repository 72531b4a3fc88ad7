import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { GoBackState } from "@/components/ui/GoBackState"

/** Shown once the last note has left an open group. */
export function EmptyGroup(): ReactNode {
  const { t } = useTranslation()
  return (
    <GoBackState
      icon="library"
      title={t("browse.emptyGroupTitle")}
      message={t("browse.emptyGroupMessage")}
    />
  )
}
